import { button, choose, expect, openTab, press, tap } from './app.js';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

/** Adds a device, and ends on the Devices tab. */
export async function addChair(page, { name = 'Everyday chair', capacityAh } = {}) {
  await openTab(page, 'Devices');
  await press(page, 'Add device');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  if (capacityAh) await page.getByRole('textbox', { name: 'Capacity' }).fill(String(capacityAh));
  await press(page, 'Save');
}

/** From any tab, for the device of that name. */
export async function openEquipment(page, name = 'Everyday chair') {
  await openTab(page, 'Devices');
  await tap(row(page, name));
  await tap(row(page, 'Connected equipment'));
}

export async function backToRecord(page) {
  await press(page, 'Back');
  await expect(button(page, 'Edit device')).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'Record');
}

/** Links the stand-in to a device that exists, and ends on Record. It draws 5 A at 24 V, from −1.0 Ah. */
export async function linkStandIn(page, name) {
  await openEquipment(page, name);
  await press(page, 'Use this key');
  await press(page, 'Link');
  await expect(button(page, 'Unlink')).toBeVisible();
  await backToRecord(page);
}

/** `mode` is Drawing 5 A, Charging, Low charge or Silent. It ends on Record. */
export async function tellStandIn(page, mode, name) {
  await openEquipment(page, name);
  await choose(page, mode);
  await backToRecord(page);
}
