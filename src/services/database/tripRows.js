import { insertRow, insertValues, updateRow } from './rows';

// Each value costs a crossing between JavaScript and SQLite, and only an export reads points and samples.
// So they are stored as they come, a batch to a value.

// Stored batches depend on these: a new field goes last, and the limit is never lowered.
const ROW_FIELDS = {
  points: ['t', 'lat', 'lon', 'altM', 'accuracyM', 'speedMps', 'gradePct', 'segment'],
  samples: ['t', 'volts', 'amps', 'watts', 'consumedAh', 'midpointDevPct'],
};
const MAX_BATCH_ROWS = 1000;

const OBSERVATION_FIELDS = ['id', 't', 'lat', 'lon', 'category', 'text'];

const SERIAL = '(SELECT serial FROM trips WHERE id = ?1)';
const OF_TRIP_AND_TYPE = `FROM rowBatches WHERE tripSerial = ${SERIAL} AND type = ?2`;
const ROW_COUNT = `(SELECT coalesce(max(rowsSoFar), 0) ${OF_TRIP_AND_TYPE})`;

const valuesOf = (row, fields) => fields.map((field) => row[field]);

async function appendRows(db, tripId, type, rows) {
  for (let from = 0; from < rows.length; from += MAX_BATCH_ROWS) {
    const batch = rows.slice(from, from + MAX_BATCH_ROWS).map((row) => valuesOf(row, ROW_FIELDS[type]));
    await db.runAsync(`INSERT INTO rowBatches VALUES (${SERIAL}, ?2, ${ROW_COUNT} + ?3, ?4)`, [
      tripId,
      type,
      batch.length,
      JSON.stringify(batch),
    ]);
  }
}

function rowOf(values, fields) {
  const row = {};
  for (let i = 0; i < fields.length; i++) row[fields[i]] = values[i];
  return row;
}

/** A trip's next 'points' or 'samples' after the `skipped` ones, as `{ rows, hasMore }`. Null if the trip is gone. */
export async function readRows(db, tripId, type, skipped) {
  const found = await db.getFirstAsync(
    `SELECT ${ROW_COUNT} AS rowCount, (
       SELECT group_concat(json ORDER BY rowsSoFar) ${OF_TRIP_AND_TYPE} AND rowsSoFar > ?3 AND rowsSoFar <= ?3 + ?4
     ) AS batches FROM trips WHERE id = ?1`,
    [tripId, type, skipped, MAX_BATCH_ROWS],
  );
  if (!found) return null;
  const rows = JSON.parse(`[${found.batches ?? ''}]`)
    .flat()
    .map((values) => rowOf(values, ROW_FIELDS[type]));
  return { rows, hasMore: skipped + rows.length < found.rowCount };
}

export const deleteSamples = (db, tripId) => db.runAsync(`DELETE ${OF_TRIP_AND_TYPE}`, [tripId, 'samples']);

export async function appendToTrip(db, tripId, { points = [], samples = [], observations = [] }) {
  await appendRows(db, tripId, 'points', points);
  await appendRows(db, tripId, 'samples', samples);
  const valueLists = observations.map((observation) => [
    tripId,
    ...valuesOf(observation, OBSERVATION_FIELDS),
  ]);
  await insertValues(db, 'observations', ['tripId', ...OBSERVATION_FIELDS], valueLists);
}

export async function storeSketch(db, tripId, { outline, runs, series }) {
  await updateRow(db, 'trips', tripId, { outline });
  await insertRow(db, 'tripSketches', { tripId, runs: JSON.stringify(runs), series: JSON.stringify(series) });
}
