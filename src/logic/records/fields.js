import { z } from 'zod';
import { FIRST_RECORD_DAY, LAST_RECORD_DAY } from '../../config/devices.js';
import { MAX_NOTE_LENGTH } from '../../config/recording.js';
import { readTypedNumber } from './typedNumber.js';

// Pasted text can hold a NUL, at which SQLite would cut it off.
export const textUpTo = (maxLength) =>
  z
    .string()
    .overwrite((text) => text.replaceAll('\0', ''))
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`);

// SQLite stores a flag as 0 or 1.
export const flagField = z.literal([true, false, 1, 0]).transform(Boolean);

export const noteField = textUpTo(MAX_NOTE_LENGTH);

/** One of the keys of a table of labels. */
export const choiceField = (labels, message) => z.enum(Object.keys(labels), message);

export const dayField = z.iso
  .date({ error: 'Choose a date.', abort: true })
  .refine((day) => day >= FIRST_RECORD_DAY && day <= LAST_RECORD_DAY, 'Check the year of this date.');

export const pastDayField = (today) =>
  dayField.refine((day) => day <= today, 'Choose today or an earlier date.');

export function amountUpTo(max, unit) {
  const message = `Enter more than 0 and at most ${max} ${unit}.`;
  return z.number(message).positive(message).max(max, message);
}

/** A form's text, read as a number and then held to the `stored` rule. */
export const typedNumberField = (stored, unit) =>
  z
    .string()
    .transform((typed, context) => {
      const { value, problem } = readTypedNumber(typed, unit);
      if (problem) context.addIssue({ code: 'custom', message: problem });
      return value;
    })
    .pipe(stored);

/** A form's text or date, where leaving it empty stores null. */
export const blankAsNull = (stored) =>
  z
    .string()
    .nullable()
    .transform((typed) => typed?.trim() || null)
    .pipe(stored);

/** Adds the rule of a date range to a schema with `fromDay` and `toDay`, either of which may be open. */
export const withDaysInOrder = (schema) =>
  schema.refine(({ fromDay, toDay }) => !fromDay || !toDay || fromDay <= toDay, {
    path: ['toDay'],
    error: 'The last day cannot be before the first.',
  });
