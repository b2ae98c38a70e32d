const CURRENCY_SIGN = /^[£$€¥₹]|[£$€¥₹]$/;

// One separator before exactly three digits marks thousands in some countries and decimals in others.
const TWO_READINGS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;

// Groups share one separator, and the decimal mark is a different one.
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** A number as a form shows it, such that `readTypedNumber` gives it back without a query. */
export function typedNumberText(number) {
  if (number == null) return '';
  const text = String(number);
  return TWO_READINGS.test(text) ? `${text}0` : text;
}

function withoutUnit(text, unit) {
  if (!unit) return text.replace(CURRENCY_SIGN, '');
  return text.toLowerCase().endsWith(unit.toLowerCase()) ? text.slice(0, -unit.length) : text;
}

function queryOf(digits) {
  const whole = digits.replace(/[.,]/, '');
  const decimal = typedNumberText(Number(digits.replace(',', '.')));
  return `${digits} could be read two ways. Type ${whole} for the whole number, or ${decimal} for the decimal.`;
}

/**
 * Reads a number as people type it, with either decimal mark and perhaps its `unit` (money has none).
 * Gives `{ value }`, which is null for an empty field, or `{ problem }`.
 */
export function readTypedNumber(typed, unit) {
  const text = typed.trim();
  if (text === '') return { value: null };
  const sign = /^[-−]/.test(text) ? -1 : 1;
  const digits = withoutUnit(text.replace(/^[-−+]/, ''), unit).trim();
  if (TWO_READINGS.test(digits)) return { problem: queryOf(digits) };

  const match = PLAIN.exec(digits) ?? GROUPED.exec(digits);
  if (!match || !/\d/.test(digits)) return { problem: 'Enter a number, such as 24 or 12.6.' };
  const whole = match[1].replace(/\D/g, '');
  const fraction = match.at(-1) ?? '';
  return { value: sign * Number(`0${whole}.${fraction}`) };
}
