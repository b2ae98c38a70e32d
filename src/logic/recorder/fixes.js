import { MAX_FIX_LEAD_MS } from '../../config/recording.js';

/** A phone's or a browser's location as a recorder event. Unknown values stay as they came. */
export function fixOf({ timestamp, coords }, nowT, clockLagMs = 0) {
  // iOS timestamps have fractions.
  const t = Math.round(timestamp + clockLagMs);
  return {
    type: 'fix',
    t: t - nowT > MAX_FIX_LEAD_MS ? nowT : t,
    lat: coords.latitude,
    lon: coords.longitude,
    altM: coords.altitude ?? null,
    accuracyM: coords.accuracy ?? null,
    altAccuracyM: coords.altitudeAccuracy ?? null,
    speedMps: coords.speed ?? null,
  };
}

export const fixesOf = (locations, nowT, clockLagMs) =>
  locations.map((location) => fixOf(location, nowT, clockLagMs)).sort((a, b) => a.t - b.t);
