import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const ROOT = `${__dirname}/../..`;
const read = (file) => readFileSync(`${ROOT}/${file}`, 'utf8');

const PATCHES = readdirSync(`${ROOT}/patches`).map((file) => [...file.match(/^(.+)\+(.+)\.patch$/)]);

/** Each hunk as `[file, the lines that it leaves there]`. */
const hunksOf = (patch) =>
  patch
    .split(/^diff --git /m)
    .slice(1)
    .flatMap((diff) => {
      const [header, ...hunks] = diff.split(/^@@ .*\n/m);
      const file = header.match(/^\+\+\+ b\/(.+)$/m)[1];
      return hunks.map((hunk) => [file, hunk.replace(/^-.*\n/gm, '').replace(/^[+ ]/gm, '')]);
    });

describe.each(PATCHES)('%s', (file, name, version) => {
  test('is applied', () => {
    const hunks = hunksOf(read(`patches/${file}`));
    expect(hunks).not.toEqual([]);
    for (const [source, lines] of hunks) expect(read(source)).toContain(lines);
  });

  test('is for the pinned version', () => {
    expect(JSON.parse(read('package.json')).dependencies[name]).toBe(version);
    expect(JSON.parse(read(`node_modules/${name}/package.json`)).version).toBe(version);
  });

  test('is explained', () => {
    expect(read('docs/dev/patches.md')).toContain(`## ${name}\n`);
  });
});

test("Android compiles Expo's patched modules, and not their prebuilt copies", () => {
  const args = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'];
  const { configuration, modules } = JSON.parse(spawnSync(process.execPath, args, { cwd: ROOT }).stdout);
  const patchedProjects = modules
    .filter(({ packageName }) => PATCHES.some(([, name]) => name === packageName))
    .flatMap(({ projects }) => projects.map(({ name }) => name));
  expect(configuration.buildFromSource).toEqual(patchedProjects);
});
