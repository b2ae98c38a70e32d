// Samples that suggest a start or a stop are held until they prove it, and are then passed on or dropped,
// so waiting for proof loses neither distance nor time.
import { MOTION, MOVING_MPS, OUTAGE, PROOF } from '../../../config/track.js';
import { haversineM } from '../../../utils/geo.js';
import { roundTo } from '../../../utils/numbers.js';
import { byAccuracy, secondsBetween } from '../maths.js';
import { halt, leapTo, recentred, roll, stop, stopSpeedMps } from './moves.js';

/** A full list merges its two closest samples, so that it still spans the same time. */
function addHeld(held, sample) {
  if (held.length < PROOF.maxHeld) return [...held, sample];
  const pairSec = (i) => held[i].sec + held[i + 1].sec;
  let at = 0;
  for (let i = 1; i < held.length - 1; i += 1) if (pairSec(i) < pairSec(at)) at = i;
  const merged = { ...held[at + 1], sec: roundTo(pairSec(at), 3) };
  return [...held.slice(0, at), merged, ...held.slice(at + 2), sample];
}

export function whileRolling(motion, sample) {
  const proof = motion.proof + ((stopSpeedMps(motion, sample) - sample.speedMps) * sample.sec) / PROOF.stopM;
  const held = addHeld(motion.held, sample);
  if (proof <= 0) return roll(motion, held);
  if (proof < 1) return { motion: { ...motion, held, proof }, moves: [] };
  return stop(motion, sample);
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
  return roll(motion, [leapTo(since, arrival), ...later], [halt(since, 'start')]);
}

function startProof(motion, sample, { proofM, isLongStep }) {
  const gain = ((sample.speedMps - MOVING_MPS) * sample.sec) / proofM;
  return Math.min(1, motion.proof + (isLongStep ? gain : Math.min(gain, PROOF.maxPerStep)));
}

function isAwayFrom({ since, centre }, sample) {
  return haversineM(centre, sample) > byAccuracy(PROOF.creep, Math.max(since.accuracyM, sample.accuracyM));
}

export function whileResting(motion, sample) {
  const previous = motion.held.at(-1) ?? motion.last;
  const stepSec = secondsBetween(previous, sample);
  // One step can be a reflection, so it proves nothing alone, unless it is a long one.
  const isLongStep = stepSec >= OUTAGE.minSec;
  const needed = sample.isMeasured ? PROOF.measuredStart : PROOF.inferredStart;
  const proofM = byAccuracy(needed, sample.accuracyM);
  const proof = startProof(motion, sample, { proofM, isLongStep });
  const held = addHeld(motion.held, sample);

  const hasLeft = haversineM(motion.last, sample) >= Math.max(PROOF.minStartM, proofM);
  if (proof === 1 && hasLeft) return setOff(motion, held);
  const hasCrept = isAwayFrom(motion.rest, sample) && (isLongStep || isAwayFrom(motion.rest, previous));
  if (hasCrept) {
    // The held samples may cover the whole way, although they are too few to prove a start.
    const hasRun = proof > 0 && isAwayFrom({ ...motion.rest, centre: motion.last }, sample);
    return hasRun ? setOff(motion, held) : creep(motion, held);
  }

  const candidate = proof > 0 ? { held, proof } : { held: [], proof: 0, last: sample };
  return { motion: { ...motion, ...candidate, rest: recentred(motion.rest, sample, stepSec) }, moves: [] };
}
