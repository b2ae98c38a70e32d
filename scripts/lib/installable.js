import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inRoot } from './commands.js';
import { listFiles } from './files.js';

const ICON_SIZES_PX = [192, 512];
const NEAR_BLACK = '#0A0A0F';

function addManifest({ name, output }) {
  const icons = ICON_SIZES_PX.map((sizePx) => {
    const src = `desktop-${sizePx}.png`;
    copyFileSync(inRoot('assets/icons', src), path.join(output, src));
    return { src, sizes: `${sizePx}x${sizePx}`, type: 'image/png' };
  });
  const manifest = {
    name,
    short_name: 'Trip Tracker',
    start_url: '/',
    display: 'standalone',
    background_color: NEAR_BLACK,
    theme_color: NEAR_BLACK,
    icons,
  };
  writeFileSync(path.join(output, 'app.webmanifest'), JSON.stringify(manifest));

  const page = path.join(output, 'index.html');
  const link = '<link rel="manifest" href="/app.webmanifest" />';
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${link}</head>`));
}

function addServiceWorker({ project, output }, version) {
  const files = listFiles(output).map((file) => `/${path.relative(output, file).replaceAll(path.sep, '/')}`);
  const worker = readFileSync(path.join(project, 'serviceWorker.js'), 'utf8');
  const build = `const BUILD = ${JSON.stringify({ version, files })};`;
  writeFileSync(path.join(output, 'service-worker.js'), `${build}\n${worker}`);
}

/** Adds what a browser needs to install a finished build and to run it with no server. */
export function makeInstallable(app, version) {
  addManifest(app);
  addServiceWorker(app, version);
}
