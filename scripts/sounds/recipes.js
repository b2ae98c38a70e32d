import { LEAD_IN_SEC, SPEECH_UNTIL_SEC } from '../../src/config/sounds.js';

// A phone's speaker gives little below 700 Hz, where traffic is loudest, so every note lies above that.
const HZ = {
  G5: 784,
  A5: 880,
  B5: 988,
  C6: 1047,
  Cs6: 1109,
  D6: 1175,
  E6: 1319,
  F6: 1397,
  G6: 1568,
  A6: 1760,
};

// Each family of sounds has its own voice, so that a rider can tell the subject before the message.
// A partial is [multiple of the pitch, level]. A voice with no `decaySec` holds its level.
const CHIME = {
  partials: [
    [1, 1],
    [2, 0.3],
    [3, 0.1],
  ],
  attackSec: 0.006,
  decaySec: 0.3,
};
const WOOD = {
  partials: [
    [1, 1],
    [3.9, 0.15],
  ],
  attackSec: 0.005,
  decaySec: 0.2,
};
const WHISTLE = { partials: [[1, 1]], attackSec: 0.03 };
const REED = {
  partials: [
    [1, 1],
    [3, 0.25],
    [5, 0.06],
  ],
  attackSec: 0.02,
};
// Close pairs of partials beat against each other, as in a bicycle bell.
const BRASS = {
  partials: [
    [1, 1],
    [1.004, 0.5],
    [2.32, 0.4],
    [2.33, 0.2],
  ],
  attackSec: 0.004,
  decaySec: 0.35,
};
const BREATH = {
  partials: [
    [1, 1],
    [1.5, 0.4],
  ],
  attackSec: 0.12,
  decaySec: 0.3,
};

/** Notes one after another, `everySec` apart, the last of which may ring on. */
const run = (pitches, everySec, lengthSec, lastSec = lengthSec) =>
  pitches.map((hz, i) => ({
    hz,
    atSec: i * everySec,
    lengthSec: i === pitches.length - 1 ? lastSec : lengthSec,
  }));

const sweepTwice = (hz, toHz) => run([hz, hz], 0.36, 0.28).map((note) => ({ ...note, toHz }));
const after = (delaySec) => (note) => ({ ...note, atSec: delaySec + note.atSec });
const ring = (atSec, lastSec) => run([2093, 2093, 2093], 0.055, 0.2, lastSec).map(after(atSec));

// Mostly silence under the voice, so a low rate keeps it small.
const SPOKEN = { rateHz: 8000, totalSec: SPEECH_UNTIL_SEC };

const RECIPES = {
  climb: { voice: CHIME, notes: run([HZ.G5, HZ.B5, HZ.D6, HZ.G6], 0.15, 0.35, 0.65) },
  descent: { voice: CHIME, notes: run([HZ.G6, HZ.D6, HZ.B5, HZ.G5], 0.15, 0.35, 0.65) },
  start: { voice: WOOD, notes: run([HZ.A5, HZ.A5, HZ.A6], 0.2, 0.18, 0.45) },
  pause: { voice: WOOD, notes: run([HZ.Cs6, HZ.Cs6], 0.2, 0.18, 0.3) },
  resume: { voice: WOOD, notes: run([HZ.Cs6, HZ.A6], 0.12, 0.18, 0.4) },
  stop: { voice: { ...WOOD, decaySec: 0.45 }, notes: run([HZ.A5, HZ.Cs6, HZ.E6], 0.03, 0.8) },
  gpsLost: { voice: WHISTLE, notes: sweepTwice(HZ.G6, HZ.C6) },
  gpsBack: { voice: WHISTLE, notes: sweepTwice(HZ.C6, HZ.G6) },
  monitorLost: { voice: REED, notes: run([HZ.D6, HZ.G5], 0.2, 0.17, 0.4) },
  monitorBack: { voice: REED, notes: run([HZ.G5, HZ.D6], 0.2, 0.17, 0.4) },
  lowBattery: { voice: REED, notes: run([HZ.C6, HZ.A5, HZ.C6, HZ.A5], 0.3, 0.24, 0.4) },
  movingWhilePaused: { voice: WOOD, notes: run([HZ.E6, HZ.G6, HZ.E6, HZ.G6, HZ.E6, HZ.G6], 0.11, 0.13, 0.3) },
  // A bell must answer the hand at once. It rings twice, so a waking speaker still catches it.
  bell: { voice: BRASS, leadInSec: 0.1, notes: [...ring(0, 0.35), ...ring(0.42, 0.9)] },
  moving: { voice: BREATH, lufs: -21, notes: run([HZ.G5], 0, 0.6) },
  progress: { voice: CHIME, ...SPOKEN, notes: run([HZ.F6], 0, 0.38) },
  // The slope chime's first and last notes, so that the way of the slope is known without the words.
  climbAhead: { voice: CHIME, ...SPOKEN, notes: run([HZ.G5, HZ.G6], 0.24, 0.26, 0.34) },
  descentAhead: { voice: CHIME, ...SPOKEN, notes: run([HZ.G6, HZ.G5], 0.24, 0.26, 0.34) },
  notedAhead: { voice: CHIME, ...SPOKEN, notes: run([HZ.D6, HZ.D6, HZ.D6], 0.16, 0.16, 0.26) },
  // Out and back again.
  wayBack: { voice: REED, notes: run([HZ.G5, HZ.B5, HZ.D6, HZ.B5, HZ.G5], 0.19, 0.16, 0.4) },
  stillOpen: {
    voice: WOOD,
    notes: [...run([HZ.A5, HZ.E6], 0.14, 0.2), ...run([HZ.A5, HZ.E6], 0.14, 0.2, 0.4).map(after(0.6))],
  },
  placeNoted: { voice: CHIME, notes: run([HZ.D6], 0, 0.6) },
  linkRefused: { voice: REED, notes: run([HZ.G5, HZ.G5], 0.18, 0.13, 0.22) },
  // Not a cue, so it has no entry in the catalogue.
  volumeSample: { voice: BREATH, notes: run([HZ.C6], 0, 0.6) },
};

const USUAL = { rateHz: 16_000, leadInSec: LEAD_IN_SEC, lufs: -12, totalSec: 0 };

export const recipes = Object.entries(RECIPES).map(([name, recipe]) => ({ name, ...USUAL, ...recipe }));
