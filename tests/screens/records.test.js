import 'react-native-gesture-handler/jestSetup';
import { disk } from '../doubles/expoSqlite';
import { freshPhone, wait } from '../support/phoneSystem';
import { CHAIR, rowCounts, storeTrip } from '../support/storedTrips';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each test has a fresh app, and so a fresh React.
const testing = () => require('@testing-library/react-native/pure');

let deviceId;
let screen;

async function settle() {
  for (let i = 0; i < 3; i++) await testing().act(() => wait(0.5));
}

async function press(name) {
  await testing().act(() => {
    testing().fireEvent.press(screen.getByRole('button', { name }));
  });
  await settle();
}

async function open(Screen, params) {
  const { NavigationContainer } = require('@react-navigation/native');
  const Routes = require('@react-navigation/bottom-tabs').createBottomTabNavigator();
  const AppRoot = require('../../src/navigation/AppRoot').default;
  screen = await testing().renderAsync(
    <AppRoot>
      <NavigationContainer>
        <Routes.Navigator screenOptions={{ headerShown: false }}>
          <Routes.Screen name="Shown" component={Screen} initialParams={params} />
        </Routes.Navigator>
      </NavigationContainer>
    </AppRoot>,
  );
  await settle();
}

beforeEach(async () => {
  await freshPhone();
  deviceId = await require('../../src/services/devices').addDevice(CHAIR);
});

afterEach(() => screen.unmountAsync());

test('a trip that cannot be deleted stays in the list, and the rider is told', async () => {
  await storeTrip({ id: 'Market', deviceId });
  await open(require('../../src/screens/trips/TripsScreen').default);
  disk.isFull = true;
  await press('Delete Market');
  await press('Delete');
  expect(screen.getByText('The trip was not deleted')).toBeTruthy();
  await press('OK');

  disk.isFull = false;
  await press('Delete Market');
  await press('Delete');
  expect(screen.getByText('No trips yet — start one from Record')).toBeTruthy();
  expect(await rowCounts()).toEqual({ devices: 1 });
});

test('a failed save is shown and keeps what was typed', async () => {
  await open(require('../../src/screens/devices/BatteryEventScreen').default, { deviceId });
  await testing().fireEventAsync.changeText(screen.getByLabelText('Resting voltage (V)'), '12,6');
  disk.isFull = true;
  await press('Save');
  expect(screen.getByText(/not enough free storage/)).toBeTruthy();
  await press('OK');
  expect(screen.getByDisplayValue('12,6')).toBeTruthy();
  expect(await rowCounts()).toEqual({ devices: 1 });
});

test('a library’s failure reaches the rider in plain words, and the error log in its own', async () => {
  const { Text } = require('react-native');
  const Loaded = require('../../src/components/layout/Loaded').default;
  const useBroken = require('../../src/store/queries').defineQuery('broken', async () => {
    throw new Error("Call to function 'Sensor.read' has been rejected.");
  });
  await open(function Broken() {
    return <Loaded query={useBroken()}>{() => <Text>Loaded</Text>}</Loaded>;
  });
  expect(screen.getByText(/The phone could not do that just now/)).toBeTruthy();
  expect(JSON.stringify(await require('../../src/services/log').readLog())).toMatch(
    /loading broken.*has been rejected/,
  );
});

test('a service becomes overdue at midnight while the Devices tab stays open', async () => {
  // Loading the testing library resets the fake clock.
  testing();
  jest.setSystemTime(new Date(2026, 6, 1, 23, 58));
  const record = { day: '2026-01-01', category: 'brakes', nextDueDay: '2026-07-01' };
  await require('../../src/services/deviceHistory').serviceRecords.add(deviceId, record);
  await open(require('../../src/screens/devices/DevicesScreen').default);
  expect(screen.getByText('Brakes due 1 Jul 2026')).toBeTruthy();
  await testing().act(() => wait(180));
  expect(screen.getByText('Brakes overdue since 1 Jul 2026')).toBeTruthy();
});
