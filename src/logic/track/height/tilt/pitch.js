// The chair's pitch along the way, less what speeding up and braking add to it. After a rest, a jolt or a silence it
// must be back where the ground explains it. If not, the seat or the phone has moved, and its zero is lost.
import { PITCH } from '../../../../config/height.js';
import { clamp } from '../../../../utils/numbers.js';
import { blend, secondsBetween } from '../../maths.js';

const GRAVITY_MPS2 = 9.81;

export const createPitch = () => ({
  t: null,
  speedMps: 0,
  feltMps2: 0,
  pct: null,
  rollPct: 0,
  // The roll on level ground, the way that it was learned on, and how far the last few metres depart from it.
  usualRollPct: 0,
  rolledM: 0,
  camberPct: 0,
  // How long the pitch has been awaited since it was interrupted, or null. Meanwhile `pct` is the last good one.
  awaitedSec: null,
});

export const isAskew = ({ camberPct }, { isFlat }) =>
  Math.abs(camberPct) > PITCH.maxCamberPct[isFlat ? 'flat' : 'leaning'];

/** Phones differ in how much of an acceleration they take for a slope, so it can only explain a change away. */
function withoutAcceleration(pitchPct, feltMps2, expectedPct) {
  if (Math.abs(feltMps2) < PITCH.minFeltMps2) return pitchPct;
  const mostPct = (PITCH.maxFeltShare * 100 * feltMps2) / GRAVITY_MPS2;
  return pitchPct - clamp(pitchPct - expectedPct, Math.min(0, mostPct), Math.max(0, mostPct));
}

/** A slope can begin where GPS is briefly lost, as at an underpass. A longer or slower gap may have held a stop. */
const wasRiddenUnseen = ({ kind, speedMps }, sec, runM) =>
  kind === 'move' &&
  sec > PITCH.maxGapSec &&
  sec <= PITCH.unseenSec &&
  runM >= PITCH.unseenPaceShare * speedMps * sec;

/** Turning on the spot swaps grade for camber, or up for down, but makes the ground no steeper. */
function isExplained(pct, { meanPct, zeroPct, camberPct }) {
  const slopePct = Math.hypot(meanPct - zeroPct, camberPct);
  const reachPct = slopePct >= PITCH.slopePct ? slopePct : 0;
  return Math.abs(pct - zeroPct) <= reachPct + PITCH.slackPct;
}

function withRoll(before, rollPct, runM) {
  const isLearning = before.rolledM < PITCH.firstRollM || Math.abs(before.camberPct) < PITCH.slackPct;
  const learningM = isLearning ? runM : 0;
  const rolledM = Math.min(PITCH.usualRollM, before.rolledM + learningM);
  const usualRollPct = rolledM > 0 ? blend(before.usualRollPct, rollPct, learningM / rolledM) : rollPct;
  const camberPct = blend(before.camberPct, rollPct - usualRollPct, runM / PITCH.camberM);
  return { rolledM, usualRollPct, camberPct };
}

/** `meanPct` is the pitch over the last few metres and `zeroPct` that of level ground, where they are known. */
export function stepPitch(before, move, { pitchPct, rollPct }, known) {
  const { t, kind, speedMps } = move;
  const sec = before.t === null ? 0 : secondsBetween(before, move);
  const isJoined = kind === 'move' && sec > 0 && sec <= PITCH.maxGapSec;
  const accelerationMps2 = isJoined ? (speedMps - before.speedMps) / sec : 0;
  const feltMps2 = isJoined ? blend(before.feltMps2, accelerationMps2, sec / PITCH.fusionSec) : 0;
  const meanPct = known.meanPct ?? before.pct ?? pitchPct;
  const pct = withoutAcceleration(pitchPct, feltMps2, meanPct);
  const moved = { ...before, t, speedMps, feltMps2, rollPct };
  if (before.pct === null) return { pitch: { ...moved, pct }, isJoined, isLost: false };

  const changePct = Math.abs(pct - before.pct);
  const isJolt = changePct > PITCH.joltPct || Math.abs(rollPct - before.rollPct) > PITCH.rollJoltPct;
  const zeroPct = known.zeroPct ?? meanPct;
  const mayBeGround = isJoined
    ? !isJolt
    : wasRiddenUnseen(move, sec, known.runM) && Math.abs(pct - zeroPct) <= PITCH.joltPct;
  const isSound =
    (before.awaitedSec === null && mayBeGround) ||
    changePct <= PITCH.slackPct ||
    isExplained(pct, { meanPct, zeroPct, camberPct: before.camberPct });
  if (isSound) {
    const pitch = { ...moved, ...withRoll(before, rollPct, known.runM), pct, awaitedSec: null };
    return { pitch, isJoined, isLost: false };
  }
  const awaitedSec = (before.awaitedSec ?? 0) + (isJoined ? sec : 0);
  return { pitch: { ...moved, awaitedSec }, isJoined, isLost: awaitedSec > PITCH.returnSec };
}
