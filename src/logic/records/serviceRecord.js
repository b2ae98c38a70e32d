import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SERVICE_COST, SERVICE_CATEGORIES } from '../../config/devices.js';
import {
  blankAsNull,
  choiceField,
  dayField,
  noteField,
  pastDayField,
  textUpTo,
  typedNumberField,
} from './fields.js';
import { typedNumberText } from './typedNumber.js';

export const serviceRecordSchema = z.object({
  day: dayField,
  category: choiceField(SERVICE_CATEGORIES, 'Choose a category.'),
  provider: textUpTo(MAX_NAME_LENGTH).nullable(),
  cost: z
    .number()
    .min(0, 'A cost cannot be below 0.')
    .max(MAX_SERVICE_COST, `Enter at most ${MAX_SERVICE_COST}.`)
    .nullable(),
  note: noteField,
  nextDueDay: dayField.nullable(),
});

const { provider, cost, nextDueDay } = serviceRecordSchema.shape;

export const serviceRecordFormSchema = (today) =>
  serviceRecordSchema
    .extend({
      day: pastDayField(today),
      provider: blankAsNull(provider),
      cost: typedNumberField(cost),
      nextDueDay: blankAsNull(nextDueDay),
      isDueSettled: z.boolean(),
    })
    .refine((record) => record.nextDueDay === null || record.nextDueDay >= record.day, {
      path: ['nextDueDay'],
      error: 'The next due date cannot be before the service.',
    });

export const serviceRecordFormValues = (record) => ({
  day: record.day,
  category: record.category ?? 'general',
  provider: record.provider ?? '',
  cost: typedNumberText(record.cost),
  note: record.note ?? '',
  nextDueDay: record.nextDueDay ?? null,
  isDueSettled: Boolean(record.isDueSettled),
});
