export const LINK_SCHEME = 'wheelchairtrip';

// A link can come twice, as the launch URL and as an event, or from an unsteady hand on a switch.
export const SAME_LINK_GAP_MS = 3000;

// Start waits this long for the phone to be unlocked. Any later, the rider may no longer want it.
export const START_WAIT_MS = 2 * 60_000;
