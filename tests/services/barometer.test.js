import { emitPressure, motion, resetMotion } from '../doubles/packages/expo-sensors';
import { freshInstall } from '../support/phone';

const service = () => require('../../src/services/barometer');
const settle = () => new Promise(setImmediate);

let events;
async function start() {
  const stop = service().startBarometer((event) => events.push(event));
  await settle();
  return stop;
}

beforeEach(() => {
  freshInstall();
  resetMotion();
  events = [];
});

test('starting a trip never prompts, and readings begin once the rider allows them', async () => {
  const stop = await start();
  emitPressure(1000);
  expect(motion.prompts).toBe(0);
  expect(await service().getBarometerAccess()).toBe('unasked');

  expect(await service().askForBarometer()).toBe('granted');
  await settle();
  [1001.5, 0, NaN].forEach(emitPressure);
  stop();
  emitPressure(1002);
  expect(events).toEqual([{ type: 'pressure', t: expect.any(Number), hPa: 1001.5 }]);
});

test('a refusal leaves the ride on GPS', async () => {
  motion.answer = 'denied';
  await start();
  expect(await service().askForBarometer()).toBe('denied');
  await settle();
  expect(motion.listeners.size).toBe(0);
});

test('Android needs no permission', async () => {
  require('react-native').Platform.OS = 'android';
  await start();
  emitPressure(990);
  expect(events).toHaveLength(1);
  expect(motion.prompts).toBe(0);
});

test('a phone with no barometer is never asked', async () => {
  motion.hasBarometer = false;
  expect(await service().askForBarometer()).toBe('absent');
  expect(motion.prompts).toBe(0);
});

test('stopping at once leaves nothing listening', async () => {
  motion.permission = 'granted';
  service().startBarometer(() => {})();
  await settle();
  expect(motion.listeners.size).toBe(0);
});
