// Picks what is worth drawing when there is more than a map can hold.
import { FEW_MARKS, MAX_MARKS, MAX_STREET_LINES } from '../../config/activity.js';
import { toPlane } from './camera.js';

const MARK_PX = 24;

// Half a view's worth is kept on each side, so that a drag shows no bare edge.
function viewAround({ centre, scale }, { width, height }) {
  const [reachX, reachY] = [width * scale, height * scale];
  const sideOf = (position) => {
    const { x, y } = toPlane(centre, position);
    return [Math.sign(Math.trunc(x / reachX)), Math.sign(Math.trunc(y / reachY))];
  };
  return (positions) => {
    const sides = positions.map(sideOf);
    return [0, 1].every((axis) => sides.some((side) => side[axis] === 0 || side[axis] !== sides[0][axis]));
  };
}

/** The marks in view, less those that would lie on top of another. */
export function marksInView(marks, camera, frame) {
  if (marks.length <= FEW_MARKS) return marks;
  const isInView = viewAround(camera, frame);
  const taken = new Set();
  const isClear = ({ position }) => {
    const { x, y } = toPlane(marks[0].position, position);
    const square = [x, y].map((metres) => Math.round(metres / camera.scale / MARK_PX)).join();
    return !taken.has(square) && taken.add(square);
  };
  return marks.filter((mark) => isInView([mark.position]) && isClear(mark)).slice(0, MAX_MARKS);
}

/** The same strokes with only their lines in view. If those are too many, the shortest of the lowest strokes go. */
export function strokesInView(strokes, camera, frame) {
  const drawn = strokes.filter(({ isDrawnOnly }) => !isDrawnOnly);
  if (drawn.reduce((count, { lines }) => count + lines.length, 0) <= MAX_STREET_LINES) return strokes;
  const isInView = viewAround(camera, frame);
  const sizeOf = (line) => {
    const { x, y } = toPlane(line[0], line.at(-1));
    return Math.hypot(x, y) + line.length;
  };
  const ranked = drawn
    .flatMap(({ lines }, rank) =>
      lines.filter(isInView).map((line) => ({ line, worth: (rank + 1) * sizeOf(line) })),
    )
    .sort((a, b) => b.worth - a.worth);
  const kept = new Set(ranked.slice(0, MAX_STREET_LINES).map(({ line }) => line));
  return drawn.map((stroke) => ({ ...stroke, lines: stroke.lines.filter((line) => kept.has(line)) }));
}
