import { locator } from '../doubles/packages/expo-location';
import { freshInstall } from '../support/phone';
import { go, simulateRide, START_T } from '../support/rides';
import { launchApp, startRiding } from '../support/runningApp';

const FIXES = simulateRide([go(20, 2)]).events;

async function unfinishedTasks() {
  await new Promise((resolve) => setTimeout(resolve));
  return require('expo-task-manager').countUnfinishedTasks();
}

function launchOn(system, options) {
  const app = launchApp(options);
  require('react-native').Platform.OS = system;
  return app;
}

function setInFront(isInFront) {
  locator.isAppInFront = isInFront;
  require('react-native').AppState.currentState = isInFront ? 'active' : 'background';
}

beforeEach(() => startRiding(START_T));

test('on Android, one task stays open between fixes, until the rider opens the app', async () => {
  const app = launchOn('android', { isInFront: false });
  for (const fix of FIXES) {
    await app.deliver([fix]);
    expect(await unfinishedTasks()).toBe(1);
  }
  expect((await app.getRecorder()).state.gps.newestT).toBe(FIXES.at(-1).t);
  setInFront(true);
  await app.checkSources();
  expect(await unfinishedTasks()).toBe(0);
});

test('with no trip, the runtime is let go', async () => {
  const tasks = new Map(locator.tasks);
  freshInstall();
  locator.tasks = tasks;
  await launchOn('android', { isInFront: false }).deliver([FIXES[0]]);
  expect(await unfinishedTasks()).toBe(0);
  expect(locator.tasks.size).toBe(0);
});

test('a runtime that has had a screen finishes every task', async () => {
  const app = launchOn('android');
  await app.checkSources();
  setInFront(false);
  await app.deliver([FIXES[0]]);
  expect(await unfinishedTasks()).toBe(0);
});

test('an iPhone finishes every task', async () => {
  await launchOn('ios', { isInFront: false }).deliver([FIXES[0]]);
  expect(await unfinishedTasks()).toBe(0);
});
