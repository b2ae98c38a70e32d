import { mondayOf } from '../logic/records/tripWeeks';
import { compareNames } from '../utils/names';
import { read, write } from './database/database';
import { deleteRow, updateRow } from './database/rows';
import { clearOutbox } from './files/outbox';
import { whereOf } from './tripFilter';
import { getDistancesByWeek } from './tripTotals';

const TRIP_ROWS = `SELECT trips.*, (SELECT name FROM devices WHERE id = deviceId) AS deviceName FROM trips`;

// "Newest" follows the indexes on the local day, so that a page costs the same however many trips there are.
const ORDERS = {
  newest: 'day DESC, startedAt DESC, serial DESC',
  oldest: 'day NULLS LAST, startedAt, serial',
  longest: 'distanceM DESC, serial DESC',
  shortest: 'distanceM, serial',
  longestTime: 'elapsedSec DESC, serial DESC',
  shortestTime: 'elapsedSec NULLS LAST, serial',
};
const TITLE_DIRECTIONS = { title: 1, titleReversed: -1 };

const asTrip = (row) => ({
  ...row,
  isDemo: Boolean(row.isDemo),
  consumptionPartial: Boolean(row.consumptionPartial),
});

// SQLite cannot order titles as people do, so those are sorted here.
async function selectByTitle(db, { where, values }, direction, offset, count) {
  const titles = await db.getAllAsync(`SELECT serial, title FROM trips WHERE ${where}`, values);
  titles.sort((a, b) => direction * (compareNames(a.title, b.title) || a.serial - b.serial));
  const serials = titles.slice(offset, offset + count).map(({ serial }) => serial);
  return db.getAllAsync(`${TRIP_ROWS} JOIN json_each(?) AS page ON serial = page.value ORDER BY page.key`, [
    JSON.stringify(serials),
  ]);
}

/** One page of the saved trips that match a filter, as `{ trips, hasMore }`. */
export async function listTrips({ sort = 'newest', limit, offset = 0, ...filter }) {
  const { where, values } = whereOf(filter);
  const rows = await read((db) =>
    sort in TITLE_DIRECTIONS
      ? selectByTitle(db, { where, values }, TITLE_DIRECTIONS[sort], offset, limit + 1)
      : db.getAllAsync(`${TRIP_ROWS} WHERE ${where} ORDER BY ${ORDERS[sort]} LIMIT ? OFFSET ?`, [
          ...values,
          limit + 1,
          offset,
        ]),
  );
  return { trips: rows.slice(0, limit).map(asTrip), hasMore: rows.length > limit };
}

/** The newest `limit` trips that match a filter, with the distance of each of their weeks, by its Monday. */
export async function listTripsByWeek({ limit, ...filter }) {
  const page = await listTrips({ ...filter, limit });
  const oldestDay = page.trips.findLast(({ day }) => day !== null)?.day;
  const fromDay = oldestDay && [mondayOf(oldestDay), filter.fromDay ?? ''].sort().at(-1);
  return { ...page, weeksM: fromDay ? await getDistancesByWeek({ ...filter, fromDay }) : {} };
}

/** A saved trip with its sketch (`runs`, `series`) and `observations`, or null. It never reads the points. */
export function getTrip(id) {
  return read(async (db) => {
    const row = await db.getFirstAsync(`${TRIP_ROWS} WHERE id = ? AND state = 'saved'`, [id]);
    if (!row) return null;
    const { runs, series } = await db.getFirstAsync('SELECT * FROM tripSketches WHERE tripId = ?', [id]);
    const observations = await db.getAllAsync(
      'SELECT * FROM observations WHERE tripId = ? AND NOT isLeftOut ORDER BY t, rowid',
      [id],
    );
    return { ...asTrip(row), runs: JSON.parse(runs), series: JSON.parse(series), observations };
  });
}

/** Changes any of `title`, `notes` and `folderId`. */
export const editTrip = (id, fields) => write((db) => updateRow(db, 'trips', id, fields));

/** Changes a saved trip's observation's `category` and `text`. */
export const editObservation = (id, fields) => write((db) => updateRow(db, 'observations', id, fields));

export async function deleteObservation(id) {
  await write((db) => deleteRow(db, 'observations', id));
  clearOutbox();
}

export async function deleteTrips(ids) {
  await write((db) =>
    db.runAsync("DELETE FROM trips WHERE id IN (SELECT value FROM json_each(?)) AND state = 'saved'", [
      JSON.stringify(ids),
    ]),
  );
  clearOutbox();
}

export const deleteTrip = (id) => deleteTrips([id]);
