// The better of GPS and the barometer, as one height with no step where one takes over from the other.
import { secondsBetween } from '../maths.js';
import { createAltimeter, learnFromBin, silenceAltimeter, stepAltimeter } from './altimeter.js';
import { createCrossCheck, isBarometerSound, stepCrossCheck } from './crossCheck.js';
import { expectedLevelM } from './level.js';
import { errorOf, restartNoise } from './noise.js';
import { steadiedNoise, steadyingM } from './steadying.js';

/** `shiftM` is added to the level of the `source` in use. */
export const createAltitude = () => ({
  gps: createAltimeter(),
  barometer: createAltimeter(),
  check: createCrossCheck(),
  source: 'gps',
  shiftM: 0,
});

/** Forgets the ground, and keeps what was learned about the phone. */
export const restartAltitude = ({ gps, barometer, check }) => ({
  ...createAltitude(),
  gps: createAltimeter(restartNoise(gps.noise, 'gps')),
  barometer: createAltimeter(restartNoise(barometer.noise, 'barometer')),
  check: { ...check, still: null },
});

export const silenceAltitude = (altitude) => ({
  ...altitude,
  gps: silenceAltimeter(altitude.gps),
  barometer: silenceAltimeter(altitude.barometer),
});

export const altitudeNoises = (altitude) => ({
  gps: steadiedNoise(altitude),
  barometer: altitude.barometer.noise,
});

/** The error of the source in use, between two places that are far apart. */
export const altitudeErrorM = (altitude) =>
  errorOf(altitudeNoises(altitude)[altitude.source], altitude.source);

/** Gives the `levelM` as read, the smoothed level and its rise, and the seconds in which it could drift. */
export function stepAltitude(before, { t, kind, height }, alongM) {
  const place = { t, kind, alongM };
  const sec = before.gps.level.t === null || kind === 'start' ? 0 : secondsBetween(before.gps.level, place);
  const origin = height.isLookedUp ? 'lookup' : 'gps';
  const gps = stepAltimeter(before.gps, place, { source: 'gps', origin, m: height.altM });
  const hasPressure = height.barometerM !== null;
  const barometer = hasPressure
    ? stepAltimeter(before.barometer, place, { source: 'barometer', origin: 'air', m: height.barometerM })
    : silenceAltimeter(before.barometer);
  const check = hasPressure ? stepCrossCheck(before.check, height, { gps, barometer }, sec) : before.check;

  const source = hasPressure && isBarometerSound(check) ? 'barometer' : 'gps';
  const [was, { level, levelM }] = [before[before.source].level, source === 'gps' ? gps : barometer];
  const handoverM = source === before.source ? 0 : expectedLevelM(was, alongM) - level.smoothM;
  const shiftM = before.shiftM + handoverM + steadyingM(before, { gps, barometer, check });
  return {
    altitude: { gps, barometer, check, source, shiftM },
    levelM: levelM + shiftM,
    smoothM: level.smoothM + shiftM,
    riseM: level.smoothM + shiftM - was.smoothM - before.shiftM,
    sec,
  };
}

/** Called at each node of the profile, so that the noise is learned on means like those that grades are read from. */
export const learnAltitudeNoise = (altitude) => ({
  ...altitude,
  gps: learnFromBin(altitude.gps, 'gps'),
  barometer: learnFromBin(altitude.barometer, 'barometer'),
});
