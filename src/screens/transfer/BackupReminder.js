import { View } from 'react-native';
import Notice from '../../components/text/Notice';
import { putOffBackupReminder } from '../../services/transfer/lastBackup';
import { useBackupState } from './useBackupState';

/** Shows only once a trip has gone a month without a backup. It makes no sound and covers nothing. */
export default function BackupReminder({ onBackUp, style }) {
  const { sinceBackupText, isReminderDue } = useBackupState();
  if (!isReminderDue) return null;
  return (
    <View style={style}>
      <Notice
        icon="archive-outline"
        title={sinceBackupText}
        text="Your trips are only on this phone. A backup file keeps them if it is lost or broken."
        actions={[
          { label: 'Back up', onPress: onBackUp },
          { label: 'Not now', onPress: putOffBackupReminder },
        ]}
      />
    </View>
  );
}
