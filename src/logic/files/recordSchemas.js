import { z } from 'zod';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, OBSERVATION_CATEGORIES } from '../../config/recording.js';
import { batteryEventSchema } from '../records/batteryEvent.js';
import { deviceSchema } from '../records/device.js';
import { folderSchema } from '../records/folder.js';
import { serviceRecordSchema } from '../records/serviceRecord.js';
import { reportSchema } from '../reports/definition.js';
import { refusalText } from './wording.js';

// Each schema reads a line of the export file into a record as it is stored. `packRecord` goes the other way.

const MAX_ID_LENGTH = 200;
export const MAX_UTC_OFFSET_MIN = 18 * 60;

const id = z.string().min(1).max(MAX_ID_LENGTH);
// Other tools respell a time with a space for the T, or no colon in its offset.
const instant = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => Date.parse(text));
const flag = z.boolean().transform(Number);
const measure = z.number().nullable();
const amount = z.number().nonnegative();

const ofDevice = { id, deviceId: id, createdAt: instant };

export const RECORD_SCHEMAS = {
  device: deviceSchema.extend({ id, isActive: flag, createdAt: instant }),
  batteryEvent: batteryEventSchema.extend(ofDevice),
  serviceRecord: serviceRecordSchema.extend(ofDevice),
  folder: folderSchema([]).extend({ id }),
  report: reportSchema.safeExtend({ id, createdAt: instant }),
  trip: z.object({
    id,
    deviceId: id.nullable(),
    folderId: id.nullable(),
    isDemo: flag,
    title: z.string().max(MAX_TITLE_LENGTH),
    notes: z.string().max(MAX_NOTE_LENGTH),
    startedAt: instant.nullable(),
    endedAt: instant.nullable(),
    utcOffsetMin: z.number().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
    segments: z.int().nonnegative(),
    distanceM: amount,
    elapsedSec: amount.nullable(),
    movingSec: amount.nullable(),
    maxSpeedMps: amount.nullable(),
    ascentM: measure,
    descentM: measure,
    maxGradePct: measure,
    consumedAh: measure,
    energyWh: measure,
    consumptionPartial: flag,
    peakWatts: measure,
    minVolts: measure,
    maxMidpointDevPct: measure,
  }),
  observation: z.object({
    id,
    t: instant.nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    category: z.enum(Object.keys(OBSERVATION_CATEGORIES)),
    text: z.string().max(MAX_NOTE_LENGTH),
  }),
};

const INSTANT_FIELDS = new Set(['createdAt', 'startedAt', 'endedAt', 't']);
const FLAG_FIELDS = new Set(['isActive', 'isDemo', 'consumptionPartial']);

function packValue(field, value) {
  if (FLAG_FIELDS.has(field)) return Boolean(value);
  return INSTANT_FIELDS.has(field) && value !== null ? new Date(value).toISOString() : value;
}

/** Only the fields that the format names are written, so a new column cannot leak into a file. */
export function packRecord(type, record) {
  const fields = ['id', ...Object.keys(RECORD_SCHEMAS[type].shape)];
  return Object.fromEntries(fields.map((field) => [field, packValue(field, record[field])]));
}

const FORMAT_EXAMPLES = { date: '2026-06-30', datetime: '2026-06-30T14:05:00Z' };

export function unpackRecord(type, fields) {
  const { data, error } = RECORD_SCHEMAS[type].safeParse(fields);
  if (!error) return data;
  // The schemas' own messages speak to someone filling in a form.
  const [
    {
      path: [field],
      format,
    },
  ] = error.issues;
  const example = FORMAT_EXAMPLES[format];
  throw new Error(refusalText(field, fields[field]) + (example ? ` (it must look like ${example})` : ''));
}
