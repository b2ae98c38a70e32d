import ChoiceGroup from '../../components/controls/ChoiceGroup';
import DayPicker from '../../components/forms/DayPicker';
import FormField from '../../components/forms/FormField';
import TextField from '../../components/forms/TextField';
import { BATTERY_EVENT_KINDS } from '../../config/devices';
import { batteryEventFormSchema, batteryEventFormValues } from '../../logic/records/batteryEvent';
import { batteryEvents } from '../../services/deviceHistory';
import RestingVoltageButton from '../battery/RestingVoltageButton';
import HistoryFormPage from './HistoryFormPage';

export default function BatteryEventScreen({ route }) {
  return (
    <HistoryFormPage
      noun="battery event"
      history={batteryEvents}
      {...route.params}
      schemaOn={batteryEventFormSchema}
      valuesOf={(entry) => batteryEventFormValues({ kind: route.params.kind, ...entry })}
    >
      {(control) => (
        <>
          <FormField
            as={ChoiceGroup}
            control={control}
            name="kind"
            label="Event"
            options={BATTERY_EVENT_KINDS}
          />
          <FormField as={DayPicker} control={control} name="day" label="Date" />
          <TextField
            control={control}
            name="restingVoltage"
            label="Resting voltage (V)"
            hint="Optional. Read it with the device off and the charger unplugged."
            inputMode="decimal"
          />
          <RestingVoltageButton deviceId={route.params.deviceId} control={control} />
          <TextField control={control} name="note" label="Note" multiline />
        </>
      )}
    </HistoryFormPage>
  );
}
