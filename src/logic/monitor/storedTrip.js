// A saved trip's battery figures, from its stored rows, through the same steps as while it was ridden.
import { CHARGER_MIN_AMPS, LAST_READING_WAIT_MS } from '../../config/monitor.js';
import { haversineM } from '../../utils/geo.js';
import { runAtOnce } from '../../utils/slices.js';
import { createUsage, restartUsage, stepUsage, totalUsage } from './usage.js';

const EVENTS_PER_STEP = 500;

// Only riding leaves points, and a pause lies between two segments.
function* movementsIn({ points, pauses }, { fromT, toT }, fromM) {
  const isPause = (a, b) => !pauses || pauses.some((pause) => pause.fromT < b.t && pause.toT > a.t);
  let [previous, distanceM] = [null, fromM];
  for (const point of points) {
    if (point.t === null || point.t < fromT || point.t > toT) continue;
    if (previous?.segment === point.segment) {
      distanceM += haversineM(previous, point);
      yield { type: 'moved', t: point.t, distanceM };
    } else if (previous && isPause(previous, point)) {
      yield { type: 'pause', t: previous.t };
      yield { type: 'resume', t: point.t };
    }
    previous = point;
  }
  yield { type: 'stop', t: toT };
}

function* eventsIn(trip, range, fromM) {
  const heard = trip.samples.filter(({ t }) => t >= range.fromT && t <= range.toT + LAST_READING_WAIT_MS);
  let next = 0;
  function* readingsUntil(t) {
    for (; heard[next]?.t <= t; next++) yield { type: 'reading', t: heard[next].t, reading: heard[next] };
  }
  for (const movement of movementsIn(trip, range, fromM)) {
    yield* readingsUntil(movement.t);
    yield movement;
  }
  yield* readingsUntil(Infinity);
}

/**
 * Gives the battery's fields of a trip, and yields now and then so that its caller can let the screen draw.
 * `ranges` are the `{ fromT, toT }` that count, in order. Without `pauses`, every break in the route is one.
 */
export function* batteryFigureSteps({ samples, points, pauses = null, ranges }) {
  let usage = null;
  let count = 0;
  for (const range of samples.length > 0 ? ranges : []) {
    usage = usage ? restartUsage(usage, range.fromT) : createUsage(range.fromT);
    for (const event of eventsIn({ samples, points, pauses }, range, usage.tally.way.distanceM)) {
      ({ usage } = stepUsage(usage, event));
      if (++count % EVENTS_PER_STEP === 0) yield;
    }
  }
  return totalUsage(usage ?? createUsage(0));
}

/** A first-release trip's new figures. Its own totals stand, unless a charger may have reduced them. */
export function completedFigures(trip, { consumedAh, energyWh, ...figures }, samples) {
  const wasReduced = consumedAh > trip.consumedAh && samples.some(({ amps }) => amps > CHARGER_MIN_AMPS);
  return {
    ...figures,
    ...(wasReduced && { consumedAh, energyWh }),
    heardShare: figures.heardShare ?? 0,
    consumptionPartial: Boolean(trip.consumptionPartial) || figures.consumptionPartial,
  };
}

/** `batteryFigureSteps` in one go. */
export const batteryFiguresOf = (trip) => runAtOnce(batteryFigureSteps(trip));
