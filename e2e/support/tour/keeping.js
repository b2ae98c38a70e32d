import { button, choose, openApp, openTab, press } from '../app.js';
import { audioFile, importAudio } from '../audio.js';
import { importFiles, openTransfer, seedLibrary } from '../library.js';
import { whileDatabaseFails, whileFilesAreSlow } from './mishaps.js';
import { activityMap } from './places.js';
import { CHAIR, LIBRARY, LONG_NAMES, UNREADABLE_FILE } from './records.js';

const startingWith = (text) => new RegExp(`^${text}`);
const setDay = (page, label, day) => page.getByLabel(label, { exact: true }).fill(day);

export async function withNoRecords({ page, stopAt, look }) {
  await openApp(page, look);
  await whileDatabaseFails(page, async () => {
    await openTab(page, 'Trips');
    await stopAt('A list that failed to load', 'could not be loaded');
  });
  await press(page, 'Try again');
  await stopAt('Trips, empty', 'No trips yet');
  await openTab(page, 'Devices');
  await stopAt('Devices, empty', 'No devices yet');
  await openTab(page, 'Reports');
  await stopAt('Reports, empty', 'No saved reports yet');
  await openTab(page, 'Settings');
  await stopAt('Settings', 'no real battery monitor can be heard');
  await press(page, startingWith('Mobility devices'));
  await stopAt('Devices and battery, empty', 'then link its battery monitor');
  await press(page, 'Back');
  await press(page, startingWith('Awareness sounds'));
  await stopAt('Awareness sounds', 'No barometer here');
  await press(page, 'Back');
  await press(page, startingWith('Hands-free'));
  await page.context().grantPermissions(['clipboard-write']);
  await press(page, 'Copy the link: Obstacle');
  await stopAt('Hands-free', 'Copied');
  await press(page, 'Back');
  await press(page, 'Disclaimer');
  await stopAt('Disclaimer', 'You accepted this');
  await press(page, 'Back');

  await press(page, startingWith('Music'));
  await stopAt('Music, empty', 'No music yet');
  const notAudio = { name: 'broken.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('Not audio') };
  await importAudio(page, audioFile(`${LONG_NAMES.track}.wav`, 20), audioFile('Waltz.wav', 5), notAudio);
  await stopAt('Music', 'was not added');
  await press(page, 'Delete Waltz');
  await stopAt('Delete track question', 'Delete this track?');
  await press(page, 'Cancel');
  await press(page, 'Back');

  await openTransfer(page);
  await whileFilesAreSlow(page, async () => {
    await importFiles(page, UNREADABLE_FILE);
    await stopAt('Import in progress', 'Keep the app open');
  });
  await stopAt('Export and import, with a refusal', page.getByRole('alert'));
  await press(page, 'Choose trips');
  await stopAt('Choose trips, empty', 'No trips yet');
}

async function correcting({ page, stopAt }) {
  await press(page, 'Correct this trip');
  await choose(page, '10 min');
  await press(page, 'Leave out a stretch');
  await choose(page, LONG_NAMES.device);
  await stopAt('Correct this trip', 'becomes');
  await press(page, 'Erase what is left out');
  await stopAt('Erase question', 'cannot be put back');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, 'Discard changes');
}

