import { MAX_LINE_LENGTH, READ_CHUNK_BYTES, WRITE_CHUNK_LENGTH } from '../../config/files.js';

// A source is an open file: `{ name, size, readBytes(from, length) }`.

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

/** A look at part of a source, which may begin or end within a character. */
export const peekText = async (source, from, length) =>
  new TextDecoder().decode(await source.readBytes(from, length));

function decode(decoder, bytes, isLast) {
  try {
    return decoder.decode(bytes, { stream: !isLast });
  } catch {
    throw new Error('Its text is damaged, or was not saved as UTF-8.');
  }
}

/** A source's text, a piece at a time. `onRead` is told the fraction read so far. */
export async function* readText(source, onRead) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let from = 0; from < source.size; from += READ_CHUNK_BYTES) {
    const to = Math.min(source.size, from + READ_CHUNK_BYTES);
    yield decode(decoder, await source.readBytes(from, to - from), to === source.size);
    onRead(to / source.size);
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
