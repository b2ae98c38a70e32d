import { motion } from '../../doubles/packages/expo-sensors';
import { isAndroid } from '../../doubles/system';
import { go, PHONES } from '../../support/rides';
import { heardSounds } from '../../support/sounds';
import { MOUNTS, simulateMountedRide } from '../../support/tiltRides';
import { closeApp, openOnRecord, sense } from '../../support/wholeApp';

const MPS = 1.5;
const RAMP_AT_M = 150;

afterEach(closeApp);

test("a mounted phone's own motion events chime on a short ramp, and the sensor rests with the trip", async () => {
  const app = await openOnRecord();
  await app.press('Settings', 'tab');
  await app.press(/^Awareness sounds/);
  await app.press(/^Play sounds/, 'switch');
  await app.press(/^My phone is mounted on Everyday chair/, 'switch');
  await app.press('Back');
  await app.press('Record', 'tab');
  expect(motion.motionListeners.size).toBe(0);
  await app.press('Start');

  const legs = [go(RAMP_AT_M - 50, MPS), go(50, MPS, { turnDeg: 90 }), go(15, MPS, { gradePct: 9 })];
  const { events, stateAt } = simulateMountedRide(legs, {
    phone: isAndroid() ? PHONES.android : PHONES.iphone,
    startT: Date.now(),
    // Only the compass can say which way this one lies, and it must follow the corner to be believed.
    mount: MOUNTS.flatSideways,
  });
  const shaken = events.map((event, i) => ({
    ...event,
    shake: { x: i % 3, y: 2 - (i % 5), z: 3 - (i % 7) },
  }));
  const between = (fromM, toM) =>
    shaken.filter(({ t }) => stateAt(t).distanceM >= fromM && stateAt(t).distanceM < toM);
  await sense(between(0, RAMP_AT_M));
  expect(heardSounds()).toEqual(['start']);
  await sense(between(RAMP_AT_M, RAMP_AT_M + 12));
  expect(heardSounds()).toEqual(['start', 'climb']);

  await app.press('Pause');
  expect(motion.motionListeners.size).toBe(0);
});
