// The report's first page. Each section is `{ title, summary, totals, trends, lines, notes }`.
import { OBSERVATION_CATEGORIES } from '../../config/recording.js';
import { REPORT_SECTIONS } from '../../config/reports.js';
import { dayText } from '../../utils/dates.js';
import { UNIT_SYSTEMS, distanceFigure, durationFigure, figure } from '../../utils/units.js';
import { ageFigure, coverageOf, leftOutText } from '../battery/life.js';
import { TRENDS_NOTE, trendsOf } from '../battery/trends.js';
import {
  ampHoursFigure,
  consumptionRateFigure,
  energyFigure,
  midpointFigure,
  voltsFigure,
} from '../monitor/figures.js';
import { batteryText } from '../records/device.js';
import { dueText, openDueDates } from '../records/due.js';
import { largestOf, lowestOf, totalOf, total } from './totals.js';

const count = (label, number) => total(label, figure(number, 0, ''), number);

function tripsSection({ months }, { units }) {
  if (months.length === 0) return { notes: ['No trips on these dates.'] };
  const distanceM = totalOf(months, 'distanceM');
  const duration = (label, field) =>
    total(label, durationFigure(totalOf(months, field)), totalOf(months, field), { unit: 's' });
  return {
    totals: [
      count('Trips', totalOf(months, 'rides')),
      total('Distance', distanceFigure(distanceM, units), distanceM / UNIT_SYSTEMS[units].longM),
      duration('Duration', 'elapsedSec'),
      duration('Moving time', 'movingSec'),
    ],
  };
}

function batteryTotals(months, units) {
  const isPartial = coverageOf(months).partial > 0;
  const [consumedAh, energyWh] = [totalOf(months, 'consumedAh'), totalOf(months, 'energyWh')];
  const use = { consumedAh: totalOf(months, 'useAh'), distanceM: totalOf(months, 'useM') };
  const [minVolts, deviationPct] = [lowestOf(months, 'minVolts'), largestOf(months, 'maxMidpointDevPct')];
  return [
    total('Charge used', ampHoursFigure(consumedAh, isPartial), consumedAh, { isPartial }),
    total(
      'Energy',
      energyFigure({ energyWh, consumptionPartial: isPartial }),
      energyWh && Math.round(energyWh),
      { isPartial },
    ),
    total(
      'Use per distance',
      consumptionRateFigure(use, units),
      (use.consumedAh * UNIT_SYSTEMS[units].longM) / use.distanceM,
    ),
    total('Lowest voltage', voltsFigure(minVolts), minVolts),
    total('Largest midpoint deviation', midpointFigure(deviationPct), deviationPct),
  ];
}

function batterySection({ device, months, fittedDay, monthsSinceFitted }, { units, toDay, today }) {
  const ageDay = toDay < today ? toDay : today;
  const age = ageFigure(fittedDay, ageDay);
  const fitting = fittedDay ? `Fitted ${dayText(fittedDay)}.` : 'The day it was fitted is not recorded.';
  const opening = {
    summary: device && batteryText(device),
    lines: device ? [fitting] : [],
    totals: fittedDay ? [total(`Age on ${dayText(ageDay)}`, age, Number(age.value))] : [],
  };
  if (!totalOf(months, 'heardRides')) return { ...opening, notes: ['No monitor readings on these dates.'] };
  return {
    ...opening,
    totals: [...opening.totals, ...batteryTotals(months, units)],
    // Unassigned rides may be from several batteries, which have no trend in common.
    trends: device ? trendsOf(monthsSinceFitted ?? months, units) : [],
    notes: [
      monthsSinceFitted && 'The charts begin where this battery was fitted.',
      leftOutText(months, units),
      coverageOf(months).partial > 0 && '“At least” means that some use could not be measured.',
      device && TRENDS_NOTE,
    ].filter(Boolean),
  };
}

function serviceSection({ serviceRecords: all }, { fromDay, toDay, today }) {
  const records = all.filter(({ day }) => day >= fromDay && day <= toDay);
  const cost = totalOf(records, 'cost');
  const due = openDueDates(all, today).map((dueDate) => `${dueText(dueDate)}.`);
  return {
    totals:
      records.length > 0
        ? [count('Records', records.length), total('Total cost', figure(cost, 2, ''), cost)]
        : [],
    lines: due.length > 0 ? due : ['Nothing is recorded as due.'],
    notes: records.length > 0 ? [] : ['No service records on these dates.'],
  };
}

const observationsSection = ({ observationCounts }) => ({
  totals: observationCounts.map(({ category, number }) => count(OBSERVATION_CATEGORIES[category], number)),
  notes: observationCounts.length > 0 ? [] : ['No observations on these dates.'],
});

const SECTIONS = {
  trips: tripsSection,
  battery: batterySection,
  service: serviceSection,
  observations: observationsSection,
};

export const summarySection = (key, records, context) => ({
  title: REPORT_SECTIONS[key],
  summary: null,
  totals: [],
  trends: [],
  lines: [],
  notes: [],
  ...SECTIONS[key](records, context),
});
