import AppRoot from '../src/navigation/AppRoot';
import { clearUnfinishedImport } from '../src/services/transfer/importFiles';
import Workspace from './Workspace';

function start() {
  // Leftovers are hidden, so neither the wait nor a failure should hold up the library.
  clearUnfinishedImport().catch(() => {});
}

export default function DesktopApp() {
  return (
    <AppRoot start={start}>
      <Workspace />
    </AppRoot>
  );
}
