import { createTrack, stepTrack, unsettledPoints, viewTrack } from '../../../src/logic/track/track.js';
import { go, PHONES, randomLegs, rest, simulateRide, START_T } from '../../support/rides.js';
import { during, expectNear, recordEvents, recordRide, shiftedNorth } from './recordRide.js';

const SETTINGS = { steepPct: 6 };

test('before any fix there is nothing to show', () => {
  expect(viewTrack(createTrack(), START_T)).toEqual({
    distanceM: 0,
    speedMps: null,
    gradePct: null,
    gradeSource: null,
    notCounting: null,
  });
});

test('the speed is steady while riding, and 0 within 4 s of a stop', () => {
  const { views } = recordRide([go(180, 1.5), rest(30)], { phone: PHONES.iphone });
  views.slice(15, 115).forEach((view) => expectNear(view.speedMps, 1.5, 0.25));
  expect(new Set(views.slice(126).map((view) => view.speedMps))).toEqual(new Set([0]));
  expect(views.at(-1).notCounting).toBe('still');
});

test('the speed follows a real change within seconds', () => {
  const { views } = recordRide([go(60, 1), go(120, 3)]);
  expectNear(views[68].speedMps, 3, 0.45);
});

test('the speed and grade are unknown once fixes stop', () => {
  const { track, events } = recordRide([go(120, 1.5)]);
  expect(viewTrack(track, events.at(-1).t + 2000)).toMatchObject({ speedMps: 1.5, gradePct: 0 });
  expect(viewTrack(track, events.at(-1).t + 10_000)).toMatchObject({ speedMps: null, gradePct: null });
});

test.each([
  ['weak', () => ({ accuracyM: 45 })],
  ['jump', (fix) => shiftedNorth(fix, 50)],
])('Record gives "%s" as the reason while it lasts', (reason, change) => {
  const { views } = recordRide([go(120, 1.2)], { vary: during(40, 50, change) });
  expect([39, 41, 49, 52].map((sec) => views[sec].notCounting)).toEqual([null, null, reason, null]);
});

test('the distance never ticks backwards, and ends near the saved one', () => {
  const { views, distanceM } = recordRide(randomLegs(3, { minutes: 10 }), { phone: PHONES.iphone });
  expect(views.filter((view, i) => view.distanceM < views[i - 1]?.distanceM)).toEqual([]);
  expectNear(views.at(-1).distanceM, distanceM, 3);
});

test('the unsettled points reach the rider, and keep their identity until they change', () => {
  const { track, events } = recordRide([go(400, 1), rest(20)]);
  const last = events.at(-1);
  expectNear(unsettledPoints(track).at(-1).lon, last.lon, 1e-6);
  const later = stepTrack(track, { ...last, t: last.t + 1000 }, SETTINGS).track;
  expect(unsettledPoints(later)).toBe(unsettledPoints(track));
});

describe('a break', () => {
  const { events } = simulateRide([go(300, 1)]);
  const pause = { type: 'break', t: events[120].t };

  test('ends the segment, and nothing is counted across it', () => {
    const ride = recordEvents([...events.slice(0, 121), pause, ...events.slice(200)]);
    expectNear(ride.distanceM, 220, 0.5);
    expect([...new Set(ride.points.map((point) => point.segment))]).toEqual([0, 1]);
  });

  test('changes nothing when repeated', () => {
    const { track } = recordEvents([...events.slice(0, 121), pause]);
    const again = stepTrack(track, pause, SETTINGS);
    expect(again.track).toBe(track);
    expect(again.points).toEqual([]);
  });

  test('leaves no segment where the rider did not move', () => {
    expect(recordEvents([events[0], pause, ...events.slice(200)]).segments).toBe(1);
  });
});
