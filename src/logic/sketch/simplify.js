import { offsetFrom } from '../../utils/geo.js';
import { clamp } from '../../utils/numbers.js';

// Distance to the piece of line, not to the endless one, so that the far end of an out-and-back survives.
function squaredDistanceToPiece(point, from, to) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = clamp(along, 0, 1);
  return (point.x - from.x - share * dx) ** 2 + (point.y - from.y - share * dy) ** 2;
}

/** Douglas-Peucker over `{ lat, lon }` positions. Both ends are kept. */
export function simplifyLine(positions, toleranceM) {
  if (positions.length < 3) return positions;
  const flat = positions.map((position) => offsetFrom(positions[0], position));
  const kept = new Set([0, flat.length - 1]);
  const spans = [[0, flat.length - 1]];
  while (spans.length > 0) {
    const [first, last] = spans.pop();
    let [farthest, farthestSquared] = [null, toleranceM ** 2];
    for (let i = first + 1; i < last; i++) {
      const squared = squaredDistanceToPiece(flat[i], flat[first], flat[last]);
      if (squared > farthestSquared) [farthest, farthestSquared] = [i, squared];
    }
    if (farthest === null) continue;
    kept.add(farthest);
    spans.push([first, farthest], [farthest, last]);
  }
  return positions.filter((_, i) => kept.has(i));
}
