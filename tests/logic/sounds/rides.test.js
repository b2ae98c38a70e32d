import { replayRide } from '../../../src/logic/recorder/replay.js';
import {
  drive,
  go,
  PHONES,
  randomLegs,
  rest,
  rideScript,
  simulateRide,
  START_T,
} from '../../support/rides.js';

const CHIMES_AND_PACE = ['climb', 'descent', 'moving'];

/** With the app in front, a tick comes every second, also while no fix does. */
function withTicks(events) {
  const seconds = (events.at(-1).t - START_T) / 1000;
  const ticks = Array.from({ length: seconds }, (_, sec) => ({
    type: 'tick',
    t: START_T + sec * 1000 + 500,
  }));
  return [...events, ...ticks].sort((a, b) => a.t - b.t);
}

function statusSounds(legs, options) {
  const { sounds } = replayRide(rideScript(withTicks(simulateRide(legs, options).events)));
  return sounds.map(({ sound }) => sound).filter((sound) => !CHIMES_AND_PACE.includes(sound));
}

const between = (fromSec, toSec, changes) => ({
  vary: (fix, { sec }) => (sec > fromSec && sec < toSec ? changes : {}),
});

test.each(['android', 'iphone', 'betweenBuildings'])(
  'an ordinary ride on %s raises no status sound',
  (phone) => {
    const sounds = statusSounds(randomLegs(7, { minutes: 20 }), { phone: PHONES[phone], seed: 7 });
    expect(sounds.filter((sound) => sound !== 'progress')).toEqual(['start', 'stop']);
  },
);

test.each([
  ['no fixes', null],
  ['fixes too poor to record', { accuracyM: 60 }],
])('an underpass with %s is lost and back once', (name, changes) => {
  const sounds = statusSounds([go(300, 1.5)], between(60, 110, changes));
  expect(sounds).toEqual(['start', 'gpsLost', 'gpsBack', 'stop']);
});

test('a short gap under a bridge is silent', () => {
  expect(statusSounds([go(300, 1.5)], between(60, 72, null))).toEqual(['start', 'stop']);
});

test('a train brings no progress, and its tunnel no lost GPS', () => {
  const legs = [go(90, 1.5), rest(20), drive(4000, 15), rest(30), go(90, 1.5)];
  expect(statusSounds(legs, between(170, 220, null))).toEqual(['start', 'stop']);
});

test('2.5 km is told twice', () => {
  expect(statusSounds([go(2500, 3)])).toEqual(['start', 'progress', 'progress', 'stop']);
});
