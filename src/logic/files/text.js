// Expo's own TextDecoder knows only UTF-8.
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { MAX_LINE_LENGTH, READ_CHUNK_BYTES, WRITE_CHUNK_LENGTH } from '../../config/files.js';

// A source is an open file: `{ name, size, readBytes(from, length) }`. To be read as text it needs its `encoding` too.

/** Joins small pieces of text into ones that are worth a write. */
export async function* inChunks(pieces) {
  let chunk = '';
  for await (const piece of pieces) {
    chunk += piece;
    if (chunk.length < WRITE_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  if (chunk !== '') yield chunk;
}

const DECLARED_ENCODING = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/;

/** The encoding that a file's first bytes declare, by a byte-order mark or as XML does. Otherwise UTF-8. */
export function encodingOf(bytes) {
  const label = DECLARED_ENCODING.exec(new TextDecoder().decode(bytes))?.[1];
  const declared = label && normalizeEncoding(label);
  // Some Windows programs declare UTF-16 in a UTF-8 file. In true UTF-16 the declaration would not have matched.
  return getBOMEncoding(bytes) ?? (declared && !/utf-16|replacement/.test(declared) ? declared : 'utf-8');
}

/** A look at part of a source, which may begin or end within a character. */
export const peekText = async (source, from, length) =>
  new TextDecoder(source.encoding).decode(await source.readBytes(from, length));

function decode(decoder, bytes, isLast) {
  try {
    return decoder.decode(bytes, { stream: !isLast });
  } catch {
    throw new Error(`Its text is damaged, or was not saved as ${decoder.encoding.toUpperCase()}.`);
  }
}

/** A source's text, a piece at a time. `onRead` is told the fraction read so far, and is awaited. */
export async function* readText(source, onRead, chunkBytes = READ_CHUNK_BYTES) {
  const decoder = new TextDecoder(source.encoding, { fatal: true });
  for (let from = 0; from < source.size; from += chunkBytes) {
    const to = Math.min(source.size, from + chunkBytes);
    yield decode(decoder, await source.readBytes(from, to - from), to === source.size);
    await onRead(to / source.size);
  }
}

export const LINE_END = /\r\n|\r|\n/;

export async function* splitLines(pieces) {
  let rest = '';
  for await (const piece of pieces) {
    const text = rest + piece;
    // A carriage return at the very end may be half of a line end.
    const held = text.endsWith('\r') ? '\r' : '';
    const lines = text.slice(0, text.length - held.length).split(LINE_END);
    rest = lines.pop() + held;
    if (rest.length > MAX_LINE_LENGTH)
      throw new Error('It has a line far longer than any that the app writes.');
    yield* lines;
  }
  yield rest;
}
