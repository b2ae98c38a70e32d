export const SOUND_DEFAULTS = { soundsOn: false, soundVolume: 0.8, steepPct: 6 };
