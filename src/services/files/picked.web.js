import { READ_CHUNK_BYTES } from '../../config/files';

export const openPicked = ({ blob }) => ({ size: blob.size, chunks: readChunks(blob) });

async function* readChunks(blob) {
  for (let from = 0; from < blob.size; from += READ_CHUNK_BYTES) {
    yield new Uint8Array(await blob.slice(from, from + READ_CHUNK_BYTES).arrayBuffer());
  }
}

export const releasePicked = ({ uri }) => URL.revokeObjectURL(uri);
