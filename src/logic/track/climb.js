// Ascent and descent. A swing counts once it exceeds the noise, and is then followed to its turning point.

export const createClimb = () => ({ ascentM: null, descentM: null, swing: null });

export const restartClimb = (climb) => ({ ...climb, swing: null });

const swingFrom = (levelM, kind, direction) => ({ kind, direction, lowM: levelM, highM: levelM });

export function stepClimb(climb, { levelM, kind, minSwingM }) {
  if (minSwingM === null) return climb;
  const { swing } = climb;
  const [ascentM, descentM] = [climb.ascentM ?? 0, climb.descentM ?? 0];
  // What GPS drifted within its wide margin must not count under the barometer's narrow one.
  if (swing?.kind !== kind) return { ascentM, descentM, swing: swingFrom(levelM, kind, 0) };

  const { direction, lowM, highM } = swing;
  const riseM = levelM - (direction > 0 ? highM : lowM);
  if (riseM > (direction > 0 ? 0 : minSwingM)) {
    return { ascentM: ascentM + riseM, descentM, swing: swingFrom(levelM, kind, 1) };
  }
  const fallM = (direction < 0 ? lowM : highM) - levelM;
  if (fallM > (direction < 0 ? 0 : minSwingM)) {
    return { ascentM, descentM: descentM + fallM, swing: swingFrom(levelM, kind, -1) };
  }
  return {
    ascentM,
    descentM,
    swing: { ...swing, lowM: Math.min(lowM, levelM), highM: Math.max(highM, levelM) },
  };
}
