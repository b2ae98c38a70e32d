// When the riding last ended, for a trip whose Stop was forgotten. The part is null until there has been some.
import { REST } from '../../config/recording.js';

function isRiding(rest, t, { distanceM, gps, monitor, watts }) {
  const grownM = distanceM - (rest?.distanceM ?? 0);
  if (grownM >= REST.brokenByM || (rest && grownM > 0 && t - rest.sinceT < REST.haltMs)) return true;
  // Indoors, only the monitor can tell.
  return gps !== 'good' && monitor === 'receiving' && watts >= REST.drivingWatts;
}

export function stepRest(rest, { t }, view) {
  if (view.phase !== 'recording') return { rest, sounds: [] };
  const { distanceM, elapsedSec } = view;
  if (isRiding(rest, t, view)) {
    return { rest: { sinceT: t, distanceM, elapsedSec, hasSounded: false }, sounds: [] };
  }
  // A vehicle's first metres are taken back once it is recognised.
  if (rest?.distanceM > distanceM) return { rest: { ...rest, distanceM }, sounds: [] };
  const isDue = view.restingSinceT !== null && !rest.hasSounded && view.notCounting !== 'vehicle';
  return isDue
    ? { rest: { ...rest, hasSounded: true }, sounds: [{ t, sound: 'stillOpen' }] }
    : { rest, sounds: [] };
}

const NOT_RESTING = { restingSinceT: null, elapsedSecAtRest: null };

export function viewRest({ rest, timeline }, t) {
  const endT = timeline.phase === 'recording' ? t : timeline.sinceT;
  const isLong = rest !== null && endT - rest.sinceT >= REST.longMs;
  return isLong ? { restingSinceT: rest.sinceT, elapsedSecAtRest: rest.elapsedSec } : NOT_RESTING;
}

export const isParked = ({ rest, trip }, t) => t - (rest?.sinceT ?? trip.startedAt) > REST.haltMs;
