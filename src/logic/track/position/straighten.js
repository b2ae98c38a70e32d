// GPS wanders from side to side, and at a slow pace that zigzag adds several per cent of distance.
// So each run of points that stays within the noise of a straight line is moved onto that line.
import { MOVING_MPS, STRAIGHTEN } from '../../../config/track.js';
import { roundPosition } from '../../../utils/geo.js';
import { clamp } from '../../../utils/numbers.js';
import { chordBetween, sharpestBend } from './chord.js';
import { sumOf } from '../maths.js';

const bowShape = (share) => 4 * share * (1 - share);

/** How far the middle of a run bows to the left, as a least-squares arc. */
function bowOf(places, lengthM) {
  const shapeAt = ({ alongM }) => bowShape(clamp(alongM / lengthM, 0, 1));
  const weight = sumOf(places, (place) => shapeAt(place) ** 2);
  return weight > 0.5 ? sumOf(places, (place) => shapeAt(place) * place.leftM) / weight : 0;
}

function smoothRun(run, keepsBow) {
  const chord = chordBetween(run[0], run.at(-1));
  if (run.length < 3 || chord.lengthM === 0) return run;
  const inner = run.slice(1, -1);
  const places = inner.map(chord.placeOf);
  const bowM = keepsBow ? bowOf(places, chord.lengthM) : 0;
  let alongM = 0;
  const moved = inner.map((point, i) => {
    alongM = clamp(places[i].alongM, alongM, chord.lengthM);
    const leftM = bowM * bowShape(alongM / chord.lengthM);
    return { ...point, ...roundPosition(chord.positionOf({ alongM, leftM })) };
  });
  return [run[0], ...moved, run.at(-1)];
}

/** The error grows with time and not with distance, so a slow rider's track wanders more per metre. */
function toleranceM(run) {
  const accuracyM = sumOf(run, (point) => point.accuracyM) / run.length;
  const paceMps = run.reduce((fastest, point) => Math.max(fastest, point.speedMps), MOVING_MPS);
  const accuracies = clamp(
    STRAIGHTEN.wanderMps / paceMps,
    STRAIGHTEN.minAccuracies,
    STRAIGHTEN.maxAccuracies,
  );
  return clamp(accuracies * accuracyM, STRAIGHTEN.minM, STRAIGHTEN.maxM);
}

/** Smooths `run` as far as it is clear where it ends. `openCount` points at its end are left for later. */
export function straighten(run, isLast) {
  if (run.length < 3) return { points: run, openCount: run.length };
  const bend = sharpestBend(run);
  if (bend.offM > toleranceM(run)) {
    // A run that ends in a bend may be part of a real curve, which a straight line would cut short.
    const before = smoothRun(run.slice(0, bend.index + 1), true);
    const after = straighten(run.slice(bend.index), isLast);
    return { points: [...before.slice(0, -1), ...after.points], openCount: after.openCount };
  }
  const isLong =
    run.at(-1).movingSec - run[0].movingSec >= STRAIGHTEN.maxSec || run.length >= STRAIGHTEN.maxPoints;
  if (isLast) return { points: smoothRun(run, false), openCount: 1 };
  if (!isLong) return { points: run, openCount: run.length };
  // The newest point may be just past a corner that does not show yet.
  return { points: [...smoothRun(run.slice(0, -1), false), run.at(-1)], openCount: 2 };
}
