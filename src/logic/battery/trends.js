// The signs of a battery's wear, month by month. They are evidence for a technician, so no wording judges them.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { UNIT_SYSTEMS, figure, figureText } from '../../utils/units.js';
import { countText } from '../../utils/words.js';
import { SAG_LABEL, sagVolts } from '../monitor/figures.js';

export const TRENDS_NOTE =
  'Cold raises sag too, and hills, tyres and load change the use. A technician can test the batteries.';

export const monthText = (month, pattern = 'MMM yyyy') => format(parseISO(month), pattern);

const kindsIn = ({ longM, long }) => [
  {
    title: SAG_LABEL,
    meaning: 'How far the voltage drops when the motors pull.',
    needs: 'Needs rides with stops and starts, while the monitor is heard.',
    unit: 'V',
    decimals: 2,
    isProportional: true,
    read: (month) => [sagVolts(month.sagMohm), month.sagRides],
  },
  {
    title: 'Midpoint deviation under load',
    meaning: 'How unevenly the two batteries share the work. It is calculated.',
    needs: 'Needs the monitor’s midpoint wire, and rides while the monitor is heard.',
    unit: '%',
    decimals: 1,
    read: (month) => [month.loadMidpointDevPct, month.midpointRides],
  },
  {
    title: 'Use per distance',
    meaning: 'What the device draws to cover the ground.',
    needs: 'Needs rides with the monitor heard at Start and at Stop.',
    unit: `Ah/${long}`,
    decimals: 2,
    isProportional: true,
    read: (month) => [(month.useAh * longM) / month.useM, month.useRides],
  },
  {
    title: 'Depth of discharge',
    meaning: 'How much of the charge was gone when a ride ended.',
    needs: 'Needs the monitor’s charge level at the end of a ride.',
    unit: '%',
    decimals: 0,
    read: (month) => [month.depthPct, month.depthRides],
  },
];

function comparisonText(first, latest, { isProportional, decimals, unit }) {
  const [firstText, when] = [figureText(figure(first.value, decimals, unit)), monthText(first.month)];
  const changePct = Math.round(100 * (latest.value / first.value - 1));
  if (!isProportional || !Number.isFinite(changePct) || changePct === 0)
    return `against ${firstText} in ${when}`;
  return `${Math.abs(changePct)}% ${changePct > 0 ? 'more' : 'less'} than ${firstText} in ${when}`;
}

function trendOf(months, kind) {
  const { title, meaning, needs, unit, decimals, read } = kind;
  const points = months
    .map((month) => [month.month, ...read(month)])
    .filter(([, , rides]) => rides > 0)
    .map(([month, value, rides]) => ({ month, value, rides }));
  const [first, latest] = [points[0], points.at(-1)];
  const trend = { title, meaning, points, latest: figure(latest?.value, decimals, unit), comparison: null };
  if (!latest) return { ...trend, basis: needs };
  const latestText = `The figure is for ${monthText(latest.month)}, from ${countText(latest.rides, 'ride')}`;
  if (latest === first) return { ...trend, basis: `${latestText}. A trend needs a second month.` };
  return {
    ...trend,
    comparison: comparisonText(first, latest, kind),
    basis: `${latestText}. The dashed line is ${monthText(first.month)}, from ${countText(first.rides, 'ride')}.`,
  };
}

/** Each is `{ title, meaning, points, latest, comparison, basis }`. With no `comparison` there is no chart. */
export const trendsOf = (months, units) => kindsIn(UNIT_SYSTEMS[units]).map((kind) => trendOf(months, kind));
