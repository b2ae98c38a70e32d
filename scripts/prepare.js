// Puts both web builds into the package. Of npm's hooks, only `prepare` runs for a git URL as well as for `npm pack`.
import { realpathSync } from 'node:fs';
import path from 'node:path';
import { APPS } from './lib/apps.js';
import { buildApp } from './lib/build.js';
import { main, ROOT } from './lib/commands.js';
import { applyPatches } from './lib/packages.js';

// It also runs when a clone installs its own packages, which needs the native patches and no build.
function isInstallingOwnPackages({ npm_command: command, npm_config_local_prefix: project = ROOT }) {
  return command !== 'pack' && path.relative(ROOT, realpathSync(project)) === '';
}

await main(() => {
  if (isInstallingOwnPackages(process.env)) return applyPatches();
  for (const app of Object.values(APPS)) buildApp(app);
});
