import Papa from 'papaparse';
import { tripDeviceText } from '../records/trip.js';
import { textColumn, valueColumn } from './columns.js';
import { recordSteps, textStep } from './steps.js';
import { conditionColumns, consumptionColumns, rideColumns } from './tripColumns.js';

// Without it, Excel reads accents in the computer's old code page.
const BYTE_ORDER_MARK = '\uFEFF';

// The library's own pattern misses text with a line break in it, and a formula after spaces.
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

// Some programs refuse a file whose rows differ in length.
function linesOf(rows, width) {
  const padded = rows.map((row) => Array.from({ length: width }, (_, i) => row[i] ?? ''));
  return `${Papa.unparse(padded, { escapeFormulae: FORMULA })}\r\n`;
}

function* tableSteps({ columns, records }, width) {
  yield textStep(
    linesOf([columns.map(({ heading, unit }) => (unit ? `${heading} (${unit})` : heading))], width),
  );
  const rowOf = (record) => columns.map(({ value }) => value(record));
  yield* recordSteps(records, (slice) => linesOf(slice.map(rowOf), width));
}

/** One row per trip. Each trip carries its `deviceName` and `folderName`. */
export function* writeTripsCsv(trips, units) {
  const columns = [
    ...rideColumns(units),
    ...consumptionColumns(units),
    textColumn('Device', tripDeviceText),
    textColumn('Folder', (trip) => trip.folderName),
    textColumn('Notes', (trip) => trip.notes),
    ...conditionColumns(),
  ];
  yield textStep(BYTE_ORDER_MARK);
  yield* tableSteps({ columns, records: trips }, columns.length);
}

const TOTAL_COLUMNS = [
  valueColumn('Section', (total) => total.section),
  valueColumn('Total', (total) => total.label),
  valueColumn('Value', (total) => total.exact.number),
  valueColumn('Unit', (total) => total.exact.unit),
  valueColumn('Only partly measured', (total) => (total.exact.isPartial ? 'yes' : null)),
];

/** The report's tables one below another, each under its title. The totals come last, so that they move no row. */
export function* writeReportCsv({ title, fromDay, toDay, sections }) {
  const widths = sections.flatMap(({ tables }) => tables).map(({ columns }) => columns.length);
  const width = widths.reduce((a, b) => Math.max(a, b), TOTAL_COLUMNS.length);
  yield textStep(
    BYTE_ORDER_MARK +
      linesOf(
        [
          ['Device', title],
          ['From', fromDay],
          ['To', toDay],
        ],
        width,
      ),
  );
  for (const section of sections) {
    if (section.summary) yield textStep(linesOf([[], [section.title, section.summary]], width));
    for (const table of section.tables) {
      yield textStep(linesOf([[], [table.title]], width));
      yield* tableSteps(table, width);
    }
  }
  const records = sections.flatMap(({ title: section, totals }) =>
    totals.map((total) => ({ ...total, section })),
  );
  yield textStep(linesOf([[], ['Totals']], width));
  for (const { text } of tableSteps({ columns: TOTAL_COLUMNS, records }, width)) yield textStep(text);
}
