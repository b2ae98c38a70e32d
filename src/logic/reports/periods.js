import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';

const dayOf = (date) => formatISO(date, { representation: 'date' });

/** Common date ranges, which spare the rider two calendars. The first is the default. */
export function periodsEndingOn(today) {
  const date = parseISO(today);
  const lastMonth = subMonths(date, 1);
  return [
    { label: 'Last 30 days', fromDay: dayOf(subDays(date, 29)), toDay: today },
    { label: 'Last month', fromDay: dayOf(startOfMonth(lastMonth)), toDay: dayOf(endOfMonth(lastMonth)) },
    { label: 'This year', fromDay: dayOf(startOfYear(date)), toDay: today },
    { label: 'Last 12 months', fromDay: dayOf(subYears(date, 1)), toDay: today },
  ];
}
