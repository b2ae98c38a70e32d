import { wholeSegments } from '../../logic/sketch/route';
import { GRADE_CASING, GRADE_STROKES, UNKNOWN_GRADE_STROKE } from '../../styles/tokens';

// A stroke is `{ color, width, dash?, lines }`, where each line is a list of positions. Both maps draw them in order.

const CASING_WIDTH = GRADE_STROKES.at(-1).width + GRADE_CASING.extraWidth;

const HEAT_STROKES = [
  { color: '#7DB4EE', width: 3 },
  { color: '#FAD24E', width: 4 },
  { color: '#F07C1C', width: 5.5 },
  { color: '#D42A88', width: 7 },
];

const linesOf = (items) => items.map(({ positions }) => positions);

export const casingStroke = (runs) => ({
  color: GRADE_CASING.color,
  width: CASING_WIDTH,
  isCasing: true,
  lines: linesOf(wholeSegments(runs)),
});

export const gradeStrokes = (runs) =>
  [UNKNOWN_GRADE_STROKE, ...GRADE_STROKES].map((stroke, i) => ({
    ...stroke,
    lines: linesOf(runs.filter(({ band }) => (band ?? -1) === i - 1)),
  }));

export const leftOutStroke = (runs) => ({ ...UNKNOWN_GRADE_STROKE, lines: linesOf(wholeSegments(runs)) });

/** A halo that shows on both sides of the route. */
export const focusStrokes = (focus, colors) =>
  focus?.positions.length > 1
    ? [{ color: colors.ink, width: CASING_WIDTH + 7, lines: [focus.positions] }]
    : [];

export const heatKey = HEAT_STROKES;

/** `heat` lists `{ level, positions }`, where the level indexes `heatKey`. */
export function heatStrokes(heat) {
  const strokes = HEAT_STROKES.map((stroke, i) => ({
    ...stroke,
    lines: linesOf(heat.filter(({ level }) => level === i)),
  }));
  const casings = strokes.map(({ width, lines }) => ({
    color: GRADE_CASING.color,
    width: width + 2,
    lines,
    isDrawnOnly: true,
  }));
  return [...casings, ...strokes];
}
