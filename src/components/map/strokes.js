import { gradeBand, wholeSegments } from '../../logic/sketch/route';
import { GRADE_CASING, GRADE_STROKES, UNKNOWN_GRADE_STROKE } from '../../styles/tokens';

// A stroke is `{ color, width, dash?, lines }`, where each line is a list of positions. Both maps draw them in order.

const CASING_WIDTH = GRADE_STROKES.at(-1).width + GRADE_CASING.extraWidth;

// One hue, which the grades do not use. The most ridden ways stand out most from the map's base.
const HEAT = { hue: 258, onDark: [64, 92], onLight: [66, 26], widths: [2, 7] };
// With few trips, the hottest level is not drawn as if it were a daily route.
const MIN_HEAT_STEPS = 3;

const REMEMBERED_OPACITY = '8C';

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

const atLevel = (lines, level) => linesOf(lines.filter((line) => line.level === level));

/** A `{ color, width }` for each level of heat up to the `hottest`. */
export function heatRamp(hottest, isDark) {
  return Array.from({ length: hottest + 1 }, (_, level) => {
    const between = ([from, to]) => from + ((to - from) * level) / Math.max(MIN_HEAT_STEPS, hottest);
    const lightness = Math.round(between(isDark ? HEAT.onDark : HEAT.onLight));
    return { color: `hsl(${HEAT.hue}, 85%, ${lightness}%)`, width: between(HEAT.widths) };
  });
}

export const heatStrokes = (lines, ramp) =>
  ramp.map((stroke, level) => ({ ...stroke, lines: atLevel(lines, level) }));

export function steepStrokes(lines) {
  // Thinner than one trip's route, since a whole town's streets lie side by side.
  const strokes = GRADE_STROKES.map(({ color, width }, band) => ({
    color,
    width: width - 2,
    lines: atLevel(lines, band),
  }));
  const casings = strokes.map((stroke) => ({
    ...stroke,
    color: GRADE_CASING.color,
    width: stroke.width + GRADE_CASING.extraWidth / 2,
    isDrawnOnly: true,
  }));
  return [{ ...UNKNOWN_GRADE_STROKE, width: 3, lines: atLevel(lines, -1) }, ...casings, ...strokes];
}

export const plainStrokes = (lines, colors) => [{ color: colors.outline, width: 2, lines: linesOf(lines) }];

/** Remembered slopes, in their grade's colour but see-through and with no casing, so that today's route stands out. */
export const slopeStrokes = (places) =>
  GRADE_STROKES.map(({ color, width }, band) => ({
    color: color + REMEMBERED_OPACITY,
    width,
    lines: places
      .filter(({ line, gradePct }) => line && gradeBand(gradePct) === band)
      .map(({ line }) => line),
  }));

export const placeMarksOf = (places) =>
  places
    .filter(({ status }) => status !== 'gone')
    .map(({ id, position, line, status }) => ({
      ...{ id, position, placeId: id },
      kind: line ? 'slope' : 'noted',
      isSilenced: status === 'silenced',
    }));
