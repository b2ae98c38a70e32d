import { ROWS_PER_LINE } from '../../config/files';
import { countedRows } from '../../logic/corrections/stored';
import { read } from './database';
import { insertRow, insertValues, updateRow } from './rows';

const ROW_TYPES = {
  points: {
    table: 'trackPoints',
    fields: [
      't',
      'lat',
      'lon',
      'altM',
      'accuracyM',
      'speedMps',
      'gradePct',
      'segment',
      'levelM',
      'heightSource',
      'heightErrorM',
    ],
  },
  samples: {
    table: 'powerSamples',
    fields: ['t', 'volts', 'amps', 'watts', 'consumedAh', 'midpointDevPct', 'socPct'],
  },
};
const OBSERVATION_FIELDS = ['id', 't', 'lat', 'lon', 'category', 'text'];
const OBSERVATION_FLAGS = ['isApproximate', 'isLeftOut'];

const valuesOf = (row, fields) => fields.map((field) => row[field]);

/** A trip's `serial`, and the `rowCount` that it has in a table, whose ordinals count from 0. Null if it is gone. */
const findRows = (db, tripId, table) =>
  db.getFirstAsync(
    `SELECT serial, (SELECT coalesce(max(ordinal) + 1, 0) FROM ${table} WHERE tripSerial = serial) AS rowCount
     FROM trips WHERE id = ?`,
    [tripId],
  );

// Values are bound one by one. JSON would cross faster, but the phones' SQLite rounds its numbers to 15 digits.
async function appendRows(db, tripId, type, rows) {
  if (rows.length === 0) return;
  const { table, fields } = ROW_TYPES[type];
  const { serial, rowCount } = await findRows(db, tripId, table);
  const valueLists = rows.map((row, i) => [serial, rowCount + i, ...valuesOf(row, fields)]);
  await insertValues(db, table, ['tripSerial', 'ordinal', ...fields], valueLists);
}

async function readPage(db, tripId, type, skipped, onlyCounted) {
  const { table, fields } = ROW_TYPES[type];
  const found = await findRows(db, tripId, table);
  if (!found) return null;
  const rows = await db.getAllAsync(
    `SELECT ${fields.join(', ')} FROM ${table} WHERE tripSerial = ? AND ordinal >= ? ORDER BY ordinal LIMIT ?`,
    [found.serial, skipped, ROWS_PER_LINE],
  );
  const trip = onlyCounted && (await db.getFirstAsync('SELECT correction FROM trips WHERE id = ?', [tripId]));
  return { rows: trip ? countedRows(trip, type, rows, skipped) : rows, rowCount: found.rowCount };
}

/**
 * A trip's 'points' or 'samples', a page to each turn at the database. The last page is null if the trip has gone.
 * `onlyCounted` skips what the rider left out.
 */
export async function* pagesOfRows(tripId, type, { onlyCounted = false } = {}) {
  for (let skipped = 0, rowCount = 1; skipped < rowCount; skipped += ROWS_PER_LINE) {
    const page = await read((db) => readPage(db, tripId, type, skipped, onlyCounted));
    yield page && page.rows;
    rowCount = page?.rowCount ?? 0;
  }
}

/** All of them, or null if the trip has gone. `pause` is awaited after each page. */
export async function readAllRows(tripId, type, { pause, ...options } = {}) {
  const pages = [];
  for await (const rows of pagesOfRows(tripId, type, options)) {
    if (!rows) return null;
    pages.push(rows);
    await pause?.();
  }
  return pages.flat();
}

/** Deletes the rows that follow a trip's first so many `points` and `samples`. */
export async function keepFirstRows(db, tripId, counts) {
  for (const [type, { table }] of Object.entries(ROW_TYPES)) {
    await db.runAsync(
      `DELETE FROM ${table} WHERE tripSerial = (SELECT serial FROM trips WHERE id = ?) AND ordinal >= ?`,
      [tripId, counts[type]],
    );
  }
}

/** Keeps only the rows in these runs of ordinals, each `[first, last]`. A run of points becomes a segment. */
export async function keepOnlyRows(db, tripId, type, runs) {
  const { table } = ROW_TYPES[type];
  const { serial } = await findRows(db, tripId, table);
  const run = (sql, ...values) => db.runAsync(`${sql} AND tripSerial = ?`, [...values, serial]);
  // Kept rows wait below zero, so that no two ever share an ordinal.
  let count = 0;
  for (const [index, [first, last]] of runs.entries()) {
    const segment = type === 'points' ? `, segment = ${index}` : '';
    await run(
      `UPDATE ${table} SET ordinal = ? - ordinal${segment} WHERE ordinal BETWEEN ? AND ?`,
      first - count - 1,
      first,
      last,
    );
    count += last - first + 1;
  }
  await run(`DELETE FROM ${table} WHERE ordinal >= 0`);
  await run(`UPDATE ${table} SET ordinal = -1 - ordinal WHERE ordinal < 0`);
}

export const deleteSamples = (db, tripId) =>
  db.runAsync('DELETE FROM powerSamples WHERE tripSerial = (SELECT serial FROM trips WHERE id = ?)', [
    tripId,
  ]);

export async function appendToTrip(db, tripId, { points = [], samples = [], observations = [] }) {
  await appendRows(db, tripId, 'points', points);
  await appendRows(db, tripId, 'samples', samples);
  const valueLists = observations.map((observation) => [
    tripId,
    ...valuesOf(observation, OBSERVATION_FIELDS),
    ...valuesOf(observation, OBSERVATION_FLAGS).map((flag) => (flag ? 1 : 0)),
  ]);
  await insertValues(db, 'observations', ['tripId', ...OBSERVATION_FIELDS, ...OBSERVATION_FLAGS], valueLists);
}

export async function storeSketch(db, tripId, { outline, runs, series }) {
  await updateRow(db, 'trips', tripId, { outline });
  await db.runAsync('DELETE FROM tripSketches WHERE tripId = ?', [tripId]);
  await insertRow(db, 'tripSketches', { tripId, runs: JSON.stringify(runs), series: JSON.stringify(series) });
}
