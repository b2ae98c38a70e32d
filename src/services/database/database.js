import { causeOf } from '../../utils/failure';
import { createListeners } from '../../utils/listeners';
import { createQueue } from '../../utils/queue';
import { logError } from '../log';
import { openConnection } from './connection';
import { MIGRATIONS } from './migrations';
import { eraseOnDelete, reclaimSpace, SHRINK_ON_DELETE } from './space';

// Overlapping transactions on one connection roll each other back, so all access takes turns.
const enqueue = createQueue();
const changes = createListeners();
let connection = null;

async function inTransaction(db, work) {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A full disk rolls back by itself, and then this fails. A rollback that was needed is tried again at the next write.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(db) {
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error('Your records were saved by a newer version of the app. Update the app to open them.');
  }
  for (let from = version; from < MIGRATIONS.length; from++) {
    await inTransaction(db, () => db.execAsync(`${MIGRATIONS[from]}; PRAGMA user_version = ${from + 1}`));
  }
}

async function connect() {
  const db = await openConnection();
  try {
    await db.execAsync(
      `PRAGMA busy_timeout = 5000; ${SHRINK_ON_DELETE}; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON`,
    );
    await eraseOnDelete(db);
    await migrate(db);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

/**
 * Runs `work(db)` in its turn. It must not call `read` or `write` itself, which would wait for ever.
 * A failure has a message that is ready to show.
 */
export function read(work) {
  return enqueue(async () => {
    try {
      connection ??= await connect();
      return await work(connection);
    } catch (error) {
      logError('storage', error);
      const message = causeOf(error);
      throw message === error.message ? error : new Error(message, { cause: error });
    }
  });
}

/** A transaction that makes no screen reload, for what is written every second. */
export const writeQuietly = (work) => read((db) => inTransaction(db, work));

/** A transaction that the rider asked for. */
export async function write(work) {
  const result = await read(async (db) => {
    const outcome = await inTransaction(db, work);
    await reclaimSpace(db).catch((error) => logError('reclaiming space', error));
    return outcome;
  });
  changes.tell();
  return result;
}

export const onRecordsChange = changes.listen;
