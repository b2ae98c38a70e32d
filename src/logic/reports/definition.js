import { z } from 'zod';
import { REPORT_SECTIONS } from '../../config/reports.js';
import { dayField, withDaysInOrder } from '../records/fields.js';

const SECTION_KEYS = Object.keys(REPORT_SECTIONS);

/** What a report asks for. A null `deviceId` is the Unassigned trips, and both days are included. */
export const reportSchema = withDaysInOrder(
  z.object({
    deviceId: z.string().min(1).nullable(),
    fromDay: dayField,
    toDay: dayField,
    sections: z
      .array(z.enum(SECTION_KEYS))
      .min(1, 'Choose at least one section.')
      .transform((chosen) => SECTION_KEYS.filter((key) => chosen.includes(key))),
    hasCoordinates: z.boolean(),
    // The first release's reports always had them, and its export files do not say so.
    hasRideTables: z.boolean().default(true),
  }),
);

export const coversRides = (sections) => sections.includes('trips') || sections.includes('battery');

export const showsCoordinates = ({ sections, hasCoordinates }) =>
  hasCoordinates && sections.includes('observations');

export const reportAsRow = (report) => ({
  ...report,
  sections: JSON.stringify(report.sections),
  hasCoordinates: Number(report.hasCoordinates),
  hasRideTables: Number(report.hasRideTables),
});

export const reportFromRow = (row) => ({
  ...row,
  sections: JSON.parse(row.sections),
  hasCoordinates: Boolean(row.hasCoordinates),
  hasRideTables: Boolean(row.hasRideTables),
});
