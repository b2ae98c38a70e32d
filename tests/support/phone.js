import { storedItems } from '../doubles/packages/@react-native-async-storage/async-storage';
import { keychain } from '../doubles/packages/expo-secure-store';
import { resetLocator } from '../doubles/packages/expo-location';
import { motion, resetMotion } from '../doubles/packages/expo-sensors';
import { wipeFiles } from '../doubles/packages/expo-file-system';
import { radio } from '../doubles/packages/react-native-ble-plx';
import { wipeDisk } from '../doubles/expoSqlite';

/** Forgets everything in memory and keeps what is on disk. Modules must be required again afterwards. */
export function killApp() {
  motion.listeners.clear();
  motion.motionListeners.clear();
  Object.assign(radio, { scan: null, scanListener: null, stateListeners: new Set() });
  jest.resetModules();
}

export function freshInstall() {
  wipeDisk();
  wipeFiles();
  resetLocator();
  resetMotion();
  keychain.items.clear();
  storedItems.clear();
  killApp();
}
