import { GPS_LOST_AFTER_MS, MOVED_OFF_FIXES, MOVED_OFF_M } from '../../config/recording.js';
import { bearingDeg, haversineM } from '../../utils/geo.js';
import { isAccurate } from '../track/fix.js';

// Over a shorter step, noise would spin the rider's arrow.
const HEADING_STEP_M = 4;

export const createGps = () => ({
  isWaiting: true,
  newestT: null,
  lastGoodT: null,
  position: null,
  headingFrom: null,
  headingDeg: null,
  pausedAt: null,
  fixesAway: 0,
});

function turn({ headingFrom, headingDeg }, position) {
  if (!headingFrom) return { headingFrom: position, headingDeg };
  if (haversineM(headingFrom, position) < HEADING_STEP_M) return { headingFrom, headingDeg };
  return { headingFrom: position, headingDeg: bearingDeg(headingFrom, position) };
}

function watchPause(gps, position, accuracyM) {
  const pausedAt = gps.pausedAt ?? position;
  const isAway = haversineM(pausedAt, position) > Math.max(MOVED_OFF_M, 3 * accuracyM);
  return { pausedAt, fixesAway: isAway ? gps.fixesAway + 1 : 0 };
}

export const clearPauseWatch = (gps) => ({ ...gps, pausedAt: null, fixesAway: 0 });

/** Follows where the rider is and how good the signal is, whether or not the fix counts towards a trip. */
export function stepGps(gps, fix, isPaused) {
  if (!isAccurate(fix)) return { ...gps, isWaiting: false, newestT: fix.t };
  const position = { lat: fix.lat, lon: fix.lon };
  return {
    ...gps,
    isWaiting: false,
    newestT: fix.t,
    lastGoodT: fix.t,
    position,
    ...turn(gps, position),
    ...(isPaused && watchPause(gps, position, fix.accuracyM)),
  };
}

/** A new trip waits for its own first fix, but the map keeps the rider where they were last seen. */
export const restartGps = ({ position }) => ({ ...createGps(), position });

/** Silence while the app was closed says nothing about the signal, so it waits afresh. */
export const listenAfresh = (gps, t) => ({ ...gps, isWaiting: t - gps.newestT > GPS_LOST_AFTER_MS });

function signalAt({ isWaiting, newestT, lastGoodT }, t) {
  if (isWaiting) return 'waiting';
  if (t - newestT > GPS_LOST_AFTER_MS) return 'lost';
  // One poor fix among good ones is not worth telling the rider.
  return lastGoodT !== null && newestT - lastGoodT < GPS_LOST_AFTER_MS / 3 ? 'good' : 'weak';
}

export const viewGps = (gps, t) => ({
  gps: signalAt(gps, t),
  isMovingWhilePaused: gps.fixesAway >= MOVED_OFF_FIXES,
});
