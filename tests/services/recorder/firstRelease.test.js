import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { positionAt } from '../../../src/utils/geo';
import { disk } from '../../doubles/expoSqlite';
import { storedItems } from '../../doubles/packages/@react-native-async-storage/async-storage';
import { locator } from '../../doubles/packages/expo-location';
import released from '../../fixtures/database-version-1.json';
import inOtherPhases from '../../fixtures/open-trips-version-1/saved.json';
import { freshInstall } from '../../support/phone';
import { freezeClock, launchApp, saveRide } from '../../support/runningApp';

const [savedTrip, openTrip] = released.trips;
const { deviceId } = openTrip;

const fixture = (name) => readFileSync(`${__dirname}/../../fixtures/${name}`);

function upgrade({ afterMs = 3_600_000, isInFront = true, closedAt = released.closedAt, file } = {}) {
  freshInstall();
  freezeClock(closedAt + afterMs);
  disk.startsWith = file ?? fixture('database-version-1.db');
  storedItems.set('prefs', JSON.stringify(released.prefs));
  locator.tasks.set('trip-recording', {});
  return launchApp({ isInFront });
}

test('its saved trip, records and preferences open as they were', async () => {
  const app = upgrade();
  const trip = await require('../../../src/services/trips').getTrip(savedTrip.id);
  expect(trip).toMatchObject({ ...savedTrip, isDemo: false, consumptionPartial: false });
  expect(trip.runs.length).toBeGreaterThan(1);
  expect(trip.observations).toMatchObject([{ category: 'kerb', text: 'High on the left' }]);
  expect(await app.rows('SELECT name, capacityAh FROM devices')).toEqual([
    { name: 'Everyday chair', capacityAh: 60 },
  ]);
  expect(await app.rows('SELECT isDueSettled FROM serviceRecords ORDER BY id')).toEqual([
    { isDueSettled: 1 },
    { isDueSettled: 0 },
  ]);
  expect(await app.rows('SELECT id FROM batteryEvents UNION SELECT id FROM monitorLinks')).toHaveLength(2);
  expect(await require('../../../src/services/prefs').getPrefs()).toMatchObject(released.prefs);
});

test('its open trip comes back paused, and saves with the figures that it would have had', async () => {
  const app = upgrade();
  expect(await app.reopenTrip()).toBe(openTrip.id);
  expect((await app.view()).phase).toBe('paused');
  const { segments, elapsedSec, endedAt, consumedAh, peakWatts, minVolts } = openTrip;
  const trip = await saveRide(launchApp(), { deviceId });
  expect(trip).toMatchObject({
    segments,
    elapsedSec,
    endedAt,
    consumedAh,
    peakWatts,
    minVolts,
    consumptionPartial: 0,
    // It had one, which that release did not keep.
    pauses: null,
  });
  for (const [figure, slack] of Object.entries({
    distanceM: 1,
    movingSec: 3,
    maxSpeedMps: 0.01,
    ascentM: 1,
    maxGradePct: 1,
    energyWh: 0.5,
  })) {
    expect(Math.abs(trip[figure] - openTrip[figure])).toBeLessThanOrEqual(slack);
  }
  expect(await app.rows('SELECT text FROM observations WHERE tripId = ?', [trip.id])).toEqual([
    { text: 'High on the left' },
  ]);
});

test.each(Object.entries(inOtherPhases.trips))(
  'a trip that it left %s reopens and saves as it would have',
  async (name, { closedAt, phase, saved }) => {
    const app = upgrade({ closedAt, file: gunzipSync(fixture(`open-trips-version-1/${name}.db.gz`)) });
    await app.reopenTrip();
    expect((await app.view()).phase).toBe(phase);
    expect(await saveRide(app)).toMatchObject({ ...saved, distanceM: expect.closeTo(saved.distanceM, -0.5) });
  },
);

test('its open trip rides on in a new segment, also when a fix is the first thing to wake the new release', async () => {
  const app = upgrade({ afterMs: 1000, isInFront: false });
  const from = { lat: 48, lon: 11 };
  const fixes = Array.from({ length: 101 }, (_, sec) => ({
    t: released.closedAt + 1000 * (sec + 1),
    ...positionAt(from, { x: 2 * sec, y: 0 }),
    accuracyM: 4,
    speedMps: 2,
  }));
  await app.deliver(fixes);
  expect(await saveRide(app, { deviceId })).toMatchObject({
    segments: 3,
    elapsedSec: openTrip.elapsedSec + 101,
    distanceM: expect.closeTo(openTrip.distanceM + 200, -0.5),
  });
});

test.each(["UPDATE checkpoints SET json = replace(json, 'route', 'way')", 'DELETE FROM checkpoints'])(
  'its open trip keeps what was in its rows after "%s"',
  async (damage) => {
    await upgrade().rows(damage);
    const trip = await saveRide(launchApp(), { deviceId });
    expect(trip.distanceM).toBeGreaterThan(openTrip.distanceM / 2);
    expect(trip.consumedAh).toBe(openTrip.consumedAh);
  },
);
