import ChoiceGroup from '../../components/controls/ChoiceGroup';
import DayPicker from '../../components/forms/DayPicker';
import FormField from '../../components/forms/FormField';
import TextField from '../../components/forms/TextField';
import { DUE_WITHIN_DAYS, SERVICE_CATEGORIES } from '../../config/devices';
import { serviceRecordFormSchema, serviceRecordFormValues } from '../../logic/records/serviceRecord';
import { serviceRecords } from '../../services/deviceHistory';
import HistoryFormPage from './HistoryFormPage';

export default function ServiceRecordScreen({ route }) {
  return (
    <HistoryFormPage
      noun="service record"
      history={serviceRecords}
      {...route.params}
      schemaOn={serviceRecordFormSchema}
      valuesOf={serviceRecordFormValues}
    >
      {(control) => (
        <>
          <FormField
            as={ChoiceGroup}
            control={control}
            name="category"
            label="Category"
            options={SERVICE_CATEGORIES}
          />
          <FormField as={DayPicker} control={control} name="day" label="Date" />
          <FormField
            as={DayPicker}
            control={control}
            name="nextDueDay"
            label="Next due"
            hint={`Optional. The device shows it as due ${DUE_WITHIN_DAYS} days ahead.`}
            isOptional
          />
          <TextField control={control} name="provider" label="Provider" hint="Optional. Who did the work." />
          <TextField
            control={control}
            name="cost"
            label="Cost"
            hint="Optional. In your own currency."
            inputMode="decimal"
          />
          <TextField control={control} name="note" label="Note" multiline />
        </>
      )}
    </HistoryFormPage>
  );
}
