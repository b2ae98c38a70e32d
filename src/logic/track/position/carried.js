// Finds a vehicle among the points that are not final yet. One that stays under 25 km/h shows only in them, since it takes
// a good stretch over the device's own limit to tell it from noise or a slope. Any vehicle pulls away at a rider's pace.
import { CARRIED, MAX_RIDER_MPS, VEHICLE } from '../../../config/track.js';
import { errorOf } from '../height/noise.js';
import { secondsBetween } from '../maths.js';
import { downhillLimitMps, limitAt } from './limit.js';
import { drivenMps, secondsSince } from './vehicle.js';

const isHalt = (point) => point.speedMps === 0;

/** The stretch up to the newest point in which the metres over the limit most outweigh those under it. */
function fastStretch(points, limit) {
  let stretch = { from: 0, excessM: 0 };
  let excessM = 0;
  for (let i = points.length - 1; i > 0; i -= 1) {
    const { t, speedMps, alongM } = points[i];
    const isOver = speedMps > (limitAt(limit, t) ?? MAX_RIDER_MPS);
    excessM += (isOver ? 1 : -1) * (alongM - points[i - 1].alongM);
    if (excessM > stretch.excessM) stretch = { from: i, excessM };
  }
  return stretch;
}

function beginRun(points, from, levelM) {
  const halt = points.slice(0, from).findLast(isHalt);
  const hasPulledAway = halt !== undefined && points[from].alongM - halt.alongM <= CARRIED.pullAwayM;
  return { alongM: points.at(-1).alongM, levelM, hasPulledAway };
}

// Nobody boards without stopping, so speed that was gathered on the way is most likely the rider's own.
function proofFor({ hasPulledAway }, { rollsFreely }) {
  if (!hasPulledAway) return CARRIED.unlikely;
  return rollsFreely ? CARRIED.doubtful : CARRIED.likely;
}

/** Poor heights err by metres, which only a long run outweighs. */
function mayHaveFallen(run, alongM, { altitude, levelM }, { downhillPct, heightErrors }) {
  const errorM = Math.min(CARRIED.maxErrorM, errorOf(altitude[altitude.source].noise, altitude.source));
  return run.levelM - levelM + heightErrors * errorM > (downhillPct / 100) * (alongM - run.alongM);
}

/**
 * Follows the `fastRun`: all the way since the limit was passed, which may be more than the points hold.
 * `from` is the index of the first point that the device cannot have made by itself, or null.
 */
export function stepCarried({ route: { points }, limit, terrain, fastRun: before }) {
  const { from, excessM } = fastStretch(points, limit);
  if (excessM === 0) return { fastRun: null, from: null };
  const tip = points.at(-1);
  const run = before ?? beginRun(points, from, terrain.levelM);
  const fastRun = isHalt(tip) ? { ...run, hasPulledAway: true } : run;
  const proof = proofFor(fastRun, limit);
  const mayBeRolling =
    tip.speedMps <= downhillLimitMps(limit) && mayHaveFallen(run, tip.alongM, terrain, proof);
  return { fastRun, from: excessM < proof.excessM || mayBeRolling ? null : from };
}

/** Where the hop that holds the point before `end` began. A hop runs from a start to a stop. */
const hopStart = (points, end) => Math.max(0, points.slice(0, end - 1).findLastIndex(isHalt));

/** How many of `points` were ridden, given that the rider was in a vehicle just after them, at `t`. */
export function countRidden({ points, totals }, { vehicle: { lastAboardT }, limit }, t) {
  if (secondsSince(lastAboardT, t) < VEHICLE.sameJourneySec) {
    return points.filter((point) => point.t <= lastAboardT).length;
  }
  const looksDriven = (point) => point.speedMps > (limitAt(limit, point.t) ?? drivenMps(totals));
  const lastHalt = points.findLastIndex(isHalt);
  const hasPulledAway = lastHalt >= 0 && secondsBetween(points[lastHalt], { t }) <= CARRIED.pullAwaySec;
  if (!hasPulledAway) return points.findLastIndex((point) => !looksDriven(point)) + 1;

  let count = points.slice(0, lastHalt + 1).findLastIndex((point) => !isHalt(point)) + 2;
  while (count > 1 && points.slice(hopStart(points, count), count).some(looksDriven)) {
    count = hopStart(points, count);
  }
  return count;
}
