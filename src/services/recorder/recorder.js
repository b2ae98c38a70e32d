// The running recorder. Every event comes through `record`, one batch at a time.
import { MOUNT_EVENTS } from '../../config/recording';
import { isAmendment } from '../../logic/recorder/amendments';
import { closeRecording } from '../../logic/recorder/finish';
import { createListeners } from '../../utils/listeners';
import { createQueue } from '../../utils/queue';
import { isAppInFront } from '../appFront';
import { playSounds } from '../audio/sounds';
import { heldClock, holdClock, now, onRetime, releaseClock } from '../clock';
import { write } from '../database/database';
import { areUpdatesRunning } from '../location/updates';
import { logError } from '../log';
import { monitorSource } from '../monitor/source';
import { placesFor } from '../places/nearby';
import { getPrefs } from '../prefs';
import { progressAt } from './progress';
import { saveSession } from './saving';
import { commitIfDue, loadSession, replaySession, sessionOf, takeEvent } from './session';
import { storeDiscarded } from './storage';

const SENSOR_EVENTS = new Set(['fix', 'pressure', ...MOUNT_EVENTS, 'readout', 'relink']);

// Readings that wait for the next batch start one of their own when there are this many.
const MAX_WAITING_READINGS = 10;

const enqueue = createQueue();
const changes = createListeners();

let session = null;
// The trip that was open when the app came up, and whether it has been settled for the screen.
let reopened = null;
// The screen can come up before the system calls the app active.
let hasScreen = false;

const snapshot = () => ({ state: session.progress.state, writeError: session.writeError });

function withSession(job) {
  return enqueue(async () => {
    if (!session) {
      session = await loadSession();
      const { trip, timeline, clock } = session.progress.state;
      if (trip) holdClock(timeline.heardT, clock);
      reopened = trip && { id: trip.id, isSettled: false };
    }
    return job();
  });
}

// A fix can come before the screen does, and must not hide how long the trip lay dead.
async function restartEvents() {
  if (!reopened || reopened.isSettled || !(hasScreen || isAppInFront())) return [];
  reopened.isSettled = true;
  const isSourceRunning = await areUpdatesRunning().catch((error) => void logError('location', error));
  return [{ type: 'restart', t: now(), isSourceRunning }];
}

// Real sensors do not reach a demo trip, nor a demo's anything else.
const belongs = ({ event, isDemo }) =>
  !SENSOR_EVENTS.has(event.type) || isDemo === (session.progress.state.trip?.isDemo ?? false);

// Asked at the moment of use, so that no answer can go stale while it waits in the queue.
function followScreen(settings) {
  const isOn = isAppInFront();
  if (isOn === session.progress.state.isScreenOn) return [];
  const hearsMonitorWhileLocked = Boolean(monitorSource.hearsInBackground);
  return takeEvent(session, { type: 'screen', t: now(), isOn, hearsMonitorWhileLocked }, settings);
}

function followClock(settings) {
  const { trip, clock } = session.progress.state;
  if (!trip) return [];
  holdClock(now());
  if (heldClock() === clock) return [];
  return takeEvent(session, { type: 'clock', t: now(), clock: heldClock() }, settings);
}

async function takeBatch(entries) {
  const prefs = await getPrefs();
  const events = entries.filter(belongs).map(({ event }) => event);
  const settings = { ...prefs, places: await placesFor(session.progress.state, events, prefs) };
  const sounds = [];
  for (const entry of [...(await restartEvents()).map((event) => ({ event })), ...entries]) {
    if (belongs(entry)) sounds.push(...takeEvent(session, entry.event, settings));
    // A change of the clock can be noticed just as the trip is closed.
    if (isAmendment(entry.event) && session.progress.state.trip)
      await replaySession(session).catch((error) => logError('a replay', error));
  }
  const wasScreenOn = session.progress.state.isScreenOn;
  sounds.push(...followScreen(settings), ...followClock(settings));
  await commitIfDue(session, now());
  const isOnlyTilt = entries.length > 0 && entries.every(({ event }) => MOUNT_EVENTS.includes(event.type));
  if (!isOnlyTilt || wasScreenOn !== session.progress.state.isScreenOn) changes.tell(snapshot());
  return sounds;
}

// Events that come during a commit share the next one, so a slow disk never builds a backlog in front of a tap.
let waiting = [];
let nextBatch = null;

function openBatch() {
  let entries;
  enqueue(() => ([entries, waiting, nextBatch] = [waiting, [], null]));
  return withSession(() => takeBatch(entries)).then((sounds) => sounds.length > 0 && playSounds(sounds));
}

/** Takes events through the recorder and commits them, then plays their sounds. A failed write does not reject. */
export async function record(events, { isDemo = false } = {}) {
  for (const event of events) waiting.push({ event, isDemo });
  await (nextBatch ??= openBatch());
}

/** For a reading that changes nothing until the next fix. It joins whichever batch comes next. */
export function recordReading(event) {
  waiting.push({ event, isDemo: false });
  if (waiting.length >= MAX_WAITING_READINGS) record([]).catch((error) => logError('a reading', error));
}

onRetime((amendment) => record([amendment]).catch((error) => logError('a change of the clock', error)));

function close(store) {
  return withSession(async () => {
    const { state } = session.progress;
    if (state.timeline?.phase !== 'stopped') return null;
    await store(state.trip.id);
    session = sessionOf(progressAt(closeRecording(state)));
    reopened = null;
    releaseClock();
    changes.tell(snapshot());
    return state.trip.id;
  });
}

/** Saves the stopped trip and gives its id, or null if there is none. If this fails the trip stays open. */
export const saveRecording = (details) => close(() => saveSession(session, details));

export const discardRecording = () => close((tripId) => write((db) => storeDiscarded(db, tripId)));

/** Settles a trip that was open when the app came up, and gives its id, or null. */
export async function reopenTrip() {
  hasScreen = true;
  await record([]);
  return reopened?.id ?? null;
}

/** `{ state, writeError }`, which is also what listeners are told after every batch. */
export const getRecorder = () => withSession(snapshot);

export const onRecorderChange = changes.listen;
