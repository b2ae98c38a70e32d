import { importSummary } from '../../logic/files/merge/wording';
import { readFile } from '../../logic/files/readFile';
import { causeOf } from '../../utils/failure';
import { createQueue } from '../../utils/queue';
import { read, write } from '../database/database';
import { clearCachedFiles, clearOutbox } from '../files/outbox';
import { openPicked, releasePicked } from '../files/picked';
import { logError } from '../log';
import { noteBackup } from './lastBackup';
import { RECORD_TABLES } from './library';
import { planImport } from './plan';
import { publishImport } from './publish';
import { checkNoOpenTrip, createStage, discardStaged } from './staging';
import { checkNotCancelled, createPause, throttledProgress } from './task';

// Two imports at once would discard each other's staged trips.
const enqueue = createQueue();

/** At start-up, frees the storage of an import or export that the app was closed during. */
export const clearUnfinishedImport = () =>
  enqueue(async () => {
    clearCachedFiles();
    await discardStaged();
  });

async function stageFile(source, { onProgress, signal }) {
  const [tell, pause] = [throttledProgress(onProgress, { name: source.name }), createPause(signal)];
  // A phone reads a file without ever leaving the JavaScript thread.
  function onRead(fraction) {
    tell(fraction);
    return pause();
  }
  tell(0);
  const stage = await createStage(pause);
  const file = { records: [], notices: [], exportedAt: null };
  for await (const entry of readFile(source, onRead)) {
    await pause();
    if (entry.type === 'file') file.exportedAt = entry.exportedAt;
    else if (entry.type === 'notice') file.notices.push(entry.text);
    else if (entry.type in RECORD_TABLES) file.records.push(entry);
    else await stage.add(entry);
  }
  return { ...file, ...(await stage.finish()) };
}

function summaryOf({ records, knownTrips, newTrips, copies, ...plan }, tripCount) {
  const added = { trip: newTrips.length - new Set(copies.map(({ record }) => record.id)).size };
  for (const { type } of records.added) added[type] = (added[type] ?? 0) + 1;
  const mentioned = knownTrips.filter(({ fields, returned }) => fields.length > 0 || returned);
  return importSummary({
    ...plan,
    added,
    returned: knownTrips.filter(({ returned }) => returned).length,
    completed: copies.length,
    skipped: tripCount - newTrips.length - mentioned.length,
  });
}

async function importSource(source, { ask = () => false, ...task }) {
  checkNotCancelled(task.signal);
  await read(checkNoOpenTrip);
  await discardStaged();
  const { records, staged, skipped, notices, exportedAt, hadNoTrips } = await stageFile(source, task);
  const plan = await planImport(records, staged, async (question) => {
    const answer = await ask({ ...question, fileName: source.name });
    checkNotCancelled(task.signal);
    return answer;
  });
  await write((db) => publishImport(db, plan));
  // The last export may hold what has just been replaced.
  if (plan.takesFile && plan.differences.length > 0) clearOutbox();
  // After a restore, the file itself is the backup of every trip here.
  if (hadNoTrips && exportedAt && staged.length > 0) await noteBackup(Math.min(exportedAt, Date.now()));
  return [summaryOf(plan, staged.length + skipped), ...notices].join(' ');
}

async function importFile(file, task) {
  const { name } = file;
  try {
    return { name, isImported: true, message: await importSource(openPicked(file), task) };
  } catch (error) {
    const isClash = /UNIQUE constraint/.test(error.message);
    const cause = isClash ? 'Two of its records have the same id.' : causeOf(error);
    if (!task.signal?.aborted) logError('importing a file', error);
    return { name, isImported: false, message: `Not imported. ${cause}` };
  } finally {
    // Staged trips are hidden, so if they cannot be removed now they can wait for the next import.
    await discardStaged().catch((error) => logError('clearing an import', error));
    releasePicked(file);
  }
}

/**
 * Imports picked files, each wholly or not at all, and gives `{ name, isImported, message }` for each.
 * `task.ask` puts the questions of `planImport` to the rider. Without it, every answer is no.
 */
export function importFiles(files, task = {}) {
  return enqueue(async () => {
    const results = [];
    for (const file of files) results.push(await importFile(file, task));
    return results;
  });
}
