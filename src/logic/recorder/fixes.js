import { CLOCK } from '../../config/recording.js';

/** A phone's or a browser's location as a recorder event. Unknown values stay as they came. */
export function fixOf({ timestamp, coords }, nowT, shiftMs = 0) {
  // iOS timestamps have fractions.
  const t = Math.round(timestamp + shiftMs);
  return {
    type: 'fix',
    // A stamp from the future would make every later fix look out of order.
    t: t - nowT > CLOCK.slackMs ? nowT : t,
    lat: coords.latitude,
    lon: coords.longitude,
    altM: coords.altitude ?? null,
    accuracyM: coords.accuracy ?? null,
    altAccuracyM: coords.altitudeAccuracy ?? null,
    speedMps: coords.speed ?? null,
  };
}

export const fixesOf = (locations, nowT, shiftMs) =>
  locations.map((location) => fixOf(location, nowT, shiftMs)).sort((a, b) => a.t - b.t);
