import { PROBE_TIMEOUT_MS } from '../../config/music';
import { openPlayer } from '../audio/player';

/** Loads a file in silence and gives its length in seconds, 0 if it states none, or null if it cannot be played. */
export function probeDuration(uri) {
  return new Promise((resolve) => {
    const { close } = openPlayer({ uri }, {}, ({ error, isLoaded, duration }) => {
      if (error) finish(null);
      else if (isLoaded) finish(duration);
    });
    const timer = setTimeout(() => finish(null), PROBE_TIMEOUT_MS);
    function finish(durationSec) {
      clearTimeout(timer);
      close();
      resolve(durationSec);
    }
  });
}
