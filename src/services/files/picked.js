import { File, FileMode, Paths } from 'expo-file-system';
import { copyAsync as copyAsStream } from 'expo-file-system/legacy';
import { newId } from '../ids';
import { logError } from '../log';

const NO_BYTES =
  'It arrived empty. If it is in a cloud drive or a message, save it to this phone first, then choose it again.';

/** Opens a picked file as a source: `{ name, size, readBytes(from, length) }`. */
export function openPicked({ name, uri, problem }) {
  if (problem) throw new Error(problem);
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

/** Gives the problem if no bytes could be had, or else null. */
async function copyOne(from, to) {
  await new File(from).copy(new File(to));
  if (new File(to).size > 0) return null;
  // Android measures a file that its provider streams as empty, and so copies nothing. The older call reads it.
  try {
    await copyAsStream({ from, to });
    return new File(to).size > 0 ? null : NO_BYTES;
  } catch (error) {
    logError('picked file', error);
    return NO_BYTES;
  }
}

/**
 * The same files as copies in the cache, which the app may move and delete. One that came empty has a `problem`,
 * in words for the rider. If a copy fails, none is left.
 */
export async function copyToCache(files) {
  const copies = files.map((file) => ({ ...file, uri: new File(Paths.cache, newId()).uri }));
  try {
    for (const [i, copy] of copies.entries()) {
      copy.problem = await copyOne(files[i].uri, copy.uri);
      copy.size = new File(copy.uri).size;
    }
    return copies;
  } catch (error) {
    copies.forEach(releasePicked);
    throw error;
  }
}
