import { deviceChoices, tripFilterSchema } from '../../logic/records/tripFilter';
import ChoiceGroup from '../controls/ChoiceGroup';
import PillButton from '../controls/PillButton';
import DayPicker from '../forms/DayPicker';
import FormField from '../forms/FormField';
import { useCheckedForm } from '../forms/useCheckedForm';
import Sheet from '../layout/Sheet';

function FilterForm({ filter, devices, onApply, onClose }) {
  const { control, handleSubmit } = useCheckedForm(tripFilterSchema, filter);
  return (
    <>
      <FormField
        as={ChoiceGroup}
        control={control}
        name="deviceId"
        label="Device"
        options={deviceChoices(devices)}
      />
      <FormField as={DayPicker} control={control} name="fromDay" label="First day" isOptional />
      <FormField as={DayPicker} control={control} name="toDay" label="Last day" isOptional />
      <PillButton kind="gold" label="Show trips" onPress={handleSubmit((next) => onApply(next))} />
      <PillButton label="Cancel" onPress={onClose} />
    </>
  );
}

export default function TripFilterSheet(props) {
  return (
    <Sheet title="Filter trips" onClose={props.onClose}>
      <FilterForm {...props} />
    </Sheet>
  );
}
