import { FILE_TYPES } from '../config/files';
import { fileNameOf } from '../logic/files/wording';
import { writeReportCsv } from '../logic/reports/csv';
import { reportAsRow, reportFromRow } from '../logic/reports/definition';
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
import { explainingFailure, pacedText } from './transfer/task';

const IN_RANGE = 'deviceId IS ? AND day BETWEEN ? AND ?';
const TRIPS_IN_RANGE = `${IN_RANGE} AND state = 'saved' AND NOT isDemo`;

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
  const { deviceId, fromDay, toDay, sections, hasCoordinates } = reportAsRow(definition);
  const saved = await db.getFirstAsync(
    'SELECT id FROM reports WHERE deviceId IS ? AND fromDay = ? AND toDay = ? AND sections = ? AND hasCoordinates = ?',
    [deviceId, fromDay, toDay, sections, hasCoordinates],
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

/** The records that a report draws on. Those of a section that was not chosen are not even read. */
export function readReportRecords({ deviceId, fromDay, toDay, sections }) {
  return read(async (db) => {
    const device = await db.getFirstAsync('SELECT * FROM devices WHERE id = ?', [deviceId]);
    if (deviceId !== null && !device) throw new Error('This report’s device has been deleted.');
    const select = (neededBy, sql) =>
      neededBy.some((section) => sections.includes(section))
        ? db.getAllAsync(sql, [deviceId, fromDay, toDay])
        : [];
    const history = (table) => `SELECT * FROM ${table} WHERE ${IN_RANGE} ORDER BY day, createdAt`;
    return {
      device,
      trips: await select(
        ['trips', 'battery'],
        `SELECT * FROM trips WHERE ${TRIPS_IN_RANGE} ORDER BY day, startedAt`,
      ),
      batteryEvents: await select(['battery'], history('batteryEvents')),
      serviceRecords: await select(['service'], history('serviceRecords')),
      observations: await select(
        ['observations'],
        `SELECT observations.*, utcOffsetMin FROM trips JOIN observations ON tripId = trips.id
         WHERE ${TRIPS_IN_RANGE} ORDER BY day, startedAt, t`,
      ),
    };
  });
}

async function share(format, definition, task) {
  const { units } = await getPrefs();
  const report = buildReport(definition, await readReportRecords(definition), {
    units,
    today: dayAt(Date.now()),
  });
  const name = fileNameOf('report', report.fromDay, 'to', report.toDay, report.title);
  const textOf = (steps) => pacedText(steps, countRows(report), task);
  if (format === 'csv') return shareText(name, FILE_TYPES.csv, textOf(writeReportCsv(report)));
  let html = '';
  for await (const text of textOf(writeReportHtml(report))) html += text;
  return sharePdf(name, html);
}

/** Shares a report as 'pdf' or 'csv', in the rider's units. */
export const exportReport = (format, definition, task = {}) =>
  explainingFailure(share(format, definition, task));
