import { useDialogs } from '../context/DialogContext';
import { openSystemSettings } from '../services/systemSettings';

const BROWSER_DIRECTIONS = {
  title: 'Open this site’s settings',
  text: 'A page cannot open the browser’s settings. Select the icon at the start of the address bar, allow Location, then come back.',
};

export function useOpenSettings() {
  const dialogs = useDialogs();
  return async (page) => (await openSystemSettings(page)) || dialogs.tell(BROWSER_DIRECTIONS);
}
