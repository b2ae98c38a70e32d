import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

const LOOPBACK = '127.0.0.1';
const HIGHEST_PORT = 65535;

export function readPort(setting, defaultPort) {
  const text = setting?.trim();
  if (!text) return defaultPort;
  if (!/^\d+$/.test(text) || Number(text) > HIGHEST_PORT) {
    throw new Error(`PORT must be a whole number up to ${HIGHEST_PORT}, not "${setting}".`);
  }
  return Number(text);
}

// sirv throws on a backwards range and misreads the rarer forms. HTTP lets a server send the whole file instead.
function isPlainRange(header) {
  const match = /^bytes=(\d{1,15})-(\d{0,15})$/.exec(header);
  return match !== null && (match[2] === '' || Number(match[2]) >= Math.max(1, Number(match[1])));
}

function explainListenFailure(error, port) {
  if (error.code !== 'EADDRINUSE') return `Port ${port} cannot be used: ${error.message}`;
  return (
    `Port ${port} is in use. If the app is already running, it is at http://${LOOPBACK}:${port}/\n` +
    'Otherwise set PORT to a free port. The browser keeps separate records for each port.'
  );
}

/** Serves the files in `folder`, and no others, to this computer alone. */
export async function serveFolder(folder, port) {
  // `dev` looks files up as they are asked for, so a rebuild needs no restart.
  const sendFile = sirv(folder, { dev: true, etag: true });
  const server = createServer((request, response) => {
    if (!isPlainRange(request.headers.range)) delete request.headers.range;
    // sirv only pipes a file, which leaves it open if the download is broken off.
    response.once('pipe', (file) => response.once('close', () => file.destroy()));
    sendFile(request, response);
  });
  try {
    await once(server.listen(port, LOOPBACK), 'listening');
  } catch (error) {
    throw new Error(explainListenFailure(error, port));
  }
  return { server, url: `http://${LOOPBACK}:${server.address().port}/` };
}
