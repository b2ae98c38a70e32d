// What each button does to the ranges that are left out. The start and the end are just the edges of what counts.
import { between, joined, lengthOf, without } from './ranges.js';
import { countedOf } from './ruler.js';

/** True if all of a stretch counts, false if none does, and otherwise 'mixed'. */
export function isCounted(leftOut, stretch) {
  const counted = lengthOf(without([stretch], leftOut));
  return counted > 0 && (counted === lengthOf([stretch]) || 'mixed');
}

export const toggleStretch = (leftOut, stretch) =>
  isCounted(leftOut, stretch) === true ? joined([...leftOut, stretch]) : without(leftOut, [stretch]);

/** Where the trip starts and ends, and the `gaps` between. Null if nothing counts. */
export function edgesOf(ruler, leftOut) {
  const counted = countedOf(ruler, leftOut);
  return counted.length > 0
    ? { start: counted[0].from, end: counted.at(-1).to, gaps: between(counted) }
    : null;
}

// `move` is a signed step. It lands on a round value, so that 09:02:41 goes to 09:03.
const stepped = (value, move) => (Math.floor(value / move + 1e-9) + 1) * move;

// Each move gives null if it cannot be made.

export function moveStart(ruler, leftOut, move) {
  const { start, end } = edgesOf(ruler, leftOut);
  const next = Math.max(ruler.from, stepped(start, move));
  if (next === start || next >= end) return null;
  return joined([{ from: ruler.from, to: next }, ...without(leftOut, [{ from: ruler.from, to: start }])]);
}

export function moveEnd(ruler, leftOut, move) {
  const { start, end } = edgesOf(ruler, leftOut);
  const next = Math.min(ruler.to, stepped(end, move));
  if (next === end || next <= start) return null;
  return joined([...without(leftOut, [{ from: end, to: ruler.to }]), { from: next, to: ruler.to }]);
}

/**
 * Moves a gap's 'from' or 'to', which pushes the other edge ahead of it. It stops short of its neighbours,
 * since its buttons would vanish from under the finger if it joined one.
 */
export function moveGapEdge(ruler, leftOut, gap, edge, move) {
  const others = without(leftOut, [gap]);
  const room = countedOf(ruler, others).find(({ from, to }) => from < gap.from && gap.to < to);
  const moved = { ...gap, [edge]: stepped(gap[edge], move) };
  if (moved.from >= moved.to) moved[edge === 'from' ? 'to' : 'from'] = moved[edge] + move;
  return moved.from > room.from && moved.to < room.to ? joined([...others, moved]) : null;
}

/** Leaves out a little in the middle of the longest part that counts, for the rider to move into place. */
export function addGap(ruler, leftOut, step) {
  const [part] = countedOf(ruler, leftOut).sort((a, b) => lengthOf([b]) - lengthOf([a]));
  const length = Math.min(step, lengthOf([part]) / 3);
  const from = Math.floor((part.from + part.to) / 2 / length) * length;
  return joined([...leftOut, { from: Math.floor(from), to: Math.floor(from + length) }]);
}
