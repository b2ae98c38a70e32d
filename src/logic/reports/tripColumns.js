import { distanceFigure, gradeFigure, heightFigure, speedFigure, UNIT_SYSTEMS } from '../../utils/units.js';
import {
  ampHoursFigure,
  consumptionRateFigure,
  energyFigure,
  midpointFigure,
  sagFigure,
  SAG_LABEL,
  sagVolts,
  voltsFigure,
} from '../monitor/figures.js';
import { averageSpeedMps, tripTitle } from '../records/trip.js';
import {
  durationColumn,
  figureColumn,
  instantColumn,
  numberIn,
  rounded,
  textColumn,
  valueColumn,
} from './columns.js';
import { forSpreadsheet } from './totals.js';

const dayAndStart = [valueColumn('Date', (trip) => trip.day), instantColumn('Started', 'startedAt')];

const distanceColumn = (units) =>
  figureColumn(
    'Distance',
    UNIT_SYSTEMS[units].long,
    (trip) => distanceFigure(trip.distanceM, units),
    (trip) => forSpreadsheet(trip.distanceM / UNIT_SYSTEMS[units].longM),
  );

export function rideColumns(units) {
  const { short, speed } = UNIT_SYSTEMS[units];
  const forSpreadsheets = ({ text, ...column }) => column;
  return [
    ...dayAndStart,
    textColumn('Title', tripTitle),
    distanceColumn(units),
    durationColumn('Duration', 'elapsedSec'),
    forSpreadsheets(durationColumn('Moving time', 'movingSec')),
    figureColumn('Average speed', speed, (trip) => speedFigure(averageSpeedMps(trip), units)),
    figureColumn('Max speed', speed, (trip) => speedFigure(trip.maxSpeedMps, units)),
    figureColumn('Ascent', short, (trip) => heightFigure(trip.ascentM, units)),
    forSpreadsheets(figureColumn('Descent', short, (trip) => heightFigure(trip.descentM, units))),
    figureColumn('Max grade', '%', (trip) => gradeFigure(trip.maxGradePct)),
  ];
}

function partialText({ consumedAh, energyWh, consumptionPartial }) {
  if (consumedAh === null && energyWh === null) return null;
  return consumptionPartial ? 'yes' : 'no';
}

export function consumptionColumns(units) {
  const rateOf = (trip) => consumptionRateFigure(trip, units);
  const wholeRate = (trip) => numberIn(rateOf({ ...trip, consumptionPartial: false }));
  return [
    figureColumn(
      'Charge used',
      'Ah',
      (trip) => ampHoursFigure(trip.consumedAh, trip.consumptionPartial),
      (trip) => forSpreadsheet(trip.consumedAh),
    ),
    figureColumn('Energy', 'Wh', energyFigure, (trip) => rounded(trip.energyWh, 1)),
    figureColumn('Use per distance', `Ah/${UNIT_SYSTEMS[units].long}`, rateOf, wholeRate),
    valueColumn('Only partly measured', partialText),
    figureColumn(
      'Lowest voltage',
      'V',
      (trip) => voltsFigure(trip.minVolts),
      (trip) => rounded(trip.minVolts, 2),
    ),
    figureColumn(
      'Largest midpoint deviation',
      '%',
      (trip) => midpointFigure(trip.maxMidpointDevPct),
      (trip) => rounded(trip.maxMidpointDevPct, 1),
    ),
  ];
}

/** These came after the first release, so they stand to the right of its columns. */
export const conditionColumns = () => [
  figureColumn(
    SAG_LABEL,
    'V',
    (trip) => sagFigure(trip.sagMohm),
    (trip) => forSpreadsheet(sagVolts(trip.sagMohm)),
  ),
  valueColumn('Midpoint deviation under load (%)', (trip) => trip.loadMidpointDevPct),
  valueColumn('Charge at start (%)', (trip) => trip.startSocPct),
  valueColumn('Charge at end (%)', (trip) => trip.endSocPct),
  valueColumn('Riding heard (%)', (trip) =>
    trip.heardShare == null ? null : Math.round(100 * trip.heardShare),
  ),
];

/** No titles, notes or speeds: those belong to the Trips section, which the rider may have left out. */
export const batteryUseColumns = (units) => [
  ...dayAndStart,
  distanceColumn(units),
  ...consumptionColumns(units),
  ...conditionColumns(),
];
