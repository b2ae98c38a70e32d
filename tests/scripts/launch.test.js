import { spawn } from 'node:child_process';
import open from 'open';
import { findChromium } from '../../scripts/lib/findBrowser.js';
import { launchApp } from '../../scripts/lib/launch.js';

jest.mock('open', () => jest.fn(async () => {}));
jest.mock('node:child_process', () => ({ spawn: jest.fn(() => new (require('node:events'))()) }));
jest.mock('../../scripts/lib/findBrowser.js');
jest.mock('../../scripts/lib/server.js', () => ({
  ...jest.requireActual('../../scripts/lib/server.js'),
  serveFolder: async (folder, port) => ({ url: `http://127.0.0.1:${port}/` }),
}));

const PHONE = { port: 8790 };
const DESKTOP = { port: 8791, isInstallable: true };

async function whatOpens(app, { env = {}, chromium }) {
  jest.clearAllMocks();
  jest.spyOn(console, 'log').mockImplementation();
  jest.replaceProperty(process, 'env', env);
  findChromium.mockReturnValue(chromium);
  await launchApp(app);
  return [...spawn.mock.calls.map(([program, [flag]]) => `${program} ${flag}`), ...open.mock.calls.flat()];
}

test('the desktop app opens in its own window where there is a Chromium, on the port that is set', async () => {
  const opened = await whatOpens(DESKTOP, { chromium: 'chrome', env: { PORT: '9000' } });
  expect(opened).toEqual(['chrome --app=http://127.0.0.1:9000/']);
});

test('it opens in the default browser where there is none', async () => {
  expect(await whatOpens(DESKTOP, {})).toEqual(['http://127.0.0.1:8791/']);
});

test('the phone app opens in the default browser', async () => {
  expect(await whatOpens(PHONE, { chromium: 'chrome' })).toEqual(['http://127.0.0.1:8790/']);
});

test.each([PHONE, DESKTOP])('BROWSER=none opens nothing for the app on port $port', async (app) => {
  expect(await whatOpens(app, { chromium: 'chrome', env: { BROWSER: 'none' } })).toEqual([]);
});
