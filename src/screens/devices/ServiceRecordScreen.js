import ChoiceGroup from '../../components/controls/ChoiceGroup';
import SwitchRow from '../../components/controls/SwitchRow';
import DayPicker from '../../components/forms/DayPicker';
import FormField from '../../components/forms/FormField';
import TextField from '../../components/forms/TextField';
import Card from '../../components/layout/Card';
import { DUE_WITHIN_DAYS, SERVICE_CATEGORIES } from '../../config/devices';
import { useDialogs } from '../../context/DialogContext';
import { dueDatesMetBy, dueText } from '../../logic/records/due';
import { serviceRecordFormSchema, serviceRecordFormValues } from '../../logic/records/serviceRecord';
import { serviceRecords } from '../../services/deviceHistory';
import { dayText } from '../../utils/dates';
import HistoryFormPage from './HistoryFormPage';
import { useToday } from './useToday';

const questionAbout = (dueDate) => ({
  title: 'Is this the service that was due?',
  text: `${dueText(dueDate)}, from the record of ${dayText(dueDate.day)}. Your new record is saved either way.`,
  choices: [{ label: 'Yes, it is done', kind: 'gold', value: true }],
  cancel: 'No, it is still due',
});

export default function ServiceRecordScreen({ route }) {
  const { entry } = route.params;
  const dialogs = useDialogs();
  const today = useToday();

  async function add(deviceId, fields) {
    const settledIds = [];
    for (const dueDate of dueDatesMetBy(fields, await serviceRecords.list(deviceId), today)) {
      if (await dialogs.choose(questionAbout(dueDate))) settledIds.push(dueDate.id);
    }
    await serviceRecords.add(deviceId, fields, settledIds);
  }

  // A new date is open, whatever became of the old one.
  const edit = (id, fields) =>
    serviceRecords.edit(id, {
      ...fields,
      isDueSettled: fields.isDueSettled && fields.nextDueDay === entry.nextDueDay,
    });

  return (
    <HistoryFormPage
      noun="service record"
      history={{ ...serviceRecords, add, edit }}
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
          {entry?.isDueSettled ? (
            <Card>
              <FormField
                as={SwitchRow}
                control={control}
                name="isDueSettled"
                title={`Done: due ${dayText(entry.nextDueDay)}`}
                detail="Turn this off to show the date on the device again."
              />
            </Card>
          ) : null}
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
