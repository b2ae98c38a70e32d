import { STALE_CUE_MS } from '../../config/sounds.js';
import { describeCue } from './catalogue.js';

const byImportance = (a, b) => a.rank - b.rank || a.t - b.t;

/**
 * What to do at time `t` with the cues of one batch: those to show, the most important last, those to play,
 * the most important first, and the one (if any) to announce and to vibrate for.
 */
export function planCues(sounds, prefs, t) {
  const fresh = sounds
    .filter((cue) => t - cue.t <= STALE_CUE_MS)
    .map((cue) => describeCue(cue, prefs))
    .sort(byImportance);
  const [winner = null, ...others] = fresh.filter(({ pref }) => prefs[pref]).reverse();
  const played = prefs.soundsOn ? winner : null;
  // The moving sound is no news in itself: it is shown only to explain what is heard.
  const shown = fresh.filter((cue) => !cue.isAmbient || (cue === played && !cue.isRepeat));
  const noticed = shown.includes(winner) ? winner : null;
  return {
    shown,
    played: played ? [played, ...others.filter((cue) => cue.waitsItsTurn)] : [],
    announced: played?.speech ? null : noticed,
    felt: prefs.vibrationOn && !noticed?.isAmbient ? noticed : null,
  };
}
