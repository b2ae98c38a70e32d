// The open trip in memory, and how it gets to storage: each event to the journal, and now and then a checkpoint.
import { JOURNAL } from '../../config/recording';
import { withWhatWasTold } from '../../logic/recorder/amendments';
import { needsCheckpoint, waitBeforeStoringMs } from '../../logic/recorder/commits';
import { asJournaled } from '../../logic/recorder/journal';
import { read, writeQuietly } from '../database/database';
import { logError } from '../log';
import { appendToJournal, countJournal } from './journal';
import { advance, storedAndNewCounts, progressAt } from './progress';
import { replayJournal } from './restore';
import { salvageTrip } from './salvage';
import { findOpenTrip, storeCheckpoint, storeOpened } from './storage';

/** `count` events are in the journal and `unwritten` are still to go there, by `dueT` at the latest. */
export const sessionOf = (progress, count = 0) => ({
  progress,
  count,
  unwritten: [],
  dueT: Infinity,
  checkpointDueT: -Infinity,
  writeError: null,
});

async function replayStored() {
  const count = await read(countJournal);
  const { progress, checkpointT } = await replayJournal({ count });
  return { ...sessionOf(progress, count), checkpointDueT: checkpointT + JOURNAL.checkpointEveryMs };
}

export async function loadSession() {
  const trip = await read(findOpenTrip);
  if (!trip) return sessionOf(progressAt());
  const session = await replayStored();
  if (session.progress.state.trip) return session;
  await salvageTrip(trip);
  return replayStored();
}

/** Takes one event, and gives its sounds. */
export function takeEvent(session, raw, settings) {
  const event = asJournaled(raw);
  const sounds = advance(session.progress, event, settings);
  const { state } = session.progress;
  if (!sounds || !state.trip || event.type === 'preview' || !Number.isFinite(event.t)) return sounds ?? [];
  session.unwritten.push(event);
  // A sound that was played must not come again after a kill.
  const waitMs = sounds.length > 0 ? 0 : waitBeforeStoringMs(state, event);
  session.dueT = Math.min(session.dueT, waitMs === 0 ? -Infinity : event.t + waitMs);
  if (needsCheckpoint(event, sounds)) session.checkpointDueT = -Infinity;
  return sounds;
}

/** Reads the trip again after an amendment. */
export async function replaySession(session) {
  const { progress } = await replayJournal(session);
  session.progress = { ...progress, state: withWhatWasTold(progress.state, session.progress.state) };
}

/** Inside a transaction: writes the oldest unwritten events as one row, and gives how many they were. */
export async function storeEvents(db, { progress, count, unwritten }, limit) {
  const events = unwritten.slice(0, limit);
  if (count === 0) await storeOpened(db, progress.state.trip);
  if (events.length > 0) await appendToJournal(db, count, events);
  return events.length;
}

async function flush(session) {
  while (session.unwritten.length > 0) {
    const written = await writeQuietly((db) => storeEvents(db, session, JOURNAL.eventsPerRow));
    session.unwritten.splice(0, written);
    session.count += written;
  }
  session.dueT = Infinity;
}

async function checkpoint(session, t) {
  // The journal has it all, so one that fails is not worth trying again each second.
  session.checkpointDueT = t + JOURNAL.checkpointEveryMs;
  const { progress, count } = session;
  await writeQuietly((db) => storeCheckpoint(db, progress, count));
  session.progress = progressAt(progress.state, storedAndNewCounts(progress));
}

/** Stores what is due at `t`. What cannot be stored stays in memory, and is tried again with the next event. */
export async function commitIfDue(session, t) {
  if (t < session.dueT) return;
  try {
    await flush(session);
    session.writeError = null;
  } catch (error) {
    session.writeError = error.message;
    return;
  }
  if (t >= session.checkpointDueT)
    await checkpoint(session, t).catch((error) => logError('a checkpoint', error));
}
