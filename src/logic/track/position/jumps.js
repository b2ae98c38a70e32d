// Holds back fixes that the rider cannot have reached, until it is clear which position was the wrong one.
import { JUMPS, OUTAGE } from '../../../config/track.js';
import { haversineM } from '../../../utils/geo.js';
import { secondsBetween } from '../maths.js';

export const createJumps = () => ({ last: null, intervalSec: null, agreeing: 0, suspects: null });

const reachAtPaceM = (paceMps, sec) => JUMPS.slackM + (JUMPS.paceRatio * paceMps + JUMPS.slackMps) * sec;

function isJump(from, to) {
  const sec = Math.max(1, secondsBetween(from, to));
  const stepM = haversineM(from, to);
  if (stepM > to.ceilingMps * sec) return true;
  const hasSpeeds = from.reportedMps > 0 && to.reportedMps > 0 && sec < OUTAGE.minSec;
  return hasSpeeds && stepM > reachAtPaceM(Math.max(from.reportedMps, to.reportedMps), sec);
}

/** A silence that was crossed too fast or too far to draw a line across: a metro ride, say. */
function isUnbridgeable({ last, intervalSec }, fix, riderTopMps) {
  const sec = secondsBetween(last, fix);
  if (intervalSec === null || sec < Math.max(OUTAGE.minSec, OUTAGE.intervalRatio * intervalSec)) return false;
  const paceMps = Math.max(OUTAGE.walkingMps, riderTopMps);
  return haversineM(last, fix) > Math.min(OUTAGE.maxBridgeM, OUTAGE.paceRatio * paceMps * sec);
}

function accept(jumps, fix) {
  const intervalSec = jumps.last && secondsBetween(jumps.last, fix);
  const agreeing = Math.min(JUMPS.trustedFixes, jumps.agreeing + 1);
  return { jumps: { last: fix, intervalSec, agreeing, suspects: null }, fixes: [fix], isNewPlace: false };
}

function startAgain(fixes) {
  const jumps = fixes.reduce((state, fix) => accept(state, fix).jumps, createJumps());
  return { jumps, fixes, isNewPlace: true };
}

const hold = (jumps, first, latest) => ({
  jumps: { ...jumps, suspects: { first, latest } },
  fixes: [],
  isNewPlace: false,
});

function judgeSuspects(jumps, fix, paceMps) {
  const { first } = jumps.suspects;
  if (jumps.agreeing < JUMPS.trustedFixes) return startAgain([first, fix]);
  if (secondsBetween(first, fix) < JUMPS.holdSec) return hold(jumps, first, fix);
  const reachM = reachAtPaceM(Math.max(paceMps, fix.reportedMps ?? 0), secondsBetween(jumps.last, fix));
  return haversineM(jumps.last, fix) <= reachM ? accept(jumps, fix) : startAgain([first, fix]);
}

/** Gives the fixes to go on with. With `isNewPlace`, no line may join them to the earlier ones. */
export function stepJumps(jumps, fix, { paceMps, riderTopMps }) {
  if (!jumps.last) return accept(jumps, fix);
  // Waiting must not make a wrong position plausible, so a fix that follows on from a suspect is one too.
  if (jumps.suspects && !isJump(jumps.suspects.latest, fix)) return judgeSuspects(jumps, fix, paceMps);
  if (isUnbridgeable(jumps, fix, riderTopMps)) return startAgain([fix]);
  return isJump(jumps.last, fix) ? hold(jumps, fix, fix) : accept(jumps, fix);
}
