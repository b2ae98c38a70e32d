import { randomUUID } from 'node:crypto';
import { File, Paths } from './expo-file-system';

const picker = (globalThis.documentPicker ??= { next: [] });

/** Sets what the rider will choose next, as `{ name, content }`. With nothing set, they cancel. */
export function willPick(...files) {
  picker.next = files;
}

// As on a phone, the copy lands in the cache under a generated name.
function copyToCache({ name, content }) {
  const copy = new File(Paths.cache, 'DocumentPicker', randomUUID() + new File(Paths.cache, name).extension);
  copy.create({ intermediates: true });
  copy.write(content);
  return { name, size: copy.size, uri: copy.uri };
}

export async function getDocumentAsync({ multiple = false } = {}) {
  const chosen = picker.next.splice(0).slice(0, multiple ? undefined : 1);
  return chosen.length > 0
    ? { canceled: false, assets: chosen.map(copyToCache) }
    : { canceled: true, assets: null };
}
