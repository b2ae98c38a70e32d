// Stored points for the tests of places, made directly so that hundreds of passes take no time.
import { offsetFrom, positionAt } from '../../src/utils/geo.js';
import { createRandom } from './random.js';
import { ORIGIN } from './rides.js';

export const HEIGHTS = {
  barometer: { heightSource: 'barometer', heightErrorM: 0.45, wanderM: 0.2 },
  android: { heightSource: 'gps', heightErrorM: 8, wanderM: 5.5 },
  // An imported file, or a trip of the first release.
  unknown: { heightSource: null, heightErrorM: null, wanderM: 2 },
};

const STEP_M = 6;
const SPEED_MPS = 1.5;

/** A route is a list of corners `[eastM, northM, heightM]`. Each pass has its own altitude offset and errors. */
export function passAlong(
  route,
  { seed = 1, heights = HEIGHTS.barometer, positionM = 2.3, origin = ORIGIN } = {},
) {
  const random = createRandom(seed);
  const { wanderM, ...quality } = heights;
  const [east, north, up] = [positionM, positionM, wanderM].map((metres) => random.wander(metres, 60, 5));
  const offsetM = random.between(-30, 30);
  const sec = STEP_M / SPEED_MPS;
  const spots = route.slice(1).flatMap((to, leg) => {
    const from = route[leg];
    const count = Math.round(Math.hypot(to[0] - from[0], to[1] - from[1]) / STEP_M);
    const between = (share) => [0, 1, 2].map((i) => (from[i] ?? 0) + share * ((to[i] ?? 0) - (from[i] ?? 0)));
    return Array.from({ length: count }, (_, i) => between(i / count));
  });
  return [...spots, route.at(-1)].map(([x, y, heightM = 0], i) => ({
    ...positionAt(origin, { x: x + east(sec), y: y + north(sec) }),
    ...{ t: 1000 * sec * i, altM: offsetM + heightM + up(sec), speedMps: SPEED_MPS, segment: 0 },
    ...quality,
  }));
}

/** `count` trips along a route, one a day from day `firstDay`, as `memoryOf` takes them. */
export const tripsAlong = (route, count, { firstDay = 0, ...options } = {}) =>
  Array.from({ length: count }, (_, i) => ({
    t: (firstDay + i) * 86_400_000,
    points: passAlong(route, { seed: firstDay + i + 1, ...options }),
  }));

export const street = (northM, lengthM = 600) => [
  [0, northM],
  [lengthM, northM],
];

/** Level for 200 m, 8% for 150 m, and level again, heading east. */
export const HILL = [
  [0, 0, 0],
  [200, 0, 0],
  [350, 0, 12],
  [550, 0, 12],
];

export const metresOf = (position) => offsetFrom(ORIGIN, position);
