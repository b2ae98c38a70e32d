// Starts and stops what feeds the recorder: location updates, the sensors, the monitor and the demo ride.
import { createListeners } from '../../utils/listeners';
import { createQueue } from '../../utils/queue';
import { startBarometer } from '../barometer';
import { checkLocationAccess } from '../location/access';
import { startUpdates, stopUpdates } from '../location/updates';
import { logError } from '../log';
import { startMonitorFeed } from '../monitor/feed';
import { startTilt } from '../tilt';
import { playDemo } from './demo';
import { getRecorder, onRecorderChange, record, recordReading } from './recorder';

// Opening a trip and starting its updates must not interleave with stopping those of no trip.
const enqueue = createQueue();
const changes = createListeners();
let trouble = null;
let hasUpdates = false;

/** Why the open trip gets no positions, or null. */
export const getLocationTrouble = () => trouble;

export const onLocationTroubleChange = changes.listen;

function setTrouble(next) {
  if (next === trouble) return;
  trouble = next;
  changes.tell();
}

const recordPressure = (event) => record([event]).catch((error) => logError('a reading', error));

const SENSORS = [
  { isNeeded: ({ trip }) => trip.isDemo, start: ({ timeline }) => playDemo(timeline.heardT) },
  { isNeeded: ({ trip }) => !trip.isDemo, start: () => startBarometer(recordPressure) },
  {
    isNeeded: ({ trip, timeline }) =>
      !trip.isDemo && trip.device?.isPhoneMounted && timeline.phase === 'recording',
    start: () => startTilt(recordReading),
  },
];
const running = new Map();

function followTrip({ state }) {
  for (const sensor of SENSORS) {
    const isNeeded = Boolean(state.trip && sensor.isNeeded(state));
    if (isNeeded === running.has(sensor)) continue;
    running.get(sensor)?.();
    if (isNeeded) running.set(sensor, sensor.start(state));
    else running.delete(sensor);
  }
}

onRecorderChange(followTrip);

/** Starts location updates, once: they run through a pause, because Android cannot start them from the background. */
async function ensureUpdates() {
  if (!hasUpdates) await startUpdates();
  hasUpdates = true;
}

async function keepUpdatesRunning() {
  try {
    const found = await checkLocationAccess();
    // The system drops the updates with the access, and does not bring them back with it.
    if (found) hasUpdates = false;
    else await ensureUpdates();
    return found;
  } catch (error) {
    logError('starting location', error);
    return 'failed';
  }
}

async function endUpdates() {
  hasUpdates = false;
  setTrouble(null);
  // If this fails, the next fix finds no trip and tries again.
  await stopUpdates().catch((error) => logError('stopping location', error));
}

async function openTrip() {
  const recorder = await getRecorder();
  followTrip(recorder);
  return recorder.state.trip;
}

/** Starts location updates and then runs `open`, so that a failure leaves no empty trip. Nothing if one is open. */
export const openWithUpdates = (open) =>
  enqueue(async () => {
    if (await openTrip()) return;
    await ensureUpdates();
    await open();
  });

/** Keeps location updates running for an open trip, and stops them for none. Only for an app that is in front. */
export const checkSources = () =>
  enqueue(async () => {
    const trip = await openTrip();
    if (!trip) await endUpdates();
    else if (!trip.isDemo) setTrouble(await keepUpdatesRunning());
  });

/** After a delivery of fixes, which may have woken a runtime with no screen. */
export const wakeSources = () =>
  enqueue(async () => {
    if (await openTrip()) startMonitorFeed();
    // The task's registration outlives a kill that came just after Save.
    else await endUpdates();
  });
