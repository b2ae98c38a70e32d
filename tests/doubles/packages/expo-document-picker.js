import { randomUUID } from 'node:crypto';
import { File, Paths, storage } from './expo-file-system';

const picker = (globalThis.documentPicker ??= { next: [] });

/** Sets what the rider will choose next, as `{ name, content, isStreamed }`. With nothing set, they cancel. */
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
// A streamed file with no content is one that its provider cannot fetch.
function leaveInPlace({ name, content, isStreamed }) {
  const uri = `content://documents/${name}`;
  if (content !== undefined) storage.files.set(uri, [Buffer.from(content)]);
  if (isStreamed) storage.streamed.add(uri);
  return { name, size: isStreamed ? null : Buffer.byteLength(content), uri };
}

export async function getDocumentAsync({ multiple = false, copyToCacheDirectory = true } = {}) {
  const chosen = picker.next.splice(0).slice(0, multiple ? undefined : 1);
  return chosen.length > 0
    ? { canceled: false, assets: chosen.map(copyToCacheDirectory ? copyToCache : leaveInPlace) }
    : { canceled: true, assets: null };
}
