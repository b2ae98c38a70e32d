import { recentPosition } from '../../logic/recorder/gps';
import { utcOffsetMinAt } from '../../utils/dates';
import { createQueue } from '../../utils/queue';
import { now } from '../clock';
import { listDevices } from '../devices';
import { newId } from '../ids';
import { askLocationAccess } from '../location/access';
import { areUpdatesRunning } from '../location/updates';
import { discardRecording, getRecorder, record, saveRecording } from './recorder';
import { ensureUpdates, syncSources } from './sources';

// Opening or closing a trip, and starting or stopping its sources, must not interleave.
const inTurn = createQueue();

const openTrip = async () => (await getRecorder()).state.trip;

const act = (type, fields) => record([{ type, t: now(), ...fields }]);

async function begin(fields) {
  await reopenTrip();
  await act('start', { id: newId(), utcOffsetMin: utcOffsetMinAt(now()), ...fields });
  await syncSources();
}

/** Gives what is wrong with location access, in which case no trip was started, or else null. */
export async function startTrip() {
  const trouble = await askLocationAccess();
  if (trouble) return trouble;
  await inTurn(async () => {
    if (await openTrip()) return;
    const device = (await listDevices()).find(({ isActive }) => isActive);
    // First, so that a failure leaves no empty trip.
    await ensureUpdates();
    await begin({ deviceId: device?.id });
  });
  return null;
}

export const startDemoTrip = () => inTurn(() => begin({ isDemo: true }));

export const pauseTrip = () => act('pause');

export const resumeTrip = () => act('resume');

export const stopTrip = () => act('stop');

/** The time and the rider's position, which is null without a recent fix. */
export async function currentSpot() {
  const { gps } = (await getRecorder()).state;
  const t = now();
  return { t, position: recentPosition(gps, t) };
}

export const addObservation = (fields) => act('observation', { id: newId(), ...fields });

const closing = (close) => (details) =>
  inTurn(async () => {
    const tripId = await close(details);
    await syncSources();
    return tripId;
  });

export const saveTrip = closing(saveRecording);

export const discardTrip = closing(discardRecording);

export const checkSources = () => inTurn(syncSources);

/** Asks again for location access for the open trip. */
export async function restoreLocationAccess() {
  await askLocationAccess();
  await checkSources();
}

let reopened = null;

async function reopen() {
  const { state, lastRanT } = await getRecorder();
  if (state.trip) await act('restart', { lastRanT, isSourceRunning: await areUpdatesRunning() });
  return state.trip?.id ?? null;
}

/** Settles, once, a trip that was open when the app came up. Gives its id, or null. */
export function reopenTrip() {
  reopened ??= reopen().catch((error) => {
    reopened = null;
    throw error;
  });
  return reopened;
}
