import { finishRecording } from '../../logic/recorder/finish';
import { viewRecorder } from '../../logic/recorder/view';
import { write } from '../database/database';
import { logError } from '../log';
import { changePrefs, getPrefs } from '../prefs';
import { advance } from './progress';
import { replayJournal } from './restore';
import { storeEvents } from './session';
import { storeKeptRide, storeFinished } from './storage';

/** The trip as if Stop had been pressed at `t`, with all its observations. */
async function stoppedAt(session, t, settings) {
  const whole = session.progress;
  const { progress } = await replayJournal(session, t);
  advance(progress, { type: 'stop', t }, settings);
  const state = { ...progress.state, observations: whole.state.observations };
  const { tripAh, isTripAhPartial } = viewRecorder(state, t);
  if (tripAh !== null && !isTripAhPartial) return { ...progress, state };
  // A locked phone may have heard the ride's use only when the rider came back to it.
  return {
    state: { ...state, usage: whole.state.usage, powerSeries: whole.state.powerSeries },
    stored: { ...progress.stored, samples: whole.stored.samples },
    rows: { ...progress.rows, samples: whole.rows.samples },
  };
}

/** Stores a stopped trip for good. After a long rest it ends where the riding did, unless it `keepsRest`. */
export async function saveSession(session, { title, deviceId, keepsRest = false }) {
  const settings = await getPrefs();
  const { trip, timeline } = session.progress.state;
  const { restingSinceT } = viewRecorder(session.progress.state, timeline.sinceT);
  const endsEarly = restingSinceT !== null && !keepsRest;
  const progress = endsEarly ? await stoppedAt(session, restingSinceT, settings) : session.progress;
  const finished = finishRecording(progress.state, deviceId);
  const keepsRide = settings.keepsNextRide && !trip.isDemo;
  await write(async (db) => {
    await storeEvents(db, session, keepsRide ? Infinity : 0);
    if (keepsRide) await storeKeptRide(db, trip.id);
    await storeFinished(db, progress, finished, { title, deviceId });
  });
  if (keepsRide)
    await changePrefs({ keepsNextRide: false }).catch((error) => logError('a preference', error));
}
