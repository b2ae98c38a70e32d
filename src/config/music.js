// Room for a long audiobook.
export const MAX_TRACK_GB = 2;

// A file that the player has neither loaded nor refused by then counts as unplayable.
export const PROBE_TIMEOUT_MS = 10_000;

export const MUSIC_STATUS_EVERY_MS = 500;
export const LOWERED_MUSIC_VOLUME = 0.2;

export const SEEK_STEP_SEC = 15;
// Later in a track than this, Previous goes back to its start.
export const RESTART_AFTER_SEC = 3;
