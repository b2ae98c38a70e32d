import { readFileSync } from 'node:fs';
import { MAX_EXPORT_BYTES, MAX_LINE_LENGTH, READ_CHUNK_BYTES } from '../../../src/config/files';
import { readFile } from '../../../src/logic/files/readFile';
import { splitLines } from '../../../src/logic/files/text';
import { fileNameOf } from '../../../src/logic/files/wording';
import { buildExportFile } from '../../support/library';
import { entriesIn, pointsOf, recordsOf, sourceOf } from '../../support/sources';

const FILE = readFileSync('tests/fixtures/export-version-1.jsonl', 'utf8');
const LINES = FILE.trimEnd().split('\n');
const withLines = (lines) => lines.join('\n');

test('format version 1 reads as it always has', async () => {
  const entries = await entriesIn(FILE);
  expect(recordsOf(entries, 'device')).toMatchObject([{ name: 'Städtchen 6', isActive: 1, capacityAh: 50 }]);
  expect(recordsOf(entries, 'trip')).toMatchObject([
    { title: 'Shop & <park>', startedAt: Date.UTC(2026, 5, 30, 23, 30), utcOffsetMin: 60, consumedAh: 0.1 },
  ]);
  expect(pointsOf(entries)[1]).toEqual({
    t: Date.UTC(2026, 5, 30, 23, 30, 10),
    lat: 51.4781,
    lon: 4e-7,
    altM: 20.3,
    accuracyM: 5,
    speedMps: 1.11,
    gradePct: 2.7,
    segment: 0,
    levelM: null,
    heightSource: null,
    heightErrorM: null,
  });
});

test.each([
  ['a byte-order mark', `\uFEFF${FILE}`],
  ['two bytes to a character', Buffer.from(`\uFEFF${FILE}`, 'utf16le')],
  ['Windows line ends', FILE.replaceAll('\n', '\r\n')],
  ['old Mac line ends', FILE.replaceAll('\n', '\r')],
  ['blank lines', `\n\n${FILE.replaceAll('\n', '\n \n')}\n\n`],
  [
    'times with a space and a bare offset',
    FILE.replace('2026-06-30T23:30:00.000Z', '2026-07-01 00:30:00+0100'),
  ],
  ['no final line end', FILE.trimEnd()],
])('%s change nothing', async (_, text) => {
  expect(await entriesIn(text)).toEqual(await entriesIn(FILE));
});

test('a character that straddles two reads survives', async () => {
  const [first, ...rest] = LINES;
  const before = Buffer.byteLength(FILE.slice(0, FILE.indexOf('ä')));
  const padded = withLines([first + ' '.repeat(READ_CHUNK_BYTES - 1 - before), ...rest]);
  expect(recordsOf(await entriesIn(padded), 'device')[0].name).toBe('Städtchen 6');
});

test('a Windows line end that straddles two reads is one line end', async () => {
  const lines = [];
  for await (const line of splitLines(['a\r', '\nb'])) lines.push(line);
  expect(lines).toEqual(['a', 'b']);
});

test('a file cut off anywhere is refused', async () => {
  for (let length = 1; length < FILE.trimEnd().length; length += 1) {
    const cause = length < LINES[0].indexOf(',') ? /not a trip export/ : /cut off/;
    await expect(entriesIn(FILE.slice(0, length))).rejects.toThrow(cause);
  }
});

test.each([
  [
    'has a day that reads two ways',
    FILE.replace('2026-06-02', '02/06/2026'),
    'day cannot be "02/06/2026" (it must look like 2026-06-30)',
  ],
  ['lacks a field', FILE.replace('"title":', '"name":'), 'Line 7 is damaged: title is missing'],
  ['is empty', ' \n', 'It is empty'],
  ['is some other JSON', '{"type":"FeatureCollection"}', 'not a trip export file'],
  ['is not text', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff]), 'not a trip export file'],
  ['is not UTF-8', Buffer.from(FILE, 'latin1'), 'not saved as UTF-8'],
  ['is newer', FILE.replace('"version":1', '"version":3'), 'newer version of the app (format 3)'],
  ['has lost a line', withLines(LINES.toSpliced(8, 1)), 'Lines were lost'],
  ['is two files in one', FILE + FILE, 'Line 12 comes after the closing line'],
  ['has a broken line', FILE.replace('"Passed"', 'Passed'), 'Line 3 is damaged: it cannot be read'],
  ['has an impossible day', FILE.replace('"2026-06-02"', '"2026-02-30"'), 'Line 4 is damaged: day'],
  [
    'has an impossible place',
    FILE.replace('[0,51.478,', '[0,151.478,'),
    'Line 9 is damaged: lat cannot be 151.478',
  ],
  ['has text for a number', FILE.replace('24.6', '"24.6"'), 'Line 10 is damaged: volts cannot be "24.6"'],
  ['has a time beyond the calendar', FILE.replace('[10000,51', '[1e15,51'), 'Line 9 is damaged: t cannot be'],
  [
    'has a line of an unknown kind',
    FILE.replace('"folder",', '"constructor",'),
    'Line 5 is damaged: it is of an unknown kind',
  ],
  ['has points before a trip', withLines(LINES.toSpliced(1, 0, LINES[8])), 'before any trip'],
  ['has an endless line', withLines(LINES.toSpliced(1, 0, 'x'.repeat(2 * MAX_LINE_LENGTH))), 'far longer'],
])('a file that %s is refused with its cause', async (_, content, cause) => {
  await expect(entriesIn(content)).rejects.toThrow(cause);
});

test('a long file that is cut off or too large is refused after a look at its ends', async () => {
  const long = await buildExportFile({ trips: [{ distanceM: 30_000, everySec: 1 }] });
  const source = sourceOf(long.slice(0, -100));
  const readBytes = jest.spyOn(source, 'readBytes');
  await expect(readFile(source).next()).rejects.toThrow('cut off');
  expect(readBytes).toHaveBeenCalledTimes(3);
  await expect(readFile({ ...source, size: MAX_EXPORT_BYTES + 1 }).next()).rejects.toThrow(
    'limit for an export file is 4,000 MB',
  );
});

test('a file name keeps letters and drops what a file system would mind', () => {
  expect(fileNameOf('2026-06-30', '../Café: "A/B" 100%?')).toBe('2026-06-30-Café-A-B-100');
  expect(Buffer.byteLength(fileNameOf('公'.repeat(200)))).toBeLessThan(240);
});
