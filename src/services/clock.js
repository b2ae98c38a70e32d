import { CLOCK_SLACK_MS } from '../config/recording';
import { createSkew, learnSkew } from '../logic/recorder/skew';

// The recorder's time. A demo ride swaps in its own, faster clock.
let scriptedNow = null;

// While a trip is open, time carries on when the phone's clock is set back. Otherwise every later fix would
// look out of order, and be dropped.
let held = null;

function heldNow() {
  const phoneT = Date.now();
  if (phoneT + held.lagMs < held.latestT - CLOCK_SLACK_MS) held.lagMs = held.latestT - phoneT;
  held.latestT = phoneT + held.lagMs;
  return held.latestT;
}

export function now() {
  if (scriptedNow) return scriptedNow();
  return held ? heldNow() : Date.now();
}

/** What to add to the stamps of fixes that have just come, the newest being `stampT`, to put them on this clock. */
export function shiftOfFixes(stampT) {
  if (!held || scriptedNow) return 0;
  const nowT = heldNow();
  held.skew = learnSkew(held.skew, stampT + held.lagMs, nowT);
  return held.lagMs + held.skew.shiftMs;
}

/** What `holdClock` needs to carry on after a restart. */
export const heldClock = () => held && { lagMs: held.lagMs, skew: held.skew };

export function holdClock(latestT, stored) {
  held ??= { latestT, lagMs: 0, skew: createSkew(), ...stored };
}

export function releaseClock() {
  held = null;
}

/** Pass null to go back to the real clock. */
export function setScriptedClock(readTime) {
  scriptedNow = readTime;
}
