// Rides for tests and benchmarks: `simulateRide(legs, options)` gives a phone's events and the truth.
// It runs in plain Node too. The same legs, options and seed always give the same ride.
import { positionAt } from '../../src/utils/geo.js';
import { go, rest, TICK_SEC, travel } from './journey.js';
import { createRandom } from './random.js';

export { drive, go, lift, rest } from './journey.js';

export const START_T = Date.UTC(2026, 2, 14, 10);
export const ORIGIN = { lat: 52.2, lon: 0.12 };
const GROUND_M = 40;

/** Errors as standard deviations. `speedScale` multiplies the reported speed; null means none is reported. */
const PERFECT = { positionM: 0, altitudeM: 0, speedMps: 0, speedScale: 1, barometerM: 0, accuracyM: 5 };
const NOISY = { ...PERFECT, positionM: 2.2, speedMps: 0.14, barometerM: 0.25, accuracyM: 4 };
export const PHONES = {
  perfect: PERFECT,
  android: { ...NOISY, altitudeM: 6, speedScale: 0.9, freezesAtRest: true },
  iphone: { ...NOISY, altitudeM: 2 },
  betweenBuildings: {
    ...NOISY,
    positionM: 4.5,
    altitudeM: 8,
    speedMps: 0.2,
    accuracyM: 9,
    reflectsEverySec: 80,
  },
};

const pressureAtHPa = (heightM) => 1013.25 * (1 - heightM / 44330) ** 5.255;

function createReflections({ reflectsEverySec = Infinity }, random) {
  let reflection = { x: 0, y: 0, leftSec: 0 };
  return (sec) => {
    if (random.uniform() < sec / reflectsEverySec) {
      const [metres, angle] = [random.between(8, 60), random.between(0, 2 * Math.PI)];
      reflection = {
        x: metres * Math.cos(angle),
        y: metres * Math.sin(angle),
        leftSec: random.between(1, 8),
      };
    }
    const offset = reflection.leftSec > 0 ? reflection : { x: 0, y: 0 };
    reflection.leftSec -= sec;
    return offset;
  };
}

function createReceiver(phone, random, origin) {
  const [eastError, northError] = [0, 1].map(() => random.wander(phone.positionM, 45, 5));
  const altitudeError = random.wander(phone.altitudeM, 60, 3);
  const speedError = random.wander(phone.speedMps, 2);
  const reflectionAt = createReflections(phone, random);
  let frozen = null;
  return (state, sec) => {
    const reflection = reflectionAt(sec);
    const seen = { x: state.x + eastError(sec) + reflection.x, y: state.y + northError(sec) + reflection.y };
    frozen = phone.freezesAtRest && state.speedMps < 0.1 ? (frozen ?? seen) : null;
    const speedMps = Math.abs(state.speedMps * phone.speedScale + speedError(sec));
    return {
      ...positionAt(origin, frozen ?? seen),
      altM: GROUND_M + state.heightM + altitudeError(sec),
      accuracyM: phone.accuracyM,
      altAccuracyM: 4,
      speedMps: phone.speedScale === null ? null : frozen || phone.speedScale === 0 ? 0 : speedMps,
    };
  };
}

/**
 * `events` are the fixes, each after its pressure reading if `barometer` is true or `barometer(sec)` is.
 * `vary(fix, { sec, distanceM })` gives fields that replace a fix's own, or null to lose the fix.
 * `stateAt(t)` is the true speed, grade, height, distance and bearing at an instant.
 */
export function simulateRide(legs, options = {}) {
  const { phone = PHONES.perfect, seed = 1, everySec = 1, barometer = false, vary = () => ({}) } = options;
  const { startT = START_T, origin = ORIGIN } = options;
  const { states, truth } = travel(legs, { isSmooth: phone.positionM > 0 });
  const stateAt = (t) => states[Math.min(states.length - 1, Math.round((t - startT) / 1000 / TICK_SEC))];
  const random = createRandom(seed);
  const receive = createReceiver(phone, random, origin);
  const barometerError = random.wander(phone.barometerM, 12);
  const events = [];
  const count = Math.ceil(((states.length - 1) * TICK_SEC) / everySec - 1e-6);
  for (let i = 0; i <= count; i += 1) {
    const sec = i * everySec;
    const t = startT + Math.round(sec * 1000);
    const state = stateAt(t);
    const airM = GROUND_M + state.heightM + barometerError(everySec) + phone.barometerM * random.normal();
    if (barometer === true || (barometer && barometer(sec))) {
      events.push({ type: 'pressure', t, hPa: pressureAtHPa(airM) });
    }
    const fix = { type: 'fix', t, ...receive(state, everySec) };
    const changes = vary(fix, { sec, distanceM: state.distanceM });
    if (changes !== null) events.push({ ...fix, ...changes });
  }
  return { events, truth, stateAt };
}

/** Streets, corners, bends, slopes and waits for about `minutes`, different for each seed. */
export function randomLegs(seed, { minutes = 20, mps = 1.5, maxGradePct = 8 } = {}) {
  const { between, uniform } = createRandom(seed);
  const legs = [rest(10)];
  for (let leftSec = minutes * 60; leftSec > 0;) {
    const leg = go(mps * between(20, 140), mps * between(0.85, 1.1), {
      turnDeg: between(-110, 110),
      curveDeg: uniform() < 0.3 ? between(-120, 120) : 0,
      gradePct: uniform() < 0.3 ? between(-maxGradePct, maxGradePct) : 0,
    });
    const waitSec = uniform() < 0.4 ? Math.round(between(5, 60)) : 0;
    legs.push(leg, ...(waitSec ? [rest(waitSec)] : []));
    leftSec -= leg.metres / leg.mps + waitSec;
  }
  return [...legs, rest(10)];
}

/** A script for `replayRide`: the events between a start and a stop. */
export const rideScript = (events) => ({
  events: [{ type: 'start', t: events[0].t }, ...events, { type: 'stop', t: events.at(-1).t }],
});
