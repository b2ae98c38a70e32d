// Makes an app's web build: `node scripts/build.js [phone|desktop]`.
import { findApp } from './lib/apps.js';
import { buildApp } from './lib/build.js';
import { main } from './lib/commands.js';

await main(() => buildApp(findApp(process.argv[2])));
