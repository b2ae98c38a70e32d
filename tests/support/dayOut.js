// What an ordinary day adds to a simulated ride: a while indoors, poor fixes, a slow bus and a battery monitor.
import { positionAt } from '../../src/utils/geo.js';
import { createRandom } from './random.js';
import { drive, go, ORIGIN, rest, simulateRide } from './rides.js';

const GUESSES = 6;
const GUESS_HOLDS_SEC = 40;
const STREET = go(150, 1.25);

/** A street, a rest indoors and a street. Indoors the position hops between Wi-Fi guesses within `spreadM`. */
export function shopVisit({
  minutes,
  everySec,
  spreadM,
  accuracyM,
  speedMps = 0,
  speedNoiseMps = 0,
  seed = 1,
  ...options
}) {
  const { between, normal, uniform } = createRandom(seed);
  const guesses = Array.from({ length: GUESSES }, () => {
    const [metres, angle] = [spreadM * Math.sqrt(uniform()), between(0, 2 * Math.PI)];
    return { x: STREET.metres + metres * Math.cos(angle), y: metres * Math.sin(angle) };
  });
  const inSec = STREET.metres / STREET.mps;
  let [guess] = guesses;
  function vary(fix, { sec }) {
    if (sec <= inSec || sec >= inSec + 60 * minutes) return {};
    if (sec % everySec !== 0) return null;
    if (uniform() < everySec / GUESS_HOLDS_SEC) guess = guesses[Math.floor(between(0, GUESSES))];
    const position = positionAt(ORIGIN, { x: guess.x + normal(), y: guess.y + normal() });
    const reportedMps = speedNoiseMps > 0 ? Math.abs(speedNoiseMps * normal()) : speedMps;
    return { ...position, accuracyM: accuracyM * between(0.8, 1.2), altAccuracyM: 20, speedMps: reportedMps };
  }
  return simulateRide([STREET, rest(60 * minutes), STREET], { ...options, seed, vary });
}

/** As `vary`: a real ride, with fixes that say as little as those indoors. */
export const poorlySeen = () => ({ accuracyM: 20, speedMps: 0 });

/** 700 m of riding around a bus that stops three times and never passes `kmh`. */
export function aroundSlowBus(kmh, riderMps = 1.4) {
  const hop = (metres, turnDeg) => [drive(metres, kmh / 3.6, { turnDeg }), rest(20)];
  return [
    go(350, riderMps),
    rest(45),
    ...hop(450, 0),
    ...hop(300, 90),
    ...hop(500, -90),
    go(350, riderMps),
    rest(10),
  ];
}

export const TRICKLE_AMPS = -0.2;

const motorAmps = ({ speedMps, gradePct }, random) =>
  -(2 + 3 * speedMps + 1.6 * gradePct) + 0.6 * random.normal();

/** Adds a monitor's readings to a ride. The device draws a trickle unless it is moving by itself. */
export function withMonitor(ride, { seed = 1, everySec = 1, ampsOf = motorAmps } = {}) {
  const random = createRandom(seed);
  const readings = [];
  for (let { t } = ride.events[0]; t <= ride.events.at(-1).t; t += 1000 * everySec) {
    const state = ride.stateAt(t);
    const isRidden = ride.stateAt(t + 100).distanceM > state.distanceM;
    const amps = isRidden ? ampsOf(state, random) : TRICKLE_AMPS + 0.03 * random.normal();
    readings.push({ type: 'reading', t, reading: { amps } });
  }
  return { ...ride, events: [...readings, ...ride.events].sort((a, b) => a.t - b.t) };
}
