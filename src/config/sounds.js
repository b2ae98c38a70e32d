// The switch of each kind of sound is in logic/sounds/catalogue.js.
export const SOUND_DEFAULTS = {
  soundsOn: false,
  soundVolume: 0.8,
  vibrationOn: false,
  steepPct: 6,
  speakAheadOn: true,
};

// The volume stops short of zero, so that the bell is never silent without the rider knowing.
export const VOLUME_RANGE_PCT = { min: 10, max: 100, step: 10 };
export const STEEP_RANGE_PCT = { min: 4, max: 15, step: 1 };

export const LOW_BATTERY_LEVELS_PCT = [30, 20];
// The charge must rise this far above a level before that level can sound again.
export const RECHARGED_BY_PCT = 5;

// How long Record must have shown a change of signal before it is worth a sound.
export const GPS_HOLD_MS = { lost: 3000, weak: 15_000, good: 3000 };
// Long enough for the scan to find the monitor again after the screen comes back on.
export const MONITOR_HOLD_MS = { stale: 15_000, unavailable: 15_000, receiving: 0 };
export const LOST_AGAIN_AFTER_MS = 60_000;

export const MOVING_SOUND_EVERY_MS = 4000;
// After a rest this long, the moving sound is shown and announced afresh.
export const MOVING_SPELL_GAP_MS = 60_000;

export const STALE_CUE_MS = 10_000;
// A second tap this soon would only restart the lead-in.
export const SAME_SOUND_GAP_MS = 700;

export const LONGEST_SOUND_SEC = 1.7;
export const LEAD_IN_SEC = 0.3;
// Speech starts after the opening notes of its own sound, whose silent tail lasts as long as any sentence.
export const SPEECH_FROM_SEC = 0.9;
export const SPEECH_UNTIL_SEC = 11;
// As much of a note as a voice can read in that time, and a rider at a glance.
export const MAX_CUE_NOTE_LENGTH = 80;
// A player that has not reported its end this long after it was due is taken to be stuck.
export const OVERDUE_SEC = 2;

export const PRESSURE_EVERY_MS = 1000;
