// The phone's own App on the system of the Jest project, as a rider meets it. Any console warning fails the test.
import { locator } from '../doubles/packages/expo-location';
import { isAndroid } from '../doubles/system';
import { killApp } from './phone';
import { freshPhone, setAppState, wait } from './phoneSystem';
import { START_T } from './rides';
import { asLocation } from './runningApp';
import { senseRide } from './sensedRide';
import { listenAfresh } from './sounds';

const VIEW_SIZE = { x: 0, y: 0, width: 390, height: 600 };
// High enough to hold all of its parts, so that Record turns none of its figures away.
const SCREEN_SIZE = { ...VIEW_SIZE, height: 20 * VIEW_SIZE.height };

const ANDROID_14 = 34;
const ANDROID_PICKERS = ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'];

// React Navigation's stack causes this one, in development builds only.
const LIBRARY_NOTICE = /^InteractionManager has been deprecated/;

// Each test has a fresh app, and so a fresh React.
const testing = () => require('@testing-library/react-native/pure');

let screen = null;
let complaints = [];
let rootTag = 1;
const linkListeners = new Set();
// Shared, because a service may load the constants of the phone before, ahead of `installPhone`.
const extra = {};

function installPhone({ hasGoogleMapsKey = false, appState = 'active' }) {
  locator.isAppInFront = appState !== 'background';
  extra.hasGoogleMapsKey = hasGoogleMapsKey;
  require('react-native-gesture-handler/jestSetup');
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );
  jest.doMock('expo-constants', () => {
    const actual = jest.requireActual('expo-constants');
    const constants = { ...actual.default, expoConfig: { extra } };
    return { ...actual, __esModule: true, default: constants };
  });
  const { AppState, NativeModules, Platform, UIManager } = require('react-native');
  AppState.currentState = appState;
  UIManager.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : undefined);
  for (const name of ANDROID_PICKERS) NativeModules[name] = { open: jest.fn() };
  if (Platform.OS !== 'android') return;
  Object.defineProperty(Platform, 'Version', { value: ANDROID_14 });
  NativeModules.PermissionsAndroid = {
    checkPermission: async () => true,
    requestPermission: async () => 'granted',
  };
}

// With an empty cache, compiling the app takes longer than any test. A test's own time limit is not spent on it.
const COMPILE_TIMEOUT_MS = 400_000;
beforeAll(() => {
  // Each test loads the app again, and checks its warnings then.
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  installPhone({});
  require('../../App');
  warn.mockRestore();
  killApp();
}, COMPILE_TIMEOUT_MS);

// Jest lays nothing out, so each view that asks is told one size.
function layOut(laidOut) {
  const asks = (view) => typeof view.type === 'string' && view.props.onLayout && !laidOut.has(view);
  for (const view of screen.UNSAFE_root.findAll(asks)) {
    laidOut.add(view);
    view.props.onLayout({
      persist() {},
      nativeEvent: { layout: view.props.role === 'main' ? SCREEN_SIZE : VIEW_SIZE },
    });
  }
}

function startRuntime(t, options) {
  installPhone(options);
  // Loading the testing library resets Jest's clock.
  testing();
  jest.setSystemTime(t);
  require('../../index');
}

/** On Android, this is one activity. */
async function showApp({ launchUrl = null } = {}) {
  const { act, fireEvent, renderAsync } = testing();
  const { Linking, RootTagContext } = require('react-native');
  const App = require('../../App').default;
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  Linking.addEventListener.mockImplementation((type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
  rootTag += 10;
  screen = await renderAsync(
    <RootTagContext value={rootTag}>
      <App />
    </RootTagContext>,
  );
  const laidOut = new WeakSet();

  async function settle() {
    for (let i = 0; i < 4; i++) {
      await act(async () => layOut(laidOut));
      await act(() => wait(0.5));
    }
  }

  async function perform(action) {
    await act(async () => void action());
    await settle();
  }

  await settle();
  return {
    screen,
    act,
    fireEvent,
    perform,
    press: (name, role = 'button') =>
      perform(() => fireEvent.press(screen.getByRole(roleHere(role), { name }))),
    type: (label, text) => perform(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    setAppState: (state) => perform(() => setAppState(state)),
    openLink: (url) => perform(() => linkListeners.forEach((listener) => listener({ url }))),
    /** Gives each fix to the location task at its own time, taking the first as now. */
    async ride(fixes) {
      const { runTasks } = require('expo-task-manager');
      const shiftMs = Date.now() - fixes[0].t;
      for (const fix of fixes) {
        const t = fix.t + shiftMs;
        await act(async () => {
          await wait(Math.max(0, t - Date.now()) / 1000);
          await runTasks({ data: { locations: [asLocation({ ...fix, t })] } });
        });
      }
      await settle();
    },
  };
}

// iOS knows no tab role.
const roleHere = (role) =>
  role === 'tab' && require('react-native').Platform.OS === 'ios' ? 'button' : role;

export async function openApp(options = {}) {
  await freshPhone();
  listenAfresh();
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
  startRuntime(START_T, options);
  return showApp(options);
}

async function hideApp() {
  await screen?.unmountAsync();
  screen = null;
}

async function quit() {
  await hideApp();
  jest.clearAllTimers();
}

/** Ends the app, and starts its code again with no screen, as the location task does. */
export async function restartWithNoScreen({ afterSec = 0, ...options } = {}) {
  const t = Date.now() + afterSec * 1000;
  await quit();
  killApp();
  startRuntime(t, { appState: 'background', ...options });
}

/** Kills the app and starts it again. */
export async function reopenApp(options) {
  await restartWithNoScreen({ appState: 'active', ...options });
  return showApp(options);
}

/** Plays sensor events, each at its own `t`, with or without a screen. */
export const sense = (events) => testing().act(() => senseRide(events));

/** Android destroys the activity and lets the JavaScript live on. iOS ends the app. */
export async function swipeAway() {
  await testing().act(() => setAppState('background'));
  await (isAndroid() ? hideApp() : restartWithNoScreen());
}

/** Opens the app again after `swipeAway` or `restartWithNoScreen`. */
export async function returnToApp(options) {
  await setAppState('active');
  return showApp(options);
}

/** Opens the app on Record, with one device. */
export async function openOnRecord(options) {
  const app = await openApp(options);
  await app.press('I understand');
  await app.type('Name', 'Everyday chair');
  await app.press('Add device');
  return app;
}

export async function closeApp() {
  await quit();
  console.error.mockRestore();
  console.warn.mockRestore();
  expect(complaints.filter((text) => !LIBRARY_NOTICE.test(text))).toEqual([]);
}
