import {
  ampHoursFigure,
  chargeFigure,
  consumptionRateFigure,
  energyFigure,
  powerFigure,
  rangeFigure,
} from '../../../src/logic/monitor/figures.js';
import { ageText, rangeNote } from '../../../src/logic/monitor/messages.js';
import { estimateRange } from '../../../src/logic/monitor/range.js';
import { figureText } from '../../../src/utils/units.js';

const trip = (consumedAh, distanceM = 1000) => ({ consumedAh, distanceM });

test.each([
  ['120 W', powerFigure(120)],
  ['Charging', powerFigure(-100)],
  ['0 W', powerFigure(-0.2)],
  ['—', powerFigure(null)],
  ['2.5 Ah', ampHoursFigure(2.5)],
  ['under 0.1 Ah', ampHoursFigure(0)],
  ['at least 1.6 Ah', ampHoursFigure(1.67, true)],
  ['at least 0.3 Ah', ampHoursFigure(0.7 - 0.4, true)],
  ['—', ampHoursFigure(null, true)],
  ['60 Wh', energyFigure({ energyWh: 60.2, heardShare: 1 })],
  ['65 Wh', energyFigure({ energyWh: 62.6, heardShare: 0.3 })],
  ['under 5 Wh', energyFigure({ energyWh: 2.4, heardShare: 0 })],
  ['under 1 Wh', energyFigure({ energyWh: 0.4, heardShare: 1 })],
  ['at least 60 Wh', energyFigure({ energyWh: 64.9, consumptionPartial: 1, heardShare: 0.3 })],
  ['—', energyFigure({ energyWh: null })],
  ['20%', chargeFigure(20.9)],
  ['1.25 Ah/km', consumptionRateFigure(trip(2.5, 2000), 'metric')],
  ['2.01 Ah/mi', consumptionRateFigure(trip(2.5, 2000), 'imperial')],
  ['at least 1.25 Ah/km', consumptionRateFigure({ ...trip(2.5, 2000), consumptionPartial: 1 }, 'metric')],
  ['—', consumptionRateFigure(trip(2.5, 0), 'metric')],
  ['—', consumptionRateFigure(trip(null), 'metric')],
  ['9.9 km', rangeFigure(9999, 'metric')],
  ['12 mi', rangeFigure(20_900, 'imperial')],
  ['—', rangeFigure(null, 'metric')],
])('shows %s', (text, shown) => {
  expect(figureText(shown)).toBe(text);
});

test('an age is in the largest unit of which there are two', () => {
  expect([15, 119, 120, 7200, 300_000].map(ageText)).toEqual([
    '15 s ago',
    '119 s ago',
    '2 min ago',
    '2 h ago',
    '3 days ago',
  ]);
});

describe('estimated range', () => {
  const known = { capacityAh: 50, socPct: 80, trips: [1, 2, 1.5, 1.2, 2.1].map((ah) => trip(ah)) };

  test('is the charge above the reserve, at the heavier end of recent use', () => {
    expect(estimateRange(known)).toEqual({ rangeM: 15_000, reason: null });
  });

  test.each([2, 3, 4, 9])('is not moved by one odd trip beside %i usual ones', (count) => {
    const withOdd = (ah) =>
      estimateRange({ ...known, trips: [...Array(count).fill(trip(1)), trip(ah)] }).rangeM;
    expect([withOdd(12), withOdd(0.2)]).toEqual([30_000, 30_000]);
  });

  test('is nothing within the reserve', () => {
    expect(estimateRange({ ...known, socPct: 12 }).rangeM).toBe(0);
  });

  test.each([
    [{ capacityAh: null }, 'capacity'],
    [{ socPct: null }, 'charge level'],
    [{ trips: [trip(1), trip(1)] }, '3 fully measured trips of 500 m'],
  ])('with %j there is none, and the note says why', (missing, words) => {
    const { rangeM, reason } = estimateRange({ ...known, ...missing });
    expect(rangeM).toBeNull();
    expect(rangeNote(reason, 'metric')).toContain(words);
  });
});
