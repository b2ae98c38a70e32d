// Tells when the rider is aboard a bus, train or car, and how much of what was recorded belongs to it.
import { MAX_RIDER_MPS, SPEED, VEHICLE } from '../../config/track.js';
import { haversineM } from '../../utils/geo.js';
import { secondsBetween } from './maths.js';

export const createVehicle = () => ({
  previous: null,
  fastSteps: 0,
  fastFrom: null,
  isAboard: false,
  lastFastT: null,
});

const speedBetween = (from, to) => haversineM(from, to) / secondsBetween(from, to);
const secondsSinceFast = ({ lastFastT }, t) => (lastFastT === null ? Infinity : (t - lastFastT) / 1000);
const isSameJourney = (vehicle, t) => secondsSinceFast(vehicle, t) < VEHICLE.sameJourneySec;

export function stepVehicle(vehicle, fix, riderTopMps) {
  const { previous } = vehicle;
  const here = { t: fix.t, lat: fix.lat, lon: fix.lon };
  if (!previous) return { ...vehicle, previous: here };

  const briskMps = Math.min(MAX_RIDER_MPS, Math.max(VEHICLE.briskMps, VEHICLE.paceRatio * riderTopMps));
  const limitMps = isSameJourney(vehicle, fix.t) ? briskMps : MAX_RIDER_MPS;
  const impliedMps = speedBetween(previous, fix);
  const isMeasured = fix.reportedMps > 0;
  const speedMps = isMeasured ? fix.reportedMps : impliedMps;

  // Speed and position must agree, and keep going one way: a spike or a reflection does neither.
  const isFast = speedMps > limitMps && impliedMps > limitMps / 2;
  const fastFrom = isFast ? (vehicle.fastFrom ?? previous) : null;
  const stepWeight = isMeasured && secondsBetween(previous, fix) > SPEED.sparseSec ? 2 : 1;
  const fastSteps = isFast ? vehicle.fastSteps + stepWeight : 0;
  const next = { ...vehicle, previous: here, fastFrom, fastSteps };
  if (fastSteps >= VEHICLE.proofSteps && speedBetween(fastFrom, fix) > limitMps / 2) {
    return { ...next, isAboard: true, lastFastT: fix.t };
  }
  const mayHaveLeft = speedMps < VEHICLE.stoppedMps || secondsSinceFast(vehicle, fix.t) > VEHICLE.slowSec;
  return { ...next, isAboard: vehicle.isAboard && (isFast || !mayHaveLeft) };
}

/** Whether the rider is aboard, or may still be because the vehicle has only just stopped. */
export const seemsAboard = (vehicle, t, riddenSec) =>
  vehicle.isAboard || (secondsSinceFast(vehicle, t) < VEHICLE.waitedSec && riddenSec < VEHICLE.riddenSec);

/**
 * A vehicle pulls away and crawls at a rider's pace, so it is known only afterwards. Gives how many of the
 * latest points were ridden, for a vehicle that was recognised at `t`.
 */
export function countRidden(points, vehicleBefore, t, riderTopMps) {
  if (isSameJourney(vehicleBefore, t))
    return points.filter((point) => point.t <= vehicleBefore.lastFastT).length;
  const drivenMps = riderTopMps > 0 ? VEHICLE.paceRatio * riderTopMps : VEHICLE.briskMps;
  const looksDriven = (point) => point.speedMps > drivenMps;
  const restBefore = (end) => points.slice(0, end).findLastIndex((point) => point.speedMps === 0);

  let count = restBefore(points.length) + 1;
  const hasPulledAway = count < points.length && t - points[count].t <= VEHICLE.pullAwaySec * 1000;
  if (count < points.length && !hasPulledAway)
    count = points.findLastIndex((point) => !looksDriven(point)) + 1;

  // Earlier hops through traffic, each from one halt to the next.
  while (count > 0) {
    const hopStart = restBefore(count - 1) + 1;
    if (!points.slice(hopStart, count).some(looksDriven)) break;
    count = hopStart;
  }
  return count;
}
