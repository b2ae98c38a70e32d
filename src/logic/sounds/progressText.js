const LONG_UNIT_WORDS = { metric: 'kilometre', imperial: 'mile' };

const counted = (count, word) => `${count} ${word}${count === 1 ? '' : 's'}`;

function timeInWords(elapsedSec) {
  const allMinutes = Math.max(1, Math.round(elapsedSec / 60));
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  return [hours && counted(hours, 'hour'), minutes && counted(minutes, 'minute')].filter(Boolean).join(' ');
}

/** In whole words, as voices read abbreviations differently. */
export function progressText({ count, units, elapsedSec, socPct }) {
  const ridden = `${counted(count, LONG_UNIT_WORDS[units])} in ${timeInWords(elapsedSec)}.`;
  return socPct === null ? ridden : `${ridden} Battery ${Math.round(socPct)}%.`;
}
