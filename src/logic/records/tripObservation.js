import { z } from 'zod';
import { OBSERVATION_CATEGORIES } from '../../config/recording.js';
import { choiceField, noteField } from './fields.js';

export const observationSchema = z.object({
  category: choiceField(OBSERVATION_CATEGORIES, 'Choose a kind.'),
  text: noteField,
});

/** What is uncertain about an observation's place, or null. */
export function placeDoubtText({ lat, isApproximate }) {
  if (lat === null) return 'Place unknown';
  return isApproximate ? 'Place approximate' : null;
}
