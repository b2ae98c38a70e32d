import { createListeners } from '../../utils/listeners';
import { startBarometer } from '../barometer';
import { checkLocationAccess } from '../location/access';
import { startUpdates, stopUpdates } from '../location/updates';
import { playDemo } from './demo';
import { getRecorder, record } from './recorder';

const changes = createListeners();
let trouble = null;
let stopSensors = null;
let hasUpdates = false;

/** Why the open trip gets no positions, or null. */
export const getLocationTrouble = () => trouble;

export const onLocationTroubleChange = changes.listen;

function setTrouble(next) {
  if (next === trouble) return;
  trouble = next;
  changes.tell();
}

/** Starts location updates, once: they run through a pause, because Android cannot start them from the background. */
export async function ensureUpdates() {
  if (!hasUpdates) await startUpdates();
  hasUpdates = true;
}

async function keepUpdatesRunning() {
  const found = await checkLocationAccess();
  // The system drops the updates with the access, and does not bring them back with it.
  if (found) hasUpdates = false;
  else await ensureUpdates();
  return found;
}

/** Runs what the open trip needs, and nothing when there is none. Only for an app that is in front, or has no trip. */
export async function syncSources() {
  const { state, lastRanT } = await getRecorder();
  if (!state.trip) {
    stopSensors?.();
    stopSensors = null;
    hasUpdates = false;
    setTrouble(null);
    // If this fails, the next fix finds no trip and tries again.
    await stopUpdates().catch(() => {});
  } else if (state.trip.isDemo) {
    stopSensors ??= playDemo(Math.max(lastRanT ?? 0, state.timeline.sinceT));
  } else {
    stopSensors ??= startBarometer((pressure) => record([pressure]));
    setTrouble(await keepUpdatesRunning().catch(() => 'failed'));
  }
}
