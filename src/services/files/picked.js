import { File, FileMode } from 'expo-file-system';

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
