// A saved trip's battery figures, from its stored rows, through the same steps as while it was ridden.
import { LAST_READING_WAIT_MS } from '../../config/monitor.js';
import { haversineM } from '../../utils/geo.js';
import { createUsage, restartUsage, stepUsage, totalUsage } from './usage.js';

const EVENTS_PER_STEP = 500;

// Only riding leaves points, and a pause lies between two segments.
function* movementsIn(points, { fromT, toT }, fromM) {
  let [previous, distanceM] = [null, fromM];
  for (const point of points) {
    if (point.t === null || point.t < fromT || point.t > toT) continue;
    if (previous?.segment === point.segment) {
      distanceM += haversineM(previous, point);
      yield { type: 'moved', t: point.t, distanceM };
    } else if (previous) {
      yield { type: 'pause', t: previous.t };
      yield { type: 'resume', t: point.t };
    }
    previous = point;
  }
  yield { type: 'stop', t: toT };
}

function* eventsIn({ samples, points }, range, fromM) {
  const heard = samples.filter(({ t }) => t >= range.fromT && t <= range.toT + LAST_READING_WAIT_MS);
  let next = 0;
  function* readingsUntil(t) {
    for (; heard[next]?.t <= t; next++) yield { type: 'reading', t: heard[next].t, reading: heard[next] };
  }
  for (const movement of movementsIn(points, range, fromM)) {
    yield* readingsUntil(movement.t);
    yield movement;
  }
  yield* readingsUntil(Infinity);
}

/**
 * Gives the battery's fields of a trip, and yields now and then so that its caller can let the screen draw.
 * `ranges` are the `{ fromT, toT }` that count, in order.
 */
export function* batteryFigureSteps({ samples, points, ranges }) {
  let usage = null;
  let count = 0;
  for (const range of samples.length > 0 ? ranges : []) {
    usage = usage ? restartUsage(usage, range.fromT) : createUsage(range.fromT);
    for (const event of eventsIn({ samples, points }, range, usage.tally.way.distanceM)) {
      ({ usage } = stepUsage(usage, event));
      if (++count % EVENTS_PER_STEP === 0) yield;
    }
  }
  return totalUsage(usage ?? createUsage(0));
}

/** The same in one go. */
export function batteryFiguresOf(trip) {
  const steps = batteryFigureSteps(trip);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
