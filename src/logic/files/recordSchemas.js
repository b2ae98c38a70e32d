import { z } from 'zod';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, OBSERVATION_CATEGORIES } from '../../config/recording.js';
import { correctionField, pausesField } from '../corrections/stored.js';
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
const optionalInstant = instant.nullable();
const flag = z.boolean().transform(Number);
const measure = z.number().nullable();
const amount = z.number().nonnegative();
const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);
const category = z.enum(Object.keys(OBSERVATION_CATEGORIES));

const ofDevice = { id, deviceId: id, createdAt: instant };

export const RECORD_SCHEMAS = {
  device: deviceSchema.extend({ id, isActive: flag, isPhoneMounted: flag, createdAt: instant }),
  batteryEvent: batteryEventSchema.extend(ofDevice),
  serviceRecord: serviceRecordSchema.extend({ ...ofDevice, isDueSettled: flag }),
  folder: folderSchema([]).extend({ id }),
  report: reportSchema.safeExtend({ id, hasRideTables: flag, createdAt: instant }),
  placeMark: z.object({
    id,
    status: z.enum(['silenced', 'gone']),
    category: category.nullable(),
    lat,
    lon,
    topLat: lat.nullable(),
    topLon: lon.nullable(),
    markedAt: instant,
  }),
  trip: z.object({
    id,
    deviceId: id.nullable(),
    folderId: id.nullable(),
    isDemo: flag,
    title: z.string().max(MAX_TITLE_LENGTH),
    notes: z.string().max(MAX_NOTE_LENGTH),
    startedAt: optionalInstant,
    endedAt: optionalInstant,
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
    startSocPct: measure,
    endSocPct: measure,
    heardShare: measure,
    loadMidpointDevPct: measure,
    sagMohm: measure,
    monitorDeviceId: id.nullable(),
    pauses: pausesField,
    correction: correctionField,
  }),
  observation: z.object({
    id,
    t: optionalInstant,
    lat: lat.nullable(),
    lon: lon.nullable(),
    category,
    text: z.string().max(MAX_NOTE_LENGTH),
    isApproximate: flag,
    isLeftOut: flag,
  }),
};

function packValue(schema, value) {
  if (schema === flag) return Boolean(value);
  const isInstant = schema === instant || schema === optionalInstant;
  return isInstant && value !== null ? new Date(value).toISOString() : value;
}

/** Only the fields that the format names are written, so a new column cannot leak into a file. */
export function packRecord(type, record) {
  const { shape } = RECORD_SCHEMAS[type];
  const fields = ['id', ...Object.keys(shape)];
  return Object.fromEntries(fields.map((field) => [field, packValue(shape[field], record[field] ?? null)]));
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
