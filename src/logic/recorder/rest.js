// When the riding last ended, for a trip whose Stop was forgotten. The part is null until there has been some.
import { REST } from '../../config/recording.js';
import { lastFinalT } from '../track/track.js';
import { elapsedMsUntil } from './timeline.js';

function isRiding(rest, t, { distanceM, gps, monitor, watts }) {
  const grownM = distanceM - (rest?.distanceM ?? 0);
  if (grownM >= REST.brokenByM || (rest && grownM > 0 && t - rest.sinceT < REST.haltMs)) return true;
  // Indoors, only the monitor can tell.
  return gps !== 'good' && monitor === 'receiving' && watts >= REST.drivingWatts;
}

/** Takes the recorder's state after an event, and its view. */
export function stepRest({ rest, timeline, track, trip }, { type, t }, view) {
  const quiet = (next) => ({ rest: next, sounds: [] });
  const { phase, distanceM } = view;
  // The ride's last fixes can come after Pause or Stop.
  const isLateFix = type === 'fix' && t <= timeline?.sinceT;
  if (phase !== 'recording' && !isLateFix) return quiet(rest);
  if (isRiding(rest, t, view)) {
    return quiet({ sinceT: Math.max(t, rest?.sinceT ?? t), distanceM, hasSounded: false });
  }
  // A vehicle's first metres are taken back once it is recognised, so the riding ended before them.
  if (rest?.distanceM > distanceM) {
    return quiet({ ...rest, sinceT: Math.min(rest.sinceT, lastFinalT(track) ?? trip.startedAt), distanceM });
  }
  const isDue = phase === 'recording' && view.restingSinceT !== null && view.notCounting !== 'vehicle';
  return isDue && !rest.hasSounded
    ? { rest: { ...rest, hasSounded: true }, sounds: [{ t, sound: 'stillOpen' }] }
    : quiet(rest);
}

const NOT_RESTING = { restingSinceT: null, elapsedSecAtRest: null };

export function viewRest({ rest, timeline }, t) {
  const endT = timeline.phase === 'recording' ? t : timeline.sinceT;
  if (rest === null || endT - rest.sinceT < REST.longMs) return NOT_RESTING;
  const elapsedSecAtRest = Math.floor(elapsedMsUntil(timeline, rest.sinceT) / 1000);
  return { restingSinceT: rest.sinceT, elapsedSecAtRest };
}

export const isParked = ({ rest, trip }, t) => t - (rest?.sinceT ?? trip.startedAt) > REST.haltMs;
