import { offsetFrom, positionAt } from '../../../utils/geo.js';
import { clamp } from '../../../utils/numbers.js';

/** The straight line between two positions. Places are given in metres along it, and to its left. */
export function chordBetween(from, to) {
  const end = offsetFrom(from, to);
  const lengthM = Math.hypot(end.x, end.y);
  const [east, north] = lengthM > 0 ? [end.x / lengthM, end.y / lengthM] : [1, 0];
  return {
    lengthM,
    placeOf(position) {
      const { x, y } = offsetFrom(from, position);
      return { alongM: x * east + y * north, leftM: y * east - x * north };
    },
    positionOf: ({ alongM, leftM }) =>
      positionAt(from, { x: alongM * east - leftM * north, y: alongM * north + leftM * east }),
  };
}

/** The position that lies farthest from the line between the first and the last: a corner, or a U-turn's tip. */
export function sharpestBend(positions) {
  const chord = chordBetween(positions[0], positions.at(-1));
  let bend = { index: 0, offM: 0 };
  for (let index = 1; index < positions.length - 1; index += 1) {
    const { alongM, leftM } = chord.placeOf(positions[index]);
    const offM = Math.hypot(leftM, alongM - clamp(alongM, 0, chord.lengthM));
    if (offM > bend.offM) bend = { index, offM };
  }
  return bend;
}
