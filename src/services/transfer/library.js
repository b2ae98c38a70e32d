import { reportFromRow } from '../../logic/reports/definition';
import { read } from '../database/database';
import { readRows } from '../database/tripRows';
import { RECORD_TABLES } from './tables';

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
async function* batchesOf(trip, type) {
  for (let [skipped, hasMore] = [0, true]; hasMore;) {
    const found = await read((db) => readRows(db, trip.id, type, skipped));
    if (!found) throw new Error('A trip was deleted while it was being exported. Try again.');
    if (found.rows.length > 0) yield { type, rows: found.rows };
    skipped += found.rows.length;
    hasMore = found.hasMore;
  }
}

// A deleted trip shows when its points are read, which is always after this.
async function* observationsOf({ id }) {
  const sql = 'SELECT * FROM observations WHERE tripId = ? ORDER BY rowid';
  for (const record of await read((db) => db.getAllAsync(sql, [id]))) yield { type: 'observation', record };
}

/** Each trip's entry, then its entries of the given types, read a batch at a time. */
export async function* tripEntries(trips, types) {
  for (const trip of trips) {
    yield { type: 'trip', record: trip };
    for (const type of types) yield* type === 'observation' ? observationsOf(trip) : batchesOf(trip, type);
  }
}
