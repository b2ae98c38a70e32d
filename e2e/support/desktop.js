import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { inRoot } from '../../scripts/lib/commands.js';
import { buildExportFile } from '../../tests/support/library.js';
import { test as base, button, expect, press, tap } from './app.js';
import { importFiles } from './library.js';

const BUILD_TIMEOUT_MS = 600_000;

async function startLauncher() {
  const launcher = spawn(process.execPath, [inRoot('scripts/start.js'), 'desktop'], {
    env: { ...process.env, PORT: '0', BROWSER: 'none' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(launcher, 'exit');
  function stop() {
    launcher.kill();
    return exited;
  }
  for await (const line of createInterface({ input: launcher.stdout })) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (url) return { url, stop };
  }
  throw new Error('The desktop launcher ended without serving the app.');
}

/** `test` with a `launcher`, `{ url, stop }`: the real `npm run desktop`, on a free port. */
export const test = base.extend({
  launcher: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    async ({}, run) => {
      const launcher = await startLauncher();
      await run(launcher);
      await launcher.stop();
    },
    { timeout: BUILD_TIMEOUT_MS },
  ],
});

export async function openDesktop(page, url) {
  await page.goto(url);
  await expect(button(page, 'Import files')).toBeVisible();
}

/** Opens the desktop app with a library as tests/support/library.js describes it. */
export async function openDesktopWith(page, url, description) {
  await openDesktop(page, url);
  await importFiles(page, { name: 'library.jsonl', content: await buildExportFile(description) });
  await expect(page.getByRole('dialog', { name: 'Import finished' })).toBeVisible({ timeout: 60_000 });
  await press(page, 'Done');
}

export const tripButtons = (page) => page.getByRole('cell').getByRole('button');

export const select = (page, title) =>
  tap(page.getByRole('checkbox', { name: `Select ${title}`, exact: true }));

export async function saveFolderName(page, name) {
  await page.getByRole('textbox', { name: 'Folder name' }).fill(name);
  await press(page, 'Save');
}

export async function dragFiles(page, files, eventTypes) {
  const dataTransfer = await page.evaluateHandle((list) => {
    const transfer = new DataTransfer();
    for (const { name, content } of list) transfer.items.add(new File([content], name));
    return transfer;
  }, files);
  for (const type of eventTypes) await page.getByRole('main').dispatchEvent(type, { dataTransfer });
}
