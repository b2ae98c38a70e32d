import { dayText, periodText } from '../../utils/dates.js';
import { figureText } from '../../utils/units.js';
import { plotTrend } from '../battery/trendPlot.js';
import { ASIDE, element, optional } from './markup.js';
import { PAGE_STYLE } from './pageStyle.js';
import { filledTables, subtitleText } from './report.js';
import { textStep } from './steps.js';
import { writeTablePages } from './tablePages.js';

const CHART = { width: 320, height: 108, fontSize: 10 };

function chartHtml(trend) {
  const { grid, firstLevel, line, dots, labels } = plotTrend(trend, CHART);
  const marks = [
    `<path class="grid" d="${grid}"/><path class="first" d="${firstLevel}"/><path class="line" d="${line}"/>`,
    ...dots.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="2.8"/>`),
    ...labels.map(({ label, x, y, anchor }) =>
      element('text', label, ` x="${x}" y="${y}" text-anchor="${anchor}"`),
    ),
  ];
  return `<svg viewBox="0 0 ${CHART.width} ${CHART.height}" font-size="${CHART.fontSize}">${marks.join('')}</svg>`;
}

const trendHtml = (trend) =>
  `<figure>${element('h3', trend.title)}
<p>${element('b', figureText(trend.latest))} ${optional('span', trend.comparison)}</p>
${trend.comparison ? chartHtml(trend) : ''}${element('p', trend.basis, ASIDE)}</figure>`;

const totalHtml = (total) => `<div>${element('dt', total.label)}${element('dd', figureText(total))}</div>`;

const group = (tag, attributes, items) =>
  items.length > 0 ? `<${tag}${attributes}>${items.join('')}</${tag}>` : '';

const sectionHtml = ({ title, summary, lines, totals, trends, notes }) =>
  element('h2', title) +
  optional('p', [summary && `${summary}.`, ...lines].filter(Boolean).join(' ')) +
  group('dl', '', totals.map(totalHtml)) +
  group('div', ' class="trends"', trends.map(trendHtml)) +
  optional('p', notes.join(' '), ASIDE);

/** One page that sums up the chosen sections, then their tables. */
export function* writeReportHtml(report) {
  const { title, madeDay, caution, sections } = report;
  yield textStep(`<!DOCTYPE html>
<html lang="en-GB"><head><meta charset="utf-8">${element('title', `${title}, ${periodText(report)}`)}
<style>${PAGE_STYLE}</style></head><body>
<header><p class="brand">Mobility device report</p>${element('h1', title)}
${element('p', subtitleText(report))}</header>
${sections.map(sectionHtml).join('\n')}
${element('footer', `Made on ${dayText(madeDay)}. ${caution}`)}`);
  yield* writeTablePages(filledTables(report), `${title} · ${subtitleText(report)}`);
  yield textStep('</body></html>');
}
