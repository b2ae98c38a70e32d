// Ascent and descent. A swing counts once it exceeds the noise, and is then followed to its turning point.
import { CLIMB } from '../../../config/height.js';

export const createClimb = () => ({ ascentM: 0, descentM: 0, swing: null });

export const restartClimb = (climb) => ({ ...climb, swing: null });

export const minSwingOf = (source, errorM) => Math.max(CLIMB.minSwingM, CLIMB.swingZ[source] * errorM);

const swingFrom = (levelM, source, direction) => ({ source, direction, lowM: levelM, highM: levelM });

export function stepClimb({ ascentM, descentM, swing }, { levelM, source, gradePct, minSwingM }) {
  // What GPS drifted within its wide margin must not count under the barometer's narrow one.
  const isMidSlope = swing !== null && swing.direction * gradePct >= CLIMB.slopePct;
  if (swing?.source !== source && !isMidSlope)
    return { ascentM, descentM, swing: swingFrom(levelM, source, 0) };

  const { direction, lowM, highM } = swing;
  // Noise pushes both ends of a swing outwards, so a new swing is credited with a little less.
  const overshootM = CLIMB.overshootShare * (minSwingM - CLIMB.minSwingM);
  const riseM = levelM - (direction > 0 ? highM : lowM);
  if (riseM > (direction > 0 ? 0 : minSwingM)) {
    const gainM = direction > 0 ? riseM : riseM - overshootM;
    return { ascentM: ascentM + gainM, descentM, swing: swingFrom(levelM, source, 1) };
  }
  const fallM = (direction < 0 ? lowM : highM) - levelM;
  if (fallM > (direction < 0 ? 0 : minSwingM)) {
    const lossM = direction < 0 ? fallM : fallM - overshootM;
    return { ascentM, descentM: descentM + lossM, swing: swingFrom(levelM, source, -1) };
  }
  return {
    ascentM,
    descentM,
    swing: { ...swing, source, lowM: Math.min(lowM, levelM), highM: Math.max(highM, levelM) },
  };
}
