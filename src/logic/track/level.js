// One continuous height, built from the changes that the best source shows while the rider moves.
// A rest, a lift, a door, a gust or a change of source leaves no step in it.
import { HEIGHT_KINDS, LEVEL } from '../../config/height.js';
import { blend, clamp, secondsBetween } from './maths.js';

export const kindOf = (source) => (source === 'gps' ? 'gps' : 'steady');

export const createLevel = () => ({
  t: null,
  alongM: 0,
  source: null,
  // Added to the source's reading to give the level.
  offsetM: 0,
  smoothM: 0,
  slope: 0,
  scatterM: { gps: LEVEL.firstScatterM, steady: LEVEL.firstScatterM },
  oddSec: 0,
  // Added to the level to give a height above sea level.
  datumM: 0,
  datumSec: 0,
});

function followDatum({ datumM, datumSec }, gapM, sec) {
  const learnedSec = datumSec + Math.max(sec, 1);
  const memorySec = learnedSec < LEVEL.datumLearnSec ? learnedSec : LEVEL.datumFollowSec;
  return { datumM: blend(datumM, gapM, Math.max(sec, 1) / memorySec), datumSec: learnedSec };
}

function follow(level, height, { sec, runM, expectedM }) {
  const kind = kindOf(height.source);
  const surpriseM = height.m + level.offsetM - expectedM;
  const noiseM = Math.max(HEIGHT_KINDS[kind].minStepM, LEVEL.stepScatters * level.scatterM[kind]);
  const limitM = noiseM + LEVEL.maxSlope * runM;
  const scatterM = {
    ...level.scatterM,
    [kind]: blend(
      level.scatterM[kind],
      Math.min(Math.abs(surpriseM), noiseM),
      Math.min(sec, 3) / LEVEL.scatterSec,
    ),
  };
  if (Math.abs(surpriseM) > limitM) {
    const oddSec = level.oddSec + sec;
    const change = oddSec > LEVEL.gustSec ? { offsetM: expectedM - height.m, oddSec: 0 } : { oddSec };
    return { levelM: expectedM, smoothM: expectedM, ...change };
  }
  const correctionM = blend(0, surpriseM, sec / LEVEL.followSec);
  return {
    levelM: expectedM + surpriseM,
    smoothM: expectedM + correctionM,
    slope: clamp(level.slope + correctionM / (LEVEL.slopeM + runM), -LEVEL.maxSlope, LEVEL.maxSlope),
    scatterM,
    oddSec: 0,
  };
}

/** Gives the level at a move that has a height, and the seconds over which its source could drift. */
export function stepLevel(level, { t, kind, height }, alongM) {
  const runM = Math.max(0, alongM - level.alongM);
  const sec = level.t === null || kind === 'start' ? 0 : secondsBetween(level, { t });
  const expectedM = level.smoothM + level.slope * Math.min(runM, LEVEL.slopeM);
  const isJoined = kind === 'move' && height.source === level.source;
  const { levelM, ...change } = isJoined
    ? follow(level, height, { sec, runM, expectedM })
    : { levelM: expectedM, smoothM: expectedM, offsetM: expectedM - height.m, oddSec: 0 };
  const datum = followDatum(level, height.altM - levelM, sec);
  return { level: { ...level, ...change, ...datum, t, alongM, source: height.source }, levelM, sec };
}
