// Gives back the room of what is deleted, and leaves none of it readable.
import { rewriteFile } from './connection';

const pragma = async (db, name) => (await db.getFirstAsync(`PRAGMA ${name}`))[name];

// A file made by the first release does not shrink by itself. Rewriting it takes time, so that waits for a real gain.
const WORTH_REWRITING_SHARE = 0.1;

// It must come before anything is written to a new file. An older one takes it when it is rewritten.
export const SHRINK_ON_DELETE = 'PRAGMA auto_vacuum = FULL';

export async function eraseOnDelete(db) {
  // A file that shrinks cuts its free pages off, so they need no blanking.
  await db.execAsync(`PRAGMA secure_delete = ${(await pragma(db, 'auto_vacuum')) ? 'FAST' : 'ON'}`);
}

/** Moves what is in the write-ahead log into the file itself. */
export const emptyWriteAheadLog = (db) => db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');

/** After a transaction that may have deleted something. */
export async function reclaimSpace(db) {
  const freePages = await pragma(db, 'freelist_count');
  if (freePages > 0 && freePages > WORTH_REWRITING_SHARE * (await pragma(db, 'page_count'))) {
    await rewriteFile(db);
  }
  // The write-ahead log still holds the pages as they were.
  await emptyWriteAheadLog(db);
}
