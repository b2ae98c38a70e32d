// Generous widths of Inter's characters, as shares of the font size.
const USUAL_EMS = 0.64;
const NARROW_EMS = 0.3;
const NARROW_SIGNS = '.,: /’ijl';

const MIN_SCALE = 0.5;

export const widthInEms = (text) =>
  [...text].reduce((ems, sign) => ems + (NARROW_SIGNS.includes(sign) ? NARROW_EMS : USUAL_EMS), 0);

/** The largest scale up to `wanted` at which `widthAt(scale)` fits. Whole tenths keep a changing figure from shivering. */
export function fittingScale(wanted, room, widthAt) {
  let scale = wanted;
  while (scale > MIN_SCALE && widthAt(scale) > room) scale = (Math.ceil(scale * 10 - 0.01) - 1) / 10;
  return scale;
}

// Running text has many narrow letters, so it needs less than the widths above.
const PROSE_SHARE = 0.93;

/** How many lines `text` takes when each is `ems` wide. */
export function lineCount(text, ems) {
  let [lines, used] = [1, 0];
  for (const word of text.split(' ')) {
    const width = PROSE_SHARE * widthInEms(word);
    if (used > 0 && used + width > ems) [lines, used] = [lines + 1, 0];
    used += width + NARROW_EMS;
  }
  return lines;
}
