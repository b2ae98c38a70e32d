import { PERMISSIONS, locator } from '../../doubles/packages/expo-location';
import { go, simulateRide } from '../../support/rides';
import { closeApp, openOnRecord } from '../../support/wholeApp';

const native = () => require('react-native');
const hostOfType = (type) => app.screen.UNSAFE_root.findAll((view) => view.type === type)[0];

let app;

beforeEach(async () => {
  app = await openOnRecord();
});

afterEach(closeApp);

test('a sheet puts away a keyboard that would hide it', async () => {
  const { Keyboard } = native();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await app.press('Start');
  await app.press('Stop');
  expect(dismiss).toHaveBeenCalled();
});

test('a field that the keyboard would cover is scrolled into view, where the system does not do it', async () => {
  const { Platform, ScrollView, TextInput } = native();
  await app.press('Start');
  await app.press('Stop');
  const field = { measureLayout: (_, tell) => tell(0, 400, 350, 52) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const shrinking = { persist() {}, nativeEvent: { layout: { width: 390, height: 200 } } };
  await app.perform(() => app.fireEvent(app.screen.getByLabelText('Title'), 'layout', shrinking));
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 276 }]] : []);
});

test("a screen reader's change to a slider is kept, and a drag is kept only at its end", async () => {
  const { getPrefs } = require('../../../src/services/prefs');
  const send = (event, value) =>
    app.perform(() => app.screen.getByLabelText('Volume').props[event]({ nativeEvent: { value } }));
  await app.press('Settings', 'tab');
  await app.press(/^Awareness sounds/);
  await send('onRNCSliderValueChange', 30);
  expect((await getPrefs()).soundVolume).toBe(0.3);

  await send('onRNCSliderSlidingStart', 30);
  await send('onRNCSliderValueChange', 40);
  expect((await getPrefs()).soundVolume).toBe(0.3);
  await send('onRNCSliderSlidingComplete', 50);
  expect((await getPrefs()).soundVolume).toBe(0.5);
});

test("a day comes back from the system's date picker", async () => {
  const { NativeModules, Platform } = native();
  const timestamp = new Date(2026, 1, 3, 23, 30).getTime();
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await app.press('Reports', 'tab');
  await app.press('New report');
  await app.press(/^First day/);
  if (Platform.OS === 'ios') {
    await app.perform(() => hostOfType('RNDateTimePicker').props.onChange({ nativeEvent: { timestamp } }));
    await app.press('Use this date');
  }
  expect(app.screen.getByRole('button', { name: 'First day: 3 Feb 2026' })).toBeTruthy();
});

test('a location notice goes, even if a fix comes before the next look at the access', async () => {
  const { getLocationTrouble } = require('../../../src/services/recorder/sources');
  await app.press('Start');
  await app.perform(() => (locator.permission = PERMISSIONS.deniedForGood));
  expect(getLocationTrouble()).toBe('blocked');
  locator.permission = PERMISSIONS.granted;
  await app.ride(simulateRide([go(10, 2)]).events);
  expect(getLocationTrouble()).toBeNull();
});
