import { GRADE_BANDS_FROM_PCT } from '../../config/sketch';
import { GRADE_STROKES, UNKNOWN_GRADE_STROKE } from '../../styles/tokens';
import StrokeKey from './StrokeKey';

// Numbers only: a word such as "easy" would judge the route for the rider.
const BANDS = GRADE_BANDS_FROM_PCT.map((fromPct, i) => {
  const toPct = GRADE_BANDS_FROM_PCT[i + 1];
  return { ...GRADE_STROKES[i], text: toPct ? `${fromPct}–${toPct}` : `${fromPct}+ %` };
});

export default function GradeLegend({ hasUnknown = false, isStacked }) {
  const entries = hasUnknown ? [...BANDS, { ...UNKNOWN_GRADE_STROKE, text: 'unknown' }] : BANDS;
  return <StrokeKey label="Grade" entries={entries} isStacked={isStacked} />;
}
