import { MOVING_MPS } from '../../config/track.js';
import { haversineM } from '../../utils/geo.js';
import { asTimes, lengthOf } from './ranges.js';

// A rider who pauses hardly moves, but a gap in which the trip went on, as on a bus, covers ground.
function gapsOf({ points, at, segments, from }) {
  const gaps = segments.slice(1).map(([first]) => {
    const gap = { from: at[first - 1], to: at[first] };
    return {
      ...gap,
      isStill: haversineM(points[first - 1], points[first]) < (MOVING_MPS * lengthOf([gap])) / 1000,
    };
  });
  return [
    gaps.filter(({ isStill }) => isStill),
    gaps.filter(({ isStill }) => !isStill),
    [{ from, to: at[0] ?? from }],
  ];
}

/**
 * When a timed trip was paused, as `{ fromT, toT }`. The first release and imported trips keep only how long for,
 * so that time is shared among the gaps in their routes, the likeliest first.
 */
export function pausesOf(trip, whole, ruler) {
  if (trip.pauses) return JSON.parse(trip.pauses);
  let leftMs = lengthOf([ruler]) - 1000 * ((whole.elapsedSec ?? Infinity) + 1);
  const pauses = [];
  for (const gaps of gapsOf(ruler)) {
    if (leftMs <= 0) break;
    const share = Math.min(1, leftMs / lengthOf(gaps));
    for (const gap of gaps) pauses.push({ from: Math.round(gap.to - share * lengthOf([gap])), to: gap.to });
    leftMs -= lengthOf(gaps);
  }
  return asTimes(pauses);
}
