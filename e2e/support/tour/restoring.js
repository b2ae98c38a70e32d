import { buildExportFile } from '../../../tests/support/library.js';
import { openApp, openTab, press } from '../app.js';
import { importFiles, openTransfer, seedLibrary } from '../library.js';
import { CHAIR, LONG_NAMES } from './records.js';

/** The questions of an import, and the reminder to back up. */
export async function restoring({ page, stopAt, look }) {
  const name = CHAIR;
  const first = { id: 'first', title: LONG_NAMES.trip, startedAt: '2024-06-01T10:00:00Z' };
  await openApp(page, look);
  await seedLibrary(page, { devices: [{ name }], trips: [first] });
  await openTransfer(page);
  const content = await buildExportFile({
    devices: [{ name, id: 'from another phone', capacityAh: 60 }],
    trips: [{ ...first, title: 'Renamed', notes: 'By the canal' }, { startedAt: '2026-01-05T10:00:00Z' }],
  });
  await importFiles(page, { name: 'backup.jsonl', content });
  await stopAt('Join question', 'Is it the same device?');
  await press(page, 'Join them');
  await stopAt('Differences question', '2 records differ');
  await press(page, 'Keep mine');
  await stopAt('Export and import, with a result', page.getByRole('alert'));
  await press(page, 'Back');
  await openTab(page, 'Trips');
  await stopAt('Backup reminder', 'only on this phone');
}
