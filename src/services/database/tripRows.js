import { insertRow, insertValues, updateRow } from './rows';

export const POINT_FIELDS = ['t', 'lat', 'lon', 'altM', 'accuracyM', 'speedMps', 'gradePct', 'segment'];
export const SAMPLE_FIELDS = ['t', 'volts', 'amps', 'watts', 'consumedAh', 'midpointDevPct'];
export const OBSERVATION_FIELDS = ['id', 't', 'lat', 'lon', 'category', 'text'];

const valuesOf = (row, fields) => fields.map((field) => row[field]);

async function appendRows(db, table, fields, tripId, rows) {
  if (rows.length === 0) return;
  const { serial, last } = await db.getFirstAsync(
    `SELECT serial, (SELECT max(ordinal) FROM ${table} WHERE tripSerial = serial) AS last FROM trips WHERE id = ?`,
    [tripId],
  );
  const first = (last ?? -1) + 1;
  const valueLists = rows.map((row, i) => [serial, first + i, ...valuesOf(row, fields)]);
  await insertValues(db, table, ['tripSerial', 'ordinal', ...fields], valueLists);
}

export async function appendToTrip(db, tripId, { points = [], samples = [], observations = [] }) {
  await appendRows(db, 'trackPoints', POINT_FIELDS, tripId, points);
  await appendRows(db, 'powerSamples', SAMPLE_FIELDS, tripId, samples);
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
