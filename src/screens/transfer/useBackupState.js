import { countText } from '../../logic/files/wording';
import { usePrefs } from '../../store/prefs';
import { useUnsavedTrips } from '../../store/queries';
import { dayAt, dayText } from '../../utils/dates';
import { useToday } from '../devices/useToday';

/** When the last backup was made, what has been ridden since, and whether it is time to say so. */
export function useBackupState() {
  const { lastBackupAt, backupReminderPutOffAt } = usePrefs();
  const { data: unsaved } = useUnsavedTrips({ lastBackupAt, backupReminderPutOffAt });
  const today = useToday();
  return {
    lastBackupText: lastBackupAt ? `Last backup: ${dayText(dayAt(lastBackupAt))}` : 'No backup yet',
    unsavedText: unsaved?.tripCount > 0 ? `${countText(unsaved.tripCount, 'trip')} not backed up` : null,
    isReminderDue: Boolean(unsaved?.remindAt) && dayAt(unsaved.remindAt) <= today,
  };
}
