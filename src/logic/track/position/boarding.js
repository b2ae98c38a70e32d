// Finds where the rider boarded, once a vehicle is known. Any vehicle pulls away at a rider's pace.
import { CARRIED, VEHICLE } from '../../../config/track.js';
import { secondsBetween } from '../maths.js';
import { countRolled, isHalt, isFreewheeling } from './carried.js';
import { limitAt } from './limit.js';
import { drivenMps, secondsSince } from './vehicle.js';

/** Where the hop that holds the point before `end` began. A hop runs from a start to a stop. */
const hopStart = (points, end) => Math.max(0, points.slice(0, end - 1).findLastIndex(isHalt));

function countBeforeDriving({ points, totals }, { vehicle: { lastAboardT }, limit }, t) {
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

/** How many of a route's open points were ridden, given that the rider was in a vehicle just after them, at `t`. */
export function countRidden(route, track, t) {
  if (isFreewheeling(track.carried)) return route.points.length;
  return Math.max(countBeforeDriving(route, track, t), countRolled(route.points, track.carried));
}
