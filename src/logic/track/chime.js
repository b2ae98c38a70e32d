// The slope chime: once per steep stretch, and only when the grade stands clear of the noise.
import { CHIME } from '../../config/height.js';
import { round } from './maths.js';

export const createChime = () => ({ steepFromM: null, chimedSign: 0 });

/** The shortest window that is surely steep, unless the best reading shows that the slope is already behind. */
export function steepWindow(windows, best, steepPct) {
  return windows.find(
    ({ pct, sigma, chimeZ }) =>
      Math.abs(pct) >= Math.max(steepPct, chimeZ * sigma) &&
      Math.sign(pct) * best.pct > CHIME.rearmShare * steepPct,
  );
}

export function stepChime(chime, { t, alongM, steep, best }, steepPct) {
  if (!steep) {
    const hasEased = best && chime.chimedSign * best.pct < CHIME.rearmShare * steepPct;
    return { chime: { steepFromM: null, chimedSign: hasEased ? 0 : chime.chimedSign }, sounds: [] };
  }
  const steepFromM = chime.steepFromM ?? alongM;
  const sign = Math.sign(steep.pct);
  if (alongM - steepFromM < CHIME.steepForM || sign === chime.chimedSign)
    return { chime: { ...chime, steepFromM }, sounds: [] };
  const sound = { t, sound: sign > 0 ? 'climb' : 'descent', gradePct: round(steep.pct, 1) };
  return { chime: { steepFromM, chimedSign: sign }, sounds: [sound] };
}
