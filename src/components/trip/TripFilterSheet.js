import { deviceChoices, tripFilterSchema } from '../../logic/records/tripFilter';
import ButtonRow from '../controls/ButtonRow';
import ChoiceGroup from '../controls/ChoiceGroup';
import PillButton from '../controls/PillButton';
import DayPicker from '../forms/DayPicker';
import FormField from '../forms/FormField';
import { useCheckedForm } from '../forms/useCheckedForm';
import Sheet from '../layout/Sheet';

export default function TripFilterSheet({ filter, devices, onApply, onClose }) {
  const { control, handleSubmit } = useCheckedForm(tripFilterSchema, filter);
  const buttons = (
    <ButtonRow>
      <PillButton kind="gold" label="Show trips" onPress={handleSubmit((next) => onApply(next))} />
      <PillButton label="Cancel" onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet title="Filter trips" onClose={onClose} footer={buttons}>
      <FormField
        as={ChoiceGroup}
        control={control}
        name="deviceId"
        label="Device"
        options={deviceChoices(devices)}
      />
      <FormField as={DayPicker} control={control} name="fromDay" mends="toDay" label="First day" isOptional />
      <FormField as={DayPicker} control={control} name="toDay" label="Last day" isOptional />
    </Sheet>
  );
}
