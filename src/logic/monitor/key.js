import { z } from 'zod';

const KEY_LENGTH = 32;
const KEY_PATTERN = /^[0-9a-fA-F]{32}$/;

export const isKey = (text) => typeof text === 'string' && KEY_PATTERN.test(text);

// Copied text can also carry zero-width spaces and direction marks.
const SPACES = /[\s\u200b-\u200f\u202a-\u202e]/g;

function describeLength({ input }) {
  if (input.length === 0) return 'Enter the Encryption Key from VictronConnect.';
  const advice =
    input.length === KEY_LENGTH - 1 ? ' VictronConnect can hide the last one, so copy and paste it.' : '';
  return `The key must have ${KEY_LENGTH} characters, and this has ${input.length}.${advice}`;
}

/** The key as typed or pasted, to 32 lower-case hex digits. */
export const keySchema = z
  .string()
  .overwrite((text) => text.replace(SPACES, '').toLowerCase())
  .regex(/^[0-9a-f]*$/, 'The key may hold only the digits 0 to 9 and the letters A to F.')
  .length(KEY_LENGTH, { error: describeLength });

export const keyFormSchema = z.object({ key: keySchema });
