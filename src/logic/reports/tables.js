// The tables that follow the first page. They hold records and columns rather than text, so a screen formats
// only the rows that it shows.
import { BATTERY_EVENT_KINDS, SERVICE_CATEGORIES } from '../../config/devices.js';
import { OBSERVATION_CATEGORIES } from '../../config/recording.js';
import { figure } from '../../utils/units.js';
import { hasBatteryFigures } from '../records/trip.js';
import { dayColumn, figureColumn, instantColumn, noteColumn, textColumn } from './columns.js';
import { batteryUseColumns, rideColumns } from './tripColumns.js';

// Five decimals of a degree are about a metre.
const COORDINATE_DECIMALS = 5;

const RIDES_NOTE = 'From GPS. Times are local to each trip, and duration leaves out pauses.';
const USE_NOTE =
  'From the shunt monitor. Lowest voltage is given only where at least half of the riding was heard. Midpoint deviation is calculated from the midpoint voltage.';

const EVENT_COLUMNS = [
  dayColumn('Date', (event) => event.day),
  textColumn('Event', (event) => BATTERY_EVENT_KINDS[event.kind]),
  figureColumn('Resting voltage', 'V', (event) => figure(event.restingVoltage, 2, 'V')),
  noteColumn('Note', (event) => event.note),
];

const SERVICE_COLUMNS = [
  dayColumn('Date', (record) => record.day),
  textColumn('Category', (record) => SERVICE_CATEGORIES[record.category]),
  textColumn('Provider', (record) => record.provider),
  dayColumn('Next due', (record) => record.nextDueDay),
  figureColumn('Cost', '', (record) => figure(record.cost, 2, '')),
  noteColumn('Note', (record) => record.note),
];

function observationColumns(hasCoordinates) {
  const coordinate = (heading, field) =>
    figureColumn(heading, '', (observation) => figure(observation[field], COORDINATE_DECIMALS, ''));
  return [
    instantColumn('Noted', 't'),
    textColumn('Category', (observation) => OBSERVATION_CATEGORIES[observation.category]),
    ...(hasCoordinates ? [coordinate('Latitude', 'lat'), coordinate('Longitude', 'lon')] : []),
    noteColumn('Text', (observation) => observation.text),
  ];
}

const TABLES = {
  trips: ({ trips }, { units }) => [
    trips && {
      title: 'Trips',
      columns: [...rideColumns(units), noteColumn('Notes', (trip) => trip.notes)],
      records: trips,
      note: RIDES_NOTE,
    },
  ],
  battery: ({ trips, batteryEvents }, { units, deviceId }) => [
    deviceId !== null && { title: 'Battery events', columns: EVENT_COLUMNS, records: batteryEvents },
    trips && {
      title: 'Battery use per ride',
      columns: batteryUseColumns(units),
      records: trips.filter(hasBatteryFigures),
      note: USE_NOTE,
    },
  ],
  service: ({ serviceRecords }) => [{ title: 'Service', columns: SERVICE_COLUMNS, records: serviceRecords }],
  observations: ({ observations }, { hasCoordinates }) => [
    { title: 'Observations', columns: observationColumns(hasCoordinates), records: observations },
  ],
};

/** Each is `{ title, columns, records, note }`. Without `trips` in the rows there are no ride-by-ride tables. */
export const sectionTables = (key, rows, context) => TABLES[key](rows, context).filter(Boolean);
