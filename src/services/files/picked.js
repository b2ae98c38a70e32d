import { File, FileMode, Paths } from 'expo-file-system';
import { newId } from '../ids';

/** Opens a picked file as a source: `{ name, size, readBytes(from, length) }`. */
export function openPicked({ name, uri }) {
  const file = new File(uri);
  return {
    name,
    // The picker does not always know the size.
    size: file.size,
    async readBytes(from, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = from;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** Removes the picker's copy from the cache. The rider's own file is untouched. */
export function releasePicked({ uri }) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** The same files as copies in the cache, which the app may move and delete. If one fails, none is left. */
export async function copyToCache(files) {
  const copies = files.map((file) => ({ ...file, uri: new File(Paths.cache, newId()).uri }));
  try {
    for (const [i, { uri }] of files.entries()) await new File(uri).copy(new File(copies[i].uri));
    return copies;
  } catch (error) {
    copies.forEach(releasePicked);
    throw error;
  }
}
