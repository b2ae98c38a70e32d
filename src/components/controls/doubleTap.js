// Taps are told apart by their spot on the screen, because the first often puts another control under the finger.
import { useEffect, useId, useRef } from 'react';

const SAME_CONTROL_MS = 450;
const NEW_CONTROL_MS = 1000;
const SAME_SPOT_PX = 48;

let lastTap = null;

function isRepeat(tap, { shownT, repeats }) {
  if (!lastTap || Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) >= SAME_SPOT_PX) return false;
  if (tap.control === lastTap.control) return !repeats && tap.t - lastTap.t < SAME_CONTROL_MS;
  // A slow phone shows the new control late, and its second begins only then.
  const cameWithTap = shownT > lastTap.t && shownT - lastTap.t < NEW_CONTROL_MS;
  return tap.t - (cameWithTap ? shownT : lastTap.t) < NEW_CONTROL_MS;
}

/**
 * Gives a test of whether a press only repeats the tap before it. A control whose `face` has changed, as Pause does
 * to Resume, counts as a new one. One that `repeats` takes every tap of a run that began on it.
 */
export function useIsSecondTap(face, repeats) {
  const id = useId();
  const control = repeats ? id : `${id} ${face}`;
  const shownT = useRef(0);
  useEffect(() => {
    shownT.current = performance.now();
  }, [control]);

  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A keyboard or a switch presses no spot.
    if (!x && !y) return false;
    const tap = { t: performance.now(), x, y, control };
    if (isRepeat(tap, { shownT: shownT.current, repeats })) return true;
    lastTap = tap;
    return false;
  };
}

/** The `{ x, y }` of the tap that has just been made, or null. */
export const fingerSpot = () =>
  lastTap && performance.now() - lastTap.t < 2 * NEW_CONTROL_MS ? lastTap : null;
