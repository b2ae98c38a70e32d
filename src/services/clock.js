import { CLOCK_SLACK_MS } from '../config/recording';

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

/** How far the phone's clock has been set back during the open trip, as of the last `now()`. */
export const clockLagMs = () => held?.lagMs ?? 0;

export function holdClock(latestT, lagMs = 0) {
  held ??= { latestT, lagMs };
}

export function releaseClock() {
  held = null;
}

/** Pass null to go back to the real clock. */
export function setScriptedClock(readTime) {
  scriptedNow = readTime;
}
