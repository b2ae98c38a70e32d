import { GPX_MAX_STRAY_POINTS } from '../../../config/files.js';
import { visitInSlices } from '../../../utils/slices.js';
import { indexOfLongest, inOtherSegments, splitWhere } from './strays.js';

const HOUR_MS = 3_600_000;

// A receiver's week counter rolls over by 20 years, and an unset clock is years out.
const OTHER_ERA_MS = 365 * 24 * HOUR_MS;

// Longer than any wait between a ride and its first or last few points.
const OTHER_OUTING_MS = 6 * HOUR_MS;

const isFew = (group) => group.length <= GPX_MAX_STRAY_POINTS;

// A whole segment from another year may be true: some files collect a lifetime's rides in one track.
function* inOtherEras(timed) {
  const eras = yield* splitWhere(timed, (a, b) => Math.abs(b.t - a.t) > OTHER_ERA_MS);
  const main = eras[indexOfLongest(eras)];
  const sharesSegment = (era) =>
    era[0].segment <= main.at(-1).segment && era.at(-1).segment >= main[0].segment;
  const isOtherEra = (era) => [main[0], main.at(-1)].every(({ t }) => Math.abs(era[0].t - t) > OTHER_ERA_MS);
  return eras.filter((era) => isOtherEra(era) && (isFew(era) || sharesSegment(era))).flat();
}

// The fewest points without which time never runs backwards: all but the longest rising subsequence.
function* outOfOrder(timed) {
  const [tails, previous] = [[], []];
  yield* visitInSlices(timed, ({ t }, i) => {
    let [low, high] = [0, tails.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (timed[tails[middle]].t <= t) low = middle + 1;
      else high = middle;
    }
    previous[i] = tails[low - 1] ?? -1;
    tails[low] = i;
  });
  const isInOrder = new Uint8Array(timed.length);
  for (let i = tails.at(-1); i >= 0; i = previous[i]) isInOrder[i] = 1;
  return timed.filter((_, i) => !isInOrder[i]);
}

// A first time that is too early, or a last one that is too late, is still in order.
function* atFarEnds(timed) {
  const outings = yield* splitWhere(timed, (a, b) => b.t - a.t > OTHER_OUTING_MS);
  const main = outings[indexOfLongest(outings)];
  if (isFew(main)) return [];
  return [outings[0], outings.at(-1)].filter(isFew).flat();
}

function* clear(points, findFalse) {
  const timed = points.filter(({ t }) => t !== null);
  const found = timed.length > 1 ? yield* findFalse(timed) : [];
  yield* visitInSlices(found, (point) => (point.t = null));
  return found.length;
}

/** Sets the times that cannot be true to null, and gives their count. */
export function* clearFalseTimes(points) {
  let count = yield* clear(points, inOtherEras);
  for (const segment of yield* splitWhere(points, inOtherSegments)) {
    count += (yield* clear(segment, outOfOrder)) + (yield* clear(segment, atFarEnds));
    yield;
  }
  return count;
}
