import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

const LOCK_MODULE = pathToFileURL(require.resolve('../../scripts/lib/lock.js'));
const TAKE_A_TURN = `
  appendFileSync('log', '(');
  for (const until = Date.now() + 100; Date.now() < until; );
  appendFileSync('log', ')');`;
let folder;

function runLocked(work) {
  const script = `
    import { appendFileSync } from 'node:fs';
    import { withLock } from '${LOCK_MODULE}';
    withLock('lock', () => { ${work} });`;
  return promisify(execFile)(process.execPath, ['--input-type=module', '-e', script], { cwd: folder });
}

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'lock-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

test('processes take turns, even at a lock that a dead one left behind', async () => {
  await runLocked('process.exit()');
  expect(readdirSync(folder)).toEqual(['lock']);

  await Promise.all(Array.from({ length: 4 }, () => runLocked(TAKE_A_TURN)));
  expect(readFileSync(path.join(folder, 'log'), 'utf8')).toBe('()()()()');
  expect(readdirSync(folder)).toEqual(['log']);
});

test('work that fails frees the lock', async () => {
  await expect(runLocked('throw new Error("no network")')).rejects.toThrow('no network');
  expect(readdirSync(folder)).toEqual([]);
});
