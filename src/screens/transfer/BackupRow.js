import ListRow from '../../components/controls/ListRow';
import { useBackupState } from './useBackupState';

export default function BackupRow({ onPress }) {
  const { lastBackupText, unsavedText } = useBackupState();
  return (
    <ListRow
      icon="swap-vertical-outline"
      title="Export and import"
      detail={[lastBackupText, unsavedText].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
