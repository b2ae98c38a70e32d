import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { DUE_WITHIN_DAYS } from '../../config/devices.js';

const isNear = (dueDay, day) => differenceInCalendarDays(parseISO(dueDay), parseISO(day)) <= DUE_WITHIN_DAYS;

// A small repair months ahead of a due date does not stand for that service, unless it sets a date of its own.
const settles = (later, record) =>
  later.category === record.category &&
  later.day > record.day &&
  (later.nextDueDay !== null || isNear(record.nextDueDay, later.day));

function statusOf(dueDay, today) {
  if (dueDay < today) return 'overdue';
  return isNear(dueDay, today) ? 'due' : 'planned';
}

/** One device's due dates that no later service has settled, soonest first, each with its `status`. */
export function openDueDates(records, today) {
  return records
    .filter((record) => record.nextDueDay !== null && !records.some((later) => settles(later, record)))
    .map(({ id, category, nextDueDay }) => ({
      id,
      category,
      nextDueDay,
      status: statusOf(nextDueDay, today),
    }))
    .sort((a, b) => a.nextDueDay.localeCompare(b.nextDueDay));
}
