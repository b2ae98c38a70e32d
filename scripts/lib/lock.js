import { mkdirSync, readdirSync, renameSync, rmdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const RETRY_MS = 200;
// After a restart, another program may have the number of the process that held the lock.
const LONGEST_HOLD_MS = 30 * 60_000;
// What a folder gives when another process has just filled or removed it. Windows says EPERM.
const LOST_RACE = ['ENOENT', 'ENOTEMPTY', 'EEXIST', 'EPERM'];

const sleep = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

function wins(step) {
  try {
    step();
    return true;
  } catch (error) {
    if (!LOST_RACE.includes(error.code)) throw error;
    return false;
  }
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

// Removing only the named holder's file, and then only an empty folder, can never free a newer holder's lock.
function release(lock, holder) {
  rmSync(path.join(lock, holder), { force: true });
  wins(() => rmdirSync(lock));
}

function releaseIfAbandoned(lock) {
  const [holder] = readdirSync(lock);
  if (!holder) return rmdirSync(lock);
  const heldMs = Date.now() - statSync(path.join(lock, holder)).mtimeMs;
  if (!isRunning(Number(holder)) || heldMs > LONGEST_HOLD_MS) release(lock, holder);
}

/** Runs `work` once no other process holds `lock`: a folder, with one file named after its holder's process. */
export function withLock(lock, work) {
  const holder = String(process.pid);
  const draft = `${lock}-${holder}`;
  mkdirSync(draft, { recursive: true });
  while (true) {
    writeFileSync(path.join(draft, holder), '');
    if (wins(() => renameSync(draft, lock))) break;
    wins(() => releaseIfAbandoned(lock));
    sleep(RETRY_MS);
  }
  try {
    return work();
  } finally {
    release(lock, holder);
  }
}
