import { playFor, speaker } from '../doubles/packages/expo-audio';
import { voice } from '../doubles/packages/expo-speech';
import { freshInstall } from '../support/phone';
import { go, simulateRide, START_T } from '../support/rides';
import { freezeClock, launchApp } from '../support/runningApp';
import { heardSounds, listenAfresh } from '../support/sounds';

const HILL = simulateRide([go(100, 2), go(100, 2, { gradePct: 8 }), go(100, 2)]).events;

/** Starts a trip in front, after which the system kills the app and wakes it with no screen. */
async function startThenLock(prefs) {
  const app = launchApp();
  await require('../../src/services/prefs').changePrefs({ soundsOn: true, soundVolume: 0.6, ...prefs });
  await app.startTrip();
  listenAfresh();
  return launchApp({ isInFront: false });
}

async function deliverOneByOne(app, fixes) {
  for (const fix of fixes) {
    await app.deliver([fix]);
    await playFor(1);
  }
}

beforeEach(() => {
  freezeClock(START_T);
  freshInstall();
  listenAfresh();
});

test('a hill chimes once from the background task, across cold starts', async () => {
  await startThenLock();
  for (let i = 0; i < HILL.length; i += 20) {
    await deliverOneByOne(launchApp({ isInFront: false }), HILL.slice(i, i + 20));
  }
  expect(speaker.heard).toMatchObject([
    { source: 'climb', volume: 0.6, mode: { shouldPlayInBackground: true } },
  ]);
  expect(speaker.hasFocus).toBe(false);
});

test('a hill that arrives in one late batch is recorded, and does not chime', async () => {
  const app = await startThenLock();
  await app.deliver(HILL);
  expect((await app.view()).distanceM).toBeCloseTo(300, -1);
  expect(heardSounds()).toEqual([]);
});

test('a player that throws costs no fix', async () => {
  const app = await startThenLock();
  speaker.isRefusing = true;
  await deliverOneByOne(app, HILL);
  expect((await app.view()).distanceM).toBeCloseTo(300, -1);
  expect(speaker.players).toEqual([]);
});

test('progress is spoken with the screen locked', async () => {
  const app = await startThenLock({ spokenProgressOn: true, units: 'metric' });
  await deliverOneByOne(app, simulateRide([go(1050, 3.3)], { everySec: 3 }).events);
  expect(voice.spoken).toMatchObject([{ text: '1 kilometre in 5 minutes.' }]);
});
