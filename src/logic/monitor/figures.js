import { COUNTER_STEP_AH, MIN_USE_RATE_DISTANCE_M } from '../../config/monitor.js';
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

export const energyFigure = (energyWh, isPartial = false) =>
  totalFigure(energyWh, energyWh < 10 ? 1 : 0, 'Wh', isPartial);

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
