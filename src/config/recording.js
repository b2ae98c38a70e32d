export const GPS_LOST_AFTER_MS = 15_000;

// A paused rider counts as moving off once this many fixes in a row are this far from where they paused.
export const MOVED_OFF_M = 25;
export const MOVED_OFF_FIXES = 3;

// After a restart, a newer event than this shows that recording went on without the screen.
export const STILL_RECORDING_MS = 15_000;

// With nothing at all from the phone for longer than this, the app lay dead or the clock was set forward.
export const MAX_SILENCE_MS = 15 * 60_000;

export const JOURNAL = {
  // Each commit writes a whole page, so readings wait this long for a fix to share one with.
  readingWaitMs: 2000,
  // While parked, fixes wait too.
  parkedWaitMs: 5000,
  // This also bounds each retry on a full disk.
  eventsPerRow: 500,
  checkpointEveryMs: 3 * 60_000,
};

// Raise it when the recorder's state changes shape or meaning. An open trip then replays its whole journal.
export const CHECKPOINT_VERSION = 3;

// A mounted phone's readings. They come several times a second, and show only with the next fix.
export const MOUNT_EVENTS = ['tilt', 'north'];

export const CLOCK = {
  // The network corrects a phone's clock by less than this, which costs a fix or two at most.
  slackMs: 2000,
  // Fixes that keep the same distance from the phone's clock for this long are stamped by another clock.
  shiftProofMs: 3000,
  // A step forward this large is remembered, in case the clock comes back.
  leapMs: 30_000,
  keptLeaps: 8,
  // Two steps of the clock that differ by less than this, and by less than a tenth, undo each other.
  sameStepMs: 15 * 60_000,
};

export const REST = {
  // Any movement within this time of the last is the same ride. After it, GPS drift must not pass for one.
  haltMs: 2 * 60_000,
  brokenByM: 20,
  drivingWatts: 40,
  longMs: 15 * 60_000,
};

export const COUNTABLE_PAUSE = {
  minM: MOVED_OFF_M,
  stillM: 5,
  // The track knows that the rider has moved off only some seconds later.
  leadMs: 15_000,
};

export const WHEREABOUTS = {
  // At least five minutes, which is the time to type a note while riding on.
  spots: 100,
  stepMs: 3000,
  sameSpotM: 4,
  // A place is sure between two believed fixes this close in time, or this close to one.
  sureGapMs: 20_000,
  sureNearMs: 5000,
  // Otherwise it is approximate: between two within these, or at any fix that is near in time.
  roughGapMs: 5 * 60_000,
  roughGapM: 100,
  roughNearMs: 20_000,
  roughAccuracyM: 100,
};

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
