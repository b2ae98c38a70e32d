import { button, choose, expect, openApp, openTab, press, tap, test } from './support/app.js';
import { seedLibrary } from './support/library.js';

const LIBRARY = {
  devices: [{ name: 'Old chair', serviceRecords: [{}], batteryEvents: [{}] }, { name: 'Scooter' }],
  trips: [
    { title: 'Market', device: 'Old chair' },
    { title: 'Canal', device: 'Old chair' },
    { title: 'Park', device: 'Scooter' },
  ],
};

const field = (page, name) => page.getByRole('textbox', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const dayFromNow = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

async function openDevice(page, name) {
  await openApp(page);
  await seedLibrary(page, LIBRARY);
  await openTab(page, 'Devices');
  await press(page, new RegExp(`${name} Power chair`));
}

test('acceptance 10: deleting a device and keeping its trips leaves them Unassigned', async ({ page }) => {
  await openDevice(page, 'Old chair');
  await press(page, 'Delete device');
  await expect(page.getByRole('dialog')).toContainText(/service records.*monitor key.*its 2 trips/);
  await expect(page.getByRole('dialog')).toContainText('Scooter becomes the active device.');
  await press(page, 'Delete and keep trips');
  await expect(shown(page, 'Old chair')).toHaveCount(0);
  await expect(shown(page, /^Active$/)).toBeVisible();

  await page.reload();
  await openTab(page, 'Trips');
  for (const name of [/^Market, .*Unassigned$/, /^Canal, .*Unassigned$/, /^Park, .*Scooter$/]) {
    await expect(button(page, name)).toBeVisible();
  }
});

test('deleting a device with its trips leaves those of other devices', async ({ page }) => {
  await openDevice(page, 'Old chair');
  await press(page, 'Delete device');
  await press(page, 'Delete with its trips');
  await openTab(page, 'Trips');
  await expect(button(page, /\d km,/)).toHaveText([/^Park/]);
});

test('a profile is added, corrected, made active and edited', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Devices');
  await press(page, 'Add device');
  await field(page, 'Nominal voltage').fill('25,6');
  await field(page, 'Capacity').fill('1,234');
  await press(page, 'Save');
  await expect(shown(page, 'Give this device a name.')).toBeVisible();
  await expect(shown(page, '1,234 could be read two ways')).toBeVisible();
  await expect(field(page, 'Capacity')).toHaveValue('1,234');
  await field(page, 'Name').fill('Town chair');
  await field(page, 'Capacity').fill('50 Ah');
  await choose(page, 'Lithium');
  await choose(page, '10\u00a0km/h');
  await field(page, 'Serial number').fill('0042');
  await press(page, 'Save');
  await expect(shown(page, 'Power chair · Lithium, 25.6 V, 50 Ah')).toBeVisible();

  await press(page, 'Add device');
  await field(page, 'Name').fill('town chair');
  await press(page, 'Save');
  await expect(shown(page, 'There is already a device with this name.')).toBeVisible();
  await field(page, 'Name').fill('Light chair');
  await choose(page, 'Manual chair');
  await expect(field(page, 'Nominal voltage')).toHaveCount(0);
  await press(page, 'Save');
  await press(page, 'Make active: Light chair');
  await expect(button(page, 'Make active: Town chair')).toBeVisible();

  await press(page, /Town chair Power chair/);
  await press(page, 'Edit device');
  await expect(field(page, 'Nominal voltage')).toHaveValue('25.6');
  await field(page, 'Name').fill('Big chair');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Big chair' })).toBeVisible();
  await expect(shown(page, /Serial number 0042[^]*Top speed 10\skm\/h/)).toBeVisible();
});

test('a battery event is added, edited and deleted', async ({ page }) => {
  await openDevice(page, 'Scooter');
  await press(page, 'Add battery event');
  await choose(page, 'Test');
  await field(page, 'Resting voltage').fill('12,6');
  await press(page, 'Save');
  await press(page, /Test .* 12\.6\sV at rest/);
  await field(page, 'Note').fill('Left battery');
  await press(page, 'Save');
  await press(page, /Left battery/);
  await press(page, 'Delete battery event');
  await press(page, 'Delete');
  await expect(shown(page, 'None yet. Add a charge')).toBeVisible();
});

test('a service shows as overdue, then as due, until the rider settles it', async ({ page }) => {
  const nextDue = page.getByLabel('Next due', { exact: true });
  await openDevice(page, 'Scooter');
  await press(page, 'Add service record');
  await choose(page, 'Brakes');
  await page.getByLabel('Date', { exact: true }).fill(dayFromNow(-200));
  await nextDue.fill(dayFromNow(-300));
  await field(page, 'Cost').fill('84,5');
  await press(page, 'Save');
  await expect(shown(page, 'The next due date cannot be before the service.')).toBeVisible();
  await nextDue.fill(dayFromNow(-3));
  await press(page, 'Save');
  await expect(shown(page, 'Brakes overdue since')).toBeVisible();

  await press(page, /Cost\s84\.50/);
  await nextDue.fill(dayFromNow(10));
  await press(page, 'Save');
  await expect(shown(page, 'Brakes due')).toBeVisible();

  async function addBrakeWork(answer) {
    await press(page, 'Add service record');
    await choose(page, 'Brakes');
    await press(page, 'Save');
    await press(page, answer);
  }
  await addBrakeWork('No, it is still due');
  await press(page, /^Brakes due/);
  await press(page, 'Done');
  await expect(shown(page, 'Brakes due')).toHaveCount(0);

  await press(page, /Cost\s84\.50[^]*Done/);
  await tap(page.getByRole('switch', { name: /^Done/ }));
  await press(page, 'Save');
  await expect(shown(page, 'Brakes due')).toBeVisible();
  await addBrakeWork('Yes, it is done');
  await expect(button(page, /Cost\s84\.50[^]*Done/)).toBeVisible();
  await expect(shown(page, 'Brakes due')).toHaveCount(0);
});
