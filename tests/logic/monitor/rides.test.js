import { batteryWarning } from '../../../src/logic/monitor/gauge.js';
import { createLink, stepLink, viewLink } from '../../../src/logic/monitor/link.js';
import { batteryFiguresOf } from '../../../src/logic/monitor/storedTrip.js';
import { createWayBack, followWayBack } from '../../../src/logic/monitor/wayBack.js';
import { positionAt } from '../../../src/utils/geo.js';
import { poweredRide } from '../../support/poweredRide.js';

const wayBackSounds = ({ sounds }) => sounds.filter(({ sound }) => sound === 'wayBack');

// On the level, 360 m take 0.5 Ah, which is 1% of the battery.
describe('the way back', () => {
  test('is what the way out took, and shrinks as it is retraced', () => {
    const { looks } = poweredRide([{ metres: 100 }, { metres: 1160 }, { metres: 720, headingDeg: 270 }]);
    expect(looks.map(({ wayBackPct }) => wayBackPct)).toEqual([null, 4, 2]);
  });

  test('costs more after a descent and less after a climb', () => {
    const after = (gradePct) => poweredRide([{ metres: 900, gradePct }]).looks[0].wayBackPct;
    // 2.5% for the distance, and 45 m of height are 2.9% more or 1.1% less.
    expect([after(-5), after(5)]).toEqual([6, 2]);
  });

  test('is scaled up where the monitor was first heard late', () => {
    const { looks } = poweredRide([{ metres: 720, isUnheard: true }, { metres: 540 }]);
    expect(looks[1].wayBackPct).toBe(4);
  });

  test('sounds once, where it just reaches the reserve', () => {
    const sounds = wayBackSounds(poweredRide([{ metres: 1400 }], { socPct: 25 }));
    expect(sounds).toMatchObject([{ wayBackPct: 3 }]);
  });

  test('stays quiet on a loop that is nearly home', () => {
    const square = [90, 0, 270].map((headingDeg) => ({ metres: 400, headingDeg }));
    const ride = poweredRide([...square, { metres: 340, headingDeg: 180 }], { socPct: 28.9 });
    expect(ride.looks.at(-1)).toMatchObject({ isNearlyHome: true, wayBackPct: null });
    expect(wayBackSounds(ride)).toEqual([]);
  });

  test('keeps a bounded trail on a long ride', () => {
    let wayBack = createWayBack();
    for (let x = 0; x <= 60_000; x += 30)
      wayBack = followWayBack(
        wayBack,
        { ...positionAt({ lat: 0, lon: 0 }, { x, y: 0 }), altM: 0, segment: 0 },
        x,
      );
    expect(wayBack.backM).toBeCloseTo(60_000, 0);
    expect(wayBack.marks.length).toBeLessThanOrEqual(120);
  });
});

describe('a saved trip', () => {
  const ride = poweredRide([
    { metres: 720 },
    { metres: 360, isUnheard: true },
    { metres: 360 },
    { sec: 20, amps: 0 },
    { sec: 300, amps: 12 },
  ]);
  const figuresOver = (...ranges) =>
    batteryFiguresOf({
      ...ride,
      ranges: ranges.map(([fromSec, toSec]) => ({ fromT: 1000 * fromSec, toT: 1000 * toSec })),
    });

  test('keeps the ride’s use when the chair is plugged in before Stop', () => {
    expect(ride.figures).toMatchObject({ consumedAh: 2, consumptionPartial: false, sagMohm: 50 });
    expect(ride.figures.heardShare).toBeCloseTo(0.75, 1);
  });

  test('gives the same figures again from its stored rows', () => {
    const { heardShare, energyWh, ...figures } = figuresOver([0, ride.endT / 1000]);
    expect(ride.figures).toMatchObject(figures);
    expect(ride.figures).toMatchObject({
      heardShare: expect.closeTo(heardShare, 1),
      energyWh: expect.closeTo(energyWh, 0),
    });
  });

  test('counts nothing between its ranges, and is "at least" if one begins unheard', () => {
    expect(figuresOver([0, 180], [540, 720])).toMatchObject({ consumedAh: 1, consumptionPartial: false });
    expect(figuresOver([0, 180], [400, 720])).toMatchObject({ consumedAh: 1, consumptionPartial: true });
  });
});

test('low charge needs more than one frame, and outlasts the monitor’s silence', () => {
  const heard = (...charges) =>
    charges.reduce((link, socPct, i) => {
      const readout = { result: 'reading', counter: i, reading: { socPct } };
      return stepLink(link, { t: 1000 * i, readout }).link;
    }, createLink());
  const titleAt = (sec, link) => batteryWarning(viewLink(link, 1000 * sec))?.title;
  expect([titleAt(2, heard(80, 80, 5)), titleAt(0, heard(5))]).toEqual([undefined, undefined]);
  expect(titleAt(3, heard(19, 19, 19, 90))).toBe('Battery low: 19% left');
  expect(titleAt(600, heard(19, 19, 19))).toBe('Battery low: 19% when last heard');
});
