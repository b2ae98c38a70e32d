import {
  LAST_READING_WAIT_MS,
  MAX_INTEGRATION_GAP_MS,
  MISSED_END_MS,
  READING_INTERVAL_MS,
} from '../../config/monitor.js';
import { addToTally, createTally, tallyAh, tallyWh } from './tally.js';

// `stop` holds the tally as it stood at Stop. The running one goes on, as in a pause, in case the trip does.
export const createUsage = (startedAt) => ({
  startedAt,
  tally: createTally(),
  isPaused: false,
  hasPausedSinceReading: false,
  sampledT: null,
  stop: null,
});

function wouldTakeLastReading({ stop }, t) {
  if (!stop?.tally.last) return false;
  return stop.t - stop.tally.last.t > MAX_INTEGRATION_GAP_MS && t - stop.t <= LAST_READING_WAIT_MS;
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
  const isLast = wouldTakeLastReading(usage, t);
  const isDue = usage.sampledT === null || t - usage.sampledT >= READING_INTERVAL_MS;
  const isSampled = isDue && (!usage.stop || isLast);
  return {
    usage: {
      ...usage,
      tally,
      hasPausedSinceReading: isCounted ? usage.isPaused : usage.hasPausedSinceReading,
      sampledT: isSampled ? t : usage.sampledT,
      stop: isLast ? { ...usage.stop, tally } : usage.stop,
    },
    samples: isSampled ? [toSample(t, reading)] : [],
  };
}

const pause = (usage) => ({ ...usage, isPaused: true, hasPausedSinceReading: true, stop: null });

const CONTROLS = {
  pause,
  resume: (usage) => ({ ...usage, isPaused: false, stop: null }),
  stop: (usage, t) => ({ ...pause(usage), stop: usage.stop ?? { t, tally: usage.tally } }),
};

/** Takes a `reading`, `pause`, `resume` or `stop` event. */
export function stepUsage(usage, event) {
  if (event.type === 'reading') return takeReading(usage, event);
  return { usage: CONTROLS[event.type](usage, event.t), samples: [] };
}

const tripTally = ({ stop, tally }) => stop?.tally ?? tally;

const hasMissedStop = ({ stop }) => stop !== null && stop.t - stop.tally.last.t > MISSED_END_MS;

function isPartial(usage) {
  const { firstT, last, unmeasuredMs } = tripTally(usage);
  if (!last) return false;
  const hasMissedStart = firstT - usage.startedAt > MISSED_END_MS;
  return hasMissedStart || hasMissedStop(usage) || unmeasuredMs > MAX_INTEGRATION_GAP_MS;
}

export const viewUsage = (usage, t) => ({
  tripAh: tallyAh(tripTally(usage)),
  isTripAhPartial: isPartial(usage),
  isAwaitingLastReading: wouldTakeLastReading(usage, t) && hasMissedStop(usage),
});

export function totalUsage(usage) {
  const tally = tripTally(usage);
  const { peakWatts, minVolts, maxMidpointDevPct } = tally;
  return {
    consumedAh: tallyAh(tally),
    energyWh: tallyWh(tally),
    consumptionPartial: isPartial(usage),
    peakWatts,
    minVolts,
    maxMidpointDevPct,
  };
}
