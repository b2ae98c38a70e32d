import { View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import DeviceFields from '../../components/device/DeviceFields';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import Page from '../../components/layout/Page';
import AppText from '../../components/text/AppText';
import { deviceFormSchema, deviceFormValues } from '../../logic/records/device';
import { addDevice } from '../../services/devices';
import { usePrefs } from '../../store/prefs';
import { TOUCH } from '../../styles/tokens';
import RestoreButton from '../transfer/RestoreButton';

export default function FirstDeviceStep({ onBack, onDone }) {
  const { units } = usePrefs();
  const { control, handleSubmit } = useCheckedForm(deviceFormSchema, deviceFormValues());
  const add = handleSubmit(async (device) => {
    await addDevice(device);
    await onDone();
  });
  const buttons = (
    <View style={{ flexDirection: 'row', gap: TOUCH.mainGap }}>
      <PillButton isMain label="Skip" onPress={onDone} style={{ flex: 2 }} />
      <PillButton isMain kind="gold" label="Add device" onPress={add} style={{ flex: 3 }} />
    </View>
  );
  return (
    <Page title="What do you ride?" onBack={onBack} footer={buttons}>
      <AppText tone="inkSoft">
        Trips, battery and service records are kept for each device. You can also add one later.
      </AppText>
      <RestoreButton onRestored={onDone} />
      <DeviceFields control={control} units={units} />
    </Page>
  );
}
