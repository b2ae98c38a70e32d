import { DEVICE_TYPES, SERVICE_CATEGORIES, UNASSIGNED_NAME } from '../../config/devices.js';
import { OBSERVATION_CATEGORIES } from '../../config/recording.js';
import { REPORT_SECTIONS } from '../../config/reports.js';
import { periodText } from '../../utils/dates.js';
import { distanceFigure, durationFigure, figure } from '../../utils/units.js';
import { batterySection } from './batterySection.js';
import { dayColumn, figureColumn, instantColumn, noteColumn, textColumn } from './columns.js';
import { sumOf, total } from './totals.js';
import { rideColumns } from './tripColumns.js';

// Five decimals of a degree are about a metre.
const COORDINATE_DECIMALS = 5;

const CAUTION =
  'From the rider’s own records, made with a support tool that is not a medical device or a safety system. Figures may be inaccurate.';

const countOf = (records) => figure(records.length, 0, '');
const costFigure = (cost) => figure(cost, 2, '');

function tripsSection({ trips }, { units }) {
  const totals = [
    total('Trips', countOf(trips)),
    total('Distance', distanceFigure(sumOf(trips, 'distanceM'), units)),
    total('Duration', durationFigure(sumOf(trips, 'elapsedSec'))),
    total('Moving time', durationFigure(sumOf(trips, 'movingSec'))),
  ];
  const table = {
    columns: [...rideColumns(units), noteColumn('Notes', (trip) => trip.notes)],
    records: trips,
    emptyText: 'No trips on these dates.',
    note: trips.length > 0 ? 'From GPS. Times are local to each trip, and duration leaves out pauses.' : null,
  };
  return { totals: trips.length > 0 ? totals : [], tables: [table] };
}

function serviceSection({ serviceRecords }) {
  const totals = [
    total('Records', countOf(serviceRecords)),
    total('Total cost', costFigure(sumOf(serviceRecords, 'cost'))),
  ];
  const columns = [
    dayColumn('Date', (record) => record.day),
    textColumn('Category', (record) => SERVICE_CATEGORIES[record.category]),
    textColumn('Provider', (record) => record.provider),
    dayColumn('Next due', (record) => record.nextDueDay),
    figureColumn('Cost', '', (record) => costFigure(record.cost)),
    noteColumn('Note', (record) => record.note),
  ];
  return {
    totals: serviceRecords.length > 0 ? totals : [],
    tables: [{ columns, records: serviceRecords, emptyText: 'No service records on these dates.' }],
  };
}

function observationsSection({ observations }, { hasCoordinates }) {
  const coordinate = (heading, field) =>
    figureColumn(heading, '', (observation) => figure(observation[field], COORDINATE_DECIMALS, ''));
  const columns = [
    instantColumn('Noted', 't'),
    textColumn('Category', (observation) => OBSERVATION_CATEGORIES[observation.category]),
    ...(hasCoordinates ? [coordinate('Latitude', 'lat'), coordinate('Longitude', 'lon')] : []),
    noteColumn('Text', (observation) => observation.text),
  ];
  return {
    totals: [],
    tables: [{ columns, records: observations, emptyText: 'No observations on these dates.' }],
  };
}

const SECTION_BUILDERS = {
  trips: tripsSection,
  battery: batterySection,
  service: serviceSection,
  observations: observationsSection,
};

export const subtitleText = (report) => [report.deviceType, periodText(report)].filter(Boolean).join(' · ');

/**
 * What the preview, the PDF and the CSV all draw from. Its tables hold records and columns rather than text,
 * so a screen formats only the rows that it shows.
 */
export function buildReport(definition, records, { units, today }) {
  const { device } = records;
  const { fromDay, toDay, hasCoordinates } = definition;
  return {
    title: device?.name ?? UNASSIGNED_NAME,
    deviceType: device && DEVICE_TYPES[device.type],
    fromDay,
    toDay,
    madeDay: today,
    caution: CAUTION,
    sections: definition.sections.map((key) => ({
      title: REPORT_SECTIONS[key],
      ...SECTION_BUILDERS[key](records, { units, hasCoordinates }),
    })),
  };
}
