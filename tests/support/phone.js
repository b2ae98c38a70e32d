import { storedItems } from '../doubles/packages/@react-native-async-storage/async-storage';
import { keychain } from '../doubles/packages/expo-secure-store';
import { resetLocator } from '../doubles/packages/expo-location';
import { wipeFiles } from '../doubles/packages/expo-file-system';
import { wipeDisk } from '../doubles/expoSqlite';

/** Forgets everything in memory and keeps what is on disk. Modules must be required again afterwards. */
export const killApp = () => jest.resetModules();

export function freshInstall() {
  wipeDisk();
  wipeFiles();
  resetLocator();
  keychain.items.clear();
  storedItems.clear();
  killApp();
}
