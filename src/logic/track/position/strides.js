// Picks the points to store: one every few metres, and one at each corner, start and stop.
import { STRIDES } from '../../../config/track.js';
import { haversineM } from '../../../utils/geo.js';
import { clamp, roundTo } from '../../../utils/numbers.js';
import { sharpestBend } from './chord.js';
import { addThinning, secondsBetween, speedBetween } from '../maths.js';

/** `trail` runs from the last point picked to the rider. `movingSec` and `alongM` count from the segment's start. */
export const createStrides = () => ({ trail: [] });

/** A rise in pace counts as far as the ground covered agrees, so that one bad reading sets no top speed. */
function confirmedMps(anchor, move, position) {
  if (move.t <= anchor.t) return move.paceMps;
  return Math.min(move.paceMps, Math.max(anchor.speedMps, speedBetween(anchor, { t: move.t, ...position })));
}

function markAt(trail, move, position) {
  const [anchor, tip] = [trail[0], trail.at(-1)];
  return {
    t: move.t,
    ...position,
    accuracyM: move.accuracyM,
    speedMps: roundTo(anchor ? confirmedMps(anchor, move, position) : 0, 2),
    movingSec: roundTo((tip?.movingSec ?? 0) + move.movingSec, 2),
    alongM: anchor ? roundTo(anchor.alongM + haversineM(anchor, position), 2) : 0,
    hasHeight: move.height !== null,
  };
}

function cutAt(trail, index) {
  const corner = trail[index];
  const after = trail
    .slice(index + 1)
    .map((mark) => ({ ...mark, alongM: roundTo(corner.alongM + haversineM(corner, mark), 2) }));
  return { strides: { trail: [corner, ...after] }, picked: [corner] };
}

export function stepStrides(strides, move, position) {
  const mark = markAt(strides.trail, move, position);
  const [anchor] = strides.trail;
  if (move.kind === 'start' && anchor?.t === mark.t) return { strides, picked: [] };
  if (move.kind !== 'move') return { strides: { trail: [mark] }, picked: [mark] };

  const trail = addThinning(strides.trail, mark, STRIDES.maxTrail);
  const { index, offM } = sharpestBend(trail);
  const { wanderMps, minM, maxM } = STRIDES.corner;
  if (offM > clamp(wanderMps * secondsBetween(anchor, mark), minM, maxM)) return cutAt(trail, index);
  const isFullStride =
    mark.alongM - anchor.alongM >= STRIDES.minM && secondsBetween(anchor, mark) >= STRIDES.minSec;
  return isFullStride ? cutAt(trail, trail.length - 1) : { strides: { trail }, picked: [] };
}

/** Where the rider has got to, or null before the first move. */
export const tipOf = ({ trail }) => trail.at(-1) ?? null;
