// The open trip's rows. The journal is its truth: these are brought up to date with each checkpoint, and at Save.
import { packCheckpoint } from '../../logic/recorder/checkpoint';
import { deleteRow, insertRow, updateRow } from '../database/rows';
import { appendToTrip, deleteSamples, keepFirstRows, storeSketch } from '../database/tripRows';
import { storedAndNewCounts } from './progress';

const TRIP_FIGURES = [
  'endedAt',
  'segments',
  'distanceM',
  'elapsedSec',
  'movingSec',
  'maxSpeedMps',
  'ascentM',
  'descentM',
  'maxGradePct',
  'consumedAh',
  'energyWh',
  'consumptionPartial',
  'peakWatts',
  'minVolts',
  'maxMidpointDevPct',
  'monitorDeviceId',
  'startSocPct',
  'endSocPct',
  'heardShare',
  'loadMidpointDevPct',
  'sagMohm',
];

export const findOpenTrip = (db) =>
  db.getFirstAsync(
    // Written as the index `oneOpenTrip` is, so that no saved trip is read.
    `SELECT id, deviceId, startedAt, utcOffsetMin, isDemo FROM trips
     WHERE state IN ('recording', 'paused') AND (state IN ('recording', 'paused')) = 1`,
  );

// The rider may delete a device while its trip is open.
const existingDeviceId = async (db, id) =>
  (await db.getFirstAsync('SELECT id FROM devices WHERE id = ?', [id]))?.id ?? null;

const clearJournal = (db) => db.execAsync('DELETE FROM journal; DELETE FROM checkpoints');

export async function storeOpened(db, { id, deviceId, startedAt, utcOffsetMin, isDemo }) {
  await clearJournal(db);
  const owner = await existingDeviceId(db, deviceId);
  await insertRow(db, 'trips', { id, deviceId: owner, startedAt, utcOffsetMin, isDemo, state: 'recording' });
}

async function storeRows(db, { state: { trip, observations }, stored, rows }) {
  // After a replay, the rows that followed its checkpoint have been made again.
  await keepFirstRows(db, trip.id, stored);
  await db.runAsync('DELETE FROM observations WHERE tripId = ?', [trip.id]);
  await appendToTrip(db, trip.id, { points: rows.points, samples: rows.samples, observations });
}

/** `ordinal` is that of the next event. */
export async function storeCheckpoint(db, progress, ordinal) {
  const { state } = progress;
  await storeRows(db, progress);
  await updateRow(db, 'trips', state.trip.id, {
    state: state.timeline.phase === 'recording' ? 'recording' : 'paused',
  });
  const { version, checksum, json } = packCheckpoint({ state, stored: storedAndNewCounts(progress) });
  await db.runAsync('REPLACE INTO checkpoints (ordinal, t, version, checksum, json) VALUES (?, ?, ?, ?, ?)', [
    ordinal,
    state.timeline.heardT,
    version,
    checksum,
    json,
  ]);
}

export async function storeKeptRide(db, tripId) {
  await db.runAsync('DELETE FROM keptReadings');
  await db.runAsync(
    'INSERT INTO keptReadings (tripId, ordinal, t, events) SELECT ?, ordinal, t, events FROM journal',
    [tripId],
  );
}

export async function storeFinished(db, progress, finished, { title, deviceId }) {
  const { id } = progress.state.trip;
  const { figures, points, pauses, sketch, keepsReadings } = finished;
  await storeRows(db, progress);
  if (!keepsReadings) await deleteSamples(db, id);
  await appendToTrip(db, id, { points });
  await storeSketch(db, id, sketch);
  await updateRow(db, 'trips', id, {
    ...Object.fromEntries(TRIP_FIGURES.map((column) => [column, figures[column] ?? null])),
    pauses: pauses && JSON.stringify(pauses),
    title,
    deviceId: await existingDeviceId(db, deviceId),
    state: 'saved',
  });
  await clearJournal(db);
}

export async function storeDiscarded(db, tripId) {
  await deleteRow(db, 'trips', tripId);
  await clearJournal(db);
}
