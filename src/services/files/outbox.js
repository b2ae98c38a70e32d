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
