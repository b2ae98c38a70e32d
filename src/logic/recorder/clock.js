// The open trip's own time, and how the stamps of fixes are put on it. A phone's clock can be set back or forward
// in mid-ride, and Android may stamp fixes with the satellites' time, which can be minutes away from the phone's.
// A function here may also give a `retime`, when it learns that times already recorded were too late.
import { CLOCK } from '../../config/recording.js';

export const createClock = () => ({
  // Added to the phone's time, so that the trip's never runs backwards.
  lagMs: 0,
  // Added to a fix's stamp. After the phone's clock has moved, it is `movedShiftMs` if the stamps moved with it.
  shiftMs: 0,
  movedShiftMs: null,
  steadySince: null,
  lastShift: null,
  leaps: [],
});

const isAbout = (ms, otherMs) => Math.abs(ms - otherMs) <= Math.min(CLOCK.sameStepMs, otherMs / 10);

const lagBy = (clock, ms) => ({
  ...clock,
  lagMs: clock.lagMs + ms,
  movedShiftMs: (clock.movedShiftMs ?? clock.shiftMs) + ms,
  steadySince: null,
  lastShift: null,
});

function stepBack(clock, backMs) {
  const held = lagBy(clock, backMs);
  const leap = clock.leaps.findLast(({ ms }) => isAbout(ms, backMs));
  if (!leap) return { clock: held };
  // The clock has come back from a leap, so no time passed in that.
  const byMs = Math.min(backMs, leap.ms);
  return {
    clock: { ...lagBy(held, -byMs), shiftMs: clock.shiftMs - byMs, leaps: [] },
    retime: { afterT: leap.fromT + leap.ms / 2, byMs, onlyFixes: false },
  };
}

function stepForward(clock, forwardMs, fromT) {
  if (clock.lagMs > CLOCK.slackMs && isAbout(forwardMs, clock.lagMs))
    return { clock: lagBy(clock, -forwardMs) };
  if (forwardMs < CLOCK.leapMs) return { clock };
  // A long wait can hide the correction of a clock that was set back.
  if (clock.lagMs > CLOCK.sameStepMs && forwardMs > clock.lagMs) return { clock: lagBy(clock, -clock.lagMs) };
  return { clock: { ...clock, leaps: [...clock.leaps, { fromT, ms: forwardMs }].slice(-CLOCK.keptLeaps) } };
}

/** Follows the phone's clock from the trip's time `lastT`. The time now is `phoneT` plus the new clock's `lagMs`. */
export function followPhone(clock, lastT, phoneT) {
  const stepMs = phoneT + clock.lagMs - lastT;
  return stepMs < -CLOCK.slackMs ? stepBack(clock, -stepMs) : stepForward(clock, stepMs, lastT);
}

function chooseShift(clock, stampT, nowT) {
  if (clock.movedShiftMs === null) return clock;
  const offMs = (shiftMs) => Math.abs(nowT - stampT - shiftMs);
  if (offMs(clock.movedShiftMs) < offMs(clock.shiftMs)) {
    return { ...clock, shiftMs: clock.movedShiftMs, movedShiftMs: null };
  }
  // Late fixes may still be from before the clock moved.
  return offMs(clock.shiftMs) <= CLOCK.slackMs ? { ...clock, movedShiftMs: null } : clock;
}

/** Fixes that were only late give themselves away: the backlog follows them without a break, into the future. */
function isBacklog({ lastShift }, times, nowT, newestFixT) {
  if (!lastShift || times.at(-1) - nowT <= CLOCK.slackMs) return false;
  return times.every((t, i) => t - (times[i - 1] ?? newestFixT) < lastShift.ms / 2);
}

// Late fixes catch up or fall further behind. Two clocks that disagree keep the same distance.
function learnShift(clock, stampT, nowT, newestFixT) {
  const since = clock.steadySince;
  const behindMs = nowT - stampT - clock.shiftMs;
  if (Math.abs(behindMs) <= CLOCK.slackMs) return since ? { ...clock, steadySince: null } : clock;
  const isSteady = since !== null && Math.abs(behindMs - since.behindMs) < CLOCK.slackMs / 2;
  if (!isSteady) return { ...clock, steadySince: { stampT, behindMs } };
  if (stampT - since.stampT < CLOCK.shiftProofMs) return clock;
  const ms = Math.min(behindMs, since.behindMs);
  const lastShift = ms > 0 ? { afterT: newestFixT, ms } : null;
  return { ...clock, shiftMs: clock.shiftMs + ms, steadySince: null, lastShift };
}

/** Learns from the stamps of one delivery, in their order of arrival. `newestFixT` is the time of the fix before. */
export function followStamps(before, stamps, { nowT, newestFixT }) {
  const clock = chooseShift(before, stamps.at(-1), nowT);
  const times = stamps.map((stampT) => stampT + clock.shiftMs).sort((a, b) => a - b);
  if (!isBacklog(clock, times, nowT, newestFixT)) {
    return { clock: learnShift(clock, times.at(-1) - clock.shiftMs, nowT, newestFixT) };
  }
  const { afterT, ms } = clock.lastShift;
  return {
    clock: { ...clock, shiftMs: clock.shiftMs - ms, steadySince: null, lastShift: null },
    retime: { afterT, byMs: ms, onlyFixes: true },
  };
}
