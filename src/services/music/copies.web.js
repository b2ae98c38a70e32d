import { openPicked } from '../files/picked';

const urls = new Map();

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('music', { create: true });

// A copy that has gone comes back empty, so it fails in the player, as it would on a phone.
const handleOf = async (fileName) => (await folder()).getFileHandle(fileName, { create: true });

export async function keepCopy({ blob }, fileName) {
  await blob.stream().pipeTo(await (await handleOf(fileName)).createWritable());
}

export async function uriOfCopy(fileName) {
  if (!urls.has(fileName)) {
    urls.set(fileName, URL.createObjectURL(await (await handleOf(fileName)).getFile()));
  }
  return urls.get(fileName);
}

export const openCopy = async (fileName) => openPicked({ blob: await (await handleOf(fileName)).getFile() });

export async function listCopies() {
  const names = [];
  for await (const name of (await folder()).keys()) names.push(name);
  return names;
}

export async function deleteCopy(fileName) {
  URL.revokeObjectURL(urls.get(fileName));
  urls.delete(fileName);
  await (await folder()).removeEntry(fileName);
}
