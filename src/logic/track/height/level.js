// One continuous height, built from the changes that the best source shows while the rider moves.
// A rest, a lift, a door, a gust or a change of source leaves no step in it.
import { HEIGHT_KINDS, LEVEL } from '../../../config/height.js';
import { clamp } from '../../../utils/numbers.js';
import { blend, secondsBetween } from '../maths.js';

export const kindOf = (source) => (source === 'gps' ? 'gps' : 'steady');

export const createLevel = () => ({
  t: null,
  alongM: 0,
  source: null,
  // Added to the source's reading to give the level.
  offsetM: 0,
  // The level and slope so far, from which the next reading is expected.
  smoothM: 0,
  slope: 0,
  scatterM: { gps: LEVEL.firstScatterM, steady: LEVEL.firstScatterM },
  oddSec: 0,
  restDriftM: 0,
});

/** Takes up a reading at the level so far, whatever it says. */
function rejoin(level, height, expectedM) {
  const isSameGps = height.source === 'gps' && level.source === 'gps';
  const restDriftM = isSameGps ? height.m + level.offsetM - expectedM : 0;
  const rejoined = { ...level, smoothM: expectedM, offsetM: expectedM - height.m, oddSec: 0, restDriftM };
  return { level: rejoined, levelM: expectedM, joltM: 0 };
}

/** GPS altitude drifts at rest and comes back once moving. The drift was ignored, so its return must be too. */
function undoRestDrift(level, surpriseM, sec) {
  const driftM = level.restDriftM * Math.exp(-sec / LEVEL.restDriftSec);
  const returnedM = clamp(-surpriseM, Math.min(0, driftM), Math.max(0, driftM));
  return { ...level, offsetM: level.offsetM + returnedM, restDriftM: driftM - returnedM + 0 };
}

/** Coasts through a reading that cannot be the ground, and adopts it without a step if it stays. */
function coast(level, height, { sec, expectedM }) {
  const oddSec = level.oddSec + sec;
  const change = oddSec > LEVEL.gustSec ? { offsetM: expectedM - height.m, oddSec: 0 } : { oddSec };
  return { ...level, ...change, smoothM: expectedM };
}

function adopt(level, kind, { sec, runM, expectedM, surpriseM }) {
  const correctionM = blend(0, surpriseM, sec / LEVEL.followSec);
  const scatterM = blend(
    level.scatterM[kind],
    Math.abs(surpriseM),
    Math.min(sec, LEVEL.followSec) / LEVEL.scatterSec,
  );
  return {
    ...level,
    smoothM: expectedM + correctionM,
    slope: clamp(level.slope + correctionM / (LEVEL.slopeM + runM), -LEVEL.maxSlope, LEVEL.maxSlope),
    scatterM: { ...level.scatterM, [kind]: scatterM },
    oddSec: 0,
  };
}

function follow(before, height, step) {
  const { sec, runM, expectedM } = step;
  const kind = kindOf(height.source);
  const level = undoRestDrift(before, height.m + before.offsetM - expectedM, sec);
  const surpriseM = height.m + level.offsetM - expectedM;
  const groundM = LEVEL.maxSlope * runM;
  const noiseM = LEVEL.scatters * level.scatterM[kind];
  const limitM = groundM + Math.max(HEIGHT_KINDS[kind].minStepM, noiseM);
  if (Math.abs(surpriseM) > limitM)
    return { level: coast(level, height, step), levelM: expectedM, joltM: limitM };
  const joltM = Math.abs(surpriseM) > groundM + noiseM ? Math.abs(surpriseM) : 0;
  return { level: adopt(level, kind, { ...step, surpriseM }), levelM: expectedM + surpriseM, joltM };
}

/** Gives the level at a move that has a height, the size of any jolt, and the seconds in which it could drift. */
export function stepLevel(before, { t, kind, height }, alongM) {
  const runM = Math.max(0, alongM - before.alongM);
  const sec = before.t === null || kind === 'start' ? 0 : secondsBetween(before, { t });
  const expectedM = before.smoothM + before.slope * Math.min(runM, LEVEL.slopeM);
  const isJoined = kind === 'move' && height.source === before.source;
  const { level, ...reading } = isJoined
    ? follow(before, height, { sec, runM, expectedM })
    : rejoin(before, height, expectedM);
  return { ...reading, sec, level: { ...level, t, alongM, source: height.source } };
}

/** Forgets the source, so that the next reading is taken up without a step. */
export const detachLevel = (level) => ({ ...level, source: null });
