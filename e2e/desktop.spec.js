import { button, expect, expectFigure, openApp, press, stopAndSave } from './support/app.js';
import {
  openDesktop,
  openDesktopWith,
  saveFolderName,
  select,
  test,
  tripButtons,
} from './support/desktop.js';
import { download, importFiles } from './support/library.js';
import { ride } from './support/ride.js';

const TITLE = 'Shop & <park>';

/** Runs `work(page)` in a browser of its own, which keeps its storage in `profile` and is then closed. */
async function inBrowser(playwright, profile, work) {
  const context = await playwright.chromium.launchPersistentContext(profile);
  try {
    await work(context.pages()[0]);
  } finally {
    await context.close();
  }
}

test('a trip goes from the phone to a desktop folder, outlasts a restart and is exported again', async ({
  page: phone,
  playwright,
  launcher,
}, testInfo) => {
  await openApp(phone);
  await press(phone, 'Start');
  await ride(phone, { metres: 300 });
  await stopAndSave(phone, TITLE);
  await expectFigure(phone, 'Distance', '0.30 km');
  const exportFile = await download(phone, 'Export file');
  const phoneGpx = await download(phone, 'Export GPX');
  const profile = testInfo.outputPath('profile');

  await inBrowser(playwright, profile, async (page) => {
    await openDesktop(page, launcher.url);
    await importFiles(page, exportFile);
    await expect(page.getByRole('alert')).toContainText('Added 1 trip');
    await press(page, 'Done');
    await press(page, 'New folder');
    await saveFolderName(page, 'Errands');
    await select(page, TITLE);
    await press(page, 'Move to folder');
    await press(page, 'Errands');
    await expect(button(page, 'Errands, 1 trip')).toBeVisible();
  });

  await inBrowser(playwright, profile, async (page) => {
    await openDesktop(page, launcher.url);
    await press(page, 'Errands, 1 trip');
    await expect(tripButtons(page)).toHaveText([TITLE]);
    await press(page, TITLE);
    await expectFigure(page, 'Distance', '0.30 km');
    await expect(page.getByLabel('Route map, coloured by grade')).toBeVisible();

    const gpx = await download(page, 'Export GPX');
    expect(gpx.content).toContain('Shop &amp; &lt;park&gt;');
    expect(gpx).toEqual(phoneGpx);
    const csv = await download(page, 'Export CSV');
    const [, ...rows] = csv.content.trim().split('\n');
    expect(rows).toEqual([expect.stringContaining(TITLE)]);
  });
});

test('it can be installed, and opens and imports with its launcher stopped', async ({
  playwright,
  launcher,
}, testInfo) => {
  const profile = testInfo.outputPath('profile');
  await inBrowser(playwright, profile, async (page) => {
    await openDesktop(page, launcher.url);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
    const devTools = await page.context().newCDPSession(page);
    const { errors, data } = await devTools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(JSON.parse(data)).toMatchObject({ display: 'standalone', start_url: '/' });
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  });
  await launcher.stop();

  await inBrowser(playwright, profile, async (page) => {
    const failed = [];
    page.on('requestfailed', (request) => failed.push(request.url()));
    await openDesktopWith(page, launcher.url, { trips: [{ title: 'Offline' }] });
    await press(page, 'Offline');
    await expectFigure(page, 'Distance', '1.00 km');
    expect(failed).toEqual([]);
  });
});

test('it asks nothing of any other origin, and a second window says why it cannot open', async ({
  page,
  context,
  launcher,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openDesktopWith(page, launcher.url, { trips: [{ title: 'Park' }] });
  await press(page, 'Park');
  await expectFigure(page, 'Distance', '1.00 km');
  expect([...origins]).toEqual([new URL(launcher.url).origin]);

  const second = await context.newPage();
  await second.goto(launcher.url);
  await expect(second.getByText('already open in another tab or window')).toBeVisible();
});
