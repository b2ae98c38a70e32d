import { locator } from '../../doubles/packages/expo-location';
import { go, simulateRide } from '../../support/rides';
import { closeApp, openApp, openOnRecord, reopenApp } from '../../support/wholeApp';

afterEach(async () => {
  globalThis.refusesBackupKey = false;
  await closeApp();
});

test('the app starts even if the phone refuses to keep its records out of the cloud backup', async () => {
  globalThis.refusesBackupKey = true;
  const { screen } = await openApp();
  expect(screen.getByRole('button', { name: 'I understand' })).toBeTruthy();
});

test('a killed trip is offered again, also when the app comes up before the system calls it active', async () => {
  const first = await openOnRecord();
  await first.press('Start');
  await first.ride(simulateRide([go(60, 3)]).events);

  const app = await reopenApp({ afterSec: 3600, appState: 'background' });
  expect(locator.starts).toBe(1);
  await app.setAppState('active');
  expect(app.screen.getByText(/It is paused, and all of it so far is kept/)).toBeTruthy();
  expect(locator.starts).toBe(2);
  await app.press('Resume');
  expect(app.screen.getByRole('button', { name: 'Pause' })).toBeTruthy();
});
