import { replayRide } from '../../../src/logic/recorder/replay';
import { haversineM } from '../../../src/utils/geo';
import { START_T, go, rest, simulateRide } from '../../support/rides';

const { events: fixes } = simulateRide([go(900, 1.5)]);
const at = (type, sec, fields) => ({ type, t: START_T + sec * 1000, ...fields });
const note = (sec) => at('observation', sec, { id: 'a', category: 'kerb' });

/** The observation made at `sec`, with how far it lies from where the rider was. It is sent after `sentSec`. */
function noted(sec, seen, { sentSec = sec, before = [] } = {}) {
  const sentT = START_T + 1000 * sentSec;
  const events = [...seen.filter(({ t }) => t <= sentT), note(sec), ...seen.filter(({ t }) => t > sentT)];
  const [observation] = replayRide({ events: [...before, at('start', 0), ...events] }).observations;
  return { ...observation, offM: observation.lat === null ? null : haversineM(observation, fixes[sec]) };
}

const changed = (from, to, change) =>
  fixes.map((fix, sec) => (sec >= from && sec < to ? { ...fix, ...change } : fix));

test('it is placed by its time, however long its note took to type', () => {
  for (const sentSec of [100, 340]) {
    expect(noted(100, fixes, { sentSec })).toMatchObject({
      isApproximate: false,
      offM: expect.closeTo(0, -0.7),
    });
  }
});

test('it waits for fixes that come late', () => {
  expect(noted(100, fixes, { sentSec: 40 })).toMatchObject({
    isApproximate: false,
    offM: expect.closeTo(0, -0.7),
  });
});

test('before the first fix it takes no place from before the trip', () => {
  const before = [{ ...fixes[320], type: 'preview', t: START_T - 1000 }];
  expect(noted(5, fixes.slice(90), { before }).lat).toBeNull();
  expect(noted(5, fixes.slice(15), { before })).toMatchObject({
    isApproximate: true,
    offM: expect.closeTo(15, 0),
  });
});

test('under weak GPS it takes the weak fix and says so, and under none it has no place', () => {
  expect(noted(380, changed(100, 500, { accuracyM: 60 }))).toMatchObject({
    isApproximate: true,
    offM: expect.closeTo(0, -1),
  });
  expect(noted(380, changed(100, 500, { accuracyM: 900 }))).toMatchObject({
    lat: null,
    isApproximate: false,
  });
});

test.each([
  ['to 0,0', { lat: 0, lon: 0 }],
  ['300 m aside', { lat: fixes[0].lat + 0.0027 }],
])('during a jump %s it lies on the track', (_, jump) => {
  expect(noted(101, changed(100, 103, jump))).toMatchObject({
    isApproximate: false,
    offM: expect.closeTo(0, -0.7),
  });
});

test('it has a place during a pause, and after a long wait at the start', () => {
  const paused = [...fixes.slice(0, 51), at('pause', 50), ...fixes.slice(51)];
  expect(noted(200, paused)).toMatchObject({ isApproximate: false, offM: expect.closeTo(0, -0.7) });
  const { lat, isApproximate } = noted(590, simulateRide([rest(600)]).events);
  expect({ lat, isApproximate }).toEqual({ lat: expect.closeTo(fixes[0].lat, 5), isApproximate: false });
});

test('a reopened trip waits for GPS once resumed, and does not call it lost', () => {
  const later = fixes.slice(101).map((fix) => ({ ...fix, t: fix.t + 630_000 }));
  const { looks, sounds } = replayRide({
    events: [
      at('start', 0),
      ...fixes.slice(0, 101),
      at('restart', 700),
      at('resume', 705),
      at('look', 706),
      at('look', 729),
      ...later,
    ],
  });
  expect(looks.map(({ gps }) => gps)).toEqual(['waiting', 'waiting']);
  expect(sounds.filter(({ sound }) => sound.startsWith('gps'))).toEqual([]);
});
