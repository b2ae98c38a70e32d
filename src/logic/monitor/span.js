// What the battery gave between two readings, and whether that can be trusted.
import {
  CHARGEABLE_PAUSE_MS,
  CHARGEABLE_REST_MS,
  MAX_INTEGRATION_GAP_MS,
  NOTICEABLE_RIDE_M,
  RECHARGE_GAP_MS,
  RESET_SLACK_AH,
} from '../../config/monitor.js';
import { roundTo } from '../../utils/numbers.js';

const MS_PER_HOUR = 3_600_000;

const meanOf = (a, b) => (a === null || b === null ? null : (a + b) / 2);

export const isOnCharger = ({ chargerSinceT }) => chargerSinceT !== null;

/** The charge used by the counter, or null where the two counts cannot be compared. */
function counterChangeAh(from, to, explainedAh) {
  if (from.consumedAh === null || to.consumedAh === null) return { usedAh: null, isReset: false };
  const usedAh = roundTo(from.consumedAh - to.consumedAh, 6);
  const isReset = from.monitorId !== to.monitorId || -usedAh > RESET_SLACK_AH + explainedAh;
  return { usedAh: isReset ? null : usedAh, isReset };
}

// The counter is a net figure, so across a gap a charger cancels the riding without a trace.
const couldHoldCharger = (from, to, spanMs, { pausedMs, restMs }) =>
  isOnCharger(from) ||
  isOnCharger(to) ||
  pausedMs >= CHARGEABLE_PAUSE_MS ||
  restMs >= CHARGEABLE_REST_MS ||
  (spanMs >= RECHARGE_GAP_MS && to.consumedAh >= -RESET_SLACK_AH);

/**
 * `between` is what the chair did meanwhile: `{ riddenM, pausedMs, restMs, isRolling, isTracked }`.
 * Until GPS has shown it move (`isTracked`), any time outside a pause may have been riding.
 */
export function measureSpan(from, to, between) {
  const { riddenM, pausedMs, isRolling, isTracked } = between;
  const spanMs = Math.abs(to.t - from.t);
  const hours = spanMs / MS_PER_HOUR;
  const isGap = spanMs > MAX_INTEGRATION_GAP_MS;
  const isRidingUnheard =
    isGap && (isTracked ? riddenM >= NOTICEABLE_RIDE_M : spanMs - pausedMs > MAX_INTEGRATION_GAP_MS);

  const meanAmps = meanOf(from.amps, to.amps);
  const explainedAh = isGap && pausedMs > 0 ? 0 : Math.max(0, meanAmps ?? 0) * hours;
  const { usedAh: byCounterAh, isReset } = counterChangeAh(from, to, explainedAh);
  const drawnAh = isGap || meanAmps === null ? null : -meanAmps * hours;
  // A count far ahead of the current means that more time passed than the phone's clock says.
  const byCurrentAh = byCounterAh > Math.max(0, drawnAh) + RESET_SLACK_AH ? null : drawnAh;
  const integratedAh = byCurrentAh ?? byCounterAh;

  const meanWatts = byCurrentAh === null ? null : meanOf(from.watts, to.watts);
  const bridgeVolts = meanOf(from.packVolts, to.packVolts) ?? to.packVolts ?? to.volts ?? 0;
  const energyWh = meanWatts === null ? (integratedAh ?? 0) * bridgeVolts : meanWatts * hours;

  // Braking downhill gives charge back to the trip. Nothing else that flows in does.
  const touchesCharger = isOnCharger(from) || isOnCharger(to);
  const canRegain = pausedMs === 0 && !touchesCharger && (isGap ? riddenM > 0 : isRolling);
  const kept = (amount) => (canRegain ? amount : Math.max(0, amount));

  const isUncounted = integratedAh === null && (isRidingUnheard || !touchesCharger);
  return {
    spanMs,
    isGap,
    isRidingUnheard,
    isReset,
    byCurrentAh,
    countedAh: kept(byCounterAh ?? byCurrentAh ?? 0),
    integratedAh: kept(integratedAh ?? 0),
    energyWh: kept(energyWh),
    isMeasured: !isUncounted && !(isRidingUnheard && couldHoldCharger(from, to, spanMs, between)),
  };
}
