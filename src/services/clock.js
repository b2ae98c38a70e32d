import { createClock, followPhone, followStamps } from '../logic/recorder/clock';
import { createListeners } from '../utils/listeners';

const retimes = createListeners();

// The recorder's time. A demo ride swaps in its own, faster clock.
let scriptedNow = null;

// `{ clock, lastT }` while a trip is open.
let held = null;

function adopt({ clock, retime }, t) {
  held = { clock, lastT: t };
  if (retime) retimes.tell({ type: 'amend', kind: 'retime', t, ...retime });
  return t;
}

export function now() {
  if (scriptedNow) return scriptedNow();
  const phoneT = Date.now();
  if (!held) return phoneT;
  const followed = followPhone(held.clock, held.lastT, phoneT);
  return adopt(followed, phoneT + followed.clock.lagMs);
}

/** What to add to the stamps of fixes that have just come, to put them on this clock. */
export function shiftOfFixes(stamps, newestFixT) {
  if (!held || scriptedNow) return 0;
  const nowT = now();
  adopt(followStamps(held.clock, stamps, { nowT, newestFixT }), nowT);
  return held.clock.shiftMs;
}

/** Tells of each event that corrects times which are already recorded. */
export const onRetime = retimes.listen;

/** What `holdClock` needs to carry on after a restart. */
export const heldClock = () => held?.clock ?? null;

export function holdClock(lastT, clock) {
  held ??= { lastT, clock: clock ?? createClock() };
}

export function releaseClock() {
  held = null;
}

/** Pass null to go back to the real clock. */
export function setScriptedClock(readTime) {
  scriptedNow = readTime;
}
