import {
  LAST_READING_WAIT_MS,
  LONG_PAUSE_MS,
  MAX_INTEGRATION_GAP_MS,
  MISSED_END_MS,
  READING_INTERVAL_MS,
} from '../../config/monitor.js';
import { addToTally, createTally, tallyAh, tallyWh } from './tally.js';

// `pause` and `stop` each hold `{ t, tally }` as it stood then. The running tally goes on, in case the trip does.
export const createUsage = (startedAt) => ({
  startedAt,
  tally: createTally(),
  hasPausedSinceReading: false,
  sampledT: null,
  pause: null,
  stop: null,
});

/** Where the trip's use ends if it is not resumed, or null while it still grows. */
const endAt = ({ pause, stop }, t) => stop ?? (pause && t - pause.t > LONG_PAUSE_MS ? pause : null);

function wouldTakeLastReading(end, t) {
  if (!end?.tally.last) return false;
  return end.t - end.tally.last.t > MAX_INTEGRATION_GAP_MS && t - end.t <= LAST_READING_WAIT_MS;
}

const toSample = (t, { volts, amps, watts, consumedAh, midpointDevPct }) => ({
  t,
  volts,
  amps,
  watts,
  consumedAh,
  midpointDevPct,
});

function takeReading(usage, { t, reading }) {
  if (t < usage.startedAt && !usage.tally.last) return { usage, samples: [] };
  const tally = addToTally(usage.tally, t, reading, usage.hasPausedSinceReading);
  const isCounted = tally.last !== usage.tally.last;
  const withLastReading = (end) => (wouldTakeLastReading(end, t) ? { ...end, tally } : end);
  const isDue = usage.sampledT === null || t - usage.sampledT >= READING_INTERVAL_MS;
  const isSampled = isDue && (!endAt(usage, t) || wouldTakeLastReading(usage.stop, t));
  return {
    usage: {
      ...usage,
      tally,
      hasPausedSinceReading: isCounted ? usage.pause !== null : usage.hasPausedSinceReading,
      sampledT: isSampled ? t : usage.sampledT,
      pause: withLastReading(usage.pause),
      stop: withLastReading(usage.stop),
    },
    samples: isSampled ? [toSample(t, reading)] : [],
  };
}

const pauseUsage = (usage, t) => ({
  ...usage,
  hasPausedSinceReading: true,
  pause: usage.pause ?? { t, tally: usage.tally },
  stop: null,
});

const CONTROLS = {
  pause: pauseUsage,
  resume: (usage) => ({ ...usage, pause: null, stop: null }),
  stop: (usage, t) => ({ ...pauseUsage(usage, t), stop: endAt(usage, t) ?? { t, tally: usage.tally } }),
};

/** Takes a `reading`, `pause`, `resume` or `stop` event. */
export function stepUsage(usage, event) {
  if (event.type === 'reading') return takeReading(usage, event);
  return { usage: CONTROLS[event.type](usage, event.t), samples: [] };
}

const hasMissed = (end) => end !== null && end.t - end.tally.last.t > MISSED_END_MS;

function isPartial(usage, end) {
  const { firstT, last, unmeasuredMs } = (end ?? usage).tally;
  if (!last) return false;
  const hasMissedStart = firstT - usage.startedAt > MISSED_END_MS;
  return hasMissedStart || hasMissed(end) || unmeasuredMs > MAX_INTEGRATION_GAP_MS;
}

export function viewUsage(usage, t) {
  const end = endAt(usage, t);
  return {
    tripAh: tallyAh((end ?? usage).tally),
    isTripAhPartial: isPartial(usage, end),
    isAwaitingLastReading: wouldTakeLastReading(end, t) && hasMissed(end),
  };
}

export function totalUsage(usage) {
  const { tally } = usage.stop ?? usage;
  const { peakWatts, minVolts, maxMidpointDevPct } = tally;
  return {
    consumedAh: tallyAh(tally),
    energyWh: tallyWh(tally),
    consumptionPartial: isPartial(usage, usage.stop),
    peakWatts,
    minVolts,
    maxMidpointDevPct,
  };
}
