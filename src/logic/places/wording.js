import { OBSERVATION_CATEGORIES } from '../../config/recording.js';
import { MAX_CUE_NOTE_LENGTH } from '../../config/sounds.js';
import { shortened } from '../../utils/words.js';
import { roughLength } from '../sounds/wording.js';
import { STEEP_STRETCH_FROM_PCT } from './steepStretches.js';

/** A trip's steep stretch: "Climb, about 8% for 150 m". */
export function steepStretchText({ gradePct, lengthM }, units) {
  const length = roughLength(lengthM, units);
  if (gradePct === null) return `Slope, ${STEEP_STRETCH_FROM_PCT}% or more for ${length}`;
  return `${gradePct > 0 ? 'Climb' : 'Descent'}, about ${Math.round(Math.abs(gradePct))}% for ${length}`;
}

export const placeTitle = ({ category, gradePct, lengthM }, units) =>
  category
    ? OBSERVATION_CATEGORIES[category]
    : `Slope, about ${Math.round(gradePct)}% for ${roughLength(lengthM, units)}`;

const STATUS_TEXTS = { silenced: 'Silenced', gone: 'Marked as gone' };

export function placeDetail({ text, count, status }) {
  const note = text?.length > MAX_CUE_NOTE_LENGTH ? `${shortened(text, MAX_CUE_NOTE_LENGTH)}…` : text;
  const details = [note, count > 1 && `Noted ${count} times`, STATUS_TEXTS[status]].filter(Boolean);
  return details.join(' · ') || 'From your earlier trips';
}
