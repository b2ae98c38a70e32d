import { readFile } from '../../logic/files/readFile';
import { importSummary } from '../../logic/files/wording';
import { causeOf } from '../../utils/failure';
import { createQueue } from '../../utils/queue';
import { read, write } from '../database/database';
import { clearCachedFiles } from '../files/outbox';
import { openPicked, releasePicked } from '../files/picked';
import { idsIn, publishImport } from './publish';
import { checkNoOpenTrip, createStage, discardStaged } from './staging';
import { RECORD_TABLES } from './tables';
import { letScreenDraw, checkNotCancelled, throttledProgress } from './task';

// Two imports at once would discard each other's staged trips.
const enqueue = createQueue();

/** At start-up, frees the storage of an import or export that the app was closed during. */
export const clearUnfinishedImport = () =>
  enqueue(async () => {
    clearCachedFiles();
    await discardStaged();
  });

// A phone reads a file without ever leaving the JavaScript thread.
const pacedSource = (source, signal) => ({
  ...source,
  readBytes: (from, length) => letScreenDraw(signal).then(() => source.readBytes(from, length)),
});

async function importSource(source, { onProgress, signal }) {
  checkNotCancelled(signal);
  await read(checkNoOpenTrip);
  await discardStaged();
  const tell = throttledProgress(onProgress, { name: source.name });
  tell(0);
  const stage = createStage(await read((db) => idsIn(db, 'trips')));
  const [records, notices] = [[], []];
  for await (const entry of readFile(pacedSource(source, signal), tell)) {
    checkNotCancelled(signal);
    if (entry.type === 'notice') notices.push(entry.text);
    else if (entry.type in RECORD_TABLES) records.push(entry);
    else await stage.add(entry);
  }
  const { placements, skipped } = await stage.finish();
  const added = await write((db) => publishImport(db, records, placements));
  return [importSummary(added, skipped), ...notices].join(' ');
}

async function importFile(file, task) {
  const { name } = file;
  try {
    return { name, isImported: true, message: await importSource(openPicked(file), task) };
  } catch (error) {
    // Staged trips are hidden, so if they cannot be removed now they can wait for the next import.
    await discardStaged().catch(() => {});
    const isClash = /UNIQUE constraint/.test(error.message);
    const cause = isClash ? 'Two of its records have the same id.' : causeOf(error);
    return { name, isImported: false, message: `Not imported. ${cause}` };
  } finally {
    releasePicked(file);
  }
}

/** Imports picked files, each wholly or not at all, and gives `{ name, isImported, message }` for each. */
export function importFiles(files, task = {}) {
  return enqueue(async () => {
    const results = [];
    for (const file of files) results.push(await importFile(file, task));
    return results;
  });
}
