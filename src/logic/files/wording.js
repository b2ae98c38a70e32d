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

const RECORD_NOUNS = {
  trip: 'trip',
  device: 'device',
  batteryEvent: 'battery event',
  serviceRecord: 'service record',
  folder: 'folder',
  report: 'report',
};

export const listText = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

/** `added` counts records by their type. */
export function importSummary(added, skippedTrips) {
  const types = Object.keys(RECORD_NOUNS).filter((type) => added[type] > 0);
  if (types.length === 0) return 'Nothing new: everything in it is already here.';
  const summary = `Added ${listText(types.map((type) => countText(added[type], RECORD_NOUNS[type])))}.`;
  return skippedTrips > 0 ? `${summary} Skipped ${countText(skippedTrips, 'trip')} already here.` : summary;
}
