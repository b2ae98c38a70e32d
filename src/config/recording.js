export const GPS_LOST_AFTER_MS = 15_000;

// A paused rider counts as moving off once this many fixes in a row are this far from where they paused.
export const MOVED_OFF_M = 25;
export const MOVED_OFF_FIXES = 3;

export const HEARTBEAT_MS = 5000;

// A reading that comes this soon after a fix waits to be stored with the next one.
export const NEXT_FIX_WITHIN_MS = 2000;

// After a restart, a newer commit than this shows that recording went on without the screen.
export const STILL_RECORDING_MS = 15_000;

// The network corrects a phone's clock by less than this, which costs a fix or two at most.
export const CLOCK_SLACK_MS = 2000;

// Fixes that keep the same lag behind the phone's clock for this long are stamped by another clock.
export const SKEW_PROOF_MS = 3000;

// An older position may be far from the rider, so an observation gets none rather than a wrong one.
export const MAX_POSITION_AGE_MS = 5 * 60_000;

export const OBSERVATION_CATEGORIES = {
  obstacle: 'Obstacle',
  surface: 'Surface',
  ramp: 'Ramp',
  kerb: 'Kerb',
  other: 'Other',
};

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 4000;

export const DEMO_SPEED_UP = 5;
