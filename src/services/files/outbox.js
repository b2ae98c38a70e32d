import { Directory, Paths } from 'expo-file-system';

// The receiving app may still be reading after the share sheet closes. So a shared file stays until the next
// one, or until the rider deletes a record that it may hold.
const outbox = () => new Directory(Paths.cache, 'outbox');

export function clearOutbox() {
  if (outbox().exists) outbox().delete();
}

export function freshOutbox() {
  clearOutbox();
  outbox().create();
  return outbox();
}

// The folders that the picker and the printer write to, and the name of a copy that the app made of a picked file.
const LEFTOVER_NAME = /^(DocumentPicker|Print|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/;

/** Deletes the files of any import or export that the app was closed during. Only for start-up, when none runs. */
export function clearCachedFiles() {
  clearOutbox();
  for (const entry of Paths.cache.list()) if (LEFTOVER_NAME.test(entry.name)) entry.delete();
}
