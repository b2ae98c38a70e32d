import {
  BleErrorCode,
  ScanMode,
  State,
  advertise,
  failScan,
  radio,
  setRadioState,
} from '../../doubles/packages/react-native-ble-plx';
import { READOUT_OFF_FRAME, SHUNT, broadcast } from '../../support/shunt';
import { becomeAndroid, freshPhone, setAppState, wait } from '../../support/phoneSystem';

function join() {
  const member = { adverts: [], troubles: [] };
  member.leave = require('../../../src/services/monitor/scan').joinScan({
    onAdvert: (advert) => member.adverts.push(advert),
    onTrouble: (trouble) => member.troubles.push(trouble),
  });
  return member;
}

async function joined() {
  const member = join();
  await wait(2);
  return member;
}

async function isHearing(member) {
  const before = member.adverts.length;
  await broadcast(1);
  return member.adverts.length - before === 5;
}

const askPermission = () => require('../../../src/services/monitor/source').monitorSource.askPermission();

beforeEach(freshPhone);
afterEach(() => expect(radio.faults).toEqual([]));

test('one scan serves everyone, and runs only while someone wants it', async () => {
  require('../../../src/services/monitor/scan');
  expect(radio.managers).toBe(0);
  const [first, second] = [await joined(), await joined()];
  expect(radio.startsT).toHaveLength(1);
  expect(radio.scan.options.scanMode).toBe(ScanMode.LowLatency);

  first.leave();
  expect(await isHearing(second)).toBe(true);
  expect(second.adverts[0]).toEqual({
    address: SHUNT.address,
    name: SHUNT.name,
    rssi: -60,
    data: expect.any(String),
  });
  expect(first.adverts).toEqual([]);

  second.leave();
  await wait(600);
  expect(radio.scanListener).toBeNull();
});

test('leaving before the scan has started leaves none running', async () => {
  join().leave();
  await wait(600);
  expect(radio.scanListener).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

test('it restarts every four minutes, so it still hears after an hour', async () => {
  const member = await joined();
  await wait(3600);
  expect(radio.startsT).toHaveLength(16);
  expect(await isHearing(member)).toBe(true);
  expect(member.troubles).toEqual([]);
});

test('a locked iPhone hears nothing, and hears again once unlocked', async () => {
  const member = await joined();
  await setAppState('background');
  await broadcast(5);
  expect([member.adverts, member.troubles]).toEqual([[], []]);
  await setAppState('active');
  expect(await isHearing(member)).toBe(true);
});

test('coming and going never passes the start limit, and ends up listening', async () => {
  for (let i = 0; i < 12; i++) (await joined()).leave();
  const member = await joined();
  await wait(31);
  expect(await isHearing(member)).toBe(true);
});

test('at the start limit, a running scan is kept', async () => {
  const member = await joined();
  for (let i = 0; i < 12; i++) await setAppState(i % 2 ? 'active' : 'background');
  expect(await isHearing(member)).toBe(true);
});

test.each([
  ['BluetoothUnauthorized', 'permission'],
  ['BluetoothPoweredOff', 'bluetoothOff'],
  ['ScanStartFailed', 'scanFailed'],
  ['LocationServicesDisabled', 'locationOff'],
])('the error %s is told once as %s, and retried until it clears', async (name, trouble) => {
  const member = await joined();
  radio.startError = BleErrorCode[name];
  failScan(radio.startError);
  await wait(120);
  expect(member.troubles).toEqual([trouble]);
  expect(join().troubles).toEqual([trouble]);

  radio.startError = null;
  await wait(12);
  expect(member.troubles).toEqual([trouble, null]);
  expect(await isHearing(member)).toBe(true);
});

test.each([
  [State.PoweredOff, ['bluetoothOff']],
  [State.Unauthorized, ['permission']],
  [State.Unsupported, ['unsupported']],
  [State.Unknown, []],
])('in the state %s it waits, and starts as soon as the radio is on', async (state, troubles) => {
  radio.state = state;
  const member = await joined();
  expect([member.troubles, radio.startsT]).toEqual([troubles, []]);
  setRadioState(State.PoweredOn);
  await wait(0);
  expect(await isHearing(member)).toBe(true);
});

test('Bluetooth turned off and on again in mid-scan', async () => {
  const member = await joined();
  setRadioState(State.PoweredOff);
  await wait(1);
  setRadioState(State.PoweredOn);
  await wait(0);
  expect(await isHearing(member)).toBe(true);
  expect(member.troubles).toEqual(['bluetoothOff', null]);
});

describe('on Android', () => {
  const LOCATION = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];

  test.each([
    [30, LOCATION],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', ...LOCATION]],
  ])('API %i asks for what it needs, and only when told to', async (version, names) => {
    const granted = becomeAndroid({ version, allows: true });
    const member = await joined();
    expect([member.troubles, granted.size]).toEqual([['permission'], 0]);
    await askPermission();
    expect([...granted]).toEqual(names.map((name) => `android.permission.${name}`));
    expect(await isHearing(member)).toBe(true);
  });

  describe('locked, where timers stand still', () => {
    let member;

    beforeEach(async () => {
      becomeAndroid({ version: 34, allows: true });
      await askPermission();
      const { receiveLocations, startUpdates } = require('../../../src/services/location/updates');
      receiveLocations(() => {});
      await startUpdates();
      member = await joined();
      await setAppState('background');
    });

    async function pass(seconds, eachSecond) {
      for (let i = 0; i < seconds; i++) {
        jest.setSystemTime(Date.now() + 1000);
        await eachSecond();
        await wait(0);
      }
    }
    const sendFrame = () => advertise({ id: SHUNT.address, manufacturerData: READOUT_OFF_FRAME });
    const sendFix = () => require('expo-task-manager').runTasks({});

    test('frames keep a thrifty scan going, and unlocking makes it keen', async () => {
      expect(radio.scan.options.scanMode).toBe(ScanMode.Balanced);
      await pass(900, sendFrame);
      member.adverts.length = 0;
      await pass(10, sendFrame);
      expect(member.adverts.length).toBeGreaterThanOrEqual(2);
      await setAppState('active');
      expect(await isHearing(member)).toBe(true);
    });

    test.each([
      ['the monitor is silent for a quarter of an hour', () => {}, 900],
      ['the scan fails', () => failScan(BleErrorCode.ScanStartFailed), 12],
    ])('fixes keep it going when %s', async (_, mishap, seconds) => {
      mishap();
      await pass(seconds, sendFix);
      await pass(5, sendFrame);
      expect(member.adverts).not.toEqual([]);
    });
  });

  test('a refusal starts no scan', async () => {
    becomeAndroid({ version: 34, allows: false });
    const member = await joined();
    await askPermission();
    await wait(60);
    expect([member.troubles, radio.startsT]).toEqual([['permission'], []]);
  });
});
