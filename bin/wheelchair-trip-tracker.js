#!/usr/bin/env node
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { APPS, findApp } from '../scripts/lib/apps.js';
import { main, readJson } from '../scripts/lib/commands.js';
import { launchApp } from '../scripts/lib/launch.js';

const USAGE = `Usage: wheelchair-trip-tracker [desktop]

  (nothing)  Open the phone app in a browser, on port ${APPS.phone.port}
  desktop    Open the desktop app, on port ${APPS.desktop.port}

Set PORT to use another port, and BROWSER=none to open no window.`;

await main(async () => {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(readJson('package.json').version);
  if (positionals.length > 1) throw new Error(USAGE);

  const app = findApp(positionals[0]);
  if (!existsSync(path.join(app.output, 'index.html'))) {
    throw new Error(
      'This copy has not been built. Install it again without --ignore-scripts, or use "npm start" in a clone.',
    );
  }
  await launchApp(app);
});
