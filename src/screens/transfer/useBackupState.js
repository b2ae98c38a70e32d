import { usePrefs } from '../../store/prefs';
import { useTripsSinceBackup } from '../../store/queries';
import { dayAt, dayText } from '../../utils/dates';
import { countText } from '../../utils/words';
import { useToday } from '../devices/useToday';

/** When the last backup was made, what has been ridden since, and whether it is time to say so. */
export function useBackupState() {
  const { lastBackupAt, backupReminderPutOffAt } = usePrefs();
  const { data: sinceBackup } = useTripsSinceBackup({ lastBackupAt, backupReminderPutOffAt });
  const today = useToday();
  return {
    lastBackupText: lastBackupAt ? `Last backup: ${dayText(dayAt(lastBackupAt))}` : 'No backup yet',
    sinceBackupText:
      sinceBackup?.tripCount > 0 ? `${countText(sinceBackup.tripCount, 'trip')} not backed up` : null,
    isReminderDue: Boolean(sinceBackup?.remindAt) && dayAt(sinceBackup.remindAt) <= today,
  };
}
