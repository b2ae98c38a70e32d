// Other apps' files and the GPX schema are not ours to ship. Set GPX_SAMPLES to a folder of them: see docs/dev/formats.md.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { validateXML } from 'xmllint-wasm';
import { entriesIn, pointsOf, recordsOf } from '../support/sources';

const folder = process.env.GPX_SAMPLES;
const testWithSamples = folder ? test : test.skip;
const sample = (name) => readFileSync(resolve(folder, name), 'utf8');
const samples = () => JSON.parse(sample('expected.json')).files;

const IMPOSSIBLE_POINT = /<trkpt lat="\d{3}/g;

testWithSamples('other apps’ files keep every valid point, and their length', async () => {
  for (const { file, points, pointsWithTime, haversineM } of samples().filter(({ points }) => points > 0)) {
    const entries = await entriesIn(sample(file));
    const impossible = sample(file).match(IMPOSSIBLE_POINT)?.length ?? 0;
    const kept = pointsOf(entries);
    const timed = kept.filter(({ t }) => t !== null);
    expect([file, kept.length, timed.length]).toEqual([
      file,
      points - impossible,
      pointsWithTime - impossible,
    ]);
    const lengthM = recordsOf(entries, 'trip').reduce((sum, { distanceM }) => sum + distanceM, 0);
    if (haversineM !== null) expect(Math.abs(lengthM - haversineM)).toBeLessThanOrEqual(0.003 * haversineM);
  }
});

testWithSamples('what the app writes passes the GPX 1.1 schema', async () => {
  const routes = samples()
    .filter(({ points }) => points > 0)
    .map(({ file }) => resolve(folder, file));
  const xml = [resolve('tests/fixtures/export-version-1.jsonl'), ...routes].map((path, i) => ({
    fileName: `${i}.gpx`,
    contents: execFileSync(process.execPath, ['scripts/convert.js', path], {
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  }));
  expect(await validateXML({ xml, schema: sample('gpx.xsd') })).toMatchObject({ valid: true, errors: [] });
});
