import open from 'open';
import { readPort, serveFolder } from './server.js';

export async function launchApp(app) {
  const { url } = await serveFolder(app.output, readPort(process.env.PORT, app.port));
  console.log(`${app.name} is running at ${url}\nPress Ctrl+C to stop it.`);
  if (process.env.BROWSER?.toLowerCase() === 'none') return;
  await open(url).catch(() => console.error('No browser could be opened. Open the address above yourself.'));
}
