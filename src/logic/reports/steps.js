import { REPORT_ROWS_PER_STEP } from '../../config/reports.js';

// A writer gives its text as steps, `{ text, rows }`, so that its caller can show progress and let the screen draw.

export const textStep = (text) => ({ text, rows: 0 });

export function* recordSteps(records, write) {
  for (let from = 0; from < records.length; from += REPORT_ROWS_PER_STEP) {
    const slice = records.slice(from, from + REPORT_ROWS_PER_STEP);
    yield { text: write(slice), rows: slice.length };
  }
}

export const countRows = ({ sections }) =>
  sections.flatMap(({ tables }) => tables).reduce((count, { records }) => count + records.length, 0);
