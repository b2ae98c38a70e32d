import * as fc from 'fast-check';
import { DEFAULT_PREFS } from '../../../src/config/prefs';
import { demoRideScript } from '../../../src/logic/demo/demoRide';
import { fixOf } from '../../../src/logic/recorder/fixes';
import { replayRide } from '../../../src/logic/recorder/replay';
import { fromScript } from '../../../src/logic/recorder/script';
import { createRecorder } from '../../../src/logic/recorder/state';
import { stepRecorder } from '../../../src/logic/recorder/step';
import { suggestedTitle } from '../../../src/logic/recorder/title';
import { PHONES, START_T, go, randomLegs, rest, rideScript, simulateRide } from '../../support/rides';

const at = (type, sec) => ({ type, t: START_T + sec * 1000 });
const { events: fixes } = simulateRide([go(400, 1)]);
const ride = (...events) => replayRide({ events: [at('start', 0), ...events.flat()] });

test('fixes that come after the pause and resume that follow them go to their own segments', () => {
  const { figures } = ride(fixes.slice(0, 150), at('pause', 200), at('resume', 300), fixes.slice(150));
  expect(figures).toMatchObject({ segments: 2, elapsedSec: 300, distanceM: expect.closeTo(300, 0) });
});

test('a pause with no fixes in it still ends the segment', () => {
  const { figures } = ride(fixes.slice(0, 101), at('pause', 100), at('resume', 110), fixes.slice(110, 211));
  expect(figures).toMatchObject({ segments: 2, distanceM: expect.closeTo(200, 0) });
});

test('late fixes from before Stop count, and those after it do not', () => {
  const { figures } = ride(fixes.slice(0, 80), at('stop', 100), fixes.slice(80));
  expect(figures).toMatchObject({ endedAt: START_T + 100_000, distanceM: expect.closeTo(100, 0) });
});

test('Keep recording after Stop goes on in a new segment', () => {
  const { figures } = ride(
    fixes.slice(0, 101),
    at('stop', 100),
    fixes.slice(101, 120),
    at('resume', 120),
    fixes.slice(120, 221),
  );
  expect(figures).toMatchObject({ segments: 2, elapsedSec: 200, distanceM: expect.closeTo(200, 0) });
});

test('the saved duration is the elapsed time that the save sheet showed', () => {
  const { figures, looks } = ride(at('stop', 100.7), at('look', 105));
  expect([looks[0].elapsedSec, figures.elapsedSec]).toEqual([100, 100]);
});

test('a clock set back gives no negative time', () => {
  expect(ride(at('pause', -3600), at('resume', -7200), at('stop', -7000)).figures).toMatchObject({
    elapsedSec: 0,
    endedAt: START_T,
  });
});

test('GPS goes from waiting to good, weak and lost', () => {
  const poor = fixes.slice(11, 21).map((fix) => ({ ...fix, accuracyM: 80 }));
  const { looks } = ride(
    at('look', 0),
    fixes.slice(1, 11),
    at('look', 10),
    poor,
    at('look', 20),
    at('look', 40),
  );
  expect(looks.map(({ gps }) => gps)).toEqual(['waiting', 'good', 'weak', 'lost']);
});

test('a paused rider who stays put is not told that they are moving', () => {
  for (let seed = 1; seed <= 10; seed++) {
    const { events } = simulateRide([rest(600)], { phone: PHONES.iphone, seed });
    expect(ride(at('pause', 0), events).sounds.map(({ sound }) => sound)).not.toContain('movingWhilePaused');
  }
});

test('one fix from the far future does not make the rest look old', () => {
  expect(fixOf({ timestamp: START_T + 86_400_000, coords: {} }, START_T).t).toBe(START_T);
});

test('the title goes by the local hour', () => {
  const titleAt = (utcOffsetMin) => suggestedTitle({ startedAt: START_T, utcOffsetMin });
  expect([0, 180, 480, -420].map(titleAt)).toEqual([
    'Morning ride',
    'Afternoon ride',
    'Evening ride',
    'Night ride',
  ]);
});

test('the demo ride has a climb, a descent and battery use to show', () => {
  const { events, monitorKey } = demoRideScript();
  const { figures, sounds } = replayRide({ ...rideScript(events), monitorKey });
  expect(figures.distanceM).toBeCloseTo(770, -2);
  expect(figures.consumedAh).toBeGreaterThan(0.5);
  expect(sounds.map(({ sound }) => sound)).toEqual(expect.arrayContaining(['climb', 'descent']));
});

test('a state that has been through JSON carries on exactly as one that has not', () => {
  const { events: demo, monitorKey } = demoRideScript();
  const frames = demo
    .filter(({ type }) => type === 'frame')
    .map((frame) => ({ ...frame, t: frame.t + START_T }));
  const property = fc.property(fc.nat(), fc.constantFrom(...Object.values(PHONES)), (seed, phone) => {
    const { events } = simulateRide(randomLegs(seed, { minutes: 4 }), {
      phone,
      seed,
      barometer: (sec) => sec % 120 < 80,
    });
    const all = [at('start', 0), ...events, ...frames.slice(0, 200), at('pause', 100), at('resume', 130)];
    let [kept, stored] = [createRecorder(), createRecorder()];
    for (const event of all.sort((a, b) => a.t - b.t).map((each) => fromScript(each, { monitorKey }))) {
      const [expected, actual] = [kept, stored].map((state) => stepRecorder(state, event, DEFAULT_PREFS));
      expect(JSON.stringify(actual)).toBe(JSON.stringify(expected));
      [kept, stored] = [expected.state, JSON.parse(JSON.stringify(actual.state))];
    }
  });
  fc.assert(property, { seed: 11, numRuns: 8 });
});
