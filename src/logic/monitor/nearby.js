import {
  FAIR_SIGNAL_DBM,
  MODEL_NAMES,
  OUT_OF_RANGE_AFTER_MS,
  STALE_AFTER_MS,
  STRONG_SIGNAL_DBM,
} from '../../config/monitor.js';

export const modelName = (productId) => MODEL_NAMES[productId] ?? 'Victron device';

function signalName(rssi) {
  // iOS reports an unknown strength as 127.
  if (!(rssi < 0)) return 'Signal unknown';
  if (rssi >= STRONG_SIGNAL_DBM) return 'Strong signal';
  return rssi >= FAIR_SIGNAL_DBM ? 'Fair signal' : 'Weak signal';
}

/** Notes a monitor's advertisement. `known` is what was noted of it before, if anything. */
export function noteMonitor(known, { address, name, rssi }, { result, productId }, t) {
  const recordT = result === 'readoutOff' ? (known?.recordT ?? null) : t;
  // A short frame among whole ones says nothing about the monitor's settings.
  const isSendingRecords = recordT !== null && t - recordT <= STALE_AFTER_MS;
  const isMeter = result === 'readoutOff' ? known?.problem === 'meterMode' : result === 'meterMode';
  const modeProblem = isMeter ? 'meterMode' : null;
  return {
    address,
    // The name comes apart from the data, and so only with some advertisements.
    name: name || known?.name || null,
    productId,
    rssi,
    heardT: t,
    recordT,
    problem: isSendingRecords ? modeProblem : 'readoutOff',
  };
}

export const monitorName = ({ name, productId }) => name ?? modelName(productId);

export const monitorDetail = ({ productId, rssi }) => `${modelName(productId)} · ${signalName(rssi)}`;

export const isInRange = ({ heardT }, t) => t - heardT <= OUT_OF_RANGE_AFTER_MS;
