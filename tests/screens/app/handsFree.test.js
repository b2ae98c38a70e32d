import { copied } from '../../doubles/packages/expo-clipboard';
import { isAndroid } from '../../doubles/system';
import { wait } from '../../support/phoneSystem';
import { go, simulateRide } from '../../support/rides';
import { closeApp, openOnRecord, returnToApp, swipeAway } from '../../support/wholeApp';

const [START, PAUSE, RESUME] = ['start', 'pause', 'resume'].map((action) => `wheelchairtrip://${action}`);

async function phase() {
  const { state } = await require('../../../src/services/recorder/recorder').getRecorder();
  return state.timeline?.phase ?? 'idle';
}

afterEach(closeApp);

test('links do nothing until turned on, and then ride a trip, each acting once', async () => {
  let app = await openOnRecord();
  await app.openLink(START);
  expect(app.screen.getByText('Hands-free links are off in Settings')).toBeTruthy();
  expect(await phase()).toBe('idle');

  await app.press('Settings', 'tab');
  await app.press(/^Hands-free/);
  await app.press(/^Act on links/, 'switch');
  await app.press('Copy the link: Kerb');
  await app.press('Back');

  // Start waits for the phone to be unlocked, but not for long.
  for (const [lockedSec, expected] of [
    [200, 'idle'],
    [20, 'recording'],
  ]) {
    await app.setAppState('background');
    await app.openLink(START);
    await app.act(() => wait(lockedSec));
    expect(await phase()).toBe('idle');
    await app.setAppState('active');
    expect(await phase()).toBe(expected);
  }

  await app.ride(simulateRide([go(10, 1.5)]).events);
  const note = `${copied.text}?text=Very%20high`;
  await app.openLink(note);
  await app.openLink(note);
  expect(app.screen.getByText('Noted a kerb here')).toBeTruthy();
  await app.openLink(PAUSE);
  await app.openLink('wheelchairtrip://discard');
  expect(await phase()).toBe('paused');

  await swipeAway();
  app = await returnToApp({ launchUrl: RESUME });
  expect(await phase()).toBe('recording');

  // iOS keeps giving the URL that launched it. Android's next activity has its own.
  await app.openLink(PAUSE);
  await app.act(() => wait(5));
  await app.screen.unmountAsync();
  await returnToApp({ launchUrl: RESUME });
  expect(await phase()).toBe(isAndroid() ? 'recording' : 'paused');

  const { read } = require('../../../src/services/database/database');
  expect(await read((db) => db.getAllAsync('SELECT * FROM observations'))).toMatchObject([
    { category: 'kerb', text: 'Very high', lat: expect.any(Number) },
  ]);
});
