import { MAX_TRACK_GB } from '../../config/music';
import { causeOf } from '../../utils/failure';
import { createQueue } from '../../utils/queue';
import { write } from '../database/database';
import { deleteRow } from '../database/rows';
import { pickFiles } from '../files/pick';
import { releasePicked } from '../files/picked';
import { newId } from '../ids';
import { deleteCopy, keepCopy, listCopies, uriOfCopy } from './copies';
import { letGoOfTrack } from './playback';
import { probeDuration } from './probe';
import { appendTrack, listTracks } from './tracks';

// Imports and deletions take turns, or a sweep could remove a copy whose row is still to come.
const enqueue = createQueue();

// This also catches the copy left by an import that the app did not live to finish.
async function sweepCopies() {
  const listed = new Set((await listTracks()).map(({ fileName }) => fileName));
  for (const fileName of await listCopies()) {
    if (!listed.has(fileName)) await deleteCopy(fileName);
  }
}

/** Gives the reason if the file is refused, or else null. */
async function importTrack(file) {
  if (file.problem) return file.problem;
  if (file.size > MAX_TRACK_GB * 1e9) return `It is larger than ${MAX_TRACK_GB} GB.`;
  // iOS tells a file's format by its extension, so the copy keeps it.
  const extension = file.name.match(/\.[a-z0-9]{1,5}$/i)?.[0] ?? '';
  const title = file.name.slice(0, file.name.length - extension.length).trim() || file.name;
  const id = newId();
  const fileName = id + extension.toLowerCase();
  await keepCopy(file, fileName);
  const durationSec = await probeDuration(await uriOfCopy(fileName));
  if (durationSec === null) return 'It is damaged, protected, or not a kind of audio that plays here.';
  await write((db) => appendTrack(db, { id, fileName, title, durationSec }));
  return null;
}

/** Lets the rider pick audio files and adds them. Gives `{ addedCount, refused: [{ name, reason }] }`. */
export async function importMusic() {
  const files = await pickFiles({ types: ['audio/*'], multiple: true });
  return enqueue(async () => {
    const refused = [];
    for (const file of files) {
      const reason = await importTrack(file).catch((error) => `It could not be saved. ${causeOf(error)}`);
      if (reason) refused.push({ name: file.name, reason });
      releasePicked(file);
    }
    await sweepCopies();
    return { addedCount: files.length - refused.length, refused };
  });
}

export function deleteTrack(id) {
  return enqueue(async () => {
    await write((db) => deleteRow(db, 'musicTracks', id));
    await letGoOfTrack(id);
    await sweepCopies();
  });
}
