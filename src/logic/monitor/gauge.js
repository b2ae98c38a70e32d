import { CHARGER_MIN_AMPS, RANGE_RESERVE_PCT, RESTING_MAX_AMPS } from '../../config/monitor.js';
import { LOW_BATTERY_LEVELS_PCT } from '../../config/sounds.js';
import { figureText } from '../../utils/units.js';
import { chargeFigure } from './figures.js';
import { reachesReserve } from './wayBack.js';

const [LOW_PCT] = LOW_BATTERY_LEVELS_PCT;

export const isInReserve = (socPct) => socPct !== null && socPct <= RANGE_RESERVE_PCT;

/** The charge to show, from the recorder's view: one stray frame does not move it. */
export const shownCharge = ({ steadySocPct, socPct }) => steadySocPct ?? socPct;

/** A reading's voltage, or null while a load or a charger is moving it. */
export const restingVolts = ({ volts, amps }) =>
  amps !== null && amps >= -RESTING_MAX_AMPS && amps <= CHARGER_MIN_AMPS ? volts : null;

/** `{ title, tone }` while the charge is low, or null. A monitor that falls silent does not end it. */
export function batteryWarning({ monitor, knownSocPct }) {
  if (knownSocPct === null || knownSocPct > LOW_PCT) return null;
  const when = monitor === 'unavailable' ? 'when last heard' : 'left';
  return {
    title: `Battery low: ${figureText(chargeFigure(knownSocPct))} ${when}`,
    tone: isInReserve(knownSocPct) ? 'danger' : 'warn',
  };
}

/** `{ text, isWarning }` for the line under the gauge while riding, or null. */
export function wayBackLine({ wayBackPct, isNearlyHome, socPct, isShort = false }) {
  if (isNearlyHome) return { text: 'Back near the start', isWarning: false };
  if (wayBackPct == null || socPct === null) return null;
  const text = `${isShort ? 'Way back' : 'The way back takes'} about ${wayBackPct}%`;
  if (wayBackPct > socPct) return { text: `${text}: more than is left`, isWarning: true };
  const isWarning = reachesReserve(socPct, wayBackPct);
  return { text: isWarning && !isInReserve(socPct) ? `${text}: into the reserve` : text, isWarning };
}
