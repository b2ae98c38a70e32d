import { STALE_CUE_MS } from '../../config/sounds.js';
import { describeCue } from './catalogue.js';

const byImportance = (a, b) => a.rank - b.rank || a.t - b.t;

/**
 * What to do at time `t` with the cues of one batch: those to show, the most important last, and the one (if any)
 * to play, to announce and to vibrate for.
 */
export function planCues(sounds, prefs, t) {
  const fresh = sounds
    .filter((cue) => t - cue.t <= STALE_CUE_MS)
    .map(describeCue)
    .sort(byImportance);
  const winner = fresh.filter(({ pref }) => prefs[pref]).pop() ?? null;
  const played = prefs.soundsOn ? winner : null;
  // The moving sound is no news in itself: it is shown only to explain what is heard.
  const shown = fresh.filter((cue) => !cue.isAmbient || (cue === played && !cue.isRepeat));
  const noticed = shown.includes(winner) ? winner : null;
  return {
    shown,
    played,
    announced: played?.isSpoken ? null : noticed,
    felt: prefs.vibrationOn && !noticed?.isAmbient ? noticed : null,
  };
}
