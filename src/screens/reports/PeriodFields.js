import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import ChoiceGroup from '../../components/controls/ChoiceGroup';
import DayPicker from '../../components/forms/DayPicker';
import FormField from '../../components/forms/FormField';

export default function PeriodFields({ form: { control, setValue, trigger }, periods }) {
  const [fromDay, toDay] = useWatch({ control, name: ['fromDay', 'toDay'] });

  const { isSubmitted } = useFormState({ control });

  // Changing either day can mend the other's error.
  useEffect(() => {
    if (isSubmitted) trigger(['fromDay', 'toDay']);
  }, [fromDay, toDay, isSubmitted, trigger]);

  function choosePeriod(period) {
    setValue('fromDay', period.fromDay);
    setValue('toDay', period.toDay);
  }

  return (
    <>
      <ChoiceGroup
        label="Dates"
        options={periods.map(({ label }) => ({ value: label, label }))}
        value={periods.find((period) => period.fromDay === fromDay && period.toDay === toDay)?.label}
        onChange={(label) => choosePeriod(periods.find((period) => period.label === label))}
      />
      <FormField as={DayPicker} control={control} name="fromDay" label="First day" />
      <FormField as={DayPicker} control={control} name="toDay" label="Last day" />
    </>
  );
}
