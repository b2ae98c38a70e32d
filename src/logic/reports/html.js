import escapeHtml from 'escape-html';
import { dayText, periodText } from '../../utils/dates.js';
import { figureText } from '../../utils/units.js';
import { readableColumns } from './columns.js';
import { PAGE_STYLE } from './pageStyle.js';
import { subtitleText } from './report.js';
import { recordSteps, textStep } from './steps.js';

// All text reaches the page through this one function.
const element = (tag, text, attributes = '') => `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`;

const optional = (tag, text, attributes) => (text ? element(tag, text, attributes) : '');

const ASIDE = ' class="aside"';

function classOf({ isFigure, isWhen }) {
  if (isFigure) return ' class="figure"';
  return isWhen ? ' class="when"' : '';
}

// A body to each record keeps its note on the same page.
function recordHtml(record, cells, notes) {
  const row = cells.map((column) => element('td', column.text(record), classOf(column))).join('');
  const noteRows = notes
    .map((column) => column.text(record))
    .filter(Boolean)
    .map((text) => `<tr><td></td>${element('td', text, ` class="note" colspan="${cells.length - 1}"`)}</tr>`);
  return `<tbody><tr>${row}</tr>${noteRows.join('')}</tbody>`;
}

function* tableSteps({ title, columns, records, emptyText, note }) {
  yield textStep(optional('h3', title));
  if (records.length === 0) {
    yield textStep(element('p', emptyText, ASIDE));
    return;
  }
  const { cells, notes } = readableColumns(columns);
  const headings = cells.map((column) => element('th', column.heading, classOf(column))).join('');
  yield textStep(`<table><thead><tr>${headings}</tr></thead>`);
  yield* recordSteps(records, (slice) => slice.map((record) => recordHtml(record, cells, notes)).join('\n'));
  yield textStep(`</table>${optional('p', note, ASIDE)}`);
}

function sectionOpening({ title, summary, totals }) {
  const terms = totals.map(
    (total) => `<div>${element('dt', total.label)}${element('dd', figureText(total))}</div>`,
  );
  return (
    element('h2', title) +
    optional('p', summary, ' class="summary"') +
    (terms.length > 0 ? `<dl>${terms.join('')}</dl>` : '')
  );
}

export function* writeReportHtml(report) {
  const { title, madeDay, caution, sections } = report;
  yield textStep(`<!DOCTYPE html>
<html lang="en-GB"><head><meta charset="utf-8">${element('title', `${title}, ${periodText(report)}`)}
<style>${PAGE_STYLE}</style></head><body>
<header><p class="brand">Mobility device report</p>${element('h1', title)}
${element('p', subtitleText(report))}</header>`);
  for (const section of sections) {
    yield textStep(sectionOpening(section));
    for (const table of section.tables) yield* tableSteps(table);
  }
  yield textStep(`${element('footer', `Made on ${dayText(madeDay)}. ${caution}`)}</body></html>`);
}
