// Decides when the rider is moving. Good samples prove a start or a stop by their speed (proof.js). Vague ones
// count only while they hold a course (course.js), and those that do not are made up for by a straight line.
import { MOTION, MOVING_MPS, OUTAGE, SPEED } from '../../../config/track.js';
import { roundPosition } from '../../../utils/geo.js';
import { secondsBetween } from '../maths.js';
import { isClearOf, isFarFrom, lastLegMps, steadyMps, stepCourse } from './course.js';
import { halt, leapTo, recentred, restAt, roll, stepPace, stop, stopSpeedMps } from './moves.js';
import { whileResting, whileRolling } from './proof.js';

const hasSkipped = ({ course, held, last }) => course.latest?.t > (held.at(-1) ?? last).t;

const afterSkipped = (motion, sample) =>
  hasSkipped(motion) ? leapTo(motion.held.at(-1) ?? motion.last, sample) : sample;

function leaveRest(motion, sample, knownMps) {
  const leap = leapTo(motion.rest.since, sample, knownMps);
  // The air pressure has drifted during the rest, so the height at its start says nothing.
  const departure = { ...motion.rest.since, t: Math.round(leap.t - 1000 * leap.sec), height: null };
  return roll(motion, [leap], [halt(departure, 'start')]);
}

function whileVagueAtRest(motion, sample, course) {
  const mps = steadyMps(course);
  const { since, centre } = motion.rest;
  if (mps ? isClearOf(centre, course) : isFarFrom(centre, course)) return leaveRest(motion, sample, mps);
  // One vague sample among good ones must not undo a start.
  // Nor may a guess become the place that the rider sets off from.
  const isStarting = motion.held.length > 0 && secondsBetween(motion.held.at(-1), sample) <= SPEED.sparseSec;
  const candidate = isStarting ? null : { held: [], proof: 0, last: { ...sample, ...roundPosition(since) } };
  const rest = mps ? motion.rest : recentred(motion.rest, sample, Math.min(sample.sec, OUTAGE.minSec));
  return { motion: { ...motion, ...candidate, rest }, moves: [] };
}

function whileVagueAndRolling(motion, sample, course) {
  const stopMps = Math.max(MOVING_MPS, stopSpeedMps(motion, sample));
  if ((lastLegMps(course) ?? Infinity) < stopMps) return stop(motion, sample);
  const isRiding = steadyMps(course) ? sample.speedMps >= stopMps : isFarFrom(motion.last, course);
  return isRiding ? roll(motion, [...motion.held, afterSkipped(motion, sample)]) : { motion, moves: [] };
}

function judge(motion, sample, course) {
  if (!motion.last) return { motion: restAt(sample), moves: [] };
  if (course.isVague && motion.isRolling) return whileVagueAndRolling(motion, sample, course);
  if (course.isVague) return whileVagueAtRest(motion, sample, course);
  if (!motion.isRolling) return whileResting(motion, sample);
  const hasStopped = hasSkipped(motion) && sample.speedMps < MOVING_MPS;
  return hasStopped ? stop(motion, sample) : whileRolling(motion, afterSkipped(motion, sample));
}

/** Gives the samples that were ridden, each with a `kind` of 'start', 'move' or 'stop'. */
export function stepMotion(motion, sample) {
  const course = stepCourse(motion.course, sample);
  const judged = judge(motion, sample, course);
  return { motion: { ...judged.motion, course }, moves: judged.moves };
}

/** No later sample can confirm the last vague one, so it is judged alone. */
export function finishMotion(motion) {
  const { course, rest } = motion;
  if (motion.isRolling && hasSkipped(motion)) {
    return roll(motion, [...motion.held, afterSkipped(motion, course.latest)]);
  }
  const hasLeft = rest && course.isVague && isClearOf(rest.centre, course);
  return hasLeft ? leaveRest(motion, course.latest) : { motion, moves: [] };
}

const isAboutToChange = ({ proof }) => proof >= MOTION.likelyProof;

export function liveSpeedMps(motion) {
  const { isRolling, held, pace, course } = motion;
  if (isRolling) return isAboutToChange(motion) ? 0 : pace.mps;
  if (course.isVague) return steadyMps(course) ?? 0;
  return isAboutToChange(motion) ? held.reduce(stepPace, pace).mps : 0;
}

export function isStill(motion, t) {
  if (!motion.rest || liveSpeedMps(motion) > 0) return false;
  return secondsBetween(motion.rest.since, { t }) >= MOTION.stillAfterSec;
}
