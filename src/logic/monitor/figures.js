import {
  BRIDGED_ENERGY_STEP_WH,
  SAG_SHOWN_AT_AMPS,
  WHOLLY_HEARD_SHARE,
  COUNTER_STEP_AH,
  MIN_USE_RATE_DISTANCE_M,
} from '../../config/monitor.js';
import { UNIT_SYSTEMS, figure } from '../../utils/units.js';
import { floorTo } from '../../utils/numbers.js';

function signedFigure(number, decimals, unit) {
  const plain = figure(number, decimals, unit);
  return { ...plain, value: plain.value.replace('-', '−') };
}

/** A partial total is a lower bound, so it is rounded down. */
function totalFigure(number, decimals, unit, isPartial) {
  if (!isPartial || !Number.isFinite(number)) return figure(number, decimals, unit);
  return { value: `at least ${floorTo(number, decimals).toFixed(decimals)}`, unit };
}

export const wattsFigure = (watts) => signedFigure(watts, 0, 'W');

/** The live figure, which is a word while power flows into the battery. */
export function powerFigure(watts) {
  const drawn = wattsFigure(watts);
  return drawn.value.startsWith('−') ? { value: 'Charging', unit: '' } : drawn;
}

export const voltsFigure = (volts) => figure(volts, 1, 'V');
export const ampsFigure = (amps) => signedFigure(amps, 1, 'A');
export const chargeFigure = (socPct) => figure(socPct == null ? null : Math.floor(socPct), 0, '%');
export const midpointFigure = (deviationPct) => signedFigure(deviationPct, 1, '%');

/** The monitor's own count, with its sign, as VictronConnect shows it. */
export const counterFigure = (consumedAh) => signedFigure(consumedAh, 1, 'Ah');

export function ampHoursFigure(consumedAh, isPartial = false) {
  const isUnderOneStep = Number.isFinite(consumedAh) && consumedAh < COUNTER_STEP_AH;
  if (isUnderOneStep && !isPartial) return { value: `under ${COUNTER_STEP_AH}`, unit: 'Ah' };
  return totalFigure(consumedAh, 1, 'Ah', isPartial);
}

/** A trip's energy: in whole Wh where its riding was heard, and more coarsely where the counter stood in. */
export function energyFigure({ energyWh, consumptionPartial, heardShare }) {
  if (!Number.isFinite(energyWh)) return figure(null);
  const stepWh = heardShare >= WHOLLY_HEARD_SHARE ? 1 : BRIDGED_ENERGY_STEP_WH;
  if (energyWh < stepWh && !consumptionPartial) return { value: `under ${stepWh}`, unit: 'Wh' };
  const steps = consumptionPartial ? floorTo(energyWh / stepWh, 0) : Math.round(energyWh / stepWh);
  return totalFigure(steps * stepWh, 0, 'Wh', consumptionPartial);
}

export const sagVolts = (sagMohm) => (sagMohm == null ? null : (sagMohm * SAG_SHOWN_AT_AMPS) / 1000);
export const sagFigure = (sagMohm) => figure(sagVolts(sagMohm), 2, 'V');
export const SAG_LABEL = `Voltage sag at ${SAG_SHOWN_AT_AMPS} A`;

export const shareFigure = (share) => figure(share == null ? null : 100 * share, 0, '%');

/** A saved trip's Ah per kilometre or mile. */
export function consumptionRateFigure({ consumedAh, distanceM, consumptionPartial }, units) {
  const { longM, long } = UNIT_SYSTEMS[units];
  const isMeasurable = consumedAh >= COUNTER_STEP_AH && distanceM >= MIN_USE_RATE_DISTANCE_M;
  return totalFigure(
    isMeasurable ? (consumedAh * longM) / distanceM : null,
    2,
    `Ah/${long}`,
    consumptionPartial,
  );
}

export function rangeFigure(rangeM, units) {
  const { longM, long } = UNIT_SYSTEMS[units];
  const decimals = rangeM / longM < 10 ? 1 : 0;
  return figure(rangeM == null ? null : floorTo(rangeM / longM, decimals), decimals, long);
}
