import {
  LAST_READING_WAIT_MS,
  LONG_PAUSE_MS,
  MAX_INTEGRATION_GAP_MS,
  MISSED_END_MS,
  READING_INTERVAL_MS,
} from '../../config/monitor.js';
import { conditionFigures } from './condition.js';
import { isOnCharger } from './span.js';
import { addMovement, addToTally, createTally, heardShareOf, tallyAh, tallyWh } from './tally.js';

// `pause` and `stop` each hold `{ t, tally }` as it stood then. The running tally goes on, in case the trip does.
export const createUsage = (startedAt) => ({
  startedAt,
  deviceId: null,
  tally: createTally(),
  // The pauses that have ended since the last reading.
  endedPausesMs: 0,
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

function pausedMsSinceReading({ endedPausesMs, pause, tally }, t) {
  return endedPausesMs + (pause ? Math.max(0, t - Math.max(pause.t, tally.last?.t ?? pause.t)) : 0);
}

const toSample = (t, { volts, amps, watts, consumedAh, midpointDevPct, socPct = null }) => ({
  t,
  volts,
  amps,
  watts,
  consumedAh,
  midpointDevPct,
  socPct,
});

function takeReading(usage, { t, reading }) {
  // A trip with no device of its own hears whichever is active, and stays with the first.
  const deviceId = usage.deviceId ?? reading.deviceId ?? null;
  const isForeign = (reading.deviceId ?? deviceId) !== deviceId;
  if (isForeign || (t < usage.startedAt && !usage.tally.last)) return { usage, samples: [] };
  const pausedMs = pausedMsSinceReading(usage, t);
  const tally = addToTally(usage.tally, t, reading, { startedAt: usage.startedAt, pausedMs });
  const withLastReading = (end) => (wouldTakeLastReading(end, t) ? { ...end, tally } : end);
  const isDue = usage.sampledT === null || t - usage.sampledT >= READING_INTERVAL_MS;
  const isSampled = isDue && (!endAt(usage, t) || wouldTakeLastReading(usage.stop, t));
  return {
    usage: {
      ...usage,
      deviceId,
      tally,
      endedPausesMs: tally === usage.tally ? usage.endedPausesMs : 0,
      sampledT: isSampled ? t : usage.sampledT,
      pause: withLastReading(usage.pause),
      stop: withLastReading(usage.stop),
    },
    samples: isSampled ? [toSample(t, reading)] : [],
  };
}

const pauseUsage = (usage, { t }) => ({
  ...usage,
  pause: usage.pause ?? { t, tally: usage.tally },
  stop: null,
});

const STEPS = {
  moved: (usage, event) => ({ ...usage, tally: addMovement(usage.tally, event) }),
  pause: pauseUsage,
  resume: (usage, { t }) => ({
    ...usage,
    endedPausesMs: pausedMsSinceReading(usage, t),
    pause: null,
    stop: null,
  }),
  stop: (usage, { t }) => ({
    ...pauseUsage(usage, { t }),
    stop: endAt(usage, t) ?? { t, tally: usage.tally },
  }),
};

/** Takes a `reading`, `pause`, `resume` or `stop` event, or `moved`, which has the trip's `distanceM` so far. */
export function stepUsage(usage, event) {
  if (event.type === 'reading') return takeReading(usage, event);
  return { usage: STEPS[event.type](usage, event), samples: [] };
}

/** How long before `end` the monitor fell silent, where that is long enough to matter. */
function missedEndMs(end, startedAt) {
  const silentMs = end ? end.t - (end.tally.last?.t ?? startedAt) : 0;
  return silentMs > MISSED_END_MS ? silentMs : 0;
}

function isPartial(usage, end) {
  const { firstT, unmeasuredMs } = (end ?? usage).tally;
  return firstT !== null && unmeasuredMs + missedEndMs(end, usage.startedAt) > MAX_INTEGRATION_GAP_MS;
}

/** Carries a stopped usage over a stretch that was left out. Nothing until `t` counts, not even by the counter. */
export function restartUsage({ stop, startedAt }, t) {
  const unmeasuredMs = stop.tally.unmeasuredMs + missedEndMs(stop, startedAt);
  return { ...createUsage(t), tally: { ...stop.tally, last: null, unmeasuredMs } };
}

export function viewUsage(usage, t) {
  const end = endAt(usage, t);
  const { last } = usage.tally;
  return {
    tripAh: tallyAh((end ?? usage).tally),
    isTripAhPartial: isPartial(usage, end),
    isAwaitingLastReading: wouldTakeLastReading(end, t) && missedEndMs(end) > 0,
    isOnCharger: last !== null && isOnCharger(last),
  };
}

export function totalUsage(usage) {
  const { tally } = usage.stop ?? usage;
  const missedMs = missedEndMs(usage.stop, usage.startedAt);
  const heardShare = heardShareOf(tally, missedMs);
  return {
    consumedAh: tallyAh(tally),
    energyWh: tallyWh(tally),
    consumptionPartial: isPartial(usage, usage.stop),
    startSocPct: tally.startSocPct,
    endSocPct: missedMs > 0 ? null : tally.endSocPct,
    heardShare,
    ...conditionFigures(tally.condition, heardShare),
  };
}

/** A monitor says nothing about another device's battery. Unassigned is no other device. */
export const isAnotherDevice = (heardDeviceId, deviceId) =>
  Boolean(heardDeviceId && deviceId) && deviceId !== heardDeviceId;
