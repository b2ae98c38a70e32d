import { go, simulateRide } from '../../support/rides';
import { closeApp, openOnRecord } from '../../support/wholeApp';

afterEach(closeApp);

const FIXES = simulateRide([go(300, 3)]).events;

const maps = () => require('react-native-maps').nativeMaps;
const isIos = () => require('react-native').Platform.OS === 'ios';

test('a new rider records a trip through a locked screen, saves it, and opens every screen', async () => {
  const app = await openOnRecord();
  const { screen, press } = app;
  const expectTitle = (name) => expect(screen.getByRole('heading', { name })).toBeTruthy();
  async function visit(button, title) {
    await press(button);
    expectTitle(title);
    await press('Back');
  }

  await press('Start');
  await app.ride(FIXES.slice(0, 20));
  // With no Google key, Android draws its own map.
  expect(screen.getByLabelText('Live map')).toBeTruthy();
  expect(maps().size).toBe(isIos() ? 1 : 0);
  await press('Add observation');
  await press('Kerb');
  await app.setAppState('background');
  await app.ride(FIXES.slice(20));
  await app.setAppState('active');
  await press('Stop');
  await app.type('Title', 'To the market');
  await press('Save');
  expectTitle('To the market');
  expect(screen.getByLabelText(/^Distance: (0.30 km|0.1[89] mi)/)).toBeTruthy();

  await visit('Edit title and notes', /^Edit/);
  await visit('Edit observation 1', 'Edit observation');
  await press('Correct this trip');
  await press('Start later');
  await press('Save changes');
  expect(screen.getByText('Part of this trip is left out.')).toBeTruthy();
  await press('Add to report');
  await visit('Preview', /report/i);
  await press('Back');
  await press('Back');

  await press('Trips', 'tab');
  await visit('Activity map', 'Activity map');

  await press('Devices', 'tab');
  await press(/^Everyday chair/);
  await visit('Edit device', 'Edit device');
  await visit(/^Add battery/, /battery event/i);
  await visit(/^Add service/, /service record/i);
  await visit(/Connected equipment/, 'Connected equipment');
  await press('Back');

  await press('Reports', 'tab');
  expectTitle('Reports');

  await press('Settings', 'tab');
  await visit(/^Mobility devices/, /devices/i);
  await visit(/^Awareness sounds/, 'Awareness sounds');
  await visit(/^Music/, 'Music');
  await visit(/^Export and import/, 'Export and import');
  await visit('Disclaimer', 'Disclaimer');
});
