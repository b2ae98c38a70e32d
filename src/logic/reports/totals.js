import { roundTo } from '../../utils/numbers.js';

const knownValues = (records, field) =>
  records.map((record) => record[field]).filter((value) => value !== null);

const combine = (pair) => (records, field) => {
  const values = knownValues(records, field);
  return values.length > 0 ? values.reduce(pair) : null;
};

// Each is null, not 0, where nothing was measured.
export const totalOf = combine((a, b) => a + b);
export const lowestOf = combine((a, b) => Math.min(a, b));
export const largestOf = combine((a, b) => Math.max(a, b));

// Enough that a spreadsheet's sum of the rows rounds to the total that people read.
const SPREADSHEET_DECIMALS = 4;

export const forSpreadsheet = (number) =>
  Number.isFinite(number) ? roundTo(number, SPREADSHEET_DECIMALS) : null;

/** People read the `figure`. A spreadsheet gets `{ number, unit, isPartial }`. */
export const total = (label, figure, number, { unit = figure.unit, isPartial = false } = {}) => ({
  label,
  ...figure,
  exact: { number: forSpreadsheet(number), unit, isPartial },
});
