import ButtonRow from '../../components/controls/ButtonRow';
import PillButton from '../../components/controls/PillButton';
import Sheet from '../../components/layout/Sheet';
import AppText from '../../components/text/AppText';
import { useOpenSettings } from '../useOpenSettings';
import { LOCATION_TROUBLES } from './locationTroubles';

export default function LocationSheet({ trouble, onRetry, onClose }) {
  const { title, text, canAsk, settingsPage } = LOCATION_TROUBLES[trouble];
  const openSettings = useOpenSettings();
  const buttons = (
    <>
      <PillButton
        isMain
        kind="gold"
        icon="settings-outline"
        label="Open settings"
        onPress={() => openSettings(settingsPage)}
      />
      <ButtonRow>
        <PillButton label={canAsk ? 'Ask me again' : 'Try again'} onPress={onRetry} />
        <PillButton label="Not now" onPress={onClose} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <AppText tone="inkSoft">{text}</AppText>
    </Sheet>
  );
}
