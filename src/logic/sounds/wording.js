import { MAX_CUE_NOTE_LENGTH } from '../../config/sounds.js';
import { figureText, UNIT_SYSTEMS } from '../../utils/units.js';
import { countText, shortened } from '../../utils/words.js';
import { chargeFigure } from '../monitor/figures.js';

// What is spoken has its units in whole words, as voices read abbreviations differently.
const LONG_UNIT_WORDS = { metric: 'kilometre', imperial: 'mile' };
const SHORT_UNIT_WORDS = { metric: 'metres', imperial: 'feet' };

const NOTED_THINGS = { obstacle: 'an obstacle', surface: 'the surface', ramp: 'a ramp', kerb: 'a kerb' };
const notedThing = (category) => NOTED_THINGS[category] ?? 'a place';

export const chargeText = (socPct) => figureText(chargeFigure(socPct));

// A cue comes before its figures are known closely, so they are rounded.
const aboutGrade = (gradePct) => `about ${Math.round(Math.abs(gradePct))}%`;

export function roughLength(metres, units, isSpoken) {
  const { shortM, short } = UNIT_SYSTEMS[units];
  const length = metres / shortM;
  const step = length < 50 ? 5 : 10;
  return `${Math.max(step, Math.round(length / step) * step)} ${isSpoken ? SHORT_UNIT_WORDS[units] : short}`;
}

export const slopeText = ({ sound, gradePct }) => `Steep ${sound}, ${aboutGrade(gradePct)}`;

export function slopeAheadText({ sound, gradePct, lengthM, units }, { isSpoken } = {}) {
  const way = sound === 'climbAhead' ? 'climb' : 'descent';
  return `Steep ${way} ahead, ${aboutGrade(gradePct)} for ${roughLength(lengthM, units, isSpoken)}`;
}

export function notedAheadText({ category, text, aheadM, units }, { isSpoken } = {}) {
  const noted = `You noted ${notedThing(category)} ${roughLength(aheadM, units, isSpoken)} ahead`;
  const note = (text ?? '').trim().replace(/\s+/g, ' ');
  if (note.length > MAX_CUE_NOTE_LENGTH) return `${noted}: ${shortened(note, MAX_CUE_NOTE_LENGTH).trim()}…`;
  return note ? `${noted}: ${note}` : noted;
}

export const placeNotedText = ({ category }) => `Noted ${notedThing(category)} here`;

export const wayBackText = ({ wayBackPct }) =>
  `The way back takes about ${Math.round(wayBackPct)}%, which would just reach your reserve`;

function timeInWords(elapsedSec) {
  const allMinutes = Math.max(1, Math.round(elapsedSec / 60));
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  return [hours && countText(hours, 'hour'), minutes && countText(minutes, 'minute')]
    .filter(Boolean)
    .join(' ');
}

export function progressText({ count, units, elapsedSec, socPct }) {
  const ridden = `${countText(count, LONG_UNIT_WORDS[units])} in ${timeInWords(elapsedSec)}.`;
  return socPct === null ? ridden : `${ridden} Battery ${chargeText(socPct)}.`;
}
