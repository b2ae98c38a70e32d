// Runs the browser tests, passing its arguments on to Playwright.
import { APPS } from './lib/apps.js';
import { buildApp } from './lib/build.js';
import { main, runTool } from './lib/commands.js';
import { installMissingBrowser } from './lib/testBrowser.js';

await main(() => {
  for (const app of Object.values(APPS)) buildApp(app);
  installMissingBrowser();
  runTool('playwright', ['test', ...process.argv.slice(2)]);
});
