// One source that measures height, GPS or the barometer: its level, and what has been learned of its noise.
// Both are followed all the time, so that either can take over at once.
import { roundTo } from '../../../utils/numbers.js';
import { createLevel, detachLevel, stepLevel } from './level.js';
import { createNoise, noteJolt, stepNoise } from './noise.js';

const EMPTY_BIN = { count: 0, alongM: 0, levelM: 0, sec: 0 };

/** `sec` is how long it has been followed, and `bin` sums its readings since the profile's last node. */
export const createAltimeter = (noise = createNoise()) => ({
  level: createLevel(),
  noise,
  levelM: 0,
  isJolted: false,
  stepM: 0,
  sec: 0,
  bin: EMPTY_BIN,
});

export function stepAltimeter(before, place, reading) {
  const { level, levelM, joltM, stepM, sec } = stepLevel(before.level, place, reading);
  const totalSec = before.sec + sec;
  const { bin } = before;
  return {
    level,
    noise: noteJolt(before.noise, joltM, sec),
    levelM,
    isJolted: joltM > 0,
    stepM,
    sec: totalSec,
    bin: {
      count: bin.count + 1,
      alongM: bin.alongM + place.alongM,
      levelM: bin.levelM + levelM,
      sec: bin.sec + totalSec,
    },
  };
}

/** The source fell silent. What it reads next cannot be compared with what it read before. */
export function silenceAltimeter(altimeter) {
  const { level, noise } = altimeter;
  if (level.origin === null) return altimeter;
  return { ...altimeter, level: detachLevel(level), noise: { ...noise, marks: [] }, bin: EMPTY_BIN };
}

export function learnFromBin(altimeter, source) {
  const { bin, noise } = altimeter;
  if (bin.count === 0) return altimeter;
  const mark = {
    alongM: roundTo(bin.alongM / bin.count, 1),
    levelM: roundTo(bin.levelM / bin.count, 2),
    sec: roundTo(bin.sec / bin.count, 1),
  };
  const isOnward = !(mark.alongM <= noise.marks.at(-1)?.alongM);
  return { ...altimeter, bin: EMPTY_BIN, noise: isOnward ? stepNoise(noise, mark, source) : noise };
}
