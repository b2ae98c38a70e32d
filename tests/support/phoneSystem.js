import { locator } from '../doubles/packages/expo-location';
import { keychain } from '../doubles/packages/expo-secure-store';
import { resetRadio } from '../doubles/packages/react-native-ble-plx';
import { freshInstall } from './phone';

export const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

export async function freshPhone() {
  jest.useRealTimers();
  freshInstall();
  resetRadio();
  keychain.items.clear();
  Object.assign(keychain, { isLocked: false, failure: null });
  // SQLite loads in real time.
  await require('../../src/services/database/database').read(() => {});
  jest.useFakeTimers();
}

export async function setAppState(state) {
  const { AppState } = require('react-native');
  AppState.currentState = state;
  locator.isAppInFront = state !== 'background';
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  await wait(0);
}

/** Gives the set of granted permissions, which the prompt fills if the rider `allows`. */
export function becomeAndroid({ version, allows }) {
  const { PermissionsAndroid, Platform } = require('react-native');
  const granted = new Set();
  Object.defineProperties(Platform, { OS: { value: 'android' }, Version: { value: version } });
  PermissionsAndroid.check = async (name) => granted.has(name);
  PermissionsAndroid.requestMultiple = async (names) => allows && names.forEach((name) => granted.add(name));
  return granted;
}
