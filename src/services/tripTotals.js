import { dayAfter, DAYS_PER_WEEK, daysOfWeek, mondayOf } from '../logic/records/tripWeeks';
import { read } from './database/database';
import { whereOf } from './tripFilter';

const IS_REAL = "state = 'saved' AND NOT isDemo";

export const hasRealTrip = async () =>
  Boolean(await read((db) => db.getFirstAsync(`SELECT 1 FROM trips WHERE ${IS_REAL}`)));

/** This week's distance by day, Monday first, beside last week's. Demo rides do not count. */
export async function getWeekDistances(today) {
  const days = daysOfWeek(mondayOf(today));
  const rows = await read((db) =>
    db.getAllAsync(
      `SELECT day, total(distanceM) AS distanceM FROM trips WHERE ${IS_REAL} AND day BETWEEN ? AND ? GROUP BY day`,
      [dayAfter(days[0], -DAYS_PER_WEEK), days.at(-1)],
    ),
  );
  const distanceOn = (isWanted) =>
    rows.filter(({ day }) => isWanted(day)).reduce((sum, { distanceM }) => sum + distanceM, 0);
  return {
    daysM: days.map((wanted) => distanceOn((day) => day === wanted)),
    todayIndex: days.indexOf(today),
    thisWeekM: distanceOn((day) => day >= days[0]),
    lastWeekM: distanceOn((day) => day < days[0]),
  };
}

/** `{ tripCount, distanceM }` of the real trips that match a filter. */
export function getTripTotal(filter) {
  const { where, values } = whereOf(filter);
  const sql = `SELECT count(*) AS tripCount, total(distanceM) AS distanceM FROM trips WHERE ${where} AND NOT isDemo`;
  return read((db) => db.getFirstAsync(sql, values));
}

/** The distance of the real trips that match a filter, by the Monday of their week. */
export async function getDistancesByWeek(filter) {
  const { where, values } = whereOf(filter);
  const rows = await read((db) =>
    db.getAllAsync(
      `SELECT date(day, '-6 days', 'weekday 1') AS monday, total(distanceM) AS distanceM
       FROM trips WHERE ${where} AND NOT isDemo GROUP BY monday`,
      values,
    ),
  );
  return Object.fromEntries(rows.map(({ monday, distanceM }) => [monday, distanceM]));
}
