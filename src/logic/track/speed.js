// Works out the speed at each fix: the phone's own where it can be believed, else from the positions.
import { MAX_RIDER_MPS, MOVING_MPS, OUTAGE, SPEED } from '../../config/track.js';
import { haversineM } from '../../utils/geo.js';
import { clamp, median, round, secondsBetween } from './maths.js';

const MAX_RECENT = 9;
const SPIKE_FIXES = 3;

export const createSpeed = () => ({
  recent: [],
  lastReadingT: null,
  scale: { travelledM: SPEED.scale.priorM, reportedM: SPEED.scale.priorM },
});

/** Forgets the positions, and keeps what was learned about the phone. */
export const restartSpeed = (speed) => ({ ...speed, recent: [] });

// The straight line cancels jitter, and the median step ignores a single hop.
function speedFromPositions(recent) {
  const chordMps = haversineM(recent[0], recent.at(-1)) / secondsBetween(recent[0], recent.at(-1));
  return Math.min(chordMps, median(recent.slice(1).map((fix) => fix.stepMps)));
}

function learnScale(scale, positionMps, reportedMps, sec) {
  const isComparable =
    reportedMps >= SPEED.scale.minMps && clamp(positionMps / reportedMps, 0.5, 2) * reportedMps;
  if (!isComparable || Math.abs(isComparable - positionMps) > 1e-9) return scale;
  const keep = Math.max(0, 1 - (reportedMps * sec) / SPEED.scale.memoryM);
  return {
    travelledM: keep * scale.travelledM + positionMps * sec,
    reportedM: keep * scale.reportedM + reportedMps * sec,
  };
}

function isBelievable(speed, fix, advanceMps) {
  if (fix.reportedMps !== 0) return fix.reportedMps !== null;
  const hasReadLately =
    speed.lastReadingT !== null && fix.t - speed.lastReadingT <= SPEED.zeroTrustSec * 1000;
  return hasReadLately && advanceMps < SPEED.zeroDoubtMps;
}

/** Over a long step the rider may have rested, so only the time needed to cover it counts. */
function acrossLongStep({ stepMps, sec, endSpeeds }) {
  const [slowerMps, fasterMps] = [Math.min(endSpeeds[0], endSpeeds[1]), Math.max(endSpeeds[0], endSpeeds[1])];
  if (fasterMps < MOVING_MPS) return { speedMps: stepMps < SPEED.zeroDoubtMps ? fasterMps : stepMps, sec };
  if (slowerMps < MOVING_MPS) return { speedMps: fasterMps, sec: sec * Math.min(1, stepMps / fasterMps) };
  const speedMps = (slowerMps + fasterMps) / 2;
  return { speedMps, sec: stepMps >= SPEED.unbrokenShare * speedMps ? sec : (sec * stepMps) / speedMps };
}

function estimate(speed, recent, sec) {
  const [previous, fix] = recent.slice(-2);
  const positionMps = speedFromPositions(recent);
  const ratio = clamp(speed.scale.travelledM / speed.scale.reportedM, SPEED.scale.min, SPEED.scale.max);
  const readings = recent
    .slice(-SPIKE_FIXES)
    .map(({ reportedMps }) => ratio * (reportedMps ?? fix.reportedMps));
  const isMeasured = isBelievable(speed, fix, Math.min(positionMps, fix.stepMps));
  const step = { stepMps: fix.stepMps, sec };
  if (isMeasured && sec <= SPEED.sparseSec) return { speedMps: median(readings), sec, isMeasured };
  if (isMeasured) return { ...acrossLongStep({ ...step, endSpeeds: readings.slice(-2) }), isMeasured };
  if (sec >= OUTAGE.minSec && previous.stepMps >= Math.max(MOVING_MPS, fix.stepMps / SPEED.unbrokenShare)) {
    return { ...acrossLongStep({ ...step, endSpeeds: [previous.stepMps, 0] }), isMeasured };
  }
  return { speedMps: positionMps, sec, isMeasured };
}

/** Gives the fix as a sample: with `speedMps`, the `sec` spent at that speed, and whether the phone measured it. */
export function stepSpeed(speed, fix) {
  const { reportedMps, ...rest } = fix;
  const previous = speed.recent.at(-1);
  const sec = previous ? secondsBetween(previous, fix) : 0;
  const stepMps = previous ? round(haversineM(previous, fix) / sec, 2) : 0;
  const older = speed.recent.filter((old) => old === previous || secondsBetween(old, fix) <= SPEED.windowSec);
  const recent = [
    ...older.slice(1 - MAX_RECENT),
    { t: fix.t, lat: fix.lat, lon: fix.lon, reportedMps, stepMps },
  ];
  const next = { ...speed, recent, lastReadingT: reportedMps > 0 ? fix.t : speed.lastReadingT };
  if (!previous) return { speed: next, sample: { ...rest, speedMps: 0, sec, isMeasured: false } };

  const { speedMps, isMeasured, sec: spentSec } = estimate(next, recent, sec);
  const chordMps = haversineM(recent[0], fix) / secondsBetween(recent[0], fix);
  const meanReportedMps = recent.reduce((total, old) => total + (old.reportedMps ?? 0), 0) / recent.length;
  const scale =
    isMeasured && sec < OUTAGE.minSec ? learnScale(speed.scale, chordMps, meanReportedMps, sec) : speed.scale;
  return {
    speed: { ...next, scale },
    sample: {
      ...rest,
      speedMps: round(Math.min(speedMps, MAX_RIDER_MPS), 2),
      sec: round(spentSec, 3),
      isMeasured,
    },
  };
}
