import { BACKUP_REMINDER_DAYS } from '../../config/files';
import { read } from '../database/database';
import { logError } from '../log';
import { changePrefs } from '../prefs';
import { isFromGpx } from './gpxCopies';

const REMINDER_MS = BACKUP_REMINDER_DAYS * 24 * 3_600_000;

/** The file is made by now, so a failure here must not pass for its failure. */
export const noteBackup = (lastBackupAt) =>
  changePrefs({ lastBackupAt }).catch((error) => logError('noting a backup', error));

export const putOffBackupReminder = () => changePrefs({ backupReminderPutOffAt: Date.now() });

/**
 * The `tripCount` of recordings that no backup holds, and the time from which the rider should be reminded of them,
 * or null. A demo ride is not worth keeping, and a GPX route has its file.
 */
export async function getTripsSinceBackup({ lastBackupAt, backupReminderPutOffAt }) {
  const { tripCount, firstAt } = await read((db) =>
    db.getFirstAsync(
      `SELECT count(*) AS tripCount, min(startedAt) AS firstAt FROM trips
       WHERE endedAt > ? AND state = 'saved' AND NOT isDemo AND NOT ${isFromGpx('trips')}`,
      [lastBackupAt ?? 0],
    ),
  );
  return {
    tripCount,
    remindAt: tripCount > 0 ? Math.max(firstAt, backupReminderPutOffAt ?? 0) + REMINDER_MS : null,
  };
}
