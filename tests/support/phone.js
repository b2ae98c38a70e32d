import { storedItems } from '../doubles/packages/@react-native-async-storage/async-storage';
import { wipeDisk } from '../doubles/expoSqlite';

/** Forgets everything in memory and keeps what is on disk. Modules must be required again afterwards. */
export const killApp = () => jest.resetModules();

export function freshInstall() {
  wipeDisk();
  storedItems.clear();
  killApp();
}
