import { WRITE_CHUNK_LENGTH } from '../../config/files.js';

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
