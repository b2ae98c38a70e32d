// One source's continuous height, built from the changes that it shows while the rider moves.
// A rest, a lift, a door or a gust leaves no step in it.
import { LEVEL } from '../../../config/height.js';
import { clamp } from '../../../utils/numbers.js';
import { blend, secondsBetween } from '../maths.js';

export const createLevel = () => ({
  t: null,
  alongM: 0,
  // What the last reading came from. Only readings of one origin are joined.
  origin: null,
  // Added to the source's reading to give the level.
  offsetM: 0,
  // The level and slope so far, from which the next reading is expected.
  smoothM: 0,
  slope: 0,
  scatterM: LEVEL.firstScatterM,
  oddSec: 0,
  restDriftM: 0,
});

/** Takes up a reading at the level so far, whatever it says. */
function rejoin(level, reading, expectedM) {
  const isSameGps = reading.origin === 'gps' && level.origin === 'gps';
  const restDriftM = isSameGps ? reading.m + level.offsetM - expectedM : 0;
  const rejoined = { ...level, smoothM: expectedM, offsetM: expectedM - reading.m, oddSec: 0, restDriftM };
  return { level: rejoined, levelM: expectedM, joltM: 0 };
}

/** GPS altitude drifts at rest and comes back once moving. The drift was ignored, so its return must be too. */
function undoRestDrift(level, surpriseM, sec) {
  const driftM = level.restDriftM * Math.exp(-sec / LEVEL.restDriftSec);
  const returnedM = clamp(-surpriseM, Math.min(0, driftM), Math.max(0, driftM));
  return { ...level, offsetM: level.offsetM + returnedM, restDriftM: driftM - returnedM + 0 };
}

/** Coasts through a reading that cannot be the ground, and adopts it without a step if it stays. */
function coast(level, reading, { sec, expectedM }) {
  const oddSec = level.oddSec + sec;
  const change = oddSec > LEVEL.gustSec ? { offsetM: expectedM - reading.m, oddSec: 0 } : { oddSec };
  return { ...level, ...change, smoothM: expectedM };
}

function adopt(level, { sec, runM, expectedM, surpriseM }) {
  const correctionM = blend(0, surpriseM, sec / LEVEL.followSec);
  const scatterM = blend(
    level.scatterM,
    Math.abs(surpriseM),
    Math.min(sec, LEVEL.followSec) / LEVEL.scatterSec,
  );
  return {
    ...level,
    smoothM: expectedM + correctionM,
    slope: clamp(level.slope + correctionM / (LEVEL.slopeM + runM), -LEVEL.maxSlope, LEVEL.maxSlope),
    scatterM,
    oddSec: 0,
  };
}

function follow(before, reading, step) {
  const { sec, runM, expectedM } = step;
  const level = undoRestDrift(before, reading.m + before.offsetM - expectedM, sec);
  const surpriseM = reading.m + level.offsetM - expectedM;
  const groundM = LEVEL.maxSlope * runM;
  const noiseM = LEVEL.scatters * level.scatterM;
  const limitM = groundM + Math.max(LEVEL.minJoltM[reading.source], noiseM);
  if (Math.abs(surpriseM) > limitM) {
    const coasted = coast(level, reading, step);
    return {
      level: coasted,
      levelM: expectedM,
      joltM: limitM,
      stepM: Math.abs(coasted.offsetM - level.offsetM),
    };
  }
  const joltM = Math.abs(surpriseM) > groundM + noiseM ? Math.abs(surpriseM) : 0;
  return { level: adopt(level, { ...step, surpriseM }), levelM: expectedM + surpriseM, joltM };
}

export const expectedLevelM = ({ smoothM, slope, alongM: fromM }, alongM) =>
  smoothM + slope * clamp(alongM - fromM, 0, LEVEL.slopeM);

/** Gives the level at a move, the size of any jolt and of any step that stayed, and the seconds in which it could drift. */
export function stepLevel(before, { t, kind, alongM }, reading) {
  const runM = Math.max(0, alongM - before.alongM);
  const sec = before.origin === null || kind === 'start' ? 0 : secondsBetween(before, { t });
  const expectedM = expectedLevelM(before, alongM);
  const isJoined = kind === 'move' && reading.origin === before.origin;
  const {
    level,
    levelM,
    joltM,
    stepM = 0,
  } = isJoined ? follow(before, reading, { sec, runM, expectedM }) : rejoin(before, reading, expectedM);
  return { levelM, joltM, stepM, sec, level: { ...level, t, alongM, origin: reading.origin } };
}

/** Forgets the last reading, so that the next one is taken up without a step. */
export const detachLevel = (level) => ({ ...level, origin: null });
