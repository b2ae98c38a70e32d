import AsyncStorage from '@react-native-async-storage/async-storage';
import { addToLog } from '../logic/errorLog';
import { createQueue } from '../utils/queue';

// Not in SQLite, whose own failures are the ones most worth reading.
const STORAGE_KEY = 'errorLog';

// A fault that repeats is stored no more often than this.
const REPEAT_STORE_MS = 60_000;

const enqueue = createQueue();
let entries = null;
let storedT = -Infinity;

async function load() {
  entries ??= await AsyncStorage.getItem(STORAGE_KEY)
    .then((json) => [...JSON.parse(json)])
    .catch(() => []);
  return entries;
}

/** Notes a caught error. `where` is a few fixed words. It never rejects, and need not be awaited. */
export function logError(where, error) {
  const t = Date.now();
  return enqueue(async () => {
    entries = addToLog(await load(), { t, where, error });
    if (entries.at(-1).count > 1 && Math.abs(t - storedT) < REPEAT_STORE_MS) return;
    storedT = t;
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
  }).catch(() => {}); // With storage full, the entry is still in memory to be shared.
}

export const readLog = () => enqueue(load);
