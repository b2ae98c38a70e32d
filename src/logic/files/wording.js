import { MAX_FILE_NAME_LENGTH, MEGABYTE } from '../../config/files.js';

const MAX_QUOTED_LENGTH = 40;

export const numberText = (count) => count.toLocaleString('en-GB');

export const countText = (count, noun) => `${numberText(count)} ${noun}${count === 1 ? '' : 's'}`;

export const megabytesText = (bytes) => `${numberText(Math.ceil(bytes / MEGABYTE))} MB`;

/** Cuts text to a length without splitting a character. */
export const shortened = (text, maxLength) => text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');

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

export const listText = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

export function checkCount(count, maxCount, nouns) {
  if (count > maxCount) throw new Error(`It holds more than ${numberText(maxCount)} ${nouns}.`);
}
