import { MAX_ACCURACY_M, MAX_RIDER_MPS, MOVING_MPS } from '../../config/track.js';
import { haversineM } from '../../utils/geo.js';

export const createTrack = () => ({ last: null, segments: 0, distanceM: 0, movingSec: 0, maxSpeedMps: 0 });

/** Takes a `fix`, a `pressure` or a `break`. The points that it returns are final. */
export function stepTrack(track, event) {
  const unchanged = { track, points: [], sounds: [] };
  if (event.type === 'break') return { ...unchanged, track: { ...track, last: null } };
  if (event.type !== 'fix' || !(event.accuracyM > 0 && event.accuracyM <= MAX_ACCURACY_M)) return unchanged;
  const { last } = track;
  const { t, lat, lon, accuracyM } = event;
  const [stepM, stepSec] = last ? [haversineM(last, event), (t - last.t) / 1000] : [0, 1];
  const speedMps = stepM / stepSec;
  if (speedMps > MAX_RIDER_MPS) return unchanged;
  const segments = track.segments + (last ? 0 : 1);
  const point = { t, lat, lon, altM: null, accuracyM, speedMps, gradePct: null, segment: segments - 1 };
  const next = {
    last: point,
    segments,
    distanceM: track.distanceM + stepM,
    movingSec: track.movingSec + (speedMps >= MOVING_MPS ? stepSec : 0),
    maxSpeedMps: Math.max(track.maxSpeedMps, speedMps),
  };
  return { track: next, points: [point], sounds: [] };
}

/** The points that were not final yet, and the trip's figures. */
export function finishTrack({ last, ...totals }) {
  return { points: [], totals: { ...totals, ascentM: null, descentM: null, maxGradePct: null } };
}

export const viewTrack = ({ last, distanceM }) => ({
  distanceM,
  speedMps: last?.speedMps ?? null,
  gradePct: null,
  notCounting: null,
});

/** The points that may still change, oldest first, for the live map. */
export const unsettledPoints = () => [];
