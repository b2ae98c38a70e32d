// What a ride shows of the pack's condition: its extremes, its sag, and how evenly its two halves share a load.
import { EXTREMES_MIN_HEARD_SHARE, SAG, UNDER_LOAD } from '../../config/monitor.js';
import { roundTo } from '../../utils/numbers.js';

export const createCondition = () => ({
  peakWatts: null,
  minVolts: null,
  maxMidpointDevPct: null,
  load: { readings: 0, deviationSum: 0 },
  // Sums of the products of each sudden change in amps (a) and in volts (v), for a line through the origin.
  steps: { count: 0, aa: 0, av: 0, vv: 0 },
});

const pick = (choose, a, b) => (a === null || b === null ? (a ?? b) : choose(a, b));

function addLoad(load, { amps, midpointDevPct }) {
  if (midpointDevPct === null || -amps < UNDER_LOAD.minAmps) return load;
  return { readings: load.readings + 1, deviationSum: load.deviationSum + midpointDevPct };
}

// A pack takes charge less readily than it gives it, so braking and chargers are left out.
const isDrawing = ({ amps, watts }) => watts !== null && amps <= 0;

function addStep(steps, from, to) {
  if (!from || Math.abs(to.t - from.t) > SAG.maxSpanMs || !isDrawing(from) || !isDrawing(to)) return steps;
  const [a, v] = [to.amps - from.amps, to.volts - from.volts];
  if (Math.abs(a) < SAG.minStepAmps) return steps;
  return { count: steps.count + 1, aa: steps.aa + a * a, av: steps.av + a * v, vv: steps.vv + v * v };
}

/** Adds the reading `to`. `from` is the one before, or null. */
export function addToCondition(condition, from, to) {
  const { watts, volts, midpointDevPct } = to;
  return {
    peakWatts: pick(Math.max, condition.peakWatts, watts && Math.max(0, watts)),
    minVolts: pick(Math.min, condition.minVolts, volts),
    maxMidpointDevPct: pick(
      Math.max,
      condition.maxMidpointDevPct,
      midpointDevPct && Math.abs(midpointDevPct),
    ),
    load: addLoad(condition.load, to),
    steps: addStep(condition.steps, from, to),
  };
}

function sagMohmOf({ count, aa, av, vv }) {
  const isShown = count >= SAG.minSteps && av > 0 && av ** 2 >= SAG.minFit * aa * vv;
  return isShown ? roundTo((1000 * av) / aa, 1) : null;
}

const loadDeviationOf = ({ readings, deviationSum }) =>
  readings >= UNDER_LOAD.minReadings ? roundTo(Math.abs(deviationSum) / readings, 2) : null;

export function conditionFigures({ peakWatts, minVolts, maxMidpointDevPct, load, steps }, heardShare) {
  const isHeardEnough = heardShare >= EXTREMES_MIN_HEARD_SHARE;
  return {
    peakWatts: isHeardEnough ? peakWatts : null,
    minVolts: isHeardEnough ? minVolts : null,
    maxMidpointDevPct,
    loadMidpointDevPct: loadDeviationOf(load),
    sagMohm: sagMohmOf(steps),
  };
}
