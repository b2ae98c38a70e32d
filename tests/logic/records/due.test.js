import { dueDatesMetBy, openDueDates, settledAsInFirstRelease } from '../../../src/logic/records/due.js';

const record = (day, nextDueDay, fields) => ({
  id: day,
  deviceId: 'chair',
  category: 'tyre',
  day,
  nextDueDay,
  ...fields,
});
const ANNUAL = record('2026-01-01', '2026-07-01');
const statuses = (records, today) => openDueDates(records, today).map(({ status }) => status);

test.each([
  ['2026-05-31', 'planned'],
  ['2026-06-01', 'due'],
  ['2026-07-01', 'due'],
  ['2026-07-02', 'overdue'],
])('on %s a service due on 1 July is %s', (today, status) => {
  expect(statuses([ANNUAL], today)).toEqual([status]);
});

test('a later record settles nothing by itself', () => {
  const later = record('2026-07-10', '2026-08-15');
  expect(statuses([later, ANNUAL], '2026-08-01')).toEqual(['overdue', 'due']);
  expect(statuses([later, { ...ANNUAL, isDueSettled: 1 }], '2026-08-01')).toEqual(['due']);
});

test.each([
  ['a follow-up on the same day', record('2026-01-01', null), 1],
  ['a repair months ahead', record('2026-03-01', null), 1],
  ['work on another part', record('2026-07-01', null, { category: 'brakes' }), 0],
  ['an older record that is entered late', record('2025-06-01', null), 0],
])('the rider is asked about %s, if it may be the service', (_, added, questions) => {
  expect(dueDatesMetBy(added, [ANNUAL], '2026-08-01')).toHaveLength(questions);
});

test.each([
  ['the service itself', record('2026-06-01', null), true],
  ['an early service with a new date', record('2026-03-01', '2027-03-01'), true],
  ['a repair 31 days before', record('2026-05-31', null), false],
  ['work on another part', record('2026-07-10', null, { category: 'brakes' }), false],
  ['work on another device', record('2026-07-10', null, { deviceId: 'scooter' }), false],
])('a date from the first release stays as %s left it', (_, later, isSettled) => {
  const flags = settledAsInFirstRelease([ANNUAL, later]).map(({ isDueSettled }) => isDueSettled);
  expect(flags).toEqual([isSettled, false]);
});
