import { MAX_INTEGRATION_GAP_MS, RECHARGE_GAP_MS, RESET_SLACK_AH } from '../../config/monitor.js';
import { roundTo } from '../../utils/numbers.js';

const MS_PER_HOUR = 3_600_000;

// Charge is added up two ways, each falling back on the other where it has nothing: by the monitor's own
// counter, and by integrating the current. The second stands in for the first once the counter has reset.
export const createTally = () => ({
  firstT: null,
  last: null,
  countedAh: 0,
  integratedAh: 0,
  energyWh: 0,
  hasReset: false,
  unmeasuredMs: 0,
  peakWatts: null,
  minVolts: null,
  maxMidpointDevPct: null,
});

const meanOf = (a, b) => (a === null || b === null ? null : (a + b) / 2);
const pick = (choose, a, b) => (a === null || b === null ? (a ?? b) : choose(a, b));

/** The charge used by the counter, or null where the two counts cannot be compared. */
function counterChangeAh(from, to, explainedAh) {
  if (from.consumedAh === null || to.consumedAh === null) return { usedAh: null, isReset: false };
  const usedAh = roundTo(from.consumedAh - to.consumedAh, 6);
  const isReset = from.monitorId !== to.monitorId || -usedAh > RESET_SLACK_AH + explainedAh;
  return { usedAh: isReset ? null : usedAh, isReset };
}

/** What was used between two readings. */
function measure(from, to, touchesPause) {
  const spanMs = Math.abs(to.t - from.t);
  const hours = spanMs / MS_PER_HOUR;
  const isGap = spanMs > MAX_INTEGRATION_GAP_MS;
  const meanAmps = meanOf(from.amps, to.amps);
  const meanWatts = meanOf(from.watts, to.watts);
  // Across a gap that holds a pause, a charger may have hidden some of the riding.
  const mayHideCharger = isGap && touchesPause;
  const explainedAh = mayHideCharger ? 0 : Math.max(0, meanAmps ?? 0) * hours;
  const { usedAh: byCounterAh, isReset } = counterChangeAh(from, to, explainedAh);
  const drawnAh = isGap || meanAmps === null ? null : -meanAmps * hours;
  // A count far ahead of the current means that more time passed than the phone's clock says.
  const byCurrentAh = byCounterAh > Math.max(0, drawnAh) + RESET_SLACK_AH ? null : drawnAh;
  const integratedAh = byCurrentAh ?? byCounterAh;
  const meanVolts = meanOf(from.volts, to.volts) ?? to.volts ?? 0;
  const hasBegunCharging = mayHideCharger && to.amps > 0 && from.amps <= 0;
  const mayHaveRecharged = spanMs >= RECHARGE_GAP_MS && to.consumedAh >= -RESET_SLACK_AH;
  return {
    isReset,
    byCurrentAh,
    countedAh: byCounterAh ?? byCurrentAh ?? 0,
    integratedAh: integratedAh ?? 0,
    energyWh:
      byCurrentAh === null || meanWatts === null ? (integratedAh ?? 0) * meanVolts : meanWatts * hours,
    unmeasuredMs: integratedAh === null || hasBegunCharging || mayHaveRecharged ? spanMs : 0,
  };
}

function noteExtremes(tally, { watts, volts, midpointDevPct }) {
  return {
    peakWatts: pick(Math.max, tally.peakWatts, watts && Math.max(0, watts)),
    minVolts: pick(Math.min, tally.minVolts, volts),
    maxMidpointDevPct: pick(Math.max, tally.maxMidpointDevPct, midpointDevPct && Math.abs(midpointDevPct)),
  };
}

/** Adds a reading. `touchesPause` says that the trip was paused at some time since the one before. */
export function addToTally(tally, t, reading, touchesPause) {
  const next = { ...tally, ...noteExtremes(tally, reading) };
  const { amps, watts, consumedAh, monitorId = null } = reading;
  if (amps === null && consumedAh === null) return next;
  const from = tally.last;
  const to = { t, volts: reading.volts ?? from?.volts ?? null, amps, watts, consumedAh, monitorId };
  if (!from) return { ...next, firstT: t, last: to };

  const span = measure(from, to, touchesPause);
  // Braking downhill gives charge back to the trip, but a charger during a pause does not.
  const kept = (amount) => (touchesPause ? Math.max(0, amount) : amount);
  // A count that drops out is carried on by the current, so that none of its steps is lost.
  const canCarryCount = from.consumedAh !== null && span.byCurrentAh !== null;
  return {
    ...next,
    last: { ...to, consumedAh: consumedAh ?? (canCarryCount ? from.consumedAh - span.byCurrentAh : null) },
    countedAh: tally.countedAh + kept(span.countedAh),
    integratedAh: tally.integratedAh + kept(span.integratedAh),
    energyWh: tally.energyWh + kept(span.energyWh),
    hasReset: tally.hasReset || span.isReset,
    unmeasuredMs: tally.unmeasuredMs + span.unmeasuredMs,
  };
}

// A trip that gave back more than it drew has used nothing.
const used = (amount) => roundTo(Math.max(0, amount), 3);

export const tallyAh = ({ last, hasReset, countedAh, integratedAh }) =>
  last ? used(hasReset ? integratedAh : countedAh) : null;

export const tallyWh = ({ last, energyWh }) => (last && last.volts !== null ? used(energyWh) : null);
