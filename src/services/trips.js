import { heatLines } from '../logic/activity/heat';
import { read, write } from './database/database';
import { updateRow } from './database/rows';
import { clearOutbox } from './files/outbox';
import { whereOf } from './tripFilter';

const TRIP_ROWS = `SELECT trips.*, (SELECT name FROM devices WHERE id = deviceId) AS deviceName FROM trips`;

// "Newest" follows the indexes on the local day, so that a page costs the same however many trips there are.
const ORDERS = {
  newest: 'day DESC, startedAt DESC, serial DESC',
  oldest: 'day NULLS LAST, startedAt, serial',
  longest: 'distanceM DESC, serial DESC',
  shortest: 'distanceM, serial',
  longestTime: 'elapsedSec DESC, serial DESC',
  shortestTime: 'elapsedSec NULLS LAST, serial',
  title: 'title COLLATE NOCASE, serial',
  titleReversed: 'title COLLATE NOCASE DESC, serial DESC',
};

const asTrip = (row) => ({
  ...row,
  isDemo: Boolean(row.isDemo),
  consumptionPartial: Boolean(row.consumptionPartial),
});

/** One page of the saved trips that match a filter, as `{ trips, hasMore }`. */
export async function listTrips({ sort = 'newest', limit, offset = 0, ...filter }) {
  const { where, values } = whereOf(filter);
  const rows = await read((db) =>
    db.getAllAsync(`${TRIP_ROWS} WHERE ${where} ORDER BY ${ORDERS[sort]} LIMIT ? OFFSET ?`, [
      ...values,
      limit + 1,
      offset,
    ]),
  );
  return { trips: rows.slice(0, limit).map(asTrip), hasMore: rows.length > limit };
}

/** A saved trip with its sketch (`runs`, `series`) and `observations`, or null. It never reads the points. */
export function getTrip(id) {
  return read(async (db) => {
    const row = await db.getFirstAsync(`${TRIP_ROWS} WHERE id = ? AND state = 'saved'`, [id]);
    if (!row) return null;
    const { runs, series } = await db.getFirstAsync('SELECT * FROM tripSketches WHERE tripId = ?', [id]);
    const observations = await db.getAllAsync(
      'SELECT * FROM observations WHERE tripId = ? ORDER BY t, rowid',
      [id],
    );
    return { ...asTrip(row), runs: JSON.parse(runs), series: JSON.parse(series), observations };
  });
}

/** Changes any of `title`, `notes` and `folderId`. */
export const editTrip = (id, fields) => write((db) => updateRow(db, 'trips', id, fields));

export async function deleteTrips(ids) {
  await write((db) =>
    db.runAsync("DELETE FROM trips WHERE id IN (SELECT value FROM json_each(?)) AND state = 'saved'", [
      JSON.stringify(ids),
    ]),
  );
  clearOutbox();
}

export const deleteTrip = (id) => deleteTrips([id]);

// A demo ride is set somewhere else, so it shows on the activity map only until there is a real trip.
const IS_MAPPED =
  "outline <> '' AND isDemo = NOT EXISTS (SELECT 1 FROM trips WHERE state = 'saved' AND NOT isDemo)";

/** The trips that match a filter as `{ heat, tripCount, distanceM, isDemo }`. */
export async function getActivity(filter) {
  const { where, values } = whereOf(filter);
  // One joined string crosses from SQLite far faster than thousands of rows. No outline holds a comma.
  const { joined, distanceM, isDemo } = await read((db) =>
    db.getFirstAsync(
      `SELECT group_concat(outline) AS joined, total(distanceM) AS distanceM, max(isDemo) AS isDemo
       FROM trips WHERE ${where} AND ${IS_MAPPED}`,
      values,
    ),
  );
  const outlines = joined?.split(',') ?? [];
  return { heat: heatLines(outlines), tripCount: outlines.length, distanceM, isDemo: Boolean(isDemo) };
}
