import { DEVICE_TYPES, UNASSIGNED_NAME } from '../../config/devices.js';
import { periodText } from '../../utils/dates.js';
import { makeText } from '../records/device.js';
import { summarySection } from './summary.js';
import { sectionTables } from './tables.js';

const CAUTION =
  'From the rider’s own records, made with a support tool that is not a medical device or a safety system. Figures may be inaccurate.';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

export const subtitleText = (report) => joined(report.deviceText, periodText(report));

/** The tables with rows in them, which are all that people are shown. */
export const filledTables = ({ sections }) =>
  sections.flatMap(({ tables }) => tables).filter(({ records }) => records.length > 0);

/**
 * What the preview, the PDF and the CSV all draw from. `summary` fills the first page, and `rows` the tables,
 * of which there are none while it is null.
 */
export function buildReport(definition, { summary, rows }, { units, today }) {
  const { device } = summary;
  const context = { ...definition, units, today };
  return {
    title: device?.name ?? UNASSIGNED_NAME,
    deviceText: device && joined(DEVICE_TYPES[device.type], makeText(device)),
    fromDay: definition.fromDay,
    toDay: definition.toDay,
    madeDay: today,
    caution: CAUTION,
    sections: definition.sections.map((key) => ({
      ...summarySection(key, summary, context),
      tables: rows ? sectionTables(key, rows, context) : [],
    })),
  };
}
