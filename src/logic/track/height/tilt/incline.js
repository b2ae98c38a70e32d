// Joins the tilt stages. While it can be trusted, tilt gives the height's quick changes and the measured height
// corrects their level. When it cannot, it gives nothing, and the height goes on from where it is.
import { INCLINE } from '../../../../config/height.js';
import { clamp } from '../../../../utils/numbers.js';
import { createCompass, stepCompass } from './compass.js';
import {
  chooseEdge,
  createFacing,
  facePose,
  isFacingInDoubt,
  isFacingProved,
  isFacingUsable,
  stepFacing,
} from './facing.js';
import { createPitch, isAskew, stepPitch } from './pitch.js';
import { createRecent, isSteadyEnough, isSteepNow, shapeOf, stepRecent } from './recent.js';
import { createReversing, hasJustStopped, isSettingOff, mayBeReversing, stepReversing } from './reversing.js';
import { mayChime, NO_SLOPE, stepWitness } from './witness.js';
import { createZero, isZeroKnown, stepZero } from './zero.js';

const unlearned = (wanderPct) => ({
  pitch: createPitch(),
  recent: createRecent(wanderPct),
  zero: createZero(),
  // How far tilt's height has lately run ahead of the measured one.
  driftM: 0,
  witness: NO_SLOPE,
});

// These count from how the phone lies in its mount.
const unseated = () => ({ compass: createCompass(), facing: createFacing() });

export const createIncline = () => ({
  seating: null,
  ...unseated(),
  reversing: createReversing(),
  ...unlearned(),
});

const startedAgain = (incline) => ({ ...incline, ...unlearned(incline.recent.wanderPct) });
const untrusted = (incline, refutedM = 0) => ({ incline, slope: null, refutedM });

function slopeOf({ pitch, recent, zero, witness }, way, riseM) {
  const { alongM, steepPct } = way;
  const isSteep = isSteepNow(recent, zero.pct, steepPct) && mayChime(witness, shapeOf(recent, zero.pct), way);
  const windowOf = ({ runM, pct }) => ({
    source: 'tilt',
    fromM: alongM - runM,
    runM,
    pct: pct - zero.pct,
    sigma: recent.wanderPct,
  });
  return {
    riseM,
    pct: pitch.pct - zero.pct,
    best: windowOf(recent.long),
    steep: isSteep ? windowOf(recent.short) : undefined,
  };
}

/** Gives the slope, unless the measured height or plain sense refutes it. */
function checked(incline, way) {
  const { pitch, recent, zero } = incline;
  const { runM, source, errorM } = way;
  const gradePct = recent.short.pct - zero.pct;
  const riseM = ((pitch.pct - zero.pct) * runM) / 100;
  const aheadM = incline.driftM + riseM - way.riseM;
  const isAdrift = Math.abs(aheadM) > INCLINE.driftM + INCLINE.driftZ * errorM;
  if (isAdrift || Math.abs(gradePct) > INCLINE.maxGradePct) {
    return untrusted(startedAgain(incline), incline.witness.runM + INCLINE.footM);
  }
  const maxPull = INCLINE.maxPullPct / 100;
  const pullM = runM * clamp(aheadM / INCLINE.pullM[source], -maxPull, maxPull);
  const next = { ...incline, driftM: aheadM - pullM, witness: stepWitness(incline.witness, gradePct, way) };
  return { incline: next, slope: slopeOf(next, way, riseM - pullM), refutedM: 0 };
}

function learn(before, move, way) {
  const { compass, pitch, recent, zero: known } = before;
  const gradePct = isZeroKnown(known) ? recent.short.pct - known.pct : 0;
  const reversing = stepReversing(before.reversing, move, { runM: way.runM, gradePct, compass });
  if (mayBeReversing(reversing, gradePct)) return untrusted({ ...before, reversing });

  const { isFlat } = move.height.tilt;
  const isWeighed = isFlat && isZeroKnown(known);
  const weighed = isWeighed
    ? stepFacing(before.facing, { gradePct, camberPct: pitch.camberPct }, way)
    : before.facing;
  const facing = isFlat ? chooseEdge(weighed, compass) : weighed;
  const followed = { ...before, reversing, facing };
  if (facing.quarterTurns !== before.facing.quarterTurns) return untrusted(startedAgain(followed));
  if (isAskew(pitch, move.height.tilt) || isFacingInDoubt(facing)) return untrusted(followed);

  const zero = stepZero(known, pitch.pct, recent.short.pct, way);
  const incline = { ...followed, zero };
  const isTrusted =
    isZeroKnown(zero) && !zero.isContradicted && isSteadyEnough(recent) && isFacingUsable(facing, way.source);
  const isDirectionSure = !hasJustStopped(reversing) && (!isFlat || isFacingProved(facing));
  return isTrusted ? checked(incline, { ...way, isDirectionSure }) : untrusted(incline);
}

/**
 * `measured` is what the altitude did along this move: `{ alongM, runM, riseM, source, errorM }`.
 * The `slope` is null unless tilt is trusted: its `riseM`, its grade `pct`, the `best` window and perhaps a `steep` one.
 * `refutedM` is how much of the way behind turned out to be misread.
 */
export function stepIncline(last, move, measured, steepPct) {
  const { tilt } = move.height;
  if (!tilt) return untrusted(last);
  const { seating } = tilt;
  const seated = seating === last.seating ? last : { ...startedAgain(last), seating, ...unseated() };
  const { runM, source } = measured;
  const hasStopped = isSettingOff(seated.reversing, move);
  const before = { ...seated, compass: stepCompass(seated.compass, move, { runM, hasStopped }) };
  const known = { runM, meanPct: before.recent.short?.pct, zeroPct: before.zero.pct };
  const { pitch, isJoined, isLost } = stepPitch(before.pitch, move, facePose(before.facing, tilt), known);
  if (isLost) return untrusted(startedAgain(before));
  // One reading says nothing about the many metres of a silence, or between sparse fixes.
  if (move.kind === 'move' && !isJoined) {
    return untrusted({ ...before, pitch, recent: createRecent(before.recent.wanderPct) });
  }
  const recent = pitch.awaitedSec === null ? stepRecent(before.recent, pitch.pct, runM) : before.recent;
  if (!recent.short) return untrusted({ ...before, pitch });
  // A few calm seconds, or an altitude that the phone holds still, do not make a source that good.
  const errorM = clamp(measured.errorM, ...INCLINE.errorM[source]);
  return learn({ ...before, pitch, recent }, move, { ...measured, errorM, steepPct });
}
