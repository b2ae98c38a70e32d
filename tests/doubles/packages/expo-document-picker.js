import { randomUUID } from 'node:crypto';
import { File, Paths, storage } from './expo-file-system';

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

// Otherwise Android gives the rider's own file, which the app could delete.
function leaveInPlace({ name, content }) {
  const uri = `content://documents/${name}`;
  const bytes = Buffer.from(content);
  storage.files.set(uri, [bytes]);
  return { name, size: bytes.length, uri };
}

export async function getDocumentAsync({ multiple = false, copyToCacheDirectory = true } = {}) {
  const chosen = picker.next.splice(0).slice(0, multiple ? undefined : 1);
  return chosen.length > 0
    ? { canceled: false, assets: chosen.map(copyToCacheDirectory ? copyToCache : leaveInPlace) }
    : { canceled: true, assets: null };
}
