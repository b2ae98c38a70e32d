import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file at or under `location`, in a stable order. A location that does not exist has none. */
export function listFiles(location, skippedNames = []) {
  const stats = statSync(location, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [location];
  return readdirSync(location)
    .filter((name) => !skippedNames.includes(name))
    .sort()
    .flatMap((name) => listFiles(path.join(location, name), skippedNames));
}
