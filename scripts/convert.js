// Prints, as GPX, what the importer reads from an export file or a GPX file. See docs/dev/formats.md.
import { open } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { writeGpx } from '../src/logic/files/gpx/writer.js';
import { readFile } from '../src/logic/files/readFile.js';
import { inChunks } from '../src/logic/files/text.js';

const SYSTEM_CAUSES = { ENOENT: 'There is no such file.', EACCES: 'You do not have permission to read it.' };

async function sourceOf(handle, name) {
  const stats = await handle.stat();
  if (!stats.isFile()) throw new Error('It is not a file.');
  return {
    name,
    size: stats.size,
    async readBytes(from, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, from);
      return buffer.subarray(0, bytesRead);
    },
  };
}

async function convert(path) {
  // npm runs scripts from the project's root, wherever it was called.
  const handle = await open(resolve(process.env.INIT_CWD ?? '', path));
  try {
    const source = await sourceOf(handle, basename(path));
    // The whole file is checked first, so that a damaged one prints no half of a document.
    const observations = [];
    for await (const entry of readFile(source)) {
      if (entry.type === 'notice') console.error(entry.text);
      if (entry.type === 'observation') observations.push(entry);
    }
    const entriesWith = (type) => (type === 'observation' ? observations : readFile(source));
    await pipeline(inChunks(writeGpx(entriesWith)), process.stdout);
  } finally {
    await handle.close();
  }
}

const paths = process.argv.slice(2);
if (paths.length === 1) {
  await convert(paths[0]).catch((error) => {
    // A reader such as `head` may close the pipe once it has enough.
    if (error.code === 'EPIPE') return;
    console.error(`${paths[0]} was not converted. ${SYSTEM_CAUSES[error.code] ?? error.message}`);
    process.exitCode = 1;
  });
} else {
  console.error('Usage: npm run -s convert -- FILE');
  process.exitCode = 2;
}
