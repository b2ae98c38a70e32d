import { GPX_MAX_ACCELERATION_MPS2, GPX_MAX_SPEED_MPS, GPX_MAX_STRAY_POINTS } from '../../../config/files.js';
import { haversineM } from '../../../utils/geo.js';
import { visitInSlices } from '../../../utils/slices.js';
import { findStrays, inOtherSegments, splitWhere } from './strays.js';

// A step is judged by the steps around it, and not by a wheelchair's speed, so a train's track stays whole.

// Poor reception alone moves a point this far.
const WANDER_M = 100;
const STEPS_EACH_SIDE = 3;
const TIMES_USUAL_SPEED = 3;

// With no times, a ferry or a motorway may be one long step.
const UNTIMED_LEAP = { fromM: 500_000, timesUsualLength: 100 };

// A receiver with no fix writes 0,0. That is a real place only for a route that is out in that sea.
const isZero = ({ lat, lon }) => lat === 0 && lon === 0;
const isNearZero = (point) => !isZero(point) && Math.abs(point.lat) < 1 && Math.abs(point.lon) < 1;

function timeNear(points, index, direction) {
  for (let away = 0; away <= GPX_MAX_STRAY_POINTS; away += 1) {
    const t = points[index + direction * away]?.t;
    if (t != null) return t;
  }
  return null;
}

/** The most seconds that the way between two points can have taken, or null. */
function secondsBetween(points, from, to) {
  // Some route planners stamp every point with the same time.
  if (points[0].t !== null && points[0].t === points.at(-1).t) return null;
  const [fromT, toT] = [timeNear(points, from, -1), timeNear(points, to, 1)];
  // Times are often written to the whole second.
  return fromT === null || toT === null ? null : Math.max(1, (toT - fromT) / 1000);
}

/** The median of `measure(points, index)` over the steps that lead up to `from` and away from `to`, if there are any. */
function usualAround(points, from, to, measure) {
  const values = [];
  for (let away = 0; away < STEPS_EACH_SIDE; away += 1) {
    if (from - away > 0) values.push(measure(points, from - away - 1));
    if (to + away < points.length - 1) values.push(measure(points, to + away));
  }
  // The lower middle, so that a whole side of false steps cannot vouch for one more.
  return values.sort((a, b) => a - b)[(values.length - 1) >> 1];
}

const stepM = (points, i) => haversineM(points[i], points[i + 1]);
const stepMps = (points, i) => stepM(points, i) / (secondsBetween(points, i, i + 1) ?? 1);

function isOutOfReach(points, from, to, atMps = usualAround(points, from, to, stepMps)) {
  const seconds = secondsBetween(points, from, to) ?? 1;
  const gainedMps = Math.min((GPX_MAX_ACCELERATION_MPS2 * seconds) / 2, GPX_MAX_SPEED_MPS);
  const reachMps = atMps === undefined ? GPX_MAX_SPEED_MPS : TIMES_USUAL_SPEED * atMps + gainedMps;
  return haversineM(points[from], points[to]) > WANDER_M + reachMps * seconds;
}

function isLeap(points, from, to) {
  const lengthM = haversineM(points[from], points[to]);
  if (lengthM <= WANDER_M) return false;
  if (secondsBetween(points, from, to) === null) {
    const { fromM, timesUsualLength } = UNTIMED_LEAP;
    const isJudged = lengthM > fromM && points.length > GPX_MAX_STRAY_POINTS;
    return isJudged && lengthM > timesUsualLength * usualAround(points, from, to, stepM);
  }
  // While a vehicle gathers or loses speed, only the very next step is like this one.
  const vouches = (i) =>
    points[i] &&
    points[i + 1] &&
    !isOutOfReach(points, i, i + 1) &&
    !isOutOfReach(points, from, to, stepMps(points, i));
  return isOutOfReach(points, from, to) && !vouches(from - 1) && !vouches(to);
}

/**
 * The `points` that can be true. Where two long stretches are a leap apart, neither is known to be the
 * false one: both stay, in segments of their own, and count as one of the `leaps`.
 */
export function* withoutFalsePositions(all) {
  const placed = all.length === 1 || all.some(isNearZero) ? all : all.filter((point) => !isZero(point));
  const points = [];
  let [segment, leaps] = [-1, 0];
  for (const written of yield* splitWhere(placed, inOtherSegments)) {
    const strays = yield* findStrays(written, (from, to) => isLeap(written, from, to));
    const kept = written.filter((point) => !strays.has(point));
    segment += 1;
    yield* visitInSlices(kept, (point, i) => {
      if (i > 0 && isLeap(kept, i - 1, i)) [segment, leaps] = [segment + 1, leaps + 1];
      point.segment = segment;
      points.push(point);
    });
    yield;
  }
  return { points, leaps };
}
