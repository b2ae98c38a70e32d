import { MAX_FILE_NAME_LENGTH, MEGABYTE } from '../../config/files.js';

export const numberText = (count) => count.toLocaleString('en-GB');

export const countText = (count, noun) => `${numberText(count)} ${noun}${count === 1 ? '' : 's'}`;

export const megabytesText = (bytes) => `${numberText(Math.ceil(bytes / MEGABYTE))} MB`;

/** Cuts text to a length without splitting a character. */
export const shortened = (text, maxLength) => text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');

/** A name that every file system and share sheet takes, from parts that may hold the rider's text. */
export function fileNameOf(...parts) {
  const words = parts.join(' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['export'];
  return shortened(words.join('-'), MAX_FILE_NAME_LENGTH);
}
