import 'react-native-gesture-handler/jestSetup';
import { copied } from '../doubles/packages/expo-clipboard';
import { keychain } from '../doubles/packages/expo-secure-store';
import { State, radio } from '../doubles/packages/react-native-ble-plx';
import { becomeAndroid, freshPhone, wait } from '../support/phoneSystem';
import { METER_MODE_FRAME, READOUT_OFF_FRAME, SHUNT, SHUNT_KEY, broadcast } from '../support/shunt';
import { CHAIR } from '../support/storedTrips';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each test has a fresh app, and so a fresh React.
const testing = () => require('@testing-library/react-native/pure');
const links = () => require('../../src/services/monitor/links');

let deviceId;
let screen;

const pass = (seconds) => testing().act(() => wait(seconds));
const hear = (...frames) => testing().act(() => broadcast(...frames));
const button = (name) => screen.getByRole('button', { name });
const canLink = () => !button('Link').props.accessibilityState.disabled;

async function press(control) {
  await testing().act(() => {
    testing().fireEvent.press(control);
    return wait(0.2);
  });
  await pass(0.2);
}

async function paste(text) {
  copied.text = text;
  await press(button('Paste'));
}

async function open() {
  const { NavigationContainer } = require('@react-navigation/native');
  const Routes = require('@react-navigation/bottom-tabs').createBottomTabNavigator();
  const AppRoot = require('../../src/navigation/AppRoot').default;
  const Equipment = require('../../src/screens/equipment/ConnectedEquipmentScreen').default;
  screen = await testing().renderAsync(
    <AppRoot>
      <NavigationContainer>
        <Routes.Navigator screenOptions={{ headerShown: false }}>
          <Routes.Screen name="Equipment" component={Equipment} initialParams={{ deviceId }} />
        </Routes.Navigator>
      </NavigationContainer>
    </AppRoot>,
  );
  await pass(1);
  await pass(1);
}

beforeEach(async () => {
  await freshPhone();
  deviceId = await require('../../src/services/devices').addDevice(CHAIR);
});

afterEach(async () => {
  await screen.unmountAsync();
  await wait(0);
  expect([radio.faults, radio.scanListener]).toEqual([[], null]);
});

test('a pasted key links after three frames, stays out of the store, and goes with Unlink', async () => {
  await open();
  await hear(2);
  expect(screen.getByRole('radio', { name: SHUNT.name, checked: true })).toBeTruthy();
  expect(screen.getByText('SmartShunt 300 A · Strong signal')).toBeTruthy();
  await paste(` ${SHUNT_KEY.toUpperCase().replace(/..../g, '$& ')}\n`);
  await hear(1);
  expect(canLink()).toBe(false);
  await hear(3);
  expect(screen.getByLabelText('Power: 120 W')).toBeTruthy();

  await press(button('Link'));
  expect([...keychain.items.values()]).toMatchObject([{ value: SHUNT_KEY }]);
  expect(await links().getMonitorLink(deviceId)).toMatchObject({ name: SHUNT.name, productId: 0xc038 });
  expect(JSON.stringify(require('../../src/store/store').store.getState())).not.toContain(SHUNT_KEY);

  await press(button('Unlink'));
  await press(button('Unlink monitor'));
  expect([keychain.items.size, await links().getMonitorLink(deviceId)]).toEqual([0, null]);
});

test('Link is disabled at once when a proven key is changed, and a typo is named', async () => {
  await open();
  await paste(SHUNT_KEY);
  await hear(2);
  await hear(4);
  expect(canLink()).toBe(true);
  await paste(`${SHUNT_KEY.slice(0, 31)}e`);
  expect(canLink()).toBe(false);
  await hear(5);
  expect(screen.getByText('Key does not match this monitor')).toBeTruthy();
  expect(canLink()).toBe(false);
});

test('of two monitors, neither is chosen for the rider', async () => {
  await open();
  await testing().act(async () => {
    await broadcast(0.2, { address: 'neighbour' });
    await broadcast(1);
  });
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});

test('an empty clipboard is explained', async () => {
  await open();
  await paste('');
  expect(screen.getByText(/nothing to paste/)).toBeTruthy();
});

test('a refused permission is explained, with a way to the phone’s settings', async () => {
  becomeAndroid({ version: 34, allows: false });
  await open();
  expect(screen.getByText('Bluetooth permission is needed')).toBeTruthy();
  await press(button('Open settings'));
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
});

describe.each([
  ['before linking', () => {}],
  ['once linked', () => links().linkMonitor(deviceId, SHUNT, SHUNT_KEY)],
])('%s', (_, prepare) => {
  test.each([
    ['Bluetooth is off', State.PoweredOff, {}],
    ['No monitor heard', State.PoweredOn, { data: 'TAAQBQ==' }],
    ['Instant Readout seems to be off', State.PoweredOn, { data: READOUT_OFF_FRAME }],
    ['Set Monitor mode to Battery monitor in VictronConnect.', State.PoweredOn, { data: METER_MODE_FRAME }],
  ])('it says "%s"', async (message, state, frames) => {
    await prepare();
    radio.state = state;
    await open();
    await hear(12, frames);
    expect(screen.getByText(message)).toBeTruthy();
  });
});

test.each([
  ['The monitor’s key is missing', () => keychain.items.clear()],
  ['Key does not match this monitor', () => {}],
])('"%s" leads to entering the key again', async (message, spoil) => {
  const key = `ff${SHUNT_KEY.slice(2)}`;
  await links().linkMonitor(deviceId, SHUNT, SHUNT_KEY);
  spoil();
  await open();
  await hear(2, { key });
  expect(screen.getByText(message)).toBeTruthy();

  await press(button('Enter the key again'));
  await paste(key);
  await hear(4, { key });
  await press(button('Link'));
  await hear(4, { key });
  expect(screen.getByText('Live')).toBeTruthy();
});
