import { expect } from '@playwright/test';

// expo-sqlite keeps each file behind a header that begins with its path.
async function replaceInPage(input) {
  const HEADER_BYTES = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    const header = await (await handle.getFile()).slice(0, HEADER_BYTES).arrayBuffer();
    const [name] = new TextDecoder().decode(header).split('\0');
    const file = await handle.createWritable();
    await file.write(new Blob(name.endsWith('.db') ? [header, input.files[0]] : [header]));
    await file.close();
  }
}

/** Leaves the app, and gives it the database in `file`. The page's next reload opens it. */
export async function installDatabase(page, file) {
  await page.route('**/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<input type=file>' }),
  );
  await page.goto(new URL('/blank', page.url()).href);
  await page.setInputFiles('input', file);
  // The app's worker lets go of its files a moment after the page has gone.
  await expect(() => page.locator('input').evaluate(replaceInPage)).toPass();
  await page.evaluate(() => history.replaceState(null, '', '/'));
}
