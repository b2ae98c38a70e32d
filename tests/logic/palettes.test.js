// axe cannot judge text on a gradient, which every card and gold button has, so the colours are checked here.
import { PALETTES } from '../../src/styles/palettes.js';

const SURFACES = ['canvas', 'panel', 'card', 'well', 'mapBlank'];
const TONES = ['accent', 'ok', 'info', 'warn', 'danger'];

function luminanceOf(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(one, other) {
  const ratio = (luminanceOf(one) + 0.05) / (luminanceOf(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const pairsBelow = (least, colors, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => contrastOf(colors[ink], colors[ground]) < least)
      .map((ground) => `${ink} on ${ground}`),
  );

test('contrast is measured as WCAG measures it', () => {
  expect(contrastOf('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(pairsBelow(4.5, { grey: '#777777', white: '#FFFFFF' }, ['grey'], ['white'])).toEqual([
    'grey on white',
  ]);
});

test.each([
  ['dark', 4.5],
  ['light', 4.5],
  ['highContrast', 7],
])('in the %s theme, text has a contrast of %d, and edges of 3', (theme, least) => {
  const { colors } = PALETTES[theme];
  const inks = ['ink', 'inkSoft', ...TONES.map((tone) => `${tone}Ink`)];
  const tints = TONES.map((tone) => `${tone}Tint`);
  expect(pairsBelow(least, colors, inks, [...SURFACES, ...tints])).toEqual([]);
  expect(pairsBelow(least, colors, ['onAccent'], ['accent', 'accentSheen'])).toEqual([]);
  expect(pairsBelow(3, colors, ['outline', 'accentEdge', 'focusRing'], SURFACES)).toEqual([]);
});
