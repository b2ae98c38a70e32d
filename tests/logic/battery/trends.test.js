import { ageFigure } from '../../../src/logic/battery/life.js';
import { plotTrend } from '../../../src/logic/battery/trendPlot.js';
import { trendsOf } from '../../../src/logic/battery/trends.js';
import { figureText } from '../../../src/utils/units.js';

const month = (name, sagMohm) => ({
  month: name,
  sagRides: sagMohm ? 4 : 0,
  sagMohm,
  useRides: 2,
  useAh: 3,
  useM: 2000,
});

test('a trend sets its latest month beside the first that showed it', () => {
  const [sag, , use] = trendsOf(
    [month('2026-06', null), month('2026-07', 60), month('2027-01', 90)],
    'imperial',
  );
  expect([figureText(sag.latest), sag.comparison]).toEqual(['0.90 V', '50% more than 0.60 V in Jul 2026']);
  expect([figureText(use.latest), use.comparison]).toEqual(['2.41 Ah/mi', 'against 2.41 Ah/mi in Jun 2026']);
});

test('with thin data there is no chart, and the trend says what it needs', () => {
  const [sag, midpoint] = trendsOf([month('2026-07', 60)], 'metric');
  expect(sag).toMatchObject({
    comparison: null,
    basis: 'The figure is for Jul 2026, from 4 rides. A trend needs a second month.',
  });
  expect(midpoint).toMatchObject({ comparison: null, basis: expect.stringContaining('midpoint wire') });
});

test.each(['2026-02', '2026-12', '2031-01', '2090-01'])(
  'a plot up to %s stays in its frame, with labels apart',
  (last) => {
    const [sag] = trendsOf([month('2026-01', 60), month(last, 90)], 'metric');
    const { dots, labels } = plotTrend(sag, { width: 240, height: 100, fontSize: 12 });
    expect([...dots, ...labels].filter(({ x, y }) => !(x >= 0 && x <= 240 && y >= 0 && y <= 100))).toEqual(
      [],
    );
    const xs = labels.filter(({ anchor }) => anchor === 'middle').map(({ x }) => x);
    expect(xs.filter((x, i) => x - xs[i - 1] < 30)).toEqual([]);
  },
);

test('an age is in days at first, then in months', () => {
  const ages = ['2026-03-02', '2026-01-20', '2024-05-03', null].map((day) =>
    figureText(ageFigure(day, '2026-03-03')),
  );
  expect(ages).toEqual(['1 day', '42 days', '22 months', '—']);
});
