import { GPX_CLIMB_STEP_M, GPX_MAX_ALT_M, GPX_MIN_ALT_M } from '../../../config/files.js';
import { haversineM } from '../../../utils/geo.js';
import { isHeightLeap } from '../routeFigures.js';
import { visitInSlices } from '../../../utils/slices.js';
import { findStrays, splitWhere } from './strays.js';

// Steeper than this, a rise from exactly 0 is a receiver finding its height, and not a road leaving the shore.
const STEEPEST_SHORE = 0.2;

// Apps write such values as -32768 and 1e25 for a height that they do not know.
const isOffTheEarth = ({ altM }) => altM < GPX_MIN_ALT_M || altM > GPX_MAX_ALT_M;

const isCliff = (zero, other) =>
  Math.abs(other.altM) >= GPX_CLIMB_STEP_M + STEEPEST_SHORE * haversineM(zero, other);

function* unknownAsZero(measured) {
  const stretches = yield* splitWhere(measured, (a, b) => (a.altM === 0) !== (b.altM === 0));
  const found = [];
  yield* visitInSlices(stretches, (stretch, i) => {
    const [before, after] = [stretches[i - 1]?.at(-1), stretches[i + 1]?.[0]];
    if (stretch[0].altM !== 0 || !(before || after)) return;
    if ((!before || isCliff(stretch[0], before)) && (!after || isCliff(stretch.at(-1), after)))
      found.push(stretch);
  });
  return found.flat();
}

function* spikes(measured) {
  return [...(yield* findStrays(measured, (from, to) => isHeightLeap(measured[from], measured[to])))];
}

/** Sets the heights that cannot be true to null, and gives their count. */
export function* clearFalseHeights(points) {
  let measured = points.filter(({ altM }) => altM !== null);
  const writtenCount = measured.length;

  function* clear(found) {
    yield* visitInSlices(found, (point) => (point.altM = null));
    measured = measured.filter(({ altM }) => altM !== null);
  }

  yield* clear(measured.filter(isOffTheEarth));
  yield* clear(yield* unknownAsZero(measured));
  yield* clear(yield* spikes(measured));
  return writtenCount - measured.length;
}
