import { POOL } from '../../src/config/places';
import { createPowerSeries, createSketch, extendSketch, finishSketch } from '../../src/logic/sketch/sketch';
import { playFor } from '../doubles/packages/expo-audio';
import { freshInstall } from '../support/phone';
import { HILL, passAlong, street } from '../support/places';
import { go, ORIGIN, simulateRide, START_T } from '../support/rides';
import { freezeClock, launchApp, saveRide } from '../support/runningApp';
import { heardSounds, listenAfresh } from '../support/sounds';
import { rowCounts } from '../support/storedTrips';

const DAY_MS = 86_400_000;

const database = () => require('../../src/services/database/database');
const learnPlaces = () => require('../../src/services/places/learning').learnPlaces();
const activity = () => require('../../src/services/places/activity');
const deleteTrips = (ids) => require('../../src/services/trips').deleteTrips(ids);
const placesOn = (layer, filter = {}) => activity().getActivityPlaces({ layer, filter, steepPct: 6 });

async function storeRide(id, route, { day = 0, observations, ...fields } = {}) {
  const { insertRow } = require('../../src/services/database/rows');
  const { appendToTrip, storeSketch } = require('../../src/services/database/tripRows');
  const startedAt = START_T + day * DAY_MS;
  const points = passAlong(route, { seed: day + 1 }).map((point) => ({ ...point, t: startedAt + point.t }));
  await database().write(async (db) => {
    await insertRow(db, 'trips', {
      id,
      state: 'saved',
      startedAt,
      endedAt: points.at(-1).t,
      distanceM: 100,
      ...fields,
    });
    await appendToTrip(db, id, { points, observations });
    await storeSketch(db, id, finishSketch(extendSketch(createSketch(), points), createPowerSeries()));
  });
  return points;
}

const kerb = (id, fields) => ({ id, t: START_T, ...ORIGIN, category: 'kerb', text: 'No drop', ...fields });

async function hottestLevel(filter) {
  const { lines } = await activity().getActivityLines({ layer: 'often', filter });
  return lines.reduce((hottest, { level }) => Math.max(hottest, level), -1);
}

beforeEach(() => {
  freezeClock(START_T);
  freshInstall();
  listenAfresh();
});

describe('from a cold background task', () => {
  const LEGS = [go(150, 3), go(120, 3, { gradePct: 9 }), go(180, 3)];
  const FIXES_PER_LAUNCH = 20;
  const NOTED_AT_FIX = 65;
  const rideOn = (day) => simulateRide(LEGS, { startT: START_T + day * DAY_MS, everySec: 2 }).events;

  async function start(day) {
    jest.setSystemTime(START_T + day * DAY_MS);
    const app = launchApp();
    await require('../../src/services/prefs').changePrefs({ soundsOn: true, speakAheadOn: false });
    await app.startTrip();
    return app;
  }

  async function rideAndNote() {
    const app = await start(0);
    await app.deliver(rideOn(0).slice(0, NOTED_AT_FIX));
    await app.addObservation({ category: 'kerb', text: 'No drop' });
    await app.deliver(rideOn(0).slice(NOTED_AT_FIX));
    const { id } = await saveRide(app);
    await learnPlaces();
    return id;
  }

  /** The system kills the app now and then, and wakes it with no screen. */
  async function cuesWhileLocked(day) {
    await start(day);
    listenAfresh();
    let app;
    for (const [i, fix] of rideOn(day).entries()) {
      if (i % FIXES_PER_LAUNCH === 0) app = launchApp({ isInFront: false });
      await app.deliver([fix]);
      await playFor(2);
    }
    const cues = heardSounds().filter((name) => name.endsWith('Ahead'));
    return { cues, trip: await saveRide(app) };
  }

  test('a hill and a kerb are each heard once on the next trip, and not once those trips are deleted', async () => {
    const firstId = await rideAndNote();
    const { cues, trip } = await cuesWhileLocked(1);
    expect(cues).toEqual(['climbAhead', 'notedAhead']);

    await deleteTrips([firstId, trip.id]);
    await learnPlaces();
    expect((await cuesWhileLocked(2)).cues).toEqual([]);
  });

  test('a look-up that fails costs no fix', async () => {
    await rideAndNote();
    await database().write((db) => db.execAsync("UPDATE hills SET json = '{'"));
    const { cues, trip } = await cuesWhileLocked(1);
    expect([cues, Math.round(trip.distanceM / 10)]).toEqual([[], 45]);
  });
});

