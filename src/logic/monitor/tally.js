import { CHARGER_CERTAIN_MS, CHARGER_MIN_AMPS, MISSED_END_MS, ROLLING_FOR_MS } from '../../config/monitor.js';
import { clamp, roundTo } from '../../utils/numbers.js';
import { addToCondition, createCondition } from './condition.js';
import { isOnCharger, measureSpan } from './span.js';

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
  startSocPct: null,
  endSocPct: null,
  condition: createCondition(),
  // `restMs` is the longest standstill since the last reading.
  way: { distanceM: 0, movedT: null, restMs: 0 },
  heard: { distanceM: 0, ms: 0, unheardMs: 0 },
  // The riding whose use is known, heard or not.
  measured: { distanceM: 0, ah: 0, wh: 0 },
});

function restMsAt({ way, last }, t) {
  if (!last || way.movedT === null) return 0;
  return Math.max(way.restMs, t - Math.max(way.movedT, last.t));
}

/** The chair was rolling at `t`, and the trip is now `distanceM` long. */
export const addMovement = (tally, { t, distanceM }) => ({
  ...tally,
  way: { distanceM, movedT: t, restMs: restMsAt(tally, t) },
});

function chargerSinceT(from, t, amps, isRolling) {
  if (!(amps > CHARGER_MIN_AMPS)) return null;
  const sinceT = from?.chargerSinceT ?? t;
  return !isRolling || from?.t - sinceT >= CHARGER_CERTAIN_MS ? sinceT : null;
}

function readingAt({ last: from, way }, t, reading, isRolling) {
  const { volts, amps, socPct = null, monitorId = null } = reading;
  return {
    ...reading,
    t,
    socPct,
    monitorId,
    distanceM: way.distanceM,
    chargerSinceT: chargerSinceT(from, t, amps, isRolling),
    // The latest voltage that nothing flowing in had raised.
    packVolts: (amps > CHARGER_MIN_AMPS ? null : volts) ?? from?.packVolts ?? null,
  };
}

function addFirstReading(tally, to, startedAt) {
  const lateMs = Math.max(0, to.t - startedAt);
  const hasMissedStart = lateMs > MISSED_END_MS;
  return {
    firstT: tally.firstT ?? to.t,
    last: to,
    startSocPct: tally.firstT === null && !hasMissedStart ? to.socPct : tally.startSocPct,
    endSocPct: to.socPct,
    unmeasuredMs: tally.unmeasuredMs + (hasMissedStart ? lateMs : 0),
    heard: { ...tally.heard, unheardMs: tally.heard.unheardMs + (hasMissedStart ? lateMs : 0) },
  };
}

/** The charge where the riding ended, which a charger afterwards does not raise. */
function endCharge(endSocPct, to, span, riddenM) {
  if (isOnCharger(to) || to.socPct === null) return span.isRidingUnheard ? null : endSocPct;
  if (riddenM > 0 || span.isRidingUnheard) return to.socPct;
  return endSocPct === null ? null : Math.min(endSocPct, to.socPct);
}

const addHeard = ({ distanceM, ms, unheardMs }, { isGap, spanMs }, riddenM) =>
  isGap
    ? { distanceM, ms, unheardMs: unheardMs + spanMs }
    : { distanceM: distanceM + riddenM, ms: ms + spanMs, unheardMs };

function addSpan(tally, to, { pausedMs, isRolling }) {
  const { last: from, way, measured } = tally;
  const riddenM = to.distanceM - from.distanceM;
  const restMs = restMsAt(tally, to.t);
  const span = measureSpan(from, to, {
    riddenM,
    pausedMs,
    restMs,
    isRolling,
    isTracked: way.movedT !== null,
  });
  // A count that drops out is carried on by the current, so that none of its steps is lost.
  const canCarryCount = from.consumedAh !== null && span.byCurrentAh !== null;
  return {
    last: { ...to, consumedAh: to.consumedAh ?? (canCarryCount ? from.consumedAh - span.byCurrentAh : null) },
    countedAh: tally.countedAh + span.countedAh,
    integratedAh: tally.integratedAh + span.integratedAh,
    energyWh: tally.energyWh + span.energyWh,
    hasReset: tally.hasReset || span.isReset,
    unmeasuredMs: tally.unmeasuredMs + (span.isMeasured ? 0 : span.spanMs),
    endSocPct: endCharge(tally.endSocPct, to, span, riddenM),
    heard: addHeard(tally.heard, span, riddenM),
    measured:
      span.isMeasured && (isRolling || riddenM > 0)
        ? {
            distanceM: measured.distanceM + riddenM,
            ah: measured.ah + span.integratedAh,
            wh: measured.wh + span.energyWh,
          }
        : measured,
  };
}

/** Adds a reading. `pausedMs` is how long the trip has been paused since the one before. */
export function addToTally(tally, t, reading, { startedAt, pausedMs }) {
  if (reading.amps === null && reading.consumedAh === null) return tally;
  const { last, way } = tally;
  const isRolling = way.movedT !== null && t - way.movedT <= ROLLING_FOR_MS;
  const to = readingAt(tally, t, reading, isRolling);
  return {
    ...tally,
    ...(last ? addSpan(tally, to, { pausedMs, isRolling }) : addFirstReading(tally, to, startedAt)),
    condition: addToCondition(tally.condition, last, to),
    way: { ...way, restMs: 0 },
  };
}

// A trip that gave back more than it drew has used nothing.
const used = (amount) => roundTo(Math.max(0, amount), 3);

export const tallyAh = ({ firstT, hasReset, countedAh, integratedAh }) =>
  firstT === null ? null : used(hasReset ? integratedAh : countedAh);

export const tallyWh = ({ condition, energyWh }) => (condition.minVolts === null ? null : used(energyWh));

/** The share of the distance that was heard, or of the time on a trip that GPS did not follow. */
export function heardShareOf({ firstT, heard, way }, missedEndMs) {
  if (firstT === null) return null;
  const [part, whole] =
    way.distanceM > 0
      ? [heard.distanceM, way.distanceM]
      : [heard.ms, heard.ms + heard.unheardMs + missedEndMs];
  return whole > 0 ? roundTo(clamp(part / whole, 0, 1), 2) : 0;
}
