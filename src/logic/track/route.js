// The open segment's latest points. They can still be straightened, regraded or taken back; the oldest
// become final as new ones arrive, and only then count towards the totals.
import { ROUTE } from '../../config/height.js';
import { haversineM } from '../../utils/geo.js';
import { sumOf } from './maths.js';
import { straighten } from './position/straighten.js';
import { groundAt } from './height/ground.js';
import { addToTotals, createTotals } from './totals.js';

export const createRoute = (totals = createTotals()) => ({
  totals,
  lastFinal: null,
  points: [],
  // How many of the newest points are not straightened yet, and the length of all that are not final.
  openCount: 0,
  unsettledM: 0,
});

function measured(route) {
  const line = route.lastFinal ? [route.lastFinal, ...route.points] : route.points;
  return { ...route, unsettledM: sumOf(line.slice(1), (point, i) => haversineM(line[i], point)) };
}

const NO_GROUND = { altM: null, gradePct: null, levelM: null, heightSource: null, heightErrorM: null };
const groundUnder = (point, terrain) => (point.hasHeight && groundAt(terrain, point.alongM)) || NO_GROUND;

function regrade(point, terrain) {
  const { altM, gradePct } = groundUnder(point, terrain);
  return { ...point, altM, gradePct };
}

/** Gives a point its ground for good, while the profile still reaches back to it. */
const place = (point, terrain) =>
  point.isPlaced ? point : { ...point, ...groundUnder(point, terrain), isPlaced: true };

function withAge(point, age, terrain) {
  if (age === ROUTE.unsettledPoints) return place(point, terrain);
  return ROUTE.regradeAges.includes(age) ? regrade(point, terrain) : point;
}

function straightenEnd(points, openCount, isLast) {
  const from = Math.max(0, points.length - openCount);
  const run = straighten(points.slice(from), isLast);
  return { points: [...points.slice(0, from), ...run.points], openCount: run.openCount };
}

function settle(route, count, terrain) {
  let { totals, lastFinal } = route;
  const finals = route.points.slice(0, count).map((point) => {
    const placed = place(point, terrain);
    totals = addToTotals(totals, lastFinal, placed);
    lastFinal = point;
    const { movingSec, alongM, hasHeight, isPlaced, ...stored } = placed;
    return stored;
  });
  return { route: measured({ ...route, totals, lastFinal, points: route.points.slice(count) }), finals };
}

/** With `isHeld`, many more points than usual stay open. */
export function addPoint(route, mark, terrain, isHeld) {
  const segment = route.totals.segments - (route.lastFinal ? 1 : 0);
  const point = { ...mark, altM: null, gradePct: mark.hasHeight ? terrain.gradePct : null, segment };
  // A stop is only known afterwards, and may fall on the point that was picked last.
  const isRepeat = route.points.at(-1)?.t === mark.t;
  const earlier = isRepeat ? route.points.slice(0, -1) : route.points;
  const { points, openCount } = straightenEnd(
    [...earlier, point],
    route.openCount + (isRepeat ? 0 : 1),
    false,
  );
  const aged = points.map((old, i) => withAge(old, points.length - 1 - i, terrain));
  const keptCount = isHeld ? ROUTE.heldPoints : ROUTE.unsettledPoints;
  return settle({ ...route, points: aged, openCount }, Math.max(0, points.length - keptCount), terrain);
}

export const keepPoints = (route, count) => ({
  ...route,
  points: route.points.slice(0, count),
  openCount: Math.max(0, route.openCount - (route.points.length - count)),
});

/** Makes every point final. A segment of one point is dropped. */
export function closeRoute(route, terrain) {
  if (!route.lastFinal && route.points.length < 2) return { route: createRoute(route.totals), finals: [] };
  const { points } = straightenEnd(route.points, route.openCount, true);
  const closed = settle({ ...route, points }, points.length, terrain);
  return { route: createRoute(closed.route.totals), finals: closed.finals };
}
