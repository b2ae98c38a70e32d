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
