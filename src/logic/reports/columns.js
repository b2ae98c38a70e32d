import { dayAt, dayText, timeText } from '../../utils/dates.js';
import { DASH, durationFigure, figureText } from '../../utils/units.js';

// A column is `{ heading, unit, text(record), value(record) }`. People read `text`, on the screen and in the PDF.
// Spreadsheets get `value`, under the heading and its unit. A column with no `text` is for spreadsheets only.

export const textColumn = (heading, textOf) => ({
  heading,
  text: (record) => textOf(record) ?? '',
  value: textOf,
});

/** Free text, which gets a line to itself under the rest of its row. */
export const noteColumn = (heading, textOf) => ({ ...textColumn(heading, textOf), isNote: true });

export const valueColumn = (heading, value) => ({ heading, value });

export const dayColumn = (heading, dayOf) => ({
  isWhen: true,
  heading,
  text: (record) => (dayOf(record) ? dayText(dayOf(record)) : DASH),
  value: dayOf,
});

function offsetText(utcOffsetMin) {
  const clock = timeText(0, Math.abs(utcOffsetMin));
  return `${utcOffsetMin < 0 ? '-' : '+'}${clock}`;
}

function isoText(t, utcOffsetMin) {
  const seconds = new Date(t).toISOString().slice(17, 19);
  return `${dayAt(t, utcOffsetMin)}T${timeText(t, utcOffsetMin)}:${seconds}${offsetText(utcOffsetMin)}`;
}

const momentText = (t, utcOffsetMin) =>
  t === null ? DASH : `${dayText(dayAt(t, utcOffsetMin))}, ${timeText(t, utcOffsetMin)}`;

/** An instant on the clock of the place where it happened. The record carries its `utcOffsetMin`. */
export const instantColumn = (heading, field) => ({
  isWhen: true,
  heading,
  text: ({ [field]: t, utcOffsetMin }) => momentText(t, utcOffsetMin),
  value: ({ [field]: t, utcOffsetMin }) => (t === null ? null : isoText(t, utcOffsetMin)),
});

export const rounded = (number, decimals) =>
  Number.isFinite(number) ? Number(number.toFixed(decimals)) : null;

export const numberIn = ({ value }) => (value === DASH ? null : Number(value));

/** A spreadsheet gets the number that the figure shows, unless `value` says otherwise. */
export const figureColumn = (heading, unit, figureOf, value) => ({
  heading,
  unit,
  isFigure: true,
  text: (record) => figureText(figureOf(record)),
  value: value ?? ((record) => numberIn(figureOf(record))),
});

// A spreadsheet would take 12:30 for half past twelve, so it gets seconds.
export const durationColumn = (heading, field) =>
  figureColumn(
    heading,
    's',
    (record) => durationFigure(record[field]),
    (record) => record[field],
  );

export const readableColumns = (columns) => ({
  cells: columns.filter(({ text, isNote }) => text && !isNote),
  notes: columns.filter(({ isNote }) => isNote),
});
