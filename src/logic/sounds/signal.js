import { LOST_AGAIN_AFTER_MS } from '../../config/sounds.js';

// Whether a signal was last announced as up (null before it was first heard), and since when it has disagreed.
export const NO_SIGNAL = { isUp: null, differsSinceT: null, lostT: null };

/** While a signal is not being judged, no time counts towards a change. */
export const holdSignal = (signal) => ({
  part: signal.differsSinceT === null ? signal : { ...signal, differsSinceT: null },
});

/** Announces a change that has lasted `holdMs`. Only a signal that was heard can be lost, and then come back. */
export function watchSignal(signal, { t, isUp, holdMs }, { lost, back }) {
  if (signal.isUp === null) return { part: isUp ? { ...signal, isUp } : signal };
  if (isUp === signal.isUp) return holdSignal(signal);
  const differsSinceT = signal.differsSinceT ?? t;
  const isNagging = !isUp && signal.lostT !== null && t - signal.lostT < LOST_AGAIN_AFTER_MS;
  if (t - differsSinceT < holdMs || isNagging) {
    return { part: signal.differsSinceT === null ? { ...signal, differsSinceT } : signal };
  }
  return {
    part: { isUp, differsSinceT: null, lostT: isUp ? signal.lostT : t },
    cue: { sound: isUp ? back : lost },
  };
}
