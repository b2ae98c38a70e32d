import { GPX_CLIMB_STEP_M, GPX_SPEED_WINDOW_SEC } from '../../config/files.js';
import { MOVING_MPS } from '../../config/track.js';
import { haversineM } from '../../utils/geo.js';

// Figures for a route that was recorded elsewhere. The recorder's filters do not apply: it is kept as it is.

function stepsOf(points) {
  return points.map((point, i) => {
    const from = points[i - 1];
    if (from?.segment !== point.segment) return null;
    const isTimed = from.t !== null && point.t !== null && point.t >= from.t;
    return { lengthM: haversineM(from, point), seconds: isTimed ? (point.t - from.t) / 1000 : null };
  });
}

// Over a single step, a metre of noise would pass for the top speed.
function speedsOf(points, steps) {
  let [lengthM, seconds, speedMps] = [0, 0, null];
  return points.map((point, i) => {
    if (steps[i]?.seconds == null) {
      [lengthM, seconds, speedMps] = [0, 0, null];
    } else {
      lengthM += steps[i].lengthM;
      seconds += steps[i].seconds;
    }
    if (seconds >= GPX_SPEED_WINDOW_SEC) [lengthM, seconds, speedMps] = [0, 0, lengthM / seconds];
    return point.speedMps ?? speedMps;
  });
}

function climbOf(points) {
  const measured = points.filter(({ altM }) => altM !== null);
  if (measured.length === 0) return { ascentM: null, descentM: null };
  const climb = { ascentM: 0, descentM: 0 };
  let [level, direction] = [measured[0], 0];
  for (const point of measured) {
    const riseM = point.altM - level.altM;
    if (point.segment !== level.segment) {
      [level, direction] = [point, 0];
    } else if (Math.abs(riseM) >= GPX_CLIMB_STEP_M || riseM * direction > 0) {
      climb[riseM > 0 ? 'ascentM' : 'descentM'] += Math.abs(riseM);
      [level, direction] = [point, Math.sign(riseM)];
    }
  }
  return climb;
}

const sum = (steps, field) => steps.reduce((total, step) => total + step[field], 0);

function extreme(pick, values) {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? known.reduce((a, b) => pick(a, b)) : null;
}

/** The points with their speeds filled in, and the trip's figures. Those that need times are null without. */
export function measureRoute(points) {
  const stepAt = stepsOf(points);
  const steps = stepAt.filter(Boolean);
  const speedsMps = speedsOf(points, stepAt);
  const times = points.map(({ t }) => t);
  const startedAt = extreme(Math.min, times);
  const timed = steps.filter(({ seconds }) => seconds !== null);
  const moving = timed.filter(({ lengthM, seconds }) => lengthM >= MOVING_MPS * seconds);
  const wholeSeconds = (list) => (startedAt === null ? null : Math.round(sum(list, 'seconds')));
  return {
    points: points.map((point, i) => ({ ...point, speedMps: speedsMps[i] })),
    figures: {
      startedAt,
      endedAt: extreme(Math.max, times),
      segments: points.at(-1).segment + 1,
      distanceM: sum(steps, 'lengthM'),
      elapsedSec: wholeSeconds(timed),
      movingSec: wholeSeconds(moving),
      maxSpeedMps: extreme(Math.max, speedsMps),
      ...climbOf(points),
    },
  };
}
