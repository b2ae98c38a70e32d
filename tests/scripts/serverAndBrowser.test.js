import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findChromium } from '../../scripts/lib/findBrowser.js';
import { readPort, serveFolder } from '../../scripts/lib/server.js';

const SOUND = '0123456789';
let folder;

function addFile(name, content = '') {
  const file = path.join(folder, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
  return file;
}

beforeAll(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'launcher-'));
});
afterAll(() => rmSync(folder, { recursive: true }));

describe('the server', () => {
  let server;

  // Unlike fetch, this sends a path exactly as it is written.
  const ask = (target, headers) =>
    new Promise((resolve, reject) => {
      const options = { host: '127.0.0.1', port: server.address().port, path: target, headers, agent: false };
      get(options, async (response) => {
        const body = (await response.toArray()).join('');
        resolve({ status: response.statusCode, type: response.headers['content-type'], body });
      }).on('error', reject);
    });

  beforeAll(async () => {
    addFile('build/index.html', 'the app');
    addFile('build/chime.wav', SOUND);
    addFile('build/sqlite.wasm');
    addFile('private.txt', 'private');
    addFile('build-notes/private.txt', 'private');
    ({ server } = await serveFolder(path.join(folder, 'build'), 0));
  });
  afterAll(() => server.close());

  test('listens on loopback only', () => {
    expect(server.address().address).toBe('127.0.0.1');
  });

  test('serves the page, and WebAssembly as its own type', async () => {
    expect(await ask('/')).toMatchObject({ status: 200, body: 'the app' });
    expect(await ask('/sqlite.wasm')).toMatchObject({ status: 200, type: 'application/wasm' });
  });

  test.each([
    '/../private.txt',
    '/%2e%2e/private.txt',
    '/..%2fprivate.txt',
    '/..%5cprivate.txt',
    '/../build-notes/private.txt',
    '/%00',
    '/%',
  ])('has nothing at %s', async (target) => {
    expect(await ask(target)).toMatchObject({ status: 404, body: '' });
  });

  test.each([
    ['bytes=2-5', 206, '2345'],
    ['bytes=7-', 206, '789'],
    ['bytes=8-99', 206, '89'],
    ['bytes=50-', 416, ''],
    ['bytes=5-2', 200, SOUND],
    ['bytes=-3', 200, SOUND],
    ['bytes=0-1,4-5', 200, SOUND],
  ])('answers the range %s with %i', async (range, status, body) => {
    expect(await ask('/chime.wav', { range })).toMatchObject({ status, body });
  });

  test('closes a file whose download is broken off', async () => {
    addFile('build/large.bin', Buffer.alloc(30_000_000));
    const piped = new Promise((resolve) => {
      server.prependOnceListener('request', (_, response) => response.once('pipe', resolve));
    });
    const options = { host: '127.0.0.1', port: server.address().port, path: '/large.bin', agent: false };
    get(options, (response) => response.destroy());
    const file = await piped;
    await once(file, 'close');
    expect(file).toMatchObject({ closed: true, readableEnded: false });
  }, 20_000);

  test('says what to do when its port is taken', async () => {
    await expect(serveFolder(folder, server.address().port)).rejects.toThrow(/is in use.*set PORT/s);
  });
});

describe('PORT', () => {
  test.each([
    [undefined, 8790],
    ['', 8790],
    ['3000', 3000],
    ['3000 ', 3000],
  ])('%p gives %i', (setting, port) => {
    expect(readPort(setting, 8790)).toBe(port);
  });

  test.each(['http', '-1', '80.5', '65536'])('%p is refused', (setting) => {
    expect(() => readPort(setting, 8790)).toThrow('PORT must be a whole number');
  });
});

describe('finding a browser', () => {
  test('looks along the PATH on Linux, unless CHROMIUM names another', () => {
    const chrome = addFile('bin/google-chrome');
    const other = addFile('bin/other-browser');
    const PATH = [folder, path.dirname(chrome)].join(path.delimiter);
    const find = (CHROMIUM) => findChromium({ platform: 'linux', env: { PATH, CHROMIUM } });

    expect([find(), find(other), find('other-browser')]).toEqual([chrome, other, other]);
    expect(() => find('missing-browser')).toThrow('"missing-browser", which does not exist');
  });

  test('looks in Program Files on Windows', () => {
    const edge = addFile('Microsoft/Edge/Application/msedge.exe');
    expect(findChromium({ platform: 'win32', env: { 'PROGRAMFILES(X86)': folder } })).toBe(edge);
  });

  test('gives nothing where there is none', () => {
    expect(findChromium({ platform: 'linux', env: { PATH: folder } })).toBeUndefined();
  });
});
