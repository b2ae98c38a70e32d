import { openDueDates } from '../../../src/logic/records/due.js';

const record = (day, nextDueDay, category = 'tyre') => ({ id: day, day, nextDueDay, category });
const statuses = (records, today) => openDueDates(records, today).map(({ status }) => status);

test.each([
  ['2026-05-31', 'planned'],
  ['2026-06-01', 'due'],
  ['2026-07-01', 'due'],
  ['2026-07-02', 'overdue'],
])('on %s a service due on 1 July is %s', (today, status) => {
  expect(statuses([record('2026-01-01', '2026-07-01')], today)).toEqual([status]);
});

test.each([
  ['the service itself', record('2026-06-20', null), []],
  ['an early service with a new date', record('2026-03-01', '2027-03-01'), ['planned']],
  ['a repair months before', record('2026-03-01', null), ['overdue']],
  ['work on another part', record('2026-07-10', '2026-08-15', 'brakes'), ['overdue', 'due']],
])('after %s', (_, later, expected) => {
  expect(statuses([later, record('2026-01-01', '2026-07-01')], '2026-08-01')).toEqual(expected);
});
