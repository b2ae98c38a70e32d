import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { DUE_WITHIN_DAYS } from '../../config/devices.js';

const isNear = (dueDay, day) => differenceInCalendarDays(parseISO(dueDay), parseISO(day)) <= DUE_WITHIN_DAYS;

const settles = (later, record) =>
  later.deviceId === record.deviceId &&
  later.category === record.category &&
  later.day > record.day &&
  (later.nextDueDay !== null || isNear(record.nextDueDay, later.day));

/** The first release stored no such flag: it took any later record in the category, near the date or with a date of its own, as the service. */
export const settledAsInFirstRelease = (records) =>
  records.map((record) => ({
    ...record,
    isDueSettled: record.nextDueDay !== null && records.some((later) => settles(later, record)),
  }));

function statusOf(dueDay, today) {
  if (dueDay < today) return 'overdue';
  return isNear(dueDay, today) ? 'due' : 'planned';
}

/** One device's due dates that no later service has settled, soonest first, each with its `status`. */
export function openDueDates(records, today) {
  return records
    .filter((record) => record.nextDueDay !== null && !records.some((later) => settles(later, record)))
    .map(({ id, deviceId, category, nextDueDay }) => ({
      id,
      deviceId,
      category,
      nextDueDay,
      status: statusOf(nextDueDay, today),
    }))
    .sort((a, b) => a.nextDueDay.localeCompare(b.nextDueDay));
}
