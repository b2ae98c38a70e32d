import { createRecorder } from '../../logic/recorder/state';
import { deleteRow, insertRow, updateRow } from '../database/rows';
import { appendToTrip, deleteSamples, storeSketch } from '../database/tripRows';

const tripState = ({ phase }) => (phase === 'recording' ? 'recording' : 'paused');

/** The recorder as it was last committed, when that was, and how its clock stood to the phone's. */
export async function readRecorder(db) {
  const rows = await db.getAllAsync('SELECT name, json FROM recorderParts');
  const {
    lastRanT = null,
    clock,
    ...parts
  } = Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
  return { state: { ...createRecorder(), ...parts }, lastRanT, clock };
}

async function storeParts(db, parts) {
  const values = parts.map(() => '(?, ?)').join(', ');
  await db.runAsync(
    `INSERT INTO recorderParts VALUES ${values} ON CONFLICT (name) DO UPDATE SET json = excluded.json`,
    parts.flatMap(([name, part]) => [name, JSON.stringify(part)]),
  );
}

// The rider may delete a device while its trip is open.
const existingDeviceId = async (db, id) =>
  (await db.getFirstAsync('SELECT id FROM devices WHERE id = ?', [id]))?.id ?? null;

/** Brings the database from the `stored` state to `state`, adding the rows made in between. */
export async function storeProgress(db, { stored, state, rows }, times) {
  const { trip, timeline } = state;
  if (!stored.trip) {
    const deviceId = await existingDeviceId(db, trip.deviceId);
    await insertRow(db, 'trips', {
      id: trip.id,
      startedAt: trip.startedAt,
      utcOffsetMin: trip.utcOffsetMin,
      isDemo: trip.isDemo,
      deviceId,
      state: tripState(timeline),
    });
  } else if (timeline.phase !== stored.timeline.phase) {
    await updateRow(db, 'trips', trip.id, { state: tripState(timeline) });
  }
  await appendToTrip(db, trip.id, rows);
  const changed = Object.entries(state).filter(([name, part]) => !stored.trip || part !== stored[name]);
  await storeParts(db, [...changed, ...Object.entries(times)]);
}

const clearParts = (db) => db.runAsync('DELETE FROM recorderParts');

export async function storeFinished(db, tripId, finished, { title, deviceId }) {
  const { figures, points, sketch, keepsReadings } = finished;
  if (!keepsReadings) await deleteSamples(db, tripId);
  await appendToTrip(db, tripId, { points });
  await storeSketch(db, tripId, sketch);
  const fields = { ...figures, title, deviceId: await existingDeviceId(db, deviceId), state: 'saved' };
  await updateRow(db, 'trips', tripId, fields);
  await clearParts(db);
}

export async function storeDiscarded(db, tripId) {
  await deleteRow(db, 'trips', tripId);
  await clearParts(db);
}
