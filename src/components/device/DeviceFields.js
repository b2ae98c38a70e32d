import { useController, useFormState } from 'react-hook-form';
import { BATTERY_CHEMISTRIES, DEVICE_TYPES } from '../../config/devices';
import { hasBattery, topSpeedChoices, usualChemistry } from '../../logic/records/device';
import ChoiceGroup from '../controls/ChoiceGroup';
import SwitchRow from '../controls/SwitchRow';
import FormField from '../forms/FormField';
import TextField from '../forms/TextField';
import Card from '../layout/Card';

/** The fields of a form that follows `deviceFormSchema`. */
export default function DeviceFields({ control, units }) {
  const { field: type } = useController({ control, name: 'type' });
  const { field: chemistry } = useController({ control, name: 'batteryChemistry' });
  const { defaultValues } = useFormState({ control });

  function changeType(next) {
    if (chemistry.value === usualChemistry(type.value)) chemistry.onChange(usualChemistry(next));
    type.onChange(next);
  }

  return (
    <>
      <TextField control={control} name="name" label="Name" hint="Such as Everyday chair" />
      <ChoiceGroup label="Type" options={DEVICE_TYPES} value={type.value} onChange={changeType} />
      <FormField
        as={ChoiceGroup}
        control={control}
        name="topSpeedMps"
        label="Top speed"
        hint="Optional: the fastest it goes on the level. Going much faster is taken for a bus, and is not counted."
        options={topSpeedChoices(units, defaultValues.topSpeedMps)}
      />
      <Card>
        <FormField
          as={SwitchRow}
          control={control}
          name="isPhoneMounted"
          title="My phone is mounted on this device"
          detail="Fixed in a holder or on a tray, its tilt shows a slope within metres."
        />
      </Card>
      <ChoiceGroup
        label="Battery"
        options={BATTERY_CHEMISTRIES}
        value={chemistry.value}
        onChange={chemistry.onChange}
      />
      {hasBattery({ batteryChemistry: chemistry.value }) && (
        <>
          <TextField
            control={control}
            name="nominalVoltage"
            label="Nominal voltage (V)"
            hint="Two 12 V batteries in series make 24 V."
            inputMode="decimal"
          />
          <TextField
            control={control}
            name="capacityAh"
            label="Capacity (Ah)"
            hint="Optional, and needed for the range estimate. For batteries in series, enter the figure on one."
            inputMode="decimal"
          />
        </>
      )}
    </>
  );
}
