import { reportFromRow } from '../../logic/reports/definition';
import { read } from '../database/database';
import { pagesOfRows } from '../database/tripRows';

/** Where the export file's small records are stored, with each before those that refer to it. */
export const RECORD_TABLES = {
  device: 'devices',
  batteryEvent: 'batteryEvents',
  serviceRecord: 'serviceRecords',
  folder: 'folders',
  report: 'reports',
  placeMark: 'placeMarks',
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
    `SELECT trips.*, devices.name AS deviceName, folders.name AS folderName,
       iif(correction IS NULL, EXISTS (SELECT 1 FROM trackPoints WHERE tripSerial = trips.serial),
         json_array_length(correction, '$.keptPoints') > 0) AS hasRoute
     FROM trips LEFT JOIN devices ON devices.id = deviceId LEFT JOIN folders ON folders.id = folderId
     WHERE state = 'saved' ${tripIds ? 'AND trips.id IN (SELECT value FROM json_each(?))' : ''}
     ORDER BY startedAt, trips.serial`,
    tripIds ? [JSON.stringify(tripIds)] : [],
  );
}

/** The entries of all small records. */
export async function selectRecords(db) {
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
async function* batchesOf(trip, type, keepsLeftOut) {
  for await (const rows of pagesOfRows(trip.id, type, { onlyCounted: !keepsLeftOut })) {
    if (!rows) throw new Error('A trip was deleted while it was being exported. Try again.');
    if (rows.length > 0) yield { type, rows };
  }
}

// A deleted trip shows when its points are read, which is always after this.
async function* observationsOf({ id }, keepsLeftOut) {
  const sql = `SELECT * FROM observations WHERE tripId = ? ${keepsLeftOut ? '' : 'AND NOT isLeftOut'} ORDER BY rowid`;
  for (const record of await read((db) => db.getAllAsync(sql, [id]))) yield { type: 'observation', record };
}

/**
 * Each trip's entry, then its entries of the given types, read a batch at a time. What a correction left out is
 * only for an export file, from which it can be put back.
 */
export async function* tripEntries(trips, types, { keepsLeftOut = false } = {}) {
  for (const trip of trips) {
    yield { type: 'trip', record: trip };
    for (const type of types)
      yield* type === 'observation'
        ? observationsOf(trip, keepsLeftOut)
        : batchesOf(trip, type, keepsLeftOut);
  }
}
