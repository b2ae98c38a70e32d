import DeviceFields from '../../components/device/DeviceFields';
import FormPage from '../../components/forms/FormPage';
import { deviceFormSchema, deviceFormValues } from '../../logic/records/device';
import { addDevice, editDevice } from '../../services/devices';

export default function DeviceFormScreen({ route }) {
  const device = route.params?.device;
  return (
    <FormPage
      title={device ? 'Edit device' : 'New device'}
      schema={deviceFormSchema}
      values={deviceFormValues(device)}
      onSave={(fields) => (device ? editDevice(device.id, fields) : addDevice(fields))}
    >
      {(control) => <DeviceFields control={control} />}
    </FormPage>
  );
}
