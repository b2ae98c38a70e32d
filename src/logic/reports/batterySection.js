import { BATTERY_EVENT_KINDS } from '../../config/devices.js';
import { figure } from '../../utils/units.js';
import {
  ampHoursFigure,
  consumptionRateFigure,
  energyFigure,
  midpointFigure,
  voltsFigure,
} from '../monitor/figures.js';
import { batteryText } from '../records/device.js';
import { hasBatteryFigures } from '../records/trip.js';
import { dayColumn, figureColumn, noteColumn, textColumn } from './columns.js';
import { largestOf, lowestOf, sumOf, total } from './totals.js';
import { batteryUseColumns } from './tripColumns.js';

const EVENT_COLUMNS = [
  dayColumn('Date', (event) => event.day),
  textColumn('Event', (event) => BATTERY_EVENT_KINDS[event.kind]),
  figureColumn('Resting voltage', 'V', (event) => figure(event.restingVoltage, 2, 'V')),
  noteColumn('Note', (event) => event.note),
];

const USE_NOTE =
  'From the shunt monitor. “At least” means that it was not heard for the whole ride. Lowest voltage is the lowest heard, usually under load. Midpoint deviation is calculated from the midpoint voltage.';

function totalsOf(measured, units) {
  if (measured.length === 0) return [];
  const isPartial = measured.some((trip) => trip.consumptionPartial);
  // A partly measured ride has all of its distance but not all of its charge, which would flatter the rate.
  const whole = measured.filter((trip) => trip.consumedAh !== null && !trip.consumptionPartial);
  const wholeSums = { consumedAh: sumOf(whole, 'consumedAh'), distanceM: sumOf(whole, 'distanceM') };
  return [
    total('Charge used', ampHoursFigure(sumOf(measured, 'consumedAh'), isPartial)),
    total('Energy', energyFigure({ energyWh: sumOf(measured, 'energyWh'), consumptionPartial: isPartial })),
    total('Use per distance', consumptionRateFigure(wholeSums, units)),
    total('Lowest voltage', voltsFigure(lowestOf(measured, 'minVolts'))),
    total('Largest midpoint deviation', midpointFigure(largestOf(measured, 'maxMidpointDevPct'))),
  ];
}

export function batterySection({ device, trips, batteryEvents }, { units }) {
  const measured = trips.filter(hasBatteryFigures);
  const unmeasured = trips.length - measured.length;
  const coverage =
    unmeasured > 0 ? ` The monitor was heard on ${measured.length} of ${trips.length} rides.` : '';
  const events = {
    title: 'Battery events',
    columns: EVENT_COLUMNS,
    records: batteryEvents,
    emptyText: 'No battery events on these dates.',
  };
  const use = {
    title: 'Battery use per ride',
    columns: batteryUseColumns(units),
    records: measured,
    emptyText: 'No monitor readings on these dates.',
    note: measured.length > 0 ? USE_NOTE + coverage : null,
  };
  return {
    summary: device && batteryText(device),
    totals: totalsOf(measured, units),
    tables: device ? [events, use] : [use],
  };
}
