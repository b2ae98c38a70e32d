import { z } from 'zod';
import {
  BATTERY_CHEMISTRIES,
  DEVICE_TYPES,
  MAX_BATTERY_VOLTS,
  MAX_CAPACITY_AH,
  MAX_NAME_LENGTH,
  UNASSIGNED_NAME,
} from '../../config/devices.js';
import { amountUpTo, choiceField, textUpTo, typedNumberField } from './fields.js';
import { typedNumberText } from './typedNumber.js';

const voltage = amountUpTo(MAX_BATTERY_VOLTS, 'V');

export const deviceSchema = z.object({
  name: textUpTo(MAX_NAME_LENGTH).min(1, 'Give this device a name.'),
  type: choiceField(DEVICE_TYPES, 'Choose a type.'),
  batteryChemistry: choiceField(BATTERY_CHEMISTRIES, 'Choose a battery type.'),
  nominalVoltage: voltage.nullable(),
  capacityAh: amountUpTo(MAX_CAPACITY_AH, 'Ah').nullable(),
});

export const hasBattery = ({ batteryChemistry }) => batteryChemistry !== 'none';

// With no battery the form hides these fields, so what they still hold is neither checked nor stored.
const hiddenField = z.string().transform(() => null);

export const deviceFormSchema = z.discriminatedUnion('batteryChemistry', [
  deviceSchema.extend({
    batteryChemistry: z.literal('none'),
    nominalVoltage: hiddenField,
    capacityAh: hiddenField,
  }),
  deviceSchema.extend({
    batteryChemistry: deviceSchema.shape.batteryChemistry.exclude(['none']),
    nominalVoltage: typedNumberField(voltage, 'V'),
    capacityAh: typedNumberField(deviceSchema.shape.capacityAh, 'Ah'),
  }),
]);

export const usualChemistry = (type) => (type === 'manual_chair' ? 'none' : 'lead_acid');

const NEW_DEVICE = {
  name: '',
  type: 'power_chair',
  batteryChemistry: usualChemistry('power_chair'),
  nominalVoltage: 24,
};

export const deviceFormValues = ({
  name,
  type,
  batteryChemistry,
  nominalVoltage,
  capacityAh,
} = NEW_DEVICE) => ({
  name,
  type,
  batteryChemistry,
  nominalVoltage: typedNumberText(nominalVoltage),
  capacityAh: typedNumberText(capacityAh),
});

/** Such as "Gel, 24 V, 50 Ah". */
export const batteryText = ({ batteryChemistry, nominalVoltage, capacityAh }) =>
  [
    BATTERY_CHEMISTRIES[batteryChemistry],
    nominalVoltage && `${nominalVoltage}\u00a0V`,
    capacityAh && `${capacityAh}\u00a0Ah`,
  ]
    .filter(Boolean)
    .join(', ');

/** The choices of whose a trip or a report is. */
export const ownerChoices = (devices, unassignedValue = null) => [
  ...devices.map(({ id, name }) => ({ value: id, label: name })),
  { value: unassignedValue, label: UNASSIGNED_NAME },
];
