import { MAX_DEVICES_AND_FOLDERS, MAX_HELD_CHARACTERS, MAX_RECORDS } from '../../config/files.js';
import { packRecord, RECORD_SCHEMAS, unpackRecord } from './recordSchemas.js';
import { packRows, ROW_COLUMNS, unpackRows } from './rowColumns.js';
import { LINE_END, peekText, readText, splitLines } from './text.js';
import { entriesFromVersion1, lineFromVersion1 } from './version1.js';
import { checkCount } from './wording.js';

// Every reader gives, and every writer takes, a stream of entries: `{ type, record }` for a single record and
// `{ type, rows }` for a batch of points or samples. Observations and batches belong to the trip before them.
// The format is described in docs/dev/formats.md.

const FORMAT = 'wheelchair-trip-tracker';
const VERSION = 2;

// Room for the closing line and any blank lines that an editor left after it.
const TAIL_BYTES = 4096;

const CUT_OFF = 'It is cut off, or its last line is damaged. Copy or export it again.';

const lineOf = (fields) => `${JSON.stringify(fields)}\n`;

export async function* writeExportFile(entries, exportedAt) {
  yield lineOf({ format: FORMAT, version: VERSION, exportedAt: new Date(exportedAt).toISOString() });
  let trip = null;
  let count = 0;
  for await (const { type, record, rows } of entries) {
    if (type === 'trip') trip = record;
    count += 1;
    yield lineOf(
      rows ? { line: type, rows: packRows(type, rows, trip) } : { line: type, ...packRecord(type, record) },
    );
  }
  yield lineOf({ line: 'end', count });
}

function parseLine(text) {
  try {
    return JSON.parse(text.trim());
  } catch {
    return null;
  }
}

/** Whether a file that begins with this text says it is an export file. */
export const looksLikeExportFile = (opening) => opening.startsWith('{') && opening.includes(`"${FORMAT}"`);

function checkOpeningLine(fields, isOnlyLine) {
  if (!fields && isOnlyLine) throw new Error(CUT_OFF);
  if (fields?.format !== FORMAT || !Number.isInteger(fields.version) || fields.version < 1) {
    throw new Error(
      'Its first line is not that of a trip export file. It may have been edited or reformatted.',
    );
  }
  if (fields.version > VERSION) {
    throw new Error(
      `It was made by a newer version of the app (format ${fields.version}). Update the app first.`,
    );
  }
}

// Looking at both ends first spares the rider a long import that could only fail.
async function checkedOpeningLine(source, opening) {
  const openingLines = opening.split(LINE_END);
  const fields = parseLine(openingLines[0]);
  checkOpeningLine(fields, openingLines.length === 1);
  const tail = await peekText(source, Math.max(0, source.size - TAIL_BYTES), TAIL_BYTES);
  if (parseLine(tail.trimEnd().split(LINE_END).at(-1))?.line !== 'end') throw new Error(CUT_OFF);
  return fields;
}

function entryOf(fields, trip) {
  const type = fields?.line;
  if (typeof type !== 'string') throw new Error('it cannot be read');
  const isBatch = Object.hasOwn(ROW_COLUMNS, type);
  if (!isBatch && !Object.hasOwn(RECORD_SCHEMAS, type)) throw new Error('it is of an unknown kind');
  if (!trip && (isBatch || type === 'observation')) throw new Error('it comes before any trip');
  return isBatch
    ? { type, rows: unpackRows(type, fields.rows, trip) }
    : { type, record: unpackRecord(type, fields) };
}

function entryAt(lineNumber, fields, trip) {
  try {
    return entryOf(fields, trip);
  } catch (error) {
    throw new Error(`Line ${lineNumber} is damaged: ${error.message}.`);
  }
}

// An import holds a trip's ids in memory until it ends, and the whole of each smaller record.
function createLimitCheck() {
  let [records, named, characters] = [0, 0, 0];
  return ({ type, record }, line) => {
    if (!record || type === 'observation') return;
    checkCount(++records, MAX_RECORDS, 'records');
    if (type === 'device' || type === 'folder')
      checkCount(++named, MAX_DEVICES_AND_FOLDERS, 'devices and folders');
    characters += type === 'trip' ? `${record.id}${record.deviceId}${record.folderId}`.length : line.length;
    checkCount(characters, MAX_HELD_CHARACTERS, 'characters in its records');
  };
}

async function* readLines(source, onRead, upgrade = (fields) => fields) {
  const checkLimits = createLimitCheck();
  let [lineNumber, count] = [0, 0];
  let [hasOpened, hasClosed] = [false, false];
  let trip = null;
  for await (const text of splitLines(readText(source, onRead))) {
    lineNumber += 1;
    if (text.trim() === '') continue;
    if (hasClosed)
      throw new Error(`Line ${lineNumber} comes after the closing line. Import each file by itself.`);
    const fields = parseLine(text);
    if (!hasOpened) {
      hasOpened = true;
    } else if (fields?.line === 'end') {
      if (fields.count !== count)
        throw new Error('Lines were lost from it, or added, after it was exported.');
      hasClosed = true;
    } else {
      const entry = entryAt(lineNumber, upgrade(fields), trip);
      if (entry.type === 'trip') trip = entry.record;
      count += 1;
      checkLimits(entry, text);
      yield entry;
    }
  }
  if (!hasClosed) throw new Error(CUT_OFF);
}

/**
 * The file's entries, after one `{ type: 'file', exportedAt }`. It is known to be whole only once they have all
 * been taken without an error.
 */
export async function* readExportFile(source, opening, onRead) {
  const { version, exportedAt } = await checkedOpeningLine(source, opening);
  yield { type: 'file', exportedAt: Date.parse(exportedAt) || null };
  yield* version === 1
    ? entriesFromVersion1(readLines(source, onRead, lineFromVersion1))
    : readLines(source, onRead);
}
