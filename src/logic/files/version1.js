import { settledAsInFirstRelease } from '../records/due.js';

// The one step from a version 1 export file to version 2.

const nulls = (...fields) => Object.fromEntries(fields.map((field) => [field, null]));

const ADDED_FIELDS = new Map(
  Object.entries({
    device: { isPhoneMounted: false, ...nulls('topSpeedMps', 'make', 'model', 'serial') },
    serviceRecord: { isDueSettled: false },
    report: { hasRideTables: true },
    trip: {
      ...nulls('startSocPct', 'endSocPct', 'heardShare', 'loadMidpointDevPct', 'sagMohm'),
      ...nulls('monitorDeviceId', 'pauses', 'correction'),
    },
    observation: { isApproximate: false, isLeftOut: false },
  }),
);

const ADDED_COLUMNS = new Map(Object.entries({ points: [null, null, null], samples: [null] }));

/** A line that is damaged stays so, for the reader to name its fault. */
export function lineFromVersion1(fields) {
  const columns = ADDED_COLUMNS.get(fields?.line);
  if (!columns || !Array.isArray(fields.rows)) return { ...fields, ...ADDED_FIELDS.get(fields?.line) };
  return { ...fields, rows: fields.rows.map((row) => (Array.isArray(row) ? row.concat(columns) : row)) };
}

/** Each entry names the fields that its file `lacks`, since a made-up value must not pass for the rider's own. */
export async function* entriesFromVersion1(entries) {
  const withLacks = (entry) => ({ ...entry, lacks: Object.keys(ADDED_FIELDS.get(entry.type) ?? {}) });
  const serviceRecords = [];
  for await (const entry of entries) {
    if (entry.type === 'serviceRecord') serviceRecords.push(entry.record);
    else yield withLacks(entry);
  }
  for (const { isDueSettled, ...record } of settledAsInFirstRelease(serviceRecords)) {
    yield withLacks({ type: 'serviceRecord', record: { ...record, isDueSettled: Number(isDueSettled) } });
  }
}
