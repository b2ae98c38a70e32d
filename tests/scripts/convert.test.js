import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FIXTURE = 'tests/fixtures/export-version-1.jsonl';
const folder = mkdtempSync(join(tmpdir(), 'convert-'));
afterAll(() => rmSync(folder, { recursive: true }));

function convert(...paths) {
  const env = { ...process.env, INIT_CWD: process.cwd() };
  return spawnSync(process.execPath, ['scripts/convert.js', ...paths], { encoding: 'utf8', env });
}

function fileWith(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const placesIn = (gpx) => gpx.match(/<(trkpt|wpt) .*/g);

test('an export file prints as GPX, which converts to the same places again', () => {
  const { stdout, status } = convert(FIXTURE);
  expect(status).toBe(0);
  expect(placesIn(stdout)).toHaveLength(6);
  expect(placesIn(convert(fileWith('again.gpx', stdout)).stdout)).toEqual(placesIn(stdout));
});

test('a file that is damaged near its end prints nothing but its name and the cause', () => {
  const damaged = fileWith('damaged.jsonl', readFileSync(FIXTURE, 'utf8').replace('24.6', 'x'));
  expect(convert(damaged)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: `${damaged} was not converted. Line 10 is damaged: it cannot be read.\n`,
  });
});

test('a missing file, a folder and a missing argument are each explained', () => {
  expect(convert('nowhere.gpx').stderr).toContain('There is no such file');
  expect(convert(folder).stderr).toContain('It is not a file');
  expect(convert()).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage') });
});