async function trips({ page, stopAt }) {
  await openTab(page, 'Trips');
  await stopAt('Trips', 'Shops');
  await choose(page, 'This week');
  await stopAt('Trips, with no match', 'No trips match');
  await press(page, 'Clear filter');
  await press(page, startingWith(LONG_NAMES.trip));
  await stopAt('Trip detail', 'No dropped kerb');
  await press(page, 'Zoom in');
  await stopAt('Trip detail, zoomed', button(page, 'Fit route'));
  await press(page, 'Move map');
  await stopAt('Trip detail, moving the map', button(page, 'Move map west'));
  await press(page, startingWith('Show 1 on the map'));
  await stopAt('An observation on the map', button(page, 'Close'));
  await press(page, 'Close');
  await press(page, 'Edit observation 1');
  await stopAt('Edit observation', button(page, 'Delete observation'));
  await press(page, 'Back');
  await correcting({ page, stopAt });
  await press(page, 'Delete trip');
  await stopAt('Delete trip question', 'Delete this trip?');
  await press(page, 'Cancel');
  await press(page, 'Edit title and notes');
  await stopAt('Edit trip', page.getByRole('textbox', { name: 'Notes' }));
  await page.getByRole('textbox', { name: 'Notes' }).fill('Changed');
  await whileDatabaseFails(page, async () => {
    await press(page, 'Save');
    await stopAt('A failed save', 'That did not work');
  });
  await press(page, 'OK');
  await press(page, 'Back');
  await stopAt('Leave question', 'Leave without saving?');
  await press(page, 'Discard changes');
  await press(page, 'Back');

  await activityMap({ page, stopAt });
  await press(page, 'Filter');
  await setDay(page, 'First day', '2026-08-02');
  await setDay(page, 'Last day', '2026-08-01');
  await press(page, 'Show trips');
  await stopAt('Filter, with an error', 'cannot be before');
  await setDay(page, 'Last day', '2026-08-31');
  await press(page, 'Show trips');
  await stopAt('Activity map, with no match', 'No routes to show');
  await press(page, 'Back');
}

async function devices({ page, stopAt }) {
  await openTab(page, 'Devices');
  await stopAt('Devices', 'overdue');
  await press(page, startingWith(CHAIR));
  await stopAt('Device detail', 'Harbour Mobility');
  await press(page, /overdue since/);
  await stopAt('Due date question', 'You set this date');
  await press(page, 'Not yet');
  await press(page, 'Add service record');
  await press(page, 'Save');
  await stopAt('Service record question', 'Is this the service that was due?');
  await press(page, 'No, it is still due');
  await press(page, 'Edit device');
  await stopAt('Edit device', 'Nominal voltage');
  await press(page, 'Back');
  await press(page, /Charged overnight/);
  await stopAt('Battery event', 'Resting voltage');
  await press(page, 'Delete battery event');
  await stopAt('Delete event question', 'Delete this battery event?');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, 'Add service record');
  await page.getByRole('textbox', { name: 'Cost' }).fill('a lot');
  await press(page, 'Save');
  await stopAt('Service record, with an error', 'Not saved');
  await press(page, 'Back');
  await press(page, 'Discard changes');
  await press(page, 'Back');
  await press(page, startingWith(LONG_NAMES.device));
  await stopAt('Device detail, with no history', 'None yet');
  await press(page, 'Delete device');
  await stopAt('Delete device question', 'as Unassigned');
  await press(page, 'Cancel');
  await press(page, 'Back');
}

async function reports({ page, stopAt }) {
  await openTab(page, 'Reports');
  await press(page, 'New report');
  await setDay(page, 'First day', '2026-06-01');
  await stopAt('New report', 'Include coordinates');
  await press(page, 'Preview');
  await stopAt('Report', button(page, 'Save report'));
  await press(page, 'Save report');
  await press(page, 'Delete report');
  await stopAt('Delete report question', 'Delete this report?');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, 'Back');
  await stopAt('Reports', button(page, startingWith(CHAIR)));
}

export async function withRecords({ page, stopAt, look }) {
  await openApp(page, look);
  await seedLibrary(page, LIBRARY);
  await press(page, startingWith('Mobility devices'));
  await stopAt('Devices and battery', 'Profile and records');
  await press(page, 'Back');
  await openTransfer(page);
  await press(page, 'Choose trips');
  await stopAt('Choose trips', 'All trips');
  await press(page, 'Back');
  await press(page, 'Back');
  for (const visit of [trips, devices, reports]) await visit({ page, stopAt });
}
