import { GPX_MAX_STRAY_POINTS } from '../../../config/files.js';
import { visitInSlices } from '../../../utils/slices.js';

/** Splits points into lists of neighbours, wherever `areApart(before, after)`. */
export function* splitWhere(points, areApart) {
  const groups = [];
  yield* visitInSlices(points, (point, i) => {
    if (i === 0 || areApart(points[i - 1], point)) groups.push([point]);
    else groups.at(-1).push(point);
  });
  return groups;
}

export const inOtherSegments = (a, b) => a.segment !== b.segment;

/** The index of the longest list, and of equals the last. */
export const indexOfLongest = (lists) =>
  lists.reduce((best, list, i) => (list.length >= lists[best].length ? i : best), 0);

/**
 * The points, a few at a time, that a leap parts from the rest. `isLeap(from, to)` takes two indexes.
 * The longest stretch with no leap is believed, and the others are judged outwards from it.
 */
export function* findStrays(points, isLeap) {
  const indexes = points.map((_, i) => i);
  const stretches = yield* splitWhere(indexes, isLeap);
  const longest = indexOfLongest(stretches);
  const strays = new Set();

  function* judge(outwards, isOutOfReach) {
    let believed = stretches[longest];
    yield* visitInSlices(outwards, (stretch) => {
      if (stretch.length > GPX_MAX_STRAY_POINTS || !isOutOfReach(believed, stretch)) believed = stretch;
      else for (const i of stretch) strays.add(points[i]);
    });
  }

  const areApart = (earlier, later) => isLeap(earlier.at(-1), later[0]);
  yield* judge(stretches.slice(longest + 1), areApart);
  yield* judge(stretches.slice(0, longest).reverse(), (later, earlier) => areApart(earlier, later));
  return strays;
}
