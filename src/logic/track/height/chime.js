// The slope chime: once per steep stretch, and only when the grade stands clear of the noise.
import { CHIME } from '../../../config/height.js';
import { roundTo } from '../../../utils/numbers.js';
import { isClearOfNoise } from './grade.js';

/** `chimed` is the sign of the stretch that has had its chime, and `eased` where the last such stretch ended. */
export const createChime = (chimed = 0) => ({ chimed, steepFromM: null, eased: null });

/** The shortest window that is surely steep, unless the slope is already behind the rider. */
export function steepWindow({ eased }, windows, best, steepPct) {
  return windows.find((window) => {
    const { pct, fromM } = window;
    const sign = Math.sign(pct);
    const isBehind =
      sign * best.pct <= CHIME.easedShare * steepPct || (sign === eased?.sign && fromM < eased.atM);
    return !isBehind && Math.abs(pct) >= steepPct && isClearOfNoise(window);
  });
}

function onGentleGround(chime, best, steepPct) {
  const { chimed } = chime;
  // The margin keeps a noisy dip on a long hill from setting up a second chime.
  const hasEased =
    chimed !== 0 && best && chimed * best.pct + CHIME.easedZ * best.sigma < CHIME.easedShare * steepPct;
  return hasEased
    ? { ...createChime(), eased: { sign: chimed, atM: best.fromM } }
    : { ...chime, steepFromM: null };
}

/** With `isHeld`, the steep window itself shows that the grade has held, as tilt's does. */
export function stepChime(chime, { t, alongM, steep, best, isHeld }, steepPct) {
  if (!steep) return { chime: onGentleGround(chime, best, steepPct), sounds: [] };
  const steepFromM = chime.steepFromM ?? alongM;
  const sign = Math.sign(steep.pct);
  const isDue = (isHeld || alongM - steepFromM >= CHIME.steepForM) && sign !== chime.chimed;
  if (!isDue) return { chime: { ...chime, steepFromM }, sounds: [] };
  const sound = { t, sound: sign > 0 ? 'climb' : 'descent', gradePct: roundTo(steep.pct, 1) };
  return { chime: { ...chime, steepFromM, chimed: sign }, sounds: [sound] };
}
