import { AGEING_CHAIR, ageingPack } from '../../../tests/support/ageingPack.js';
import { openApp, openTab, press } from '../app.js';
import { seedLibrary } from '../library.js';
import { linkStandIn } from '../monitor.js';

const SPARE = 'Spare chair';

async function openBatteryPage(page, name) {
  await openTab(page, 'Devices');
  await press(page, new RegExp(`^${name}`));
  await press(page, /^Battery Age/);
}

export async function anAgeingBattery({ page, stopAt, look }) {
  const { devices, trips } = ageingPack({ everyDays: 15 });
  await openApp(page, look);
  await seedLibrary(page, { devices: [...devices, { name: SPARE }], trips });
  await linkStandIn(page, AGEING_CHAIR);
  await openBatteryPage(page, SPARE);
  await stopAt('Battery, with no readings', 'none is linked');
  await press(page, 'Link a monitor');
  await stopAt('A monitor on another device', 'This monitor is linked to');
  for (const sign of ['Link a monitor', 'Edit device', 'Add device']) {
    await press(page, 'Back');
    await page.getByRole('button', { name: sign, exact: true }).waitFor();
  }
  await openBatteryPage(page, AGEING_CHAIR);
  await stopAt('Battery', '50% more than');
  await press(page, 'Report for a technician');
  await press(page, 'Preview');
  await stopAt('A report of a battery', page.getByRole('button', { name: 'Save report' }));
}
