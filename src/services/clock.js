// The recorder's time. A demo ride swaps in its own, faster clock.
let scriptedNow = null;

export const now = () => (scriptedNow ? scriptedNow() : Date.now());

/** Pass null to go back to the real clock. */
export function setScriptedClock(readTime) {
  scriptedNow = readTime;
}
