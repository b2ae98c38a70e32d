import { readFile } from 'node:fs/promises';
import { buildExportFile } from '../../tests/support/library.js';
import { expect, openTab, press } from './app.js';

export async function openTransfer(page) {
  await openTab(page, 'Settings');
  await press(page, /^Export and import/);
}

/** Presses Import files, and answers with a path or with Playwright's file payloads. */
export async function chooseFiles(page, files, buttonName = 'Import files') {
  const chooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (await chooser).setFiles(files);
}

export const payloadOf = ({ name, content }) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(content),
});

/** On the backup screen, imports files given as `{ name, content }`. */
export const importFiles = (page, ...files) => chooseFiles(page, files.map(payloadOf));

/** From any tab, imports a library as tests/support/library.js describes it, and ends on the Settings tab. */
export async function seedLibrary(page, description) {
  await openTransfer(page);
  await importFiles(page, { name: 'seed.jsonl', content: await buildExportFile(description) });
  await expect(page.getByRole('alert').filter({ hasText: 'seed.jsonl' })).toContainText('Added', {
    timeout: 60_000,
  });
  await press(page, 'Back');
}

/** Presses a button and gives the `{ name, content }` that it downloads. */
export async function download(page, buttonName) {
  const started = page.waitForEvent('download');
  await press(page, buttonName);
  const file = await started;
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), 'utf8') };
}
