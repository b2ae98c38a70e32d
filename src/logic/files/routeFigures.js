import { GPX_CLIMB_STEP_M, GPX_MAX_SPEED_MPS, GPX_SPEED_WINDOW_SEC } from '../../config/files.js';
import { MOVING_MPS } from '../../config/track.js';
import { haversineM } from '../../utils/geo.js';
import { visitInSlices } from '../../utils/slices.js';

// Figures for a route that was recorded elsewhere, and so has only positions, and perhaps times and heights.

const HEIGHT_NOISE_M = 30;

// A receiver's own speed is believed up to this far above what the positions show.
const SPEED_SLACK = { times: 2, mps: 5 };

/** Whether the way between two points is steeper than any ground that wheels or feet can take. */
export function isHeightLeap(from, to) {
  const riseM = Math.abs(to.altM - from.altM);
  return riseM > HEIGHT_NOISE_M && riseM > HEIGHT_NOISE_M + haversineM(from, to);
}

function* climbOf(points) {
  const climb = { ascentM: 0, descentM: 0 };
  let [last, level, direction] = [null, null, 0];
  yield* visitInSlices(points, (point) => {
    if (point.altM === null) return;
    const riseM = point.altM - level?.altM;
    if (point.segment !== last?.segment || isHeightLeap(last, point)) {
      [level, direction] = [point, 0];
    } else if (Math.abs(riseM) >= GPX_CLIMB_STEP_M || riseM * direction > 0) {
      climb[riseM > 0 ? 'ascentM' : 'descentM'] += Math.abs(riseM);
      [level, direction] = [point, Math.sign(riseM)];
    }
    last = point;
  });
  return last ? climb : { ascentM: null, descentM: null };
}

/**
 * Calls `take({ from, to, lengthM, seconds })` for stretches that run from one timed point to another, and gives
 * the whole distance. Over a single step, noise would pass for the top speed and rounding for a standstill.
 */
function* eachWindow(points, take) {
  let [distanceM, untimedM, window] = [0, 0, null];
  function restartAt(index) {
    if (window?.seconds > 0 && window.lengthM <= GPX_MAX_SPEED_MPS * window.seconds) take(window);
    window = index === null ? null : { from: index, to: index, lengthM: 0, seconds: 0 };
  }
  yield* visitInSlices(points, (point, i) => {
    if (points[i - 1]?.segment === point.segment) {
      const stepM = haversineM(points[i - 1], point);
      distanceM += stepM;
      untimedM += stepM;
    } else {
      restartAt(null);
    }
    if (point.t === null) return;
    const seconds = window ? (point.t - points[window.to].t) / 1000 : -1;
    if (seconds >= 0) {
      // A long rest is a window of its own, so that it does not swallow the riding before it.
      if (seconds >= GPX_SPEED_WINDOW_SEC) restartAt(window.to);
      Object.assign(window, { to: i, lengthM: window.lengthM + untimedM, seconds: window.seconds + seconds });
    }
    if (seconds < 0 || window.seconds >= GPX_SPEED_WINDOW_SEC) restartAt(i);
    untimedM = 0;
  });
  restartAt(null);
  return distanceM;
}

function* travelOf(points) {
  const speedsMps = points.map(({ speedMps }) => (speedMps <= GPX_MAX_SPEED_MPS ? speedMps : null));
  const travel = { speedsMps, timedM: 0, timedSec: 0, movingSec: 0 };
  travel.distanceM = yield* eachWindow(points, ({ from, to, lengthM, seconds }) => {
    const windowMps = lengthM / seconds;
    travel.timedM += lengthM;
    travel.timedSec += seconds;
    if (windowMps >= MOVING_MPS) travel.movingSec += seconds;
    const shownMps = seconds >= GPX_SPEED_WINDOW_SEC ? windowMps : (speedsMps[from] ?? null);
    const believedMps = SPEED_SLACK.times * windowMps + SPEED_SLACK.mps;
    const opensSegment = points[from - 1]?.segment !== points[from].segment;
    for (let i = opensSegment ? from : from + 1; i <= to; i += 1) {
      if (speedsMps[i] === null || speedsMps[i] > believedMps) speedsMps[i] = shownMps;
    }
  });
  return travel;
}

// Where the route has no times it is taken at the average speed, unless that would be most of it.
function durationsOf({ distanceM, timedM, timedSec, movingSec }, fastestMps) {
  const untimedM = distanceM - timedM;
  if (untimedM > timedM) return { elapsedSec: null, movingSec: null, maxSpeedMps: fastestMps };
  const estimatedSec = timedM > 0 ? (untimedM * movingSec) / timedM : 0;
  const elapsedSec = Math.round(timedSec + estimatedSec);
  if (movingSec === 0) return { elapsedSec, movingSec, maxSpeedMps: fastestMps };
  // Creeping adds distance but no moving time, which alone would lift the average above the top speed.
  const leastSec = fastestMps > 0 ? distanceM / fastestMps : 0;
  const wholeSec = Math.min(elapsedSec, Math.round(Math.max(movingSec + estimatedSec, leastSec)));
  const averageMps = wholeSec > 0 ? distanceM / wholeSec : 0;
  return { elapsedSec, movingSec: wholeSec, maxSpeedMps: Math.max(fastestMps ?? 0, averageMps) };
}

/** Sliced work that gives the trip's `figures`, each point's speed, and the metres for which no time is known. */
export function* measureInSlices(points) {
  const travel = yield* travelOf(points);
  const { speedsMps, distanceM, timedM } = travel;
  let [startedAt, endedAt, fastestMps] = [null, null, null];
  yield* visitInSlices(points, ({ t }, i) => {
    if (t !== null) [startedAt, endedAt] = [Math.min(startedAt ?? t, t), Math.max(endedAt ?? t, t)];
    if (speedsMps[i] !== null) fastestMps = Math.max(fastestMps ?? 0, speedsMps[i]);
  });
  const figures = {
    startedAt,
    endedAt,
    segments: points.at(-1).segment + 1,
    distanceM,
    ...durationsOf(travel, fastestMps),
    ...(startedAt === null && { elapsedSec: null, movingSec: null }),
    ...(yield* climbOf(points)),
  };
  return { figures, speedsMps, untimedM: distanceM - timedM };
}
