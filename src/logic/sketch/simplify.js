import { offsetFrom } from '../../utils/geo.js';

// Distance to the piece of line, not to the endless one, so that the far end of an out-and-back survives.
// This loop is most of a sketch's cost, so it makes no call and no list.
function farthestBetween(points, first, last, toleranceM) {
  const from = points[first];
  const dx = points[last].x - from.x;
  const dy = points[last].y - from.y;
  const squaredLength = dx * dx + dy * dy || 1;
  let farthest = null;
  let farthestSquared = toleranceM * toleranceM;
  for (let i = first + 1; i < last; i++) {
    const x = points[i].x - from.x;
    const y = points[i].y - from.y;
    const along = (x * dx + y * dy) / squaredLength;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - share * dx;
    const offY = y - share * dy;
    const squared = offX * offX + offY * offY;
    if (squared <= farthestSquared) continue;
    farthest = i;
    farthestSquared = squared;
  }
  return farthest;
}

/** Douglas-Peucker over `{ lat, lon }` positions. Both ends are kept. */
export function simplifyLine(positions, toleranceM) {
  if (positions.length < 3) return positions;
  const flat = positions.map((position) => offsetFrom(positions[0], position));
  const kept = [positions[0]];
  // The ends that are still to be reached, the nearest last.
  const ends = [flat.length - 1];
  for (let first = 0; ends.length > 0;) {
    const farthest = farthestBetween(flat, first, ends[ends.length - 1], toleranceM);
    if (farthest === null) {
      first = ends.pop();
      kept.push(positions[first]);
    } else ends.push(farthest);
  }
  return kept;
}
