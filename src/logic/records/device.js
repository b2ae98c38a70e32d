import { z } from 'zod';
import {
  BATTERY_CHEMISTRIES,
  DEVICE_TYPES,
  MAX_BATTERY_VOLTS,
  MAX_CAPACITY_AH,
  MAX_NAME_LENGTH,
  UNASSIGNED_NAME,
  USUAL_TOP_SPEEDS,
} from '../../config/devices.js';
import { MAX_RIDER_MPS } from '../../config/track.js';
import { isSameName } from '../../utils/names.js';
import { UNIT_SYSTEMS, speedFigure } from '../../utils/units.js';
import { amountUpTo, blankAsNull, choiceField, flagField, textUpTo, typedNumberField } from './fields.js';
import { typedNumberText } from './typedNumber.js';

const voltage = amountUpTo(MAX_BATTERY_VOLTS, 'V');
const optionalName = textUpTo(MAX_NAME_LENGTH).nullable();

// The first release's export files lack the fields that have a default.
export const deviceSchema = z.object({
  name: textUpTo(MAX_NAME_LENGTH).min(1, 'Give this device a name.'),
  type: choiceField(DEVICE_TYPES, 'Choose a type.'),
  batteryChemistry: choiceField(BATTERY_CHEMISTRIES, 'Choose a battery type.'),
  nominalVoltage: voltage.nullable(),
  capacityAh: amountUpTo(MAX_CAPACITY_AH, 'Ah').nullable(),
  topSpeedMps: amountUpTo(MAX_RIDER_MPS, 'm/s').nullable().default(null),
  isPhoneMounted: flagField.default(false),
  make: optionalName.default(null),
  model: optionalName.default(null),
  serial: optionalName.default(null),
});

export const hasBattery = ({ batteryChemistry }) => batteryChemistry !== 'none';

// With no battery the form hides these fields, so what they still hold is neither checked nor stored.
const hiddenField = z.string().transform(() => null);

const typedDevice = deviceSchema.extend({
  name: deviceSchema.shape.name
    .overwrite((name) => name.replace(/\s+/g, ' '))
    .refine(
      (name) => !isSameName(name, UNASSIGNED_NAME),
      `“${UNASSIGNED_NAME}” stands for trips with no device. Choose another name.`,
    ),
  make: blankAsNull(optionalName),
  model: blankAsNull(optionalName),
  serial: blankAsNull(optionalName),
});

export const deviceFormSchema = z.discriminatedUnion('batteryChemistry', [
  typedDevice.extend({
    batteryChemistry: z.literal('none'),
    nominalVoltage: hiddenField,
    capacityAh: hiddenField,
  }),
  typedDevice.extend({
    batteryChemistry: deviceSchema.shape.batteryChemistry.exclude(['none']),
    nominalVoltage: typedNumberField(voltage, 'V'),
    capacityAh: typedNumberField(deviceSchema.shape.capacityAh, 'Ah'),
  }),
]);

const isTaken = (name, devices) => devices.some((device) => isSameName(device.name, name));

/** The form's rules, given the other devices that this one must be told apart from. */
export const deviceFormSchemaAmong = (otherDevices) =>
  deviceFormSchema.refine(({ name }) => !isTaken(name, otherDevices), {
    path: ['name'],
    error: 'There is already a device with this name.',
    when: ({ value }) => typeof value?.name === 'string',
  });

/** `name`, or "name (2)" and so on where that is taken: for a device that arrives in a file. */
export function distinctDeviceName(name, otherDevices) {
  const taken = [...otherDevices, { name: UNASSIGNED_NAME }];
  let distinct = name;
  for (let count = 2; isTaken(distinct, taken); count += 1) {
    const suffix = ` (${count})`;
    distinct = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return distinct;
}

export const usualChemistry = (type) => (type === 'manual_chair' ? 'none' : 'lead_acid');

const NEW_DEVICE = {
  name: '',
  type: 'power_chair',
  batteryChemistry: usualChemistry('power_chair'),
  nominalVoltage: 24,
};

export const deviceFormValues = (device = NEW_DEVICE) => ({
  name: device.name,
  type: device.type,
  batteryChemistry: device.batteryChemistry,
  nominalVoltage: typedNumberText(device.nominalVoltage),
  capacityAh: typedNumberText(device.capacityAh),
  topSpeedMps: device.topSpeedMps ?? null,
  isPhoneMounted: device.isPhoneMounted ?? false,
  make: device.make ?? '',
  model: device.model ?? '',
  serial: device.serial ?? '',
});

/** Such as "6 km/h" or "3.7 mph". */
export function topSpeedText(mps, units) {
  const { value, unit } = speedFigure(mps, units);
  return `${Number(value)}\u00a0${unit}`;
}

/** The usual speeds in the rider's units, and `storedMps` too if it was chosen in the other units. */
export function topSpeedChoices(units, storedMps) {
  const usual = USUAL_TOP_SPEEDS[units].map((perHour) => (perHour * UNIT_SYSTEMS[units].longM) / 3600);
  const labelled = [...usual, storedMps].filter(Boolean).map((mps) => [topSpeedText(mps, units), mps]);
  const choices = [...new Map(labelled)].map(([label, value]) => ({ value, label }));
  return [...choices.sort((a, b) => a.value - b.value), { value: null, label: 'Faster, or not sure' }];
}

/** Such as "Gel, 24 V, 50 Ah". */
export const batteryText = ({ batteryChemistry, nominalVoltage, capacityAh }) =>
  [
    BATTERY_CHEMISTRIES[batteryChemistry],
    nominalVoltage && `${nominalVoltage}\u00a0V`,
    capacityAh && `${capacityAh}\u00a0Ah`,
  ]
    .filter(Boolean)
    .join(', ');

/** Such as "Acme Rover 3 · Serial number 0042", or empty. */
export const makeText = ({ make, model, serial }) =>
  [[make, model].filter(Boolean).join(' '), serial && `Serial number ${serial}`].filter(Boolean).join(' · ');

/** The choices of whose a trip or a report is. */
export const ownerChoices = (devices, unassignedValue = null) => [
  ...devices.map(({ id, name }) => ({ value: id, label: name })),
  { value: unassignedValue, label: UNASSIGNED_NAME },
];
