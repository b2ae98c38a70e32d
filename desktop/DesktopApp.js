import AppRoot from '../src/navigation/AppRoot';
import { logError } from '../src/services/log';
import { clearUnfinishedImport } from '../src/services/transfer/importFiles';
import Workspace from './Workspace';

function start() {
  // Leftovers are hidden, so neither the wait nor a failure should hold up the library.
  clearUnfinishedImport().catch((error) => logError('clearing an unfinished import', error));
}

export default function DesktopApp() {
  return (
    <AppRoot start={start}>
      <Workspace />
    </AppRoot>
  );
}
