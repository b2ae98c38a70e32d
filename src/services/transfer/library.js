import { ROWS_PER_LINE } from '../../config/files';
import { reportFromRow } from '../../logic/reports/definition';
import { read } from '../database/database';
import { POINT_FIELDS, SAMPLE_FIELDS } from '../database/tripRows';
import { RECORD_TABLES } from './tables';

const BATCH_SOURCES = {
  points: { table: 'trackPoints', fields: POINT_FIELDS },
  samples: { table: 'powerSamples', fields: SAMPLE_FIELDS },
};

/** Every saved trip, newest first, with just enough to choose it by. */
export const listTripChoices = () =>
  read((db) =>
    db.getAllAsync(
      `SELECT id, title, day, startedAt, utcOffsetMin, distanceM FROM trips WHERE state = 'saved'
       ORDER BY day DESC, startedAt DESC`,
    ),
  );

function selectTrips(db, tripIds) {
  return db.getAllAsync(
    `SELECT trips.*, devices.name AS deviceName, folders.name AS folderName
     FROM trips LEFT JOIN devices ON devices.id = deviceId LEFT JOIN folders ON folders.id = folderId
     WHERE state = 'saved' ${tripIds ? 'AND trips.id IN (SELECT value FROM json_each(?))' : ''}
     ORDER BY startedAt, serial`,
    tripIds ? [JSON.stringify(tripIds)] : [],
  );
}

async function selectRecords(db) {
  const lists = [];
  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    const rows = await db.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`);
    lists.push(rows.map((row) => ({ type, record: type === 'report' ? reportFromRow(row) : row })));
  }
  return lists.flat();
}

/**
 * The saved trips with these ids, or all if `tripIds` is null, and the entries of the `records` that go with them.
 * Chosen trips bring their devices' profiles and their folders, but nothing else that the rider keeps.
 */
export function readLibrary(tripIds) {
  return read(async (db) => {
    const trips = await selectTrips(db, tripIds);
    const records = await selectRecords(db);
    if (!tripIds) return { trips, records };
    const used = new Set(
      trips.flatMap(({ deviceId, folderId }) => [`device ${deviceId}`, `folder ${folderId}`]),
    );
    return { trips, records: records.filter(({ type, record }) => used.has(`${type} ${record.id}`)) };
  });
}

// An export takes many turns at the database, and a trip with some rows gone must not pass for a whole one.
const readOfTrip = ({ id }, sql, values) =>
  read(async (db) => {
    const trip = await db.getFirstAsync('SELECT serial FROM trips WHERE id = ?', [id]);
    if (!trip) throw new Error('A trip was deleted while it was being exported. Try again.');
    return db.getAllAsync(sql, values(trip.serial));
  });

async function* batchesOf(trip, type) {
  const { table, fields } = BATCH_SOURCES[type];
  const sql = `SELECT ordinal, ${fields.join(', ')} FROM ${table}
    WHERE tripSerial = ? AND ordinal > ? ORDER BY ordinal LIMIT ${ROWS_PER_LINE}`;
  let rows = [];
  do {
    const after = rows.at(-1)?.ordinal ?? -1;
    rows = await readOfTrip(trip, sql, (serial) => [serial, after]);
    if (rows.length > 0) yield { type, rows };
  } while (rows.length === ROWS_PER_LINE);
}

async function* observationsOf(trip) {
  const sql = 'SELECT * FROM observations WHERE tripId = ? ORDER BY rowid';
  for (const record of await readOfTrip(trip, sql, () => [trip.id])) yield { type: 'observation', record };
}

/** Each trip's entry, then its entries of the given types, read a batch at a time. */
export async function* tripEntries(trips, types) {
  for (const trip of trips) {
    yield { type: 'trip', record: trip };
    for (const type of types) yield* type === 'observation' ? observationsOf(trip) : batchesOf(trip, type);
  }
}
