import { UNIT_SYSTEMS } from '../../utils/units.js';

function roundDown(number) {
  const magnitude = 10 ** Math.floor(Math.log10(number));
  return [5, 2, 1].find((digit) => digit * magnitude <= number) * magnitude;
}

/** The longest round distance that fits in `maxWidth` pixels, as `{ width, text }`. */
export function scaleBar(metresPerPixel, maxWidth, units) {
  const { longM, long, shortM, short } = UNIT_SYSTEMS[units];
  const maxM = metresPerPixel * maxWidth;
  const [unitM, unit] = maxM >= longM ? [longM, long] : [shortM, short];
  const count = roundDown(maxM / unitM);
  return { width: (count * unitM) / metresPerPixel, text: `${count} ${unit}` };
}
