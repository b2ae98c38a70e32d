// Tells from fix to fix whether the rider is aboard a bus, train or car.
import { MAX_RIDER_MPS, SPEED, VEHICLE } from '../../../config/track.js';
import { haversineM } from '../../../utils/geo.js';
import { secondsBetween, speedBetween } from '../maths.js';

export const createVehicle = () => ({
  previous: null,
  // The present spell of steps that are too fast for the rider.
  spell: null,
  isAboard: false,
  lastAboardT: null,
  lastOverLimitT: null,
});

export const secondsSince = (earlierT, t) => (earlierT === null ? Infinity : (t - earlierT) / 1000);

/** The speed from which movement next to a known vehicle journey is taken to be the vehicle's, if no limit is known. */
export function drivenMps({ distanceM, maxSpeedMps }) {
  if (distanceM < VEHICLE.knownPaceM) return VEHICLE.briskMps;
  return Math.min(MAX_RIDER_MPS, Math.max(VEHICLE.crawlMps, VEHICLE.paceRatio * maxSpeedMps));
}

function extendSpell({ spell, previous }, fix) {
  // A measured speed after a long step stands for more than one reading.
  const weight = fix.reportedMps > 0 && secondsBetween(previous, fix) > SPEED.sparseSec ? 2 : 1;
  return { from: spell?.from ?? previous, steps: (spell?.steps ?? 0) + weight };
}

function isProven({ from, steps }, fix, limitMps) {
  // With no measured speed to back them, the positions alone must be over the limit from end to end.
  const neededMps = fix.reportedMps > 0 ? limitMps / 2 : limitMps;
  const isBeyondNoise = haversineM(from, fix) >= VEHICLE.proofAccuracies * fix.accuracyM;
  return steps >= VEHICLE.proofSteps && isBeyondNoise && speedBetween(from, fix) > neededMps;
}

export const aboardAt = (vehicle, t) => ({ ...vehicle, isAboard: true, lastAboardT: t, lastOverLimitT: t });

/** `ownLimitMps` is the device's, or null. It holds here only in traffic, once a vehicle has shown itself. */
export function stepVehicle(vehicle, fix, totals, ownLimitMps) {
  const previous = { t: fix.t, lat: fix.lat, lon: fix.lon };
  if (!vehicle.previous) return { ...vehicle, previous };
  const impliedMps = speedBetween(vehicle.previous, fix);
  const speedMps = fix.reportedMps > 0 ? fix.reportedMps : impliedMps;
  const calmSec = secondsSince(vehicle.lastOverLimitT, fix.t);
  const limitMps = calmSec < VEHICLE.trafficSec ? (ownLimitMps ?? drivenMps(totals)) : fix.ceilingMps;

  // Speed and position must agree, and keep going one way: a spike or a reflection does neither.
  const spell = speedMps > limitMps && impliedMps > limitMps / 2 ? extendSpell(vehicle, fix) : null;
  const next = { ...vehicle, previous, spell };
  if (!spell || !isProven(spell, fix, limitMps)) {
    const mayHaveLeft =
      speedMps < VEHICLE.stoppedMps || secondsSince(vehicle.lastAboardT, fix.t) > VEHICLE.cruiseSec;
    return { ...next, isAboard: vehicle.isAboard && !mayHaveLeft };
  }
  if (speedMps > (ownLimitMps ?? MAX_RIDER_MPS)) return aboardAt(next, fix.t);
  // Traffic stops and starts. A long cruise under the limit is the rider, going faster than before.
  const isCruising = Math.min(calmSec, secondsBetween(spell.from, fix)) > VEHICLE.cruiseSec;
  if (isCruising) return { ...next, spell: null, isAboard: false, lastOverLimitT: null };
  return { ...next, isAboard: true, lastAboardT: fix.t };
}

/** Whether the rider is aboard, or may still be because the vehicle has only just stopped. */
export const seemsAboard = ({ isAboard, lastAboardT }, t, riddenSec) =>
  isAboard || (secondsSince(lastAboardT, t) < VEHICLE.waitedSec && riddenSec < VEHICLE.riddenSec);
