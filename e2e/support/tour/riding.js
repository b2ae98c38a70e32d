import { button, choose, openApp, openTab, prepareApp, press, tap } from '../app.js';
import { seedLibrary } from '../library.js';
import { backToRecord, openEquipment } from '../monitor.js';
import { ride, skipAhead } from '../ride.js';
import { whileDatabaseFails } from './mishaps.js';
import { LIBRARY, LONG_NAMES } from './records.js';

const WHILE_RECORDING = ['Add observation', 'Ring bell', 'Pause', 'Stop'];

const OVERDUE_DEVICE = { ...LIBRARY.devices[1], serviceRecords: LIBRARY.devices[0].serviceRecords };

export async function firstRun({ page, stopAt, look }) {
  const firstLook = { ...look, prefs: { ...look.prefs, disclaimerAcceptedAt: null } };
  await prepareApp(page, firstLook);
  const otherTab = await page.context().newPage();
  await prepareApp(otherTab, firstLook);
  await otherTab.goto('/');
  await button(otherTab, 'I understand').waitFor();
  await page.goto('/');
  await stopAt('Start failure', 'already open in another tab', ['Try again']);
  await otherTab.close();
  await press(page, 'Try again');

  await stopAt('Welcome', 'not a medical device', ['I understand']);
  await press(page, 'I understand');
  await press(page, 'Add device');
  await stopAt('First device, with an error', 'Give this device a name', ['Skip', 'Add device']);
  await press(page, 'Skip');
  await stopAt('Record, before a trip', 'Ready', ['Try a demo ride', 'Ring bell', 'Start']);

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await press(page, 'Start');
  await stopAt('Location refused', 'GPS position', ['Open settings']);
  await press(page, 'Open settings');
  await stopAt('Directions to the settings', 'address bar');
  await press(page, 'OK');
  await press(page, 'Not now');
  await openTab(page, 'Settings');
  await press(page, 'Report a problem');
  await stopAt('Report a problem', button(page, 'Share error log'));
}

async function linkMonitor({ page, stopAt }) {
  await openEquipment(page, LONG_NAMES.device);
  await press(page, 'Set-up in VictronConnect');
  await page.getByRole('textbox', { name: 'Encryption Key' }).fill('1234');
  await stopAt('Monitor set-up, with an error', 'must have 32 characters');
  await press(page, 'Use this key');
  await choose(page, 'Low charge');
  await stopAt('Monitor test readings', 'The key matches');
  await press(page, 'Link');
  await stopAt('Linked monitor', 'Live');
  await press(page, 'Unlink');
  await stopAt('Unlink question', 'Its key is removed');
  await press(page, 'Cancel');
  await backToRecord(page);
}

async function observe({ page, stopAt }) {
  await press(page, 'Add observation');
  await page.getByRole('textbox').fill('Loose gravel');
  await stopAt('Add observation', 'Note (optional)', ['Obstacle', 'Kerb', 'Other']);
  await press(page, 'Cancel');
  await stopAt('Discard note question', 'Discard this note?');
  await press(page, 'Keep writing');
  await press(page, 'Surface');
  await press(page, 'Add observation');
  await press(page, 'Edit last one');
  await stopAt('Edit the last observation', 'Edit observation');
  await press(page, 'Cancel');
}

export async function aTrip({ page, stopAt, look }) {
  await openApp(page, look);
  await seedLibrary(page, {
    devices: [OVERDUE_DEVICE, LIBRARY.devices[0]],
    trips: [{ device: LONG_NAMES.device }],
  });
  await linkMonitor({ page, stopAt });
  await stopAt('Record, with a monitor and records', 'Ready', ['Start', 'Ring bell']);

  await press(page, 'Start');
  await skipAhead(page, 5000);
  await ride(page, { metres: 160, gradePct: 8 });
  await stopAt('Record, riding', /Battery low|Steep climb/, WHILE_RECORDING);
  await observe({ page, stopAt });

  await openTab(page, 'Settings');
  await choose(page, 'Large numerals');
  await openTab(page, 'Record');
  await press(page, 'Pause');
  await ride(page, { metres: 60 });
  await press(page, 'Resume');
  await stopAt('Record, resumed in large numerals', 'ridden while paused', WHILE_RECORDING);
  await press(page, 'Pause');

  await page.reload();
  await stopAt('Reopened trip', 'Your trip is still open', ['Resume', 'Save']);
  await tap(button(page.getByRole('dialog'), 'Resume'));
  await whileDatabaseFails(page, async () => {
    await ride(page, { metres: 10 });
    await stopAt('Record, with full storage', 'The trip is not being stored', WHILE_RECORDING);
  });

  await press(page, 'Stop');
  await stopAt('Save sheet', 'Save this trip', ['Save']);
  await press(page, 'Discard');
  await stopAt('Discard trip question', 'Discard this trip?');
}
