import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inRoot, ROOT, runExpo, TO_STDERR } from './commands.js';
import { listFiles } from './files.js';
import { makeInstallable } from './installable.js';
import { installMissingPackages } from './packages.js';

const SHARED_SOURCES = [
  'src',
  'assets',
  'scripts/lib',
  'app.config.js',
  'babel.config.cjs',
  'metro.config.cjs',
  'package.json',
  'package-lock.json',
];

const GENERATED_FOLDERS = ['dist', '.expo'];

function fingerprint(app) {
  const hash = createHash('sha256');
  const sources = [...SHARED_SOURCES, ...app.sources];
  for (const file of sources.flatMap((source) => listFiles(inRoot(source), GENERATED_FOLDERS))) {
    hash.update(`${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Makes an app's web build, unless the one that is there was made from the same sources. */
export function buildApp(app) {
  installMissingPackages();
  const sources = fingerprint(app);
  const stamp = path.join(app.output, '.sources');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;

  console.error(`Building ${app.name}…`);
  runExpo(['export', '--platform', 'web'], { cwd: app.project, env: app.env, stdio: TO_STDERR });
  if (app.isInstallable) makeInstallable(app, sources);
  writeFileSync(stamp, sources);
}
