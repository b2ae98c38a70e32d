import { dayAfter, DAYS_PER_WEEK, daysOfWeek, mondayOf } from '../logic/records/tripWeeks';
import { read } from './database/database';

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
