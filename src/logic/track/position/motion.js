// Decides when the rider is moving. Samples that suggest a start or a stop are held until they prove it,
// and are then passed on or dropped, so waiting for proof loses neither distance nor time.
import { MAX_RIDER_MPS, MOTION, MOVING_MPS, OUTAGE } from '../../../config/track.js';
import { haversineM, roundPosition } from '../../../utils/geo.js';
import { clamp, roundTo } from '../../../utils/numbers.js';
import { blendPosition, byAccuracy, secondsBetween, speedBetween } from '../maths.js';
import { createPace, stepPace } from './pace.js';

export const createMotion = () => ({
  isRolling: false,
  // The last sample that was passed on or given up. The held ones follow it.
  last: null,
  held: [],
  // From 0 to 1: how far the held samples go towards proving a change.
  proof: 0,
  pace: createPace(),
  rest: null,
});

/** A full list merges its two closest samples, so that it still spans the same time. */
function addHeld(held, sample) {
  if (held.length < MOTION.maxHeld) return [...held, sample];
  const pairSec = (i) => held[i].sec + held[i + 1].sec;
  let at = 0;
  for (let i = 1; i < held.length - 1; i += 1) if (pairSec(i) < pairSec(at)) at = i;
  const merged = { ...held[at + 1], sec: roundTo(pairSec(at), 3) };
  return [...held.slice(0, at), merged, ...held.slice(at + 2), sample];
}

function roll(motion, samples, lead = []) {
  let { pace } = motion;
  const moves = samples.map((sample) => {
    const isHalted = sample.speedMps < Math.min(MOVING_MPS, MOTION.stopPaceShare * motion.pace.mps);
    pace = stepPace(pace, sample);
    const isMoving = pace.mps >= MOVING_MPS && !isHalted;
    return { ...sample, kind: 'move', paceMps: pace.mps, movingSec: isMoving ? sample.sec : 0 };
  });
  return {
    motion: { ...createMotion(), isRolling: true, last: samples.at(-1), pace },
    moves: [...lead, ...moves],
  };
}

const halt = (sample, kind) => ({ ...sample, kind, paceMps: 0, movingSec: 0 });
const restAt = (sample) => ({
  ...createMotion(),
  last: sample,
  rest: { since: sample, centre: roundPosition(sample) },
});

function stopSpeedMps({ pace }, { accuracyM, isMeasured }) {
  const leastMps = clamp(MOTION.stopMpsPerAccuracyM * accuracyM, MOTION.stopMps, MOVING_MPS);
  return clamp(MOTION.stopPaceShare * pace.mps, leastMps, isMeasured ? MOVING_MPS : Infinity);
}

function whileRolling(motion, sample) {
  const proof =
    motion.proof + ((stopSpeedMps(motion, sample) - sample.speedMps) * sample.sec) / MOTION.stopProofM;
  const held = addHeld(motion.held, sample);
  if (proof <= 0) return roll(motion, held);
  if (proof < 1) return { motion: { ...motion, held, proof }, moves: [] };
  return { motion: { ...restAt(motion.last), last: sample }, moves: [halt(motion.last, 'stop')] };
}

function setOff(motion, held) {
  // Drift just before the start is slower than the riding that proved it.
  const slowMps = MOTION.stopPaceShare * held.at(-1).speedMps;
  const first = held.findIndex((sample) => sample.isMeasured || sample.speedMps >= slowMps);
  return roll(motion, held.slice(first), [halt(held[first - 1] ?? motion.last, 'start')]);
}

/** The rider got away too slowly, or with too few signs, for a start to show: join the two places. */
function creep(motion, held) {
  const { since } = motion.rest;
  const [arrival, ...later] = motion.last.t > since.t && held.length > 1 ? [motion.last, ...held] : held;
  const sec = secondsBetween(since, arrival);
  const leap = {
    ...arrival,
    sec,
    speedMps: Math.min(MAX_RIDER_MPS, speedBetween(since, arrival)),
    isLeap: true,
  };
  return roll(motion, [leap, ...later], [halt(since, 'start')]);
}

function startProof(motion, sample, { proofM, isLongStep }) {
  const gain = ((sample.speedMps - MOVING_MPS) * sample.sec) / proofM;
  return Math.min(1, motion.proof + (isLongStep ? gain : Math.min(gain, MOTION.maxProofPerStep)));
}

function isAwayFrom({ since, centre }, sample) {
  return haversineM(centre, sample) > byAccuracy(MOTION.creep, Math.max(since.accuracyM, sample.accuracyM));
}

function whileResting(motion, sample) {
  const previous = motion.held.at(-1) ?? motion.last;
  const stepSec = secondsBetween(previous, sample);
  // One step can be a reflection, so it proves nothing alone, unless it is a long one.
  const isLongStep = stepSec >= OUTAGE.minSec;
  const needed = sample.isMeasured ? MOTION.measuredProof : MOTION.inferredProof;
  const proofM = byAccuracy(needed, sample.accuracyM);
  const proof = startProof(motion, sample, { proofM, isLongStep });
  const held = addHeld(motion.held, sample);

  const hasLeft = haversineM(motion.last, sample) >= Math.max(MOTION.minStartM, proofM);
  if (proof === 1 && hasLeft) return setOff(motion, held);
  const hasCrept = isAwayFrom(motion.rest, sample) && (isLongStep || isAwayFrom(motion.rest, previous));
  if (hasCrept) return creep(motion, held);

  const centre = roundPosition(blendPosition(motion.rest.centre, sample, stepSec / MOTION.restMemorySec));
  const candidate = proof > 0 ? { held, proof } : { held: [], proof: 0, last: sample };
  return { motion: { ...motion, ...candidate, rest: { ...motion.rest, centre } }, moves: [] };
}

/** Gives the samples that were ridden, each with a `kind` of 'start', 'move' or 'stop'. */
export function stepMotion(motion, sample) {
  if (!motion.last) return { motion: restAt(sample), moves: [] };
  return motion.isRolling ? whileRolling(motion, sample) : whileResting(motion, sample);
}

const isAboutToChange = ({ proof }) => proof >= MOTION.likelyProof;

export function liveSpeedMps(motion) {
  const { isRolling, held, pace } = motion;
  if (isRolling) return isAboutToChange(motion) ? 0 : pace.mps;
  return isAboutToChange(motion) ? held.reduce(stepPace, pace).mps : 0;
}

export function isStill(motion, t) {
  if (!motion.rest || isAboutToChange(motion)) return false;
  return secondsBetween(motion.rest.since, { t }) >= MOTION.stillAfterSec;
}
