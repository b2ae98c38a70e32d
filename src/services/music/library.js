import { MAX_TRACK_GB } from '../../config/music';
import { causeOf } from '../../utils/failure';
import { createQueue } from '../../utils/queue';
import { write } from '../database/database';
import { deleteRow } from '../database/rows';
import { pickFiles } from '../files/pick';
import { releasePicked } from '../files/picked';
import { newId } from '../ids';
import { logError } from '../log';
import { deleteCopy, keepCopy, listCopies, openCopy, uriOfCopy } from './copies';
import { letGoOfTrack } from './playback';
import { probeDuration } from './probe';
import { appendTrack, listTracks } from './tracks';

// Two files of one size that agree in this many places are taken as the same, without reading gigabytes.
const COMPARED = { places: 16, bytes: 4096 };

// Imports and deletions take turns, or a sweep could remove a copy whose row is still to come.
const enqueue = createQueue();

// This also catches the copy left by an import that the app did not live to finish.
async function sweepCopies() {
  const listed = new Set((await listTracks()).map(({ fileName }) => fileName));
  for (const fileName of await listCopies()) {
    if (!listed.has(fileName)) await deleteCopy(fileName);
  }
}

async function areSameCopies(fileName, otherFileName) {
  const [one, other] = [await openCopy(fileName), await openCopy(otherFileName)];
  if (one.size !== other.size) return false;
  const length = Math.min(COMPARED.bytes, one.size);
  for (let place = 0; place < COMPARED.places; place++) {
    const from = Math.floor(((one.size - length) * place) / (COMPARED.places - 1));
    const [bytes, otherBytes] = [await one.readBytes(from, length), await other.readBytes(from, length)];
    if (bytes.some((byte, i) => byte !== otherBytes[i])) return false;
  }
  return true;
}

async function findSameTrack({ fileName, durationSec }) {
  const asLong = (await listTracks()).filter((track) => Math.abs(track.durationSec - durationSec) < 1);
  for (const track of asLong) if (await areSameCopies(fileName, track.fileName)) return track;
  return null;
}

function describeFailure(error) {
  logError('importing music', error);
  return { reason: `It could not be saved. ${causeOf(error)}` };
}

/** Gives `{ reason, isRepeat }` if the file is refused, or else null. */
async function importTrack(file) {
  if (file.problem) return { reason: file.problem };
  if (file.size > MAX_TRACK_GB * 1e9) return { reason: `It is larger than ${MAX_TRACK_GB} GB.` };
  // iOS tells a file's format by its extension, so the copy keeps it.
  const extension = file.name.match(/\.[a-z0-9]{1,5}$/i)?.[0] ?? '';
  const title = file.name.slice(0, file.name.length - extension.length).trim() || file.name;
  const id = newId();
  const fileName = id + extension.toLowerCase();
  await keepCopy(file, fileName);
  const durationSec = await probeDuration(await uriOfCopy(fileName));
  if (durationSec === null)
    return { reason: 'It is damaged, protected, or not a kind of audio that plays here.' };
  const same = await findSameTrack({ fileName, durationSec });
  if (same) return { reason: `It is already in the playlist, as “${same.title}”.`, isRepeat: true };
  await write((db) => appendTrack(db, { id, fileName, title, durationSec }));
  return null;
}

/** Lets the rider pick audio files and adds them. Gives `{ addedCount, refused: [{ name, reason, isRepeat }] }`. */
export async function importMusic() {
  const files = await pickFiles({ types: ['audio/*'], multiple: true });
  return enqueue(async () => {
    const refused = [];
    for (const file of files) {
      const refusal = await importTrack(file).catch(describeFailure);
      if (refusal) refused.push({ name: file.name, ...refusal });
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
