import { go, PHONES, rest } from '../../support/rides.js';
import { recordRide, SEEDS, seedsUpTo, soundNames } from './recordRide.js';

const slope = (metres, gradePct, mps = 1.2) => go(metres, mps, { gradePct });
const between = (legs, mps = 1.2) => [go(120 * mps, mps), ...legs, go(120, mps)];

test.each([
  ['a climb', [slope(90, 7)], ['climb']],
  ['a descent', [slope(90, -7)], ['descent']],
  ['a ramp of 25 m', [slope(25, 9)], ['climb']],
  ['a slope under the threshold', [slope(200, 5.2)], []],
  ['a kerb ramp', [slope(3, 12)], []],
  ['a climb with a rest in it', [slope(80, 8), rest(90), slope(80, 8)], ['climb']],
  ['a climb that eases a little', [slope(60, 8), slope(40, 4.5), slope(60, 8)], ['climb']],
  ['two climbs', [slope(60, 8), slope(90, 0), slope(60, 8)], ['climb', 'climb']],
  ['a hump', [slope(70, 9), slope(70, -9)], ['climb', 'descent']],
])('%s', (_, legs, expected) => {
  expect(soundNames(recordRide(between(legs)))).toEqual(expected);
});

test.each([0.5, 2, 3, 4.2])('a hill chimes once at %d m/s', (mps) => {
  expect(soundNames(recordRide(between([slope(150, 8, mps)], mps)))).toEqual(['climb']);
});

test.each([
  [4, 5, ['climb']],
  [10, 8, []],
  [12, 14, ['climb']],
])('a threshold of %d on a grade of %d', (steepPct, gradePct, expected) => {
  expect(soundNames(recordRide(between([slope(100, gradePct)]), { steepPct }))).toEqual(expected);
});

test('with a barometer, a hill chimes once within 75 m and tells its grade', () => {
  for (const seed of SEEDS) {
    const ride = recordRide(between([slope(250, 8)]), { phone: PHONES.android, barometer: true, seed });
    expect(soundNames(ride)).toEqual(['climb']);
    expect(ride.stateAt(ride.sounds[0].t).distanceM - 144).toBeLessThan(75);
    expect(ride.sounds[0].gradePct).toBeGreaterThanOrEqual(6);
  }
});

test('a hill does not chime again when the barometer stops just after it', () => {
  for (const seed of SEEDS) {
    const legs = between([slope(240, 9), go(300, 1.2)]);
    const ride = recordRide(legs, { phone: PHONES.iphone, barometer: (sec) => sec < 360, seed });
    expect(soundNames(ride)).toEqual(['climb']);
  }
});

test.each([
  ['android', false],
  ['iphone', false],
  ['android', true],
])('40 km of flat ground has at most 0.2 chimes per km with %s noise (barometer: %p)', (name, barometer) => {
  const chimes = seedsUpTo(40).flatMap(
    (seed) => recordRide([go(1000, 1.5)], { phone: PHONES[name], barometer, seed }).sounds,
  );
  expect(chimes.length).toBeLessThanOrEqual(barometer ? 1 : 8);
});
