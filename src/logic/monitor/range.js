import { RANGE_MIN_TRIPS, RANGE_RESERVE_PCT, RANGE_USE_QUANTILE } from '../../config/monitor.js';
import { floorTo } from '../../utils/numbers.js';

function heavyUseAhPerM(trips) {
  const rates = trips.map(({ consumedAh, distanceM }) => consumedAh / distanceM).sort((a, b) => a - b);
  // Never the heaviest, so that one odd trip cannot decide the range.
  return rates[Math.min(Math.ceil(RANGE_USE_QUANTILE * rates.length), rates.length - 1) - 1];
}

/** `capacity`, `trips` or null. */
export function whatRangeLacks({ capacityAh, trips }) {
  if (!(capacityAh > 0)) return 'capacity';
  return trips.length < RANGE_MIN_TRIPS ? 'trips' : null;
}

/**
 * How far the charge above the reserve would go. `trips` are the device's recent, fully measured ones.
 * With no estimate, `reason` is `capacity`, `charge` or `trips`.
 */
export function estimateRange({ capacityAh, socPct, trips }) {
  const reason = whatRangeLacks({ capacityAh, trips }) ?? (socPct == null ? 'charge' : null);
  if (reason) return { rangeM: null, reason };
  const usableAh = (capacityAh * Math.max(0, socPct - RANGE_RESERVE_PCT)) / 100;
  return { rangeM: floorTo(usableAh / heavyUseAhPerM(trips), 0), reason: null };
}
