// Compares where the phone points with where GPS says that the chair goes. That shows a reverse, and which edge of a
// flat phone is ahead. A chair's steel bends a compass, so "forward" is only the way that it has usually gone.
import { COMPASS, PITCH } from '../../../../config/height.js';
import { offsetFrom, RADIANS } from '../../../../utils/geo.js';
import { secondsBetween } from '../../maths.js';

const NO_WAY = { ahead: 0, right: 0 };

const SETTING_OFF = { lately: NO_WAY, sinceStopM: 0, forwardM: 0, hasReversed: false };

/**
 * `usual` and `lately` are fading sums of the way gone, in metres along the mount's axes. `ifHeld` is what `usual` would
 * be with a needle that never moved, and `runM` fades as they do.
 */
export const createCompass = () => ({ place: null, runM: 0, usual: NO_WAY, ifHeld: NO_WAY, ...SETTING_OFF });

const lengthOf = ({ ahead, right }) => Math.hypot(ahead, right);

export const isCompassKnown = ({ place, runM }) => place !== null && runM >= COMPASS.minRunM;

/** One that a magnet holds does not turn with the chair, and so spreads the way over all sides. */
export const isCompassSound = (compass) =>
  isCompassKnown(compass) && lengthOf(compass.usual) >= COMPASS.agreedShare * compass.runM;

/** On a straight way, a compass that is held looks as sound as any. */
export const hasFollowedTurn = ({ usual, ifHeld, runM }) =>
  lengthOf(usual) - lengthOf(ifHeld) >= COMPASS.turnShare * runM;

// No chair goes from reverse to forward without a stop, but a compass can drift that far.
export const showsForward = (compass) =>
  isCompassSound(compass) && !compass.hasReversed && compass.forwardM >= COMPASS.forwardM;

const showsReverse = (compass) => isCompassSound(compass) && compass.forwardM <= -COMPASS.backwardM;

/** It shows a reverse, or is about to say which way the chair has set off. */
export const mayShowReverse = (compass) =>
  showsReverse(compass) || (isCompassSound(compass) && compass.sinceStopM < COMPASS.latelyM);

function alongAxes({ x, y }, headingDeg) {
  const [sin, cos] = [Math.sin(headingDeg * RADIANS), Math.cos(headingDeg * RADIANS)];
  return { ahead: x * sin + y * cos, right: x * cos - y * sin };
}

const added = (sum, keep, step, share) => ({
  ahead: keep * sum.ahead + share * step.ahead,
  right: keep * sum.right + share * step.right,
});

/** With `hasStopped`, the chair may set off either way, so forward must be shown again. */
export function stepCompass(before, { t, lat, lon, height }, { runM, hasStopped }) {
  const { headingDeg } = height.tilt;
  const place = headingDeg === null ? null : { t, lat, lon };
  // One heading says nothing of the way that was gone in a silence.
  const isJoined = place && before.place && secondsBetween(before.place, place) <= PITCH.maxGapSec;
  if (!isJoined || hasStopped) return { ...before, place, ...SETTING_OFF };

  const { usual } = before;
  const offset = offsetFrom(before.place, place);
  const step = alongAxes(offset, headingDeg);
  const lately = added(before.lately, Math.exp(-runM / COMPASS.latelyM), step, 1);
  const forwardM = (lately.ahead * usual.ahead + lately.right * usual.right) / (lengthOf(usual) || 1);
  // A long reverse must not become the usual way, but a compass that has swung for good must in the end.
  const share = showsReverse(before) ? COMPASS.reverseShare : 1;
  const keep = Math.exp((-share * runM) / COMPASS.usualM);
  return {
    place,
    runM: keep * before.runM + share * runM,
    usual: added(usual, keep, step, share),
    ifHeld: added(before.ifHeld, keep, alongAxes(offset, 0), share),
    lately,
    sinceStopM: before.sinceStopM + runM,
    forwardM,
    hasReversed: before.hasReversed || showsReverse(before),
  };
}
