import DeviceFields from '../../components/device/DeviceFields';
import FormPage from '../../components/forms/FormPage';
import TextField from '../../components/forms/TextField';
import { deviceFormSchemaAmong, deviceFormValues } from '../../logic/records/device';
import { addDevice, editDevice } from '../../services/devices';
import { usePrefs } from '../../store/prefs';
import { useDevices } from '../../store/queries';

export default function DeviceFormScreen({ route }) {
  const device = route.params?.device;
  const { data: devices = [] } = useDevices();
  const { units } = usePrefs();
  return (
    <FormPage
      title={device ? 'Edit device' : 'New device'}
      schema={deviceFormSchemaAmong(devices.filter(({ id }) => id !== device?.id))}
      values={deviceFormValues(device)}
      onSave={(fields) => (device ? editDevice(device.id, fields) : addDevice(fields))}
    >
      {(control) => (
        <>
          <DeviceFields control={control} units={units} />

          <TextField
            control={control}
            name="make"
            label="Make"
            hint="Optional. Make, model and serial number are printed on reports."
          />
          <TextField control={control} name="model" label="Model" />
          <TextField
            control={control}
            name="serial"
            label="Serial number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </FormPage>
  );
}
