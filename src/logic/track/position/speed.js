// Works out the speed at each fix: the phone's own where it can be believed, else from the positions.
import { MOVING_MPS, OUTAGE, SPEED } from '../../../config/track.js';
import { roundTo } from '../../../utils/numbers.js';
import { isPoor } from '../fix.js';
import { blend, median, secondsBetween, speedBetween, sumOf } from '../maths.js';
import { createScale, learnScale, scaleRatio } from './speedScale.js';

export const createSpeed = () => ({ recent: [], lastReadingT: null, scale: createScale() });

/** Forgets the positions, and keeps what was learned about the phone. */
export const restartSpeed = (speed) => ({ ...speed, recent: [] });

function withFix(recent, { t, lat, lon, accuracyM, reportedMps }) {
  const previous = recent.at(-1);
  const fix = { t, lat, lon, accuracyM, reportedMps };
  const stepMps = previous ? roundTo(speedBetween(previous, fix), 2) : 0;
  const isSparse = previous !== undefined && secondsBetween(previous, fix) > SPEED.sparseSec;
  const kept = recent.filter((old) => old === previous || secondsBetween(old, fix) <= SPEED.windowSec);
  return [...kept.slice(1 - SPEED.maxFixes), { ...fix, stepMps, isSparse }];
}

function isBelievable({ lastReadingT, recent }, fix, advanceMps) {
  const [previous, latest] = recent.slice(-2);
  // Indoors some phones make up a small speed, which must not vouch for a long step between two guesses.
  if (isPoor(fix) && latest.isSparse && (previous.isSparse || !isPoor(previous))) {
    return Math.min(previous.reportedMps ?? fix.reportedMps, fix.reportedMps) >= SPEED.clearlyRidingMps;
  }
  if (fix.reportedMps !== 0) return fix.reportedMps !== null;
  const hasReadLately = lastReadingT !== null && fix.t - lastReadingT <= SPEED.zeroTrustSec * 1000;
  return hasReadLately && advanceMps < SPEED.clearlyRidingMps;
}

/** The rider may have rested during a long step. Then only the time needed to cover it counts. */
function acrossLongStep([fromMps, toMps], stepMps, sec) {
  const [slowerMps, fasterMps] = [Math.min(fromMps, toMps), Math.max(fromMps, toMps)];
  if (fasterMps < MOVING_MPS) return { speedMps: sec < OUTAGE.minSec ? slowerMps : stepMps, sec };
  if (slowerMps < MOVING_MPS) return { speedMps: fasterMps, sec: sec * Math.min(1, stepMps / fasterMps) };
  const speedMps = (slowerMps + fasterMps) / 2;
  // The nearer the step comes to what the pace would cover, the more of the shortfall was a corner and not a rest.
  const coveredShare = stepMps / speedMps;
  const directness = blend(1, SPEED.unbrokenShare, coveredShare / SPEED.unbrokenShare);
  return { speedMps, sec: sec * Math.min(1, coveredShare / directness) };
}

function fromReadings({ recent, scale }, sec) {
  const fix = recent.at(-1);
  const readings = recent
    .slice(-SPEED.spikeFixes)
    .map(({ reportedMps }) => scaleRatio(scale) * (reportedMps ?? fix.reportedMps));
  if (sec > SPEED.sparseSec) return acrossLongStep(readings.slice(-2), fix.stepMps, sec);
  // Some phones go on repeating their last speed while the position stands still.
  const hasMoved = recent.some(({ stepMps }) => stepMps > 0);
  return { speedMps: hasMoved ? median(readings) : 0, sec };
}

function fromPositions({ recent }, positionMps, sec) {
  const [previous, fix] = recent.slice(-2);
  const hasSlowedInOutage =
    sec >= OUTAGE.minSec && previous.stepMps >= Math.max(MOVING_MPS, fix.stepMps / SPEED.unbrokenShare);
  return hasSlowedInOutage
    ? acrossLongStep([previous.stepMps, 0], fix.stepMps, sec)
    : { speedMps: positionMps, sec };
}

/** Gives the fix as a sample: with `speedMps`, the `sec` spent at that speed, and whether the phone measured it. */
export function stepSpeed(before, fix) {
  const { reportedMps, ...place } = fix;
  const recent = withFix(before.recent, fix);
  const speed = { ...before, recent, lastReadingT: reportedMps > 0 ? fix.t : before.lastReadingT };
  if (recent.length < 2) return { speed, sample: { ...place, speedMps: 0, sec: 0, isMeasured: false } };

  const stepSec = secondsBetween(recent.at(-2), fix);
  const chordMps = speedBetween(recent[0], fix);
  // The straight line cancels jitter, and the median step ignores a single hop. A median of 0 says nothing,
  // because some phones repeat each position several times.
  const positionMps = Math.min(chordMps, median(recent.slice(1).map(({ stepMps }) => stepMps)) || Infinity);
  const isMeasured = isBelievable(speed, fix, Math.min(positionMps, recent.at(-1).stepMps));
  const { speedMps, sec } = isMeasured
    ? fromReadings(speed, stepSec)
    : fromPositions(speed, positionMps, stepSec);

  const isComparable = stepSec < OUTAGE.minSec && recent.every((old) => old.reportedMps > 0);
  const meanReportedMps = sumOf(recent, (old) => old.reportedMps) / recent.length;
  return {
    speed: isComparable
      ? { ...speed, scale: learnScale(speed.scale, chordMps, meanReportedMps, stepSec) }
      : speed,
    sample: {
      ...place,
      speedMps: roundTo(Math.min(speedMps, fix.ceilingMps), 2),
      sec: roundTo(sec, 3),
      isMeasured,
    },
  };
}
