import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inRoot, ROOT, runExpo, TO_STDERR } from './commands.js';
import { listFiles } from './files.js';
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

function fingerprint(app) {
  const hash = createHash('sha256');
  for (const file of [...SHARED_SOURCES, ...app.sources].flatMap((source) => listFiles(inRoot(source)))) {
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
  writeFileSync(stamp, sources);
}
