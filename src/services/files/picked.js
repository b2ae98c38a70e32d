import { File, FileMode } from 'expo-file-system';
import { READ_CHUNK_BYTES } from '../../config/files';

/** Opens a picked file as `{ size, chunks }`, where `chunks` gives its bytes a piece at a time. */
export function openPicked({ uri }) {
  // The picker does not always know the size.
  const file = new File(uri);
  return { size: file.size, chunks: readChunks(file) };
}

async function* readChunks(file) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    while (true) {
      const bytes = handle.readBytes(READ_CHUNK_BYTES);
      if (bytes.length === 0) return;
      yield bytes;
    }
  } finally {
    handle.close();
  }
}

/** Removes the picker's copy from the cache. The rider's own file is untouched. */
export function releasePicked({ uri }) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
