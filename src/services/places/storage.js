// The memory's rows. Positions are found through SQLite's own indexes, since the phones' builds have no R*Tree.
import { NODE_M, SLOPES, WAYS } from '../../config/places';
import { boxAround, markOf, wrappedBoxes } from '../../logic/places/places';
import { meanVisits, middleOf } from '../../logic/places/way';
import { now } from '../clock';
import { write } from '../database/database';
import { deleteRow, insertRow, insertValues } from '../database/rows';
import { newId } from '../ids';

// How far a way and a hill can reach from the position that they are indexed by.
export const WAY_REACH_M = ((WAYS.maxNodes + WAYS.maxStrayNodes) * NODE_M) / 2;
const HILL_REACH_M = (SLOPES.maxNodes / 2 + SLOPES.approachNodes) * NODE_M;

export const boxesAround = (positions, reachM) =>
  JSON.stringify(positions.flatMap((position) => wrappedBoxes(boxAround(position, reachM))));

/** A condition for the rows of a table that lie in some boxes, which are bound to it. */
export const inBoxes = (table) => `${table}.rowid IN (
  SELECT found.rowid FROM json_each(?) AS box CROSS JOIN ${table} AS found
  WHERE found.lat BETWEEN box.value ->> 'minY' AND box.value ->> 'maxY'
    AND found.lon BETWEEN box.value ->> 'minX' AND box.value ->> 'maxX')`;

export const IN_IDS = 'id IN (SELECT value FROM json_each(?))';

// One text crosses from SQLite far faster than thousands of rows.
export async function readJson(db, element, from, values) {
  const { list } = await db.getFirstAsync(`SELECT group_concat(${element}) AS list FROM ${from}`, values);
  return JSON.parse(`[${list ?? ''}]`);
}

const WAY_SHAPE = `'{"id":' || id || ',"corners":' || corners || ',"visits":' || visits || ',"bands":"' || bands || '"'`;

const byId = (ways) => new Map(ways.map((way) => [way.id, way]));

/** Ways without their passes, which are most of their size. */
export const readWayShapes = (db, where = 'TRUE', values = []) =>
  readJson(db, `${WAY_SHAPE} || '}'`, `ways WHERE ${where}`, values);

export const readWayShapesNear = async (db, positions, reachM) =>
  byId(await readWayShapes(db, inBoxes('ways'), [boxesAround(positions, reachM + WAY_REACH_M)]));

export const readWays = async (db, ids) =>
  byId(
    await readJson(db, `${WAY_SHAPE} || ',"passes":' || passes || '}'`, `ways WHERE ${IN_IDS}`, [
      JSON.stringify(ids),
    ]),
  );

export async function readHills(db, where = 'TRUE', values = []) {
  const pairs = await readJson(db, `'[' || id || ',' || json || ']'`, `hills WHERE ${where}`, values);
  return pairs.map(([id, hill]) => ({ ...hill, id }));
}

export const readHillsNear = (db, positions, reachM) =>
  readHills(db, inBoxes('hills'), [boxesAround(positions, reachM + HILL_REACH_M)]);

const deleteRows = (db, table, ids) =>
  db.runAsync(`DELETE FROM ${table} WHERE ${IN_IDS}`, [JSON.stringify(ids)]);

function wayValues(way) {
  const { lat, lon } = middleOf(way);
  const [corners, visits, passes] = [way.corners, way.visits, way.passes].map((part) => JSON.stringify(part));
  return [way.id, lat, lon, meanVisits(way), corners, visits, way.bands, passes];
}

export async function storeChanges(db, { changedWays, removedWayIds, addedHills, removedHills }) {
  await deleteRows(db, 'ways', [...removedWayIds, ...changedWays.map(({ id }) => id)]);
  const wayColumns = ['id', 'lat', 'lon', 'trips', 'corners', 'visits', 'bands', 'passes'];
  await insertValues(db, 'ways', wayColumns, changedWays.map(wayValues));
  await deleteRows(
    db,
    'hills',
    removedHills.map(({ id }) => id),
  );
  const hillValues = addedHills.map((hill) => [hill.lat, hill.lon, JSON.stringify(hill)]);
  await insertValues(db, 'hills', ['lat', 'lon', 'json'], hillValues);
}

/** The observations that are sure places. Those within a few metres come as their newest, with a `count`. */
export const readNoted = (db, where, values) =>
  db.getAllAsync(
    `SELECT lat, lon, category, text, max(coalesce(t, 0)) AS t, count(*) AS count
     FROM observations JOIN trips ON trips.id = tripId
     WHERE ${where} AND state = 'saved' AND lat IS NOT NULL AND NOT isApproximate AND NOT isLeftOut
     GROUP BY category, text <> '', round(lat * 20000), round(lon * 20000)`,
    values,
  );

export const readMarks = (db) => db.getAllAsync('SELECT * FROM placeMarks ORDER BY markedAt DESC');

/** Sets a place's `status` to 'silenced' or 'gone', or with null takes that back. */
export const markPlace = (place, status) =>
  write(async (db) => {
    for (const id of place.markIds) await deleteRow(db, 'placeMarks', id);
    if (status) await insertRow(db, 'placeMarks', { id: newId(), ...markOf(place, status, now()) });
  });
