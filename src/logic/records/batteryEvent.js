import { z } from 'zod';
import { BATTERY_EVENT_KINDS, MAX_BATTERY_VOLTS } from '../../config/devices.js';
import { amountUpTo, choiceField, dayField, noteField, pastDayField, typedNumberField } from './fields.js';
import { typedNumberText } from './typedNumber.js';

export const batteryEventSchema = z.object({
  day: dayField,
  kind: choiceField(BATTERY_EVENT_KINDS, 'Choose what was done.'),
  restingVoltage: amountUpTo(MAX_BATTERY_VOLTS, 'V').nullable(),
  note: noteField,
});

export const batteryEventFormSchema = (today) =>
  batteryEventSchema.extend({
    day: pastDayField(today),
    restingVoltage: typedNumberField(batteryEventSchema.shape.restingVoltage, 'V'),
  });

export const batteryEventFormValues = ({ day, kind = 'charge', restingVoltage, note = '' }) => ({
  day,
  kind,
  restingVoltage: typedNumberText(restingVoltage),
  note,
});
