import { figureText, heightFigure } from '../../utils/units.js';
import { STEEP_STRETCH_FROM_PCT } from './steepStretches.js';

const lengthText = (lengthM, units) => figureText(heightFigure(lengthM, units));

/** A trip's steep stretch: "Climb, about 8% for 150 m". */
export function slopeText({ gradePct, lengthM }, units) {
  const length = lengthText(lengthM, units);
  if (gradePct === null) return `Slope, ${STEEP_STRETCH_FROM_PCT}% or more for ${length}`;
  return `${gradePct > 0 ? 'Climb' : 'Descent'}, about ${Math.round(Math.abs(gradePct))}% for ${length}`;
}
