import { DEFAULT_PREFS } from '../../config/prefs';
import { HEARTBEAT_MS, NEXT_FIX_WITHIN_MS } from '../../config/recording';
import { closeRecording, finishRecording } from '../../logic/recorder/finish';
import { stepRecorder } from '../../logic/recorder/step';
import { createListeners } from '../../utils/listeners';
import { createQueue } from '../../utils/queue';
import { playSounds } from '../audio/sounds';
import { heldClock, holdClock, now, releaseClock } from '../clock';
import { read, write, writeQuietly } from '../database/database';
import { getPrefs } from '../prefs';
import { readRecorder, storeDiscarded, storeFinished, storeProgress } from './storage';

const SENSOR_EVENTS = new Set(['fix', 'pressure', 'readout', 'relink']);
const PATIENT_EVENTS = new Set(['pressure', 'readout', 'tick']);

const enqueue = createQueue();
const changes = createListeners();

// `state` runs ahead of `stored` while writes fail, or readings wait for a fix. `rows` holds what is yet to be added.
let session = null;

const noRows = () => ({ points: [], samples: [], observations: [] });
const sessionAt = (state, lastRanT) => ({ state, stored: state, rows: noRows(), lastRanT, writeError: null });
const snapshot = ({ state, lastRanT, writeError }) => ({ state, lastRanT, writeError });

function inTurn(job) {
  return enqueue(async () => {
    if (!session) {
      const { state, lastRanT, clock } = await read(readRecorder);
      if (state.trip) holdClock(lastRanT, clock);
      session = sessionAt(state, lastRanT);
    }
    return job();
  });
}

function hasNews({ state, stored, rows, lastRanT }, t) {
  // With no fixes, the time itself is worth keeping: a restart pauses the trip at the last commit.
  const isOverdue = state.timeline.phase === 'recording' && t - lastRanT >= HEARTBEAT_MS;
  const hasRows = Object.values(rows).some((list) => list.length > 0);
  return isOverdue || hasRows || Object.keys(state).some((name) => state[name] !== stored[name]);
}

const storeSession = (db, t) => storeProgress(db, session, { lastRanT: t, clock: heldClock() });

async function commit() {
  const { state } = session;
  const t = now();
  if (!state.trip || !hasNews(session, t)) return;
  try {
    await writeQuietly((db) => storeSession(db, t));
    session = sessionAt(state, t);
  } catch (error) {
    session.writeError = error.message;
  }
}

function apply(event, settings) {
  const { state, sounds, ...rows } = stepRecorder(session.state, event, settings);
  session.state = state;
  for (const kind in rows) session.rows[kind].push(...rows[kind]);
  return sounds;
}

// Real sensors do not reach a demo trip, nor a demo's anything else.
const belongs = ({ event, isDemo }) =>
  !SENSOR_EVENTS.has(event.type) || isDemo === (session.state.trip?.isDemo ?? false);

// Pressure and power come as often as fixes do, and a commit for each would treble the writes to the phone's storage.
function canWaitForFix(entries) {
  const { newestT } = session.state.gps;
  const isFixDue = newestT !== null && Math.abs(now() - newestT) < NEXT_FIX_WITHIN_MS;
  return isFixDue && entries.every(({ event }) => PATIENT_EVENTS.has(event.type));
}

async function takeBatch(entries) {
  // Preferences that cannot be read must not cost a fix.
  const settings = await getPrefs().catch(() => DEFAULT_PREFS);
  const sounds = entries.flatMap((entry) => (belongs(entry) ? apply(entry.event, settings) : []));
  if (session.state.trip) holdClock(now());
  if (sounds.length > 0 || !canWaitForFix(entries)) await commit();
  changes.tell(snapshot(session));
  return sounds;
}

// Events that come during a commit share the next one, so a slow disk never builds a backlog in front of a tap.
let nextBatch = null;

function openBatch() {
  const entries = [];
  enqueue(() => (nextBatch = null));
  const done = inTurn(() => takeBatch(entries)).then((sounds) => sounds.length > 0 && playSounds(sounds));
  return { entries, done };
}

/**
 * Takes events through the recorder and commits the result, then plays its sounds.
 * A failed write is kept, and tried again with the next event.
 */
export async function record(events, { isDemo = false } = {}) {
  nextBatch ??= openBatch();
  for (const event of events) nextBatch.entries.push({ event, isDemo });
  await nextBatch.done;
}

function close(store) {
  return inTurn(async () => {
    const { trip, timeline } = session.state;
    if (timeline?.phase !== 'stopped') return null;
    await write((db) => store(db, trip.id));
    session = sessionAt(closeRecording(session.state), null);
    releaseClock();
    changes.tell(snapshot(session));
    return trip.id;
  });
}

/** Saves the stopped trip and gives its id, or null if there is none. If this fails the trip stays open. */
export const saveRecording = (details) =>
  close(async (db, tripId) => {
    await storeSession(db, now());
    await storeFinished(db, tripId, finishRecording(session.state, details.deviceId), details);
  });

export const discardRecording = () => close(storeDiscarded);

/** `{ state, lastRanT, writeError }`, which is also what listeners are told after every event. */
export const getRecorder = () => inTurn(() => snapshot(session));

export const onRecorderChange = changes.listen;
