import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { dayText } from '../../utils/dates.js';

// A week runs from Monday to Sunday, and is known by its Monday.

export const DAYS_PER_WEEK = 7;

const dayOf = (date) => formatISO(date, { representation: 'date' });

export const dayAfter = (day, count) => dayOf(addDays(parseISO(day), count));

export const mondayOf = (day) => dayOf(startOfISOWeek(parseISO(day)));

export const daysOfWeek = (monday) => Array.from({ length: DAYS_PER_WEEK }, (_, i) => dayAfter(monday, i));

export function weekText(monday, today) {
  if (monday === null) return 'No date';
  if (monday === mondayOf(today)) return 'This week';
  return dayAfter(monday, DAYS_PER_WEEK) === mondayOf(today) ? 'Last week' : `Week of ${dayText(monday)}`;
}

/** A list of trips, newest first, as rows `{ key, trip }` with a row `{ key, monday, distanceM }` before each week. */
export function withWeekRows(trips, weeksM) {
  const mondays = trips.map(({ day }) => day && mondayOf(day));
  return trips.flatMap((trip, i) => {
    const monday = mondays[i];
    const week = { key: `week ${monday}`, monday, distanceM: weeksM[monday] ?? null };
    return [...(monday === mondays[i - 1] ? [] : [week]), { key: `trip ${trip.id}`, trip }];
  });
}
