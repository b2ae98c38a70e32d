// Where a trend's marks go. The screen and the PDF draw the same plot.
import { roundTo } from '../../utils/numbers.js';
import { axisAround } from '../charts/axis.js';
import { monthText } from './trends.js';

const Y_STEPS = 3;
const LETTER_EM = 0.66;
const GAP = 8;
const LABEL_EVERY_MONTHS = [1, 2, 3, 4, 6, 12, 24, 60, 120];
const MIN_DOT_SPACING = 12;

const indexOf = (month) => 12 * Number(month.slice(0, -3)) + Number(month.slice(-2)) - 1;
const monthAt = (index) =>
  `${String(Math.floor(index / 12)).padStart(4, '0')}-${String((index % 12) + 1).padStart(2, '0')}`;

function monthLabels(first, last, pxPerMonth, widthOf) {
  const pattern = last - first >= 12 ? 'MMM ’yy' : 'MMM';
  const roomy = (months) => months * pxPerMonth >= widthOf(pattern) + GAP;
  const every = LABEL_EVERY_MONTHS.find(roomy) ?? last - first;
  return Array.from({ length: Math.floor((last - first) / every) + 1 }, (_, i) => {
    const index = first + i * every;
    return { index, label: monthText(monthAt(index), pattern) };
  });
}

/** For a trend of two months or more. Its axis starts at zero, so that a small change looks small. */
export function plotTrend({ points }, { width, height, fontSize }) {
  const widthOf = (text) => text.length * fontSize * LETTER_EM;
  const highest = points.reduce((most, { value }) => Math.max(most, value), 0);
  const axis = axisAround(0, highest || 1, Y_STEPS);
  const left = GAP + widthOf(axis.ticks.at(-1).label);
  const [top, floor] = [fontSize * 0.75, height - fontSize - GAP];
  const inset = widthOf('MMM ’yy') / 2;
  const [first, last] = [indexOf(points[0].month), indexOf(points.at(-1).month)];
  const pxPerMonth = (width - left - 2 * inset + GAP) / (last - first);

  const xOf = (index) => roundTo(left + inset - GAP + (index - first) * pxPerMonth, 1);
  const yOf = (value) => roundTo(floor - (value / axis.to) * (floor - top), 1);
  const marks = points.map(({ month, value }) => ({ x: xOf(indexOf(month)), y: yOf(value) }));
  return {
    grid: axis.ticks.map(({ value }) => `M${left} ${yOf(value)}H${width}`).join(''),
    firstLevel: `M${marks[0].x} ${marks[0].y}H${marks.at(-1).x}`,
    line: `M${marks.map(({ x, y }) => `${x} ${y}`).join('L')}`,
    dots: pxPerMonth >= MIN_DOT_SPACING ? marks : [marks[0], marks.at(-1)],
    labels: [
      ...axis.ticks.map(({ value, label }) => ({
        label,
        x: left - GAP,
        y: yOf(value) + fontSize / 3,
        anchor: 'end',
      })),
      ...monthLabels(first, last, pxPerMonth, widthOf).map(({ index, label }) => ({
        label,
        x: xOf(index),
        y: height - 3,
        anchor: 'middle',
      })),
    ],
  };
}
