import { MAX_DEMO_RIDES, WAYS_PER_PAGE } from '../../config/activity';
import { activityLines, countTrip, openingOf } from '../../logic/activity/heat';
import { hillsMet, memoryOf } from '../../logic/places/memory';
import { notedPlaces, slopePlaces } from '../../logic/places/places';
import { isFiltering } from '../../logic/records/tripFilter';
import { read } from '../database/database';
import { createPause } from '../transfer/task';
import { whereOf } from '../tripFilter';
import { IS_UNLEARNED, readPoints } from './learning';
import { IN_IDS, readHills, readJson, readMarks, readNoted, readWayShapes } from './storage';

// A demo ride is set somewhere else, so it shows on the activity map only until there is a real trip.
const IS_MAPPED = "isDemo = NOT EXISTS (SELECT 1 FROM trips WHERE state = 'saved' AND NOT isDemo)";

function mappedTrips(filter) {
  const { where, values } = whereOf(filter);
  return { where: `${where} AND ${IS_MAPPED}`, values };
}

/** `{ tripCount, distanceM, isDemo, waitingCount }`. The trips that are waiting to be learned are not drawn yet. */
export async function getActivity(filter) {
  const { where, values } = mappedTrips(filter);
  const totals = await read((db) =>
    db.getFirstAsync(
      `SELECT count(*) AS tripCount, total(distanceM) AS distanceM, max(isDemo) AS isDemo,
         total(${IS_UNLEARNED}) AS waitingCount
       FROM trips WHERE ${where} AND outline <> ''`,
      values,
    ),
  );
  return { ...totals, isDemo: Boolean(totals.isDemo) };
}

// Demo rides never enter the memory, so their map is made afresh.
async function demoMemory(filter) {
  const { where, values } = mappedTrips(filter);
  const sql = `SELECT id FROM trips WHERE ${where} ORDER BY startedAt DESC LIMIT ${MAX_DEMO_RIDES}`;
  const trips = [];
  for (const { id } of await read((db) => db.getAllAsync(sql, values)))
    trips.push({ t: 0, points: await readPoints(id) });
  return memoryOf(trips);
}

function readSpans(filter) {
  const { where, values } = whereOf(filter);
  return read((db) =>
    readJson(db, 'spans', `tripWays JOIN trips ON trips.id = tripId WHERE ${where}`, values),
  );
}

async function readWaysInPages(ids) {
  const ways = [];
  const pause = createPause();
  for (let i = 0; i < ids.length; i += WAYS_PER_PAGE) {
    const page = JSON.stringify(ids.slice(i, i + WAYS_PER_PAGE));
    for (const way of await read((db) => readWayShapes(db, IN_IDS, [page]))) ways.push(way);
    await pause();
  }
  return ways;
}

async function filteredWays(filter) {
  const trips = await readSpans(filter);
  const ids = [...new Set(trips.flat().map(([id]) => id))].sort((a, b) => a - b);
  const ways = new Map((await readWaysInPages(ids)).map((way) => [way.id, way]));
  const visitsByWay = new Map();
  const pause = createPause();
  for (const spans of trips) {
    countTrip(visitsByWay, ways, spans);
    await pause();
  }
  return [...ways.values()].map((way) => ({ ...way, visits: visitsByWay.get(way.id) }));
}

async function waysOf({ filter, isDemo, isWhole }) {
  if (isDemo) return { ways: [...(await demoMemory(filter)).ways.values()], hasMore: false };
  if (isFiltering(filter)) return { ways: await filteredWays(filter), hasMore: false };
  const limit = isWhole ? -1 : WAYS_PER_PAGE + 1;
  const ids = await read((db) =>
    readJson(db, 'id', '(SELECT id FROM ways ORDER BY trips DESC LIMIT ?)', [limit]),
  );
  const hasMore = ids.length === limit;
  return {
    ways: await readWaysInPages(ids.slice(0, hasMore ? -1 : undefined).sort((a, b) => a - b)),
    hasMore,
  };
}

/**
 * A layer's `{ lines, opening, hasMore }`. With no filter it has only the most ridden ways, unless `isWhole`;
 * the opening positions are then left to that first answer.
 */
export async function getActivityLines({ layer, ...scope }) {
  const { ways, hasMore } = await waysOf(scope);
  const lines = [];
  const pause = createPause();
  for (let i = 0; i < ways.length; i += WAYS_PER_PAGE) {
    for (const line of activityLines(ways.slice(i, i + WAYS_PER_PAGE), layer)) lines.push(line);
    await pause();
  }
  return { lines, opening: scope.isWhole ? null : openingOf(ways), hasMore };
}

async function hillsOf(filter, isDemo) {
  if (isDemo) return (await demoMemory(filter)).hills;
  const hills = await read(readHills);
  return isFiltering(filter) ? hillsMet(hills, (await readSpans(filter)).flat()) : hills;
}

/** The slopes of the layer 'steep', or the places of the layer 'noted'. Those that the rider has marked come first. */
export async function getActivityPlaces({ layer, filter, isDemo, steepPct }) {
  const { where, values } = mappedTrips(filter);
  const marks = await read(readMarks);
  const places =
    layer === 'steep'
      ? slopePlaces(await hillsOf(filter, isDemo), marks, steepPct).map(({ routes, ...place }) => place)
      : notedPlaces(await read((db) => readNoted(db, where, values)), marks);
  const isMarked = ({ status }) => status !== null;
  return [...places.filter(isMarked), ...places.filter((place) => !isMarked(place))].map((place) => ({
    ...place,
    isDemo,
  }));
}
