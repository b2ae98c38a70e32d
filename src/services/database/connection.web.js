import { openDatabaseAsync } from 'expo-sqlite';

// The desktop app's build sets its own name, which keeps its library apart from the browser build's.
const NAME = process.env.EXPO_PUBLIC_DATABASE ?? 'trips.db';

// A page that is being reloaded takes a moment to let go.
const LOCK_WAIT_MS = 2000;

let heldLock = null;

// The browser gives the files to one tab. The lock is held until this one closes.
const takeLock = () =>
  new Promise((resolve, reject) => {
    const holdForever = () => new Promise(resolve);
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForever)
      .catch(() => {
        const message = 'The app is already open in another tab or window. Close that one, then try again.';
        reject(Object.assign(new Error(message), { isOpenElsewhere: true }));
      });
  });

export async function openConnection() {
  heldLock ??= await takeLock();
  // Without this the browser may clear the trips when its disk runs low.
  navigator.storage.persist();
  const db = await openDatabaseAsync(NAME, { useNewConnection: true });
  // The browser has no shared memory for a write-ahead log, which SQLite then allows only under this mode.
  await db.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return db;
}

export const rewriteFile = (db) => db.execAsync('VACUUM');

// expo-sqlite keeps each file under a made-up name, behind a header that begins with its real path.
const HEADER_BYTES = 4096;

export async function findDatabaseFile() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    const file = await handle.getFile();
    const [path] = (await file.slice(0, HEADER_BYTES).text()).split('\0');
    if (path.endsWith(`/${NAME}`)) return file.slice(HEADER_BYTES);
  }
  throw new Error('The browser has no file of your records.');
}
