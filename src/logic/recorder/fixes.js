import { MAX_FIX_LEAD_MS } from '../../config/recording.js';

/** A phone's or a browser's location as a recorder event. Unknown values stay as they came. */
export function fixOf({ timestamp, coords }, nowT) {
  return {
    type: 'fix',
    // iOS timestamps have fractions.
    t: timestamp - nowT > MAX_FIX_LEAD_MS ? nowT : Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: coords.altitude ?? null,
    accuracyM: coords.accuracy ?? null,
    altAccuracyM: coords.altitudeAccuracy ?? null,
    speedMps: coords.speed ?? null,
  };
}

export const fixesOf = (locations, nowT) =>
  locations.map((location) => fixOf(location, nowT)).sort((a, b) => a.t - b.t);
