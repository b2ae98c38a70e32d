import { Directory, File, Paths } from 'expo-file-system';
import { openPicked } from '../files/picked';

// Only names are stored, as the folder's path changes with each update on iOS.
const folder = () => new Directory(Paths.document, 'music');

/** Takes over the picker's own copy, which needs no further space. */
export async function keepCopy({ uri }, fileName) {
  folder().create({ idempotent: true });
  await new File(uri).move(new File(folder(), fileName));
}

export const uriOfCopy = async (fileName) => new File(folder(), fileName).uri;

/** As a source: see `openPicked`. */
export const openCopy = async (fileName) => openPicked(new File(folder(), fileName));

export const listCopies = async () => (folder().exists ? folder().list() : []).map(({ name }) => name);

export const deleteCopy = async (fileName) => new File(folder(), fileName).delete();
