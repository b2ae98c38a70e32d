// Installs, builds, serves and opens an app: `node scripts/start.js [phone|desktop]`.
import { findApp } from './lib/apps.js';
import { buildApp } from './lib/build.js';
import { main } from './lib/commands.js';

await main(async () => {
  const app = findApp(process.argv[2]);
  buildApp(app);
  // The launcher's packages may only just have been installed.
  const { launchApp } = await import('./lib/launch.js');
  await launchApp(app);
});
