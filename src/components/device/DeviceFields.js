import { useController } from 'react-hook-form';
import { BATTERY_CHEMISTRIES, DEVICE_TYPES } from '../../config/devices';
import { hasBattery, usualChemistry } from '../../logic/records/device';
import ChoiceGroup from '../controls/ChoiceGroup';
import TextField from '../forms/TextField';

/** The fields of a form that follows `deviceFormSchema`. */
export default function DeviceFields({ control }) {
  const { field: type } = useController({ control, name: 'type' });
  const { field: chemistry } = useController({ control, name: 'batteryChemistry' });

  function changeType(next) {
    if (chemistry.value === usualChemistry(type.value)) chemistry.onChange(usualChemistry(next));
    type.onChange(next);
  }

  return (
    <>
      <TextField control={control} name="name" label="Name" hint="Such as Everyday chair" />
      <ChoiceGroup label="Type" options={DEVICE_TYPES} value={type.value} onChange={changeType} />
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