test('trips that were stored by any means are learned, also after a kill part-way, and demo rides are not', async () => {
  await storeRide('demo', street(900), { isDemo: true, observations: [kerb('demo kerb')] });
  for (let day = 0; day < 4; day++) await storeRide(`trip ${day}`, HILL, { day });
  expect(await activity().getActivity({})).toMatchObject({ tripCount: 4, waitingCount: 4, isDemo: false });

  const { onMemoryChange } = require('../../src/services/places/learning');
  onMemoryChange(() => {
    throw new Error('Killed');
  });
  await learnPlaces();
  expect((await activity().getActivity({})).waitingCount).toBe(3);
  launchApp();
  await learnPlaces();
  expect([(await rowCounts()).tripWays, await hottestLevel({})]).toEqual([4, 2]);
  expect([(await placesOn('steep')).length, await placesOn('noted')]).toEqual([1, []]);
});

test('the activity map shows demo rides only until there is a real trip', async () => {
  await storeRide('demo', HILL, { isDemo: true });
  expect(await activity().getActivity({})).toMatchObject({ tripCount: 1, waitingCount: 0, isDemo: true });
  const { lines } = await activity().getActivityLines({ layer: 'often', filter: {}, isDemo: true });
  expect(lines).toHaveLength(1);
});

test('a filter counts only its own trips', async () => {
  for (let day = 0; day < 4; day++) await storeRide(`trip ${day}`, day < 3 ? street(300) : HILL, { day });
  await learnPlaces();
  const upTo = (toDay) => ({ toDay });
  expect([await hottestLevel(upTo('2026-03-14')), await hottestLevel(upTo('2026-03-15'))]).toEqual([0, 1]);
  expect([(await placesOn('steep', upTo('2026-03-16'))).length, (await placesOn('steep')).length]).toEqual([
    0, 1,
  ]);
});

test('only sure observations are places, as they read now', async () => {
  const others = [{ isApproximate: true }, { isLeftOut: true }, { lat: null, lon: null }];
  const observations = [
    kerb('sure'),
    ...others.map((fields, i) => kerb(`other ${i}`, { category: 'ramp', ...fields })),
  ];
  await storeRide('trip', HILL, { observations });
  await database().write((db) => db.runAsync("UPDATE observations SET text = 'Edited'"));
  expect(await placesOn('noted')).toMatchObject([{ category: 'kerb', text: 'Edited' }]);
});

test('a stretch that is left out is forgotten, and remembered when it is put back', async () => {
  const points = await storeRide('trip', HILL);
  await learnPlaces();
  const correct = async (leftOut) => {
    const { correctTrip, readRecording } = require('../../src/services/corrections');
    await correctTrip(await readRecording('trip'), { leftOut, deviceId: null });
    await learnPlaces();
    return (await placesOn('steep')).length;
  };
  const hill = { from: points[25].t, to: points[65].t };
  expect([await correct([hill]), await correct([])]).toEqual([0, 1]);
});

test('deleting the trips leaves nothing of the memory, nor of what the rider marked there', async () => {
  await storeRide('first', HILL, { observations: [kerb('kerb')] });
  await storeRide('second', HILL, { day: 1 });
  await learnPlaces();
  const { markPlace } = require('../../src/services/places/storage');
  for (const layer of ['steep', 'noted']) await markPlace((await placesOn(layer))[0], 'silenced');

  await deleteTrips(['first']);
  await learnPlaces();
  expect([await placesOn('steep'), (await rowCounts()).placeMarks]).toMatchObject([
    [{ status: 'silenced' }],
    1,
  ]);
  await deleteTrips(['second']);
  await learnPlaces();
  expect(await rowCounts()).toEqual({});
});

test('deleting the newest trips brings back the heights of the older ones', async () => {
  await storeRide('old', HILL);
  const ids = Array.from({ length: POOL.maxPasses + 4 }, (_, i) => `trip ${i}`);
  for (const [i, id] of ids.entries()) await storeRide(id, street(0, 550), { day: i + 1 });
  await learnPlaces();
  expect(await placesOn('steep')).toEqual([]);
  await deleteTrips(ids);
  await learnPlaces();
  expect(await placesOn('steep')).toHaveLength(1);
});
