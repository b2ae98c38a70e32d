import { OBSERVATION_CATEGORIES } from '../../config/recording.js';
import { MAX_CUE_NOTE_LENGTH } from '../../config/sounds.js';
import { figureText, heightFigure } from '../../utils/units.js';
import { shortened } from '../files/wording.js';
import { STEEP_STRETCH_FROM_PCT } from './steepStretches.js';

const lengthText = (lengthM, units) => figureText(heightFigure(lengthM, units));

/** A trip's steep stretch: "Climb, about 8% for 150 m". */
export function slopeText({ gradePct, lengthM }, units) {
  const length = lengthText(lengthM, units);
  if (gradePct === null) return `Slope, ${STEEP_STRETCH_FROM_PCT}% or more for ${length}`;
  return `${gradePct > 0 ? 'Climb' : 'Descent'}, about ${Math.round(Math.abs(gradePct))}% for ${length}`;
}

export const placeTitle = ({ category, gradePct, lengthM }, units) =>
  category
    ? OBSERVATION_CATEGORIES[category]
    : `Slope, about ${Math.round(gradePct)}% for ${lengthText(lengthM, units)}`;

const STATUS_TEXTS = { silenced: 'Silenced', gone: 'Marked as gone' };

export function placeDetail({ text, count, status }) {
  const note = text?.length > MAX_CUE_NOTE_LENGTH ? `${shortened(text, MAX_CUE_NOTE_LENGTH)}…` : text;
  const details = [note, count > 1 && `Noted ${count} times`, STATUS_TEXTS[status]].filter(Boolean);
  return details.join(' · ') || 'From your earlier trips';
}
