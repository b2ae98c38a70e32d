import { fixOf } from '../../logic/recorder/fixes';
import { checkLocationAccess } from '../location/access';
import { watchLocation } from '../location/updates';
import { logError } from '../log';
import { record } from './recorder';

async function watchIfAllowed() {
  if (await checkLocationAccess()) return null;
  return watchLocation((location) => record([{ ...fixOf(location, Date.now()), type: 'preview' }]));
}

/** Shows the rider on the map before a trip, which also warms the receiver up. It never prompts. Gives a stop function. */
export function startPreview() {
  // Start explains whatever is wrong with location.
  const started = watchIfAllowed().catch((error) => void logError('showing the position', error));
  return () => {
    started.then((stop) => stop?.());
  };
}
