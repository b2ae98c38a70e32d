// Where the rider has been in the last minutes, from which an observation is placed by its time.
import { WHEREABOUTS } from '../../config/recording.js';
import { haversineM, offsetFrom, positionAt, roundPosition } from '../../utils/geo.js';

/** `isSure` is for a fix that the track believed. Each spot is a place and the time spent there, oldest first. */
export function addSpot(whereabouts, { t, lat, lon }, isSure) {
  const spot = { fromT: t, toT: t, ...roundPosition({ lat, lon }), isSure };
  const last = whereabouts.at(-1);
  if (last && t <= last.toT) return whereabouts;
  if (last?.isSure === isSure && t - last.toT <= WHEREABOUTS.sureGapMs) {
    if (haversineM(last, spot) < WHEREABOUTS.sameSpotM)
      return [...whereabouts.slice(0, -1), { ...last, toT: t }];
    if (t - last.toT < WHEREABOUTS.stepMs) return whereabouts;
  }
  return [...whereabouts.slice(1 - WHEREABOUTS.spots), spot];
}

const msFrom = ({ fromT, toT }, t) => Math.max(0, fromT - t, t - toT);

const nearest = (spots, t, withinMs) =>
  spots.filter((spot) => spot && msFrom(spot, t) <= withinMs).sort((a, b) => msFrom(a, t) - msFrom(b, t))[0];

function between(before, after, t) {
  const share = after.fromT > before.toT ? (t - before.toT) / (after.fromT - before.toT) : 0;
  const { x, y } = offsetFrom(before, after);
  return roundPosition(positionAt(before, { x: share * x, y: share * y }));
}

/** `{ lat, lon, isApproximate, isSettled }`, with a null position where nothing is known. Later fixes cannot change one that is settled. */
export function placeAt(whereabouts, t) {
  const before = whereabouts.findLast((spot) => spot.isSure && spot.fromT <= t);
  const after = whereabouts.find((spot) => spot.isSure && spot.toT >= t);
  const gapMs = before && after ? after.fromT - before.toT : Infinity;
  const sure =
    gapMs <= WHEREABOUTS.sureGapMs
      ? between(before, after, t)
      : nearest([before, after], t, WHEREABOUTS.sureNearMs);
  const isBridged = gapMs <= WHEREABOUTS.roughGapMs && haversineM(before, after) <= WHEREABOUTS.roughGapM;
  const place =
    sure ?? (isBridged ? between(before, after, t) : nearest(whereabouts, t, WHEREABOUTS.roughNearMs));
  return {
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
    isApproximate: Boolean(place) && !sure,
    isSettled: Boolean(after) || whereabouts.at(-1)?.toT - t > WHEREABOUTS.roughGapMs,
  };
}
