// Ascent and descent. A swing counts once it exceeds the noise, and is then followed to its turning point.
import { CLIMB } from '../../../config/height.js';

export const createClimb = () => ({ ascentM: 0, descentM: 0, swing: null, finestSwingM: null });

export const restartClimb = (climb) => ({ ...climb, swing: null });

const swingFrom = (levelM, kind, direction) => ({ kind, direction, lowM: levelM, highM: levelM });

function followSwing({ ascentM, descentM, swing }, { levelM, kind, gradePct, minSwingM }) {
  // What GPS drifted within its wide margin must not count under the barometer's narrow one.
  const isMidSlope = swing !== null && swing.direction * gradePct >= CLIMB.slopePct;
  if (swing?.kind !== kind && !isMidSlope) return { ascentM, descentM, swing: swingFrom(levelM, kind, 0) };

  const { direction, lowM, highM } = swing;
  // Noise pushes both ends of a swing outwards, so a new swing is credited with a little less.
  const overshootM = CLIMB.overshootShare * (minSwingM - CLIMB.minSwingM);
  const riseM = levelM - (direction > 0 ? highM : lowM);
  if (riseM > (direction > 0 ? 0 : minSwingM)) {
    const gainM = direction > 0 ? riseM : riseM - overshootM;
    return { ascentM: ascentM + gainM, descentM, swing: swingFrom(levelM, kind, 1) };
  }
  const fallM = (direction < 0 ? lowM : highM) - levelM;
  if (fallM > (direction < 0 ? 0 : minSwingM)) {
    const lossM = direction < 0 ? fallM : fallM - overshootM;
    return { ascentM, descentM: descentM + lossM, swing: swingFrom(levelM, kind, -1) };
  }
  return {
    ascentM,
    descentM,
    swing: { ...swing, kind, lowM: Math.min(lowM, levelM), highM: Math.max(highM, levelM) },
  };
}

export function stepClimb(climb, ground) {
  if (ground.minSwingM === null) return climb;
  return {
    ...followSwing(climb, ground),
    finestSwingM: Math.min(climb.finestSwingM ?? Infinity, ground.minSwingM),
  };
}

/** Both are null where nothing was counted and the noise could have hidden a real hill. */
export function climbFigures({ ascentM, descentM, finestSwingM }) {
  const isTelling = ascentM + descentM > 0 || (finestSwingM !== null && finestSwingM <= CLIMB.maxUnseenM);
  return isTelling ? { ascentM, descentM } : { ascentM: null, descentM: null };
}
