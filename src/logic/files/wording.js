import { MAX_FILE_NAME_LENGTH, MEGABYTE } from '../../config/files.js';
import { numberText, shortened } from '../../utils/words.js';

const MAX_QUOTED_LENGTH = 40;

export const megabytesText = (bytes) => `${numberText(Math.ceil(bytes / MEGABYTE))} MB`;

export function refusalText(field, value) {
  if (value === undefined) return `${field} is missing`;
  const written = JSON.stringify(value);
  return `${field} cannot be ${written.length > MAX_QUOTED_LENGTH ? `${shortened(written, MAX_QUOTED_LENGTH)}…` : written}`;
}

/** A name that every file system and share sheet takes, from parts that may hold the rider's text. */
export function fileNameOf(...parts) {
  const words = parts.join(' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['export'];
  return shortened(words.join('-'), MAX_FILE_NAME_LENGTH);
}

export function checkCount(count, maxCount, nouns) {
  if (count > maxCount) throw new Error(`It holds more than ${numberText(maxCount)} ${nouns}.`);
}
