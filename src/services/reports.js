import { FILE_TYPES } from '../config/files';
import { REPORT_ROWS_PER_STEP } from '../config/reports';
import { fileNameOf } from '../logic/files/wording';
import { writeReportCsv } from '../logic/reports/csv';
import { reportAsRow, reportFromRow, showsCoordinates } from '../logic/reports/definition';
import { writeReportHtml } from '../logic/reports/html';
import { buildReport } from '../logic/reports/report';
import { countRows } from '../logic/reports/steps';
import { dayAt } from '../utils/dates';
import { read, write } from './database/database';
import { deleteRow, insertRow } from './database/rows';
import { clearOutbox } from './files/outbox';
import { sharePdf, shareText } from './files/share';
import { newId } from './ids';
import { getPrefs } from './prefs';
import { RIDES_ON_DAYS, findFittedDay, sumRidesByMonth } from './rideSums';
import { explainingFailure, pacedText } from './transfer/task';

/** Saved reports, newest first, each with its `deviceName`. */
export async function listReports() {
  const rows = await read((db) =>
    db.getAllAsync(
      `SELECT reports.*, name AS deviceName FROM reports LEFT JOIN devices ON devices.id = deviceId
       ORDER BY reports.createdAt DESC, reports.rowid DESC`,
    ),
  );
  return rows.map(reportFromRow);
}

async function savedIdOf(db, definition) {
  const { deviceId, fromDay, toDay, sections, hasCoordinates, hasRideTables } = reportAsRow(definition);
  const saved = await db.getFirstAsync(
    `SELECT id FROM reports WHERE deviceId IS ? AND fromDay = ? AND toDay = ? AND sections = ?
       AND hasCoordinates = ? AND hasRideTables = ?`,
    [deviceId, fromDay, toDay, sections, hasCoordinates, hasRideTables],
  );
  return saved?.id ?? null;
}

/** The id of the saved report that asks for just the same, or null. */
export const findSavedReport = (definition) => read((db) => savedIdOf(db, definition));

/** Saves what the report asks for, not its figures. Saving it again adds nothing. */
export const saveReport = (definition) =>
  write(async (db) => {
    if (await savedIdOf(db, definition)) return;
    await insertRow(db, 'reports', { ...reportAsRow(definition), id: newId(), createdAt: Date.now() });
  });

export async function deleteReport(id) {
  await write((db) => deleteRow(db, 'reports', id));
  clearOutbox();
}

const needs = (sections, ...keys) => keys.some((key) => sections.includes(key));

const OBSERVATIONS = `trips JOIN observations ON tripId = trips.id WHERE ${RIDES_ON_DAYS} AND NOT isLeftOut`;

/** What the first page draws on. Nothing is read for a section that was not chosen. */
export function readReportSummary({ deviceId, fromDay, toDay, sections }) {
  return read(async (db) => {
    const device = await db.getFirstAsync('SELECT * FROM devices WHERE id = ?', [deviceId]);
    if (deviceId !== null && !device) throw new Error('This report’s device has been deleted.');
    const fittedDay = needs(sections, 'battery') ? await findFittedDay(db, deviceId, toDay) : null;
    const select = (key, sql, values) => (needs(sections, key) ? db.getAllAsync(sql, values) : []);
    return {
      device,
      fittedDay,
      months: needs(sections, 'trips', 'battery') ? await sumRidesByMonth(db, deviceId, fromDay, toDay) : [],
      monthsSinceFitted: fittedDay > fromDay ? await sumRidesByMonth(db, deviceId, fittedDay, toDay) : null,
      // What is due may have been set long before the report's dates.
      serviceRecords: await select('service', 'SELECT * FROM serviceRecords WHERE deviceId = ?', [deviceId]),
      observationCounts: await select(
        'observations',
        `SELECT category, count(*) AS number FROM ${OBSERVATIONS} GROUP BY category ORDER BY number DESC`,
        [deviceId, fromDay, toDay],
      ),
    };
  });
}

const RIDE_FIELDS = `title, notes, day, startedAt, utcOffsetMin, distanceM, elapsedSec, movingSec, maxSpeedMps,
  ascentM, descentM, maxGradePct, consumedAh, energyWh, consumptionPartial, minVolts, maxMidpointDevPct,
  startSocPct, endSocPct, heardShare, loadMidpointDevPct, sagMohm`;

/** The rows of the tables, read a few at a time so that the screen can draw. `trips` is null unless asked for. */
export async function readReportRows({ deviceId, fromDay, toDay, sections, hasRideTables }) {
  async function select(keys, sql) {
    const rows = [];
    for (let hasMore = needs(sections, ...keys); hasMore;) {
      const values = [deviceId, fromDay, toDay, REPORT_ROWS_PER_STEP, rows.length];
      const page = await read((db) => db.getAllAsync(`${sql} LIMIT ? OFFSET ?`, values));
      page.forEach((row) => rows.push(row));
      hasMore = page.length === REPORT_ROWS_PER_STEP;
    }
    return rows;
  }
  const history = (table) =>
    `SELECT * FROM ${table} WHERE deviceId = ? AND day BETWEEN ? AND ? ORDER BY day, createdAt, id`;
  const rides = `SELECT ${RIDE_FIELDS} FROM trips WHERE ${RIDES_ON_DAYS} ORDER BY day, startedAt, serial`;
  return {
    trips: hasRideTables ? await select(['trips', 'battery'], rides) : null,
    batteryEvents: await select(['battery'], history('batteryEvents')),
    serviceRecords: await select(['service'], history('serviceRecords')),
    observations: await select(
      ['observations'],
      `SELECT t, lat, lon, category, text, utcOffsetMin FROM ${OBSERVATIONS}
       ORDER BY day, startedAt, serial, t, observations.id`,
    ),
  };
}

async function share(format, definition, task) {
  const { units } = await getPrefs();
  const summary = await readReportSummary(definition);
  // Rows are what a spreadsheet is for.
  const rows = await readReportRows({
    ...definition,
    hasRideTables: definition.hasRideTables || format === 'csv',
  });
  const report = buildReport(definition, { summary, rows }, { units, today: dayAt(Date.now()) });
  // Before the device's name, which is cut if it is long.
  const kind = showsCoordinates(definition) ? 'report with coordinates' : 'report';
  const name = fileNameOf(kind, report.fromDay, 'to', report.toDay, report.title);
  const textOf = (steps) => pacedText(steps, countRows(report), task);
  if (format === 'csv') return shareText(name, FILE_TYPES.csv, textOf(writeReportCsv(report)));
  let html = '';
  for await (const text of textOf(writeReportHtml(report))) html += text;
  return sharePdf(name, html);
}

/** Shares a report as 'pdf' or 'csv', in the rider's units. */
export const exportReport = (format, definition, task = {}) =>
  explainingFailure(share(format, definition, task));
