import { UNASSIGNED } from '../../src/config/devices';
import { freshInstall } from '../support/phone';
import { CHAIR, rowCounts, storeTrip } from '../support/storedTrips';

const trips = () => require('../../src/services/trips');
const addDevice = () => require('../../src/services/devices').addDevice(CHAIR);
const listIds = async (query) => (await trips().listTrips({ limit: 50, ...query })).trips.map(({ id }) => id);
const londonSummer = (id, time) => storeTrip({ id, startedAt: Date.parse(time), utcOffsetMin: 60 });

beforeEach(freshInstall);

test('saved trips come newest first, a page at a time, with untimed routes last', async () => {
  await storeTrip({ id: 'untimed', startedAt: null });
  await storeTrip({ id: 'open', state: 'recording', startedAt: 9000 });
  await storeTrip({ id: 'new', startedAt: 5000 });
  await storeTrip({ id: 'old', startedAt: 1000 });
  expect(await listIds()).toEqual(['new', 'old', 'untimed']);
  expect(await listIds({ sort: 'oldest' })).toEqual(['old', 'new', 'untimed']);
  expect(await listIds({ limit: 1, offset: 1 })).toEqual(['old']);
  expect((await trips().listTrips({ limit: 2 })).hasMore).toBe(true);
  expect((await trips().listTrips({ limit: 3 })).hasMore).toBe(false);
});

test('a date range holds both its end days, by the local date where the trip was ridden', async () => {
  await londonSummer('june', '2026-06-30T22:59Z');
  await londonSummer('first', '2026-06-30T23:30Z');
  await londonSummer('last', '2026-07-31T22:59Z');
  await londonSummer('august', '2026-07-31T23:00Z');
  const july = { fromDay: '2026-07-01', toDay: '2026-07-31' };
  expect(await listIds(july)).toEqual(['last', 'first']);
});

test('a demo ride belongs to no device, and is not Unassigned either', async () => {
  const deviceId = await addDevice();
  await storeTrip({ id: 'mine', deviceId });
  await storeTrip({ id: 'loose' });
  await storeTrip({ id: 'demo', isDemo: true });
  expect(await listIds({ deviceId })).toEqual(['mine']);
  expect(await listIds({ deviceId: UNASSIGNED })).toEqual(['loose']);
});

test('titles sort as people expect, a page at a time and both ways', async () => {
  for (const id of ['Zoo', 'Ride 10', 'École', 'ride 2', 'Abbey']) await storeTrip({ id });
  expect(await listIds({ sort: 'title' })).toEqual(['Abbey', 'École', 'ride 2', 'Ride 10', 'Zoo']);
  expect(await listIds({ sort: 'titleReversed', limit: 2, offset: 1 })).toEqual(['Ride 10', 'ride 2']);
});

test('a week has the distance of all its trips that match, also those on the next page', async () => {
  const totals = require('../../src/services/tripTotals');
  const rides = {
    '2026-06-28': 1,
    '2026-06-29': 20,
    '2026-07-05': 300,
    '2026-07-06': 4000,
    '2026-07-08': 50_000,
  };
  for (const [id, distanceM] of Object.entries(rides))
    await storeTrip({ id, startedAt: Date.parse(id), distanceM });
  await storeTrip({ id: 'demo', isDemo: true, startedAt: Date.parse('2026-07-07'), distanceM: 7 });
  const weeksOf = async (query) => (await trips().listTripsByWeek(query)).weeksM;

  expect(await weeksOf({ limit: 4 })).toEqual({ '2026-07-06': 54_000, '2026-06-29': 320 });
  expect(await weeksOf({ limit: 4, fromDay: '2026-07-01', toDay: '2026-07-06' })).toEqual({
    '2026-07-06': 4000,
    '2026-06-29': 300,
  });
  expect(await totals.getTripTotal({ fromDay: '2026-07-01' })).toEqual({ tripCount: 3, distanceM: 54_300 });
  expect(await totals.getWeekDistances('2026-07-08')).toEqual({
    daysM: [4000, 0, 50_000, 0, 0, 0, 0],
    todayIndex: 2,
    thisWeekM: 54_000,
    lastWeekM: 320,
  });
});

test('no filter makes SQLite scan or sort the whole library', async () => {
  const db = await require('../../src/services/database/database').read((connection) => connection);
  const getAll = jest.spyOn(db, 'getAllAsync');
  for (const deviceId of [undefined, UNASSIGNED, 'a']) {
    for (const days of [{}, { fromDay: '2026-01-01' }, { fromDay: '2026-01-01', toDay: '2026-02-01' }]) {
      await listIds({ deviceId, ...days });
      const [sql, values] = getAll.mock.lastCall;
      const plan = (await db.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values)).map(({ detail }) => detail);
      expect(plan[0]).toMatch(deviceId ? /tripsByDevice/ : /tripsByDay/);
      expect(plan.join()).not.toMatch(/TEMP B-TREE/);
    }
  }
});

test('a trip comes with its sketch and observations, and keeps edited text as typed', async () => {
  await storeTrip({ id: 'a' });
  const text = { title: `Bob's "loop"; --`, notes: '<b>é</b>\nline two' };
  await trips().editTrip('a', text);
  expect(await trips().getTrip('a')).toMatchObject({
    ...text,
    runs: [{ segment: 0 }],
    series: { speed: { step: 10 } },
    observations: [{ category: 'kerb' }],
  });
});

test('deleting a trip leaves no row of it, and never takes an open trip', async () => {
  await storeTrip({ id: 'a' });
  await trips().deleteTrip('a');
  expect(await rowCounts()).toEqual({});
  expect(await trips().getTrip('a')).toBeNull();

  await storeTrip({ id: 'open', state: 'paused' });
  await trips().deleteTrip('open');
  expect((await rowCounts()).trips).toBe(1);
});
