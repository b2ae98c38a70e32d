import { go, simulateRide } from '../../support/rides';
import { closeApp, openOnRecord } from '../../support/wholeApp';

jest.mock('../../../src/screens/record/LiveMap', () => mockBreakable('LiveMap'));
jest.mock('../../../src/screens/record/RideFigures', () => mockBreakable('RideFigures'));
jest.mock('../../../src/store/power', () => ({
  ...jest.requireActual('../../../src/store/power'),
  useShownMonitor: () => ({ isLinked: true, trouble: null }),
}));

function mockBreakable(name) {
  return function Breakable() {
    require('../../../src/store/recorder').useRecorderView('phase');
    if (globalThis.isRecordBroken) throw new Error(`${name} cannot be drawn`);
    return null;
  };
}

afterEach(async () => {
  globalThis.isRecordBroken = false;
  await closeApp();
});

test('a trip is paused and saved although the map and the figures fail to draw', async () => {
  const app = await openOnRecord();
  // React reports the faults that it catches.
  const complain = console.error.getMockImplementation();
  console.error.mockImplementation(
    (...words) => /cannot be drawn/.test(words.join(' ')) || complain(...words),
  );
  globalThis.isRecordBroken = true;
  await app.press('Start');
  await app.ride(simulateRide([go(20, 2)]).events);
  await app.press('Pause');
  expect(app.screen.getAllByRole('button', { name: /failed. Try again/ })).toHaveLength(2);
  const log = JSON.stringify(await require('../../../src/services/log').readLog());
  expect(log).toMatch(/drawing the map.*drawing the figures/);

  globalThis.isRecordBroken = false;
  await app.press('The map failed. Try again');
  expect(app.screen.getAllByRole('button', { name: /failed. Try again/ })).toHaveLength(1);
  await app.press('Stop');
  await app.press('Save');
  expect(app.screen.getByRole('heading', { name: /ride$/ })).toBeTruthy();
});

test('only an iPhone is told that it cannot hear the monitor while locked', async () => {
  const app = await openOnRecord();
  const isTold = () => app.screen.queryByText('No battery readings while locked') !== null;
  const isIphone = require('react-native').Platform.OS === 'ios';
  expect(isTold()).toBe(isIphone);
  if (!isIphone) return;
  await app.press('More');
  await app.press('Keep screen on');
  expect(isTold()).toBe(false);
  expect(await require('../../../src/services/prefs').getPrefs()).toMatchObject({ keepScreenOn: true });
});
