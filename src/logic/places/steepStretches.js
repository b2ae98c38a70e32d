import { NODE_M, SLOPES } from '../../config/places.js';
import { GRADE_BANDS_FROM_PCT } from '../../config/sketch.js';

const STEEP_BAND = 2;

// A sketch from the first release has no rises, and so no direction.
const signOf = ({ riseM = 0 }) => Math.sign(riseM);

/**
 * The parts of a trip that its map colours as steep, in the order ridden: `{ id, fromM, lengthM, gradePct, positions }`.
 * The grade is signed, or null where the sketch holds only its band.
 */
export function steepStretches({ runs, maxGradePct }) {
  if (maxGradePct !== null && maxGradePct < GRADE_BANDS_FROM_PCT[STEEP_BAND]) return [];
  const stretches = [];
  let fromM = 0;
  runs.forEach((run, i) => {
    const before = runs[i - 1];
    const goesOn =
      before?.band >= STEEP_BAND && before.segment === run.segment && signOf(before) === signOf(run);
    if (run.band >= STEEP_BAND) {
      if (!goesOn) stretches.push({ fromM, lengthM: 0, riseM: 0, positions: [run.positions[0]] });
      const stretch = stretches.at(-1);
      stretch.lengthM += run.lengthM;
      stretch.riseM += run.riseM ?? 0;
      stretch.positions.push(...run.positions.slice(1));
    }
    fromM += run.lengthM;
  });
  return stretches
    .filter(({ lengthM }) => lengthM >= SLOPES.minNodes * NODE_M)
    .map(({ riseM, ...stretch }, i) => ({
      ...stretch,
      id: `stretch ${i}`,
      gradePct: riseM === 0 ? null : (100 * riseM) / stretch.lengthM,
    }));
}

export const STEEP_STRETCH_FROM_PCT = GRADE_BANDS_FROM_PCT[STEEP_BAND];
