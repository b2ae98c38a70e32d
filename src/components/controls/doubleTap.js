const DOUBLE_TAP_MS = 450;
const SAME_SPOT_PX = 32;

let lastTap = null;

/**
 * Whether a press only repeats the one before. It goes by the spot on the screen, not by the control,
 * because the first tap often puts another control under the finger.
 */
export function isSecondTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A keyboard or a switch presses no spot.
  if (!pageX && !pageY) return false;
  const t = performance.now();
  const isRepeat =
    lastTap !== null &&
    t - lastTap.t < DOUBLE_TAP_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < SAME_SPOT_PX;
  if (!isRepeat) lastTap = { t, pageX, pageY };
  return isRepeat;
}
