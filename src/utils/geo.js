import { roundTo } from './numbers.js';

const EARTH_RADIUS_M = 6371008.8;
export const RADIANS = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export const wrapLon = (degrees) =>
  Math.abs(degrees) <= 180 ? degrees : ((((degrees + 180) % 360) + 360) % 360) - 180;

export const isPosition = ({ lat, lon }) =>
  Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** To about a centimetre, which keeps what is stored short. */
export const roundPosition = ({ lat, lon }) => ({ lat: roundTo(lat, 7), lon: roundTo(lon, 7) });

export function haversineM(a, b) {
  const h =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** Metres east (x) and north (y) of `origin`, on a flat map that is true near it. */
export const offsetFrom = (origin, { lat, lon }) => ({
  x: wrapLon(lon - origin.lon) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS),
  y: (lat - origin.lat) * METRES_PER_DEGREE,
});

export const positionAt = (origin, { x, y }) => ({
  lat: origin.lat + y / METRES_PER_DEGREE,
  lon: wrapLon(origin.lon + x / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS))),
});

/** Degrees clockwise from north. */
export function bearingDeg(from, to) {
  const { x, y } = offsetFrom(from, to);
  return Math.atan2(x, y) / RADIANS;
}
