// What the rider is shown and told. A place has an `id`, a `position`, and a `status`: null, 'silenced' or 'gone'.
// - A noted place has a `category`, its newest `text`, and the `count` of its observations.
// - A slope has a `line` from its foot to its top, a `gradePct`, a `lengthM`, and the `routes` that lead over it.
// A mark is the rider's word on a place: `{ id, status, category, lat, lon, topLat, topLon, markedAt }`. It is tied
// to the ground and not to an id, because a place shifts a little with each trip.
import RBush from 'rbush';
import { NODE_M, SAME_NOTE_M, SAME_SLOPE_M } from '../../config/places.js';
import { haversineM, METRES_PER_DEGREE, offsetFrom, positionAt, RADIANS } from '../../utils/geo.js';
import { clamp } from '../../utils/numbers.js';
import { hillLine } from './hills.js';

/** A box for RBush, in degrees, that reaches `reachM` around a position. */
export function boxAround({ lat, lon }, reachM) {
  const latReach = reachM / METRES_PER_DEGREE;
  const lonReach = latReach / Math.cos(lat * RADIANS);
  return { minX: lon - lonReach, maxX: lon + lonReach, minY: lat - latReach, maxY: lat + latReach };
}

/** The same box again, on the other side, where it crosses the date line. */
export function wrappedBoxes(box) {
  const shifted = (by) => ({ ...box, minX: box.minX + by, maxX: box.maxX + by });
  if (box.minX < -180) return [box, shifted(360)];
  return box.maxX > 180 ? [box, shifted(-360)] : [box];
}

export const searchAround = (index, position, reachM) =>
  wrappedBoxes(boxAround(position, reachM)).flatMap((box) => index.search(box));

/** Puts each item with the first earlier one that it is the same as. */
function groupsOf(items, positionOf, reachM, isSame) {
  const index = new RBush();
  const groups = [];
  for (const item of items) {
    const found = searchAround(index, positionOf(item), reachM).find(({ group }) => isSame(group[0], item));
    if (found) found.group.push(item);
    else {
      groups.push([item]);
      index.insert({ ...boxAround(positionOf(item), 0), group: groups.at(-1) });
    }
  }
  return groups;
}

const idOf = (kind, { lat, lon }) => `${kind} ${lat.toFixed(6)} ${lon.toFixed(6)}`;

const isSameNote = (a, b) => a.category === b.category && haversineM(a, b) <= SAME_NOTE_M;

function notedPlace(observations, marks) {
  const [newest] = observations;
  const mean = (axis) =>
    observations.reduce((sum, observation) => sum + offsetFrom(newest, observation)[axis], 0) /
    observations.length;
  const position = positionAt(newest, { x: mean('x'), y: mean('y') });
  // What is noted again after it had gone is back.
  const own = marks.filter((mark) => isSameNote(mark, { ...newest, ...position }));
  const mark = own.find(({ status, markedAt }) => status !== 'gone' || !(newest.t > markedAt));
  return {
    id: idOf(newest.category, newest),
    position,
    category: newest.category,
    text: observations.find(({ text }) => text)?.text ?? '',
    count: observations.reduce((sum, { count = 1 }) => sum + count, 0),
    status: mark?.status ?? null,
    markIds: own.map(({ id }) => id),
  };
}

/** An observation may stand for `count` of them. */
export const notedPlaces = (observations, marks) =>
  groupsOf(
    [...observations].sort((a, b) => b.t - a.t),
    (observation) => observation,
    SAME_NOTE_M,
    isSameNote,
  ).map((group) => notedPlace(group, marks));

function isSameSlope(a, b) {
  const [up, otherUp] = [a, b].map(({ foot, top }) => offsetFrom(foot, top));
  const reachM = clamp(Math.hypot(up.x, up.y) / 3, SAME_NOTE_M, SAME_SLOPE_M);
  const isSameWayUp =
    up.x * otherUp.x + up.y * otherUp.y > (Math.hypot(up.x, up.y) * Math.hypot(otherUp.x, otherUp.y)) / 2;
  return isSameWayUp && (haversineM(a.foot, b.foot) <= reachM || haversineM(a.top, b.top) <= reachM);
}

function routesOver(hill, steepPct) {
  const slopes = hill.slopes.filter(([pct]) => pct === steepPct);
  const nodes = slopes.length > 0 && hillLine(hill);
  return slopes.map(([, from, to, gradePct, errorM]) => ({
    ...{ nodes, from, to, gradePct, errorM },
    foot: nodes[from],
    top: nodes[to],
    lengthM: (to - from + 1) * NODE_M,
  }));
}

function slopePlace(routes, marks) {
  const [{ nodes, from, to, gradePct, lengthM, foot }] = routes;
  const own = marks.filter(
    ({ category, lat, lon, topLat, topLon }) =>
      category === null &&
      routes.some((route) => isSameSlope(route, { foot: { lat, lon }, top: { lat: topLat, lon: topLon } })),
  );
  return {
    id: idOf('slope', foot),
    position: nodes[(from + to) >> 1],
    line: nodes.slice(from, to + 1),
    ...{ gradePct, lengthM, routes },
    status: own[0]?.status ?? null,
    markIds: own.map(({ id }) => id),
  };
}

/** The slopes that are steep by the rider's own threshold. */
export function slopePlaces(hills, marks, steepPct) {
  const routes = hills.flatMap((hill) => routesOver(hill, steepPct)).sort((a, b) => b.lengthM - a.lengthM);
  const reachM = (routes[0]?.lengthM ?? 0) + SAME_SLOPE_M;
  return groupsOf(routes, ({ foot }) => foot, reachM, isSameSlope).map((group) => slopePlace(group, marks));
}

export function markOf({ position, line, category = null }, status, markedAt) {
  const { lat, lon } = line?.[0] ?? position;
  return {
    status,
    category,
    lat,
    lon,
    topLat: line?.at(-1).lat ?? null,
    topLon: line?.at(-1).lon ?? null,
    markedAt,
  };
}
