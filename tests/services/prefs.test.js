import { storedItems } from '../doubles/packages/@react-native-async-storage/async-storage';
import { freshInstall } from '../support/phone';

const load = () => require('../../src/services/prefs');

beforeEach(freshInstall);

test.each(['{"units":"metr', 'null', '7', '[]'])(
  'stored as %s, they are the defaults and can be changed',
  async (json) => {
    const defaults = await load().getPrefs();
    freshInstall();
    storedItems.set('prefs', json);
    expect(await load().getPrefs()).toEqual(defaults);
    await load().changePrefs({ theme: 'light' });
    expect(JSON.parse(storedItems.get('prefs'))).toEqual({ ...defaults, theme: 'light' });
  },
);

test('a value that a preference cannot have costs only that one', async () => {
  const defaults = await load().getPrefs();
  freshInstall();
  const bad = { units: 'nautical', layout: 'toString', soundVolume: 0, steepPct: '8', soundsOn: 'no' };
  storedItems.set('prefs', JSON.stringify({ ...bad, theme: 'light', disclaimerAcceptedAt: 5 }));
  expect(await load().getPrefs()).toEqual({ ...defaults, theme: 'light', disclaimerAcceptedAt: 5 });
});

test('while storage cannot be read they are the defaults, and the rider’s own come back with it', async () => {
  storedItems.set('prefs', JSON.stringify({ theme: 'light' }));
  const { getPrefs } = load();
  jest
    .spyOn(require('@react-native-async-storage/async-storage').default, 'getItem')
    .mockRejectedValueOnce(new Error('Locked'));
  expect((await getPrefs()).theme).toBe('dark');
  expect((await getPrefs()).theme).toBe('light');
});

test('on a full disk, accepting the disclaimer again still opens the app', async () => {
  const { acceptDisclaimer, getPrefs, onPrefsChange } = load();
  jest
    .spyOn(require('@react-native-async-storage/async-storage').default, 'setItem')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  const told = jest.fn();
  onPrefsChange(told);
  await acceptDisclaimer(5);
  expect(told).toHaveBeenCalledWith(expect.objectContaining({ disclaimerAcceptedAt: 5 }));
  expect((await getPrefs()).disclaimerAcceptedAt).toBe(5);
});
