import { figureText } from '../../utils/units.js';
import { countText } from '../files/wording.js';
import { chargeFigure } from '../monitor/figures.js';

const LONG_UNIT_WORDS = { metric: 'kilometre', imperial: 'mile' };

function timeInWords(elapsedSec) {
  const allMinutes = Math.max(1, Math.round(elapsedSec / 60));
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  return [hours && countText(hours, 'hour'), minutes && countText(minutes, 'minute')]
    .filter(Boolean)
    .join(' ');
}

/** In whole words, as voices read abbreviations differently. */
export function progressText({ count, units, elapsedSec, socPct }) {
  const ridden = `${countText(count, LONG_UNIT_WORDS[units])} in ${timeInWords(elapsedSec)}.`;
  return socPct === null ? ridden : `${ridden} Battery ${figureText(chargeFigure(socPct))}.`;
}
