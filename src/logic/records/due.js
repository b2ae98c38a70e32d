import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { DUE_WITHIN_DAYS, SERVICE_CATEGORIES } from '../../config/devices.js';
import { dayText } from '../../utils/dates.js';

const STATUS_WORDS = { overdue: 'overdue since', due: 'due', planned: 'next due' };
const FIRST_RELEASE_NEAR_DAYS = 30;

const daysUntil = (dueDay, day) => differenceInCalendarDays(parseISO(dueDay), parseISO(day));

function statusOf(dueDay, today) {
  if (dueDay < today) return 'overdue';
  return daysUntil(dueDay, today) <= DUE_WITHIN_DAYS ? 'due' : 'planned';
}

/** The service records whose due date the rider has not settled, soonest first, each with its `status`. */
export const openDueDates = (records, today) =>
  records
    .filter(({ nextDueDay, isDueSettled }) => nextDueDay !== null && !isDueSettled)
    .map((record) => ({ ...record, status: statusOf(record.nextDueDay, today) }))
    .sort((a, b) => a.nextDueDay.localeCompare(b.nextDueDay));

/** Such as "Brakes overdue since 1 Jul 2026". */
export const dueText = ({ category, status, nextDueDay }) =>
  `${SERVICE_CATEGORIES[category]} ${STATUS_WORDS[status]} ${dayText(nextDueDay)}`;

const mayFollow = (later, record) => later.category === record.category && later.day >= record.day;

/** The open due dates to ask about, since a new record may be their service. */
export const dueDatesMetBy = (newRecord, records, today) =>
  openDueDates(records, today).filter((record) => mayFollow(newRecord, record));

const settledInFirstRelease = (later, record) =>
  later.deviceId === record.deviceId &&
  later.category === record.category &&
  later.day > record.day &&
  (later.nextDueDay !== null || daysUntil(record.nextDueDay, later.day) <= FIRST_RELEASE_NEAR_DAYS);

/** The first release's files hold no `isDueSettled`, since it worked that out from the later records. */
export const settledAsInFirstRelease = (records) =>
  records.map((record) => ({
    ...record,
    isDueSettled: record.nextDueDay !== null && records.some((later) => settledInFirstRelease(later, record)),
  }));
