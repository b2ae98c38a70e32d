export const RADII = { badge: 8, tile: 14, field: 16, card: 20, sheet: 28, pill: 999 };

export const TOUCH = { min: 48, main: 64, mainGap: 20 };

export const PAGE_GUTTER = 20;
export const PAGE_MAX_WIDTH = 760;

// One ramp for every theme, by grade band. It is always drawn over its casing, which gives it its contrast.
export const GRADE_CASING = { color: '#0A0A0F', extraWidth: 4 };
export const GRADE_STROKES = [
  { color: '#C4E8FF', width: 5 },
  { color: '#FAD24E', width: 6 },
  { color: '#F07C1C', width: 7 },
  { color: '#D42A88', width: 8 },
];
export const UNKNOWN_GRADE_STROKE = { color: '#9A98A4', width: 4, dash: [2, 8] };
