import { spawn } from 'node:child_process';
import open from 'open';
import { findChromium } from './findBrowser.js';
import { readPort, serveFolder } from './server.js';

const reportNoBrowser = () => console.error('No browser could be opened. Open the address above yourself.');

function openOwnWindow(chromium, url) {
  // Chromium will not start as root with its sandbox on.
  const flags = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  // Detached, so that Ctrl+C here does not close a browser that the rider has other windows in.
  const browser = spawn(chromium, [`--app=${url}`, '--no-first-run', ...flags], {
    detached: true,
    stdio: 'ignore',
  });
  browser.on('error', reportNoBrowser).on('exit', (code) => code && reportNoBrowser());
}

export async function launchApp(app) {
  const wantsBrowser = process.env.BROWSER?.trim().toLowerCase() !== 'none';
  const chromium = wantsBrowser && app.isInstallable && findChromium();
  const { url } = await serveFolder(app.output, readPort(process.env.PORT, app.port));
  console.log(`${app.name} is running at ${url}\nPress Ctrl+C to stop it.`);

  if (chromium) openOwnWindow(chromium, url);
  else if (wantsBrowser) await open(url).catch(reportNoBrowser);
}
