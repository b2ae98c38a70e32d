import { toggleStretch } from '../../src/logic/corrections/edits';
import { shared } from '../doubles/packages/expo-sharing';
import { exportFileOf, recordTrip } from '../support/busTrip';
import { deviceIdOf } from '../support/library';
import { freshInstall } from '../support/phone';
import { storedRows } from '../support/storedTrips';
import { exportFile, importText, query } from '../support/transfer';

const RECORDED = recordTrip();
const [CHAIR, SCOOTER] = ['Chair', 'Scooter'].map(deviceIdOf);
const ALL_NOTES = ['By the bakery', 'Seen from the bus', 'Nearly home'];

const getTrip = () => require('../../src/services/trips').getTrip('bus');
const tripRow = async () => {
  const [{ outline, ...row }] = await query('SELECT * FROM trips');
  return row;
};
const notes = async () => (await getTrip()).observations.map(({ text }) => text);

/** `stretches` are the indexes of those to leave out. */
async function correct({ stretches = [], deviceId = CHAIR, erases }) {
  const { correctTrip, readRecording } = require('../../src/services/corrections');
  const recording = await readRecording('bus');
  const leftOut = stretches.map((i) => recording.stretches.at(i)).reduce(toggleStretch, []);
  await correctTrip(recording, { leftOut, deviceId }, { erases });
}

beforeEach(async () => {
  freshInstall();
  await importText(await exportFileOf(RECORDED));
});

test('what is left out is in no GPX file, report or range, and a backup can still put it back', async () => {
  const saved = await tripRow();
  await correct({ stretches: [1] });
  const corrected = await getTrip();
  expect(corrected.distanceM).toBeCloseTo(800, -2);
  expect(await notes()).toEqual(['By the bakery', 'Nearly home']);

  const { text: gpx } = await exportFile('gpx', ['bus']);
  const onBus = RECORDED.points.filter(({ speedMps }) => speedMps > 4);
  expect(onBus.filter(({ t }) => gpx.includes(new Date(t).toISOString().slice(0, 19)))).toEqual([]);
  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
  expect(gpx).not.toContain('Seen from the bus');

  const definition = {
    deviceId: CHAIR,
    fromDay: corrected.day,
    toDay: corrected.day,
    sections: ['trips', 'observations'],
  };
  await require('../../src/services/reports').exportReport('csv', { ...definition, hasRideTables: true });
  expect(shared.at(-1).text).toMatch(/To town,0\.49\d+,1740,[\s\S]*Nearly home/);
  expect(shared.at(-1).text).not.toContain('Seen from the bus');
  const range = await require('../../src/services/rideSums').getRangeBasis(CHAIR);
  expect(range.trips).toMatchObject([{ distanceM: corrected.distanceM, consumedAh: corrected.consumedAh }]);

  const { text: backup } = await exportFile('export', null);
  freshInstall();
  await importText(backup);
  expect(await getTrip()).toMatchObject({
    distanceM: corrected.distanceM,
    runs: { length: corrected.runs.length },
  });
  await correct({ stretches: [] });
  expect(await tripRow()).toEqual(saved);
  expect(await notes()).toEqual(ALL_NOTES);
});

test('a hill that is left out is no longer remembered, until it is put back', async () => {
  async function countHills() {
    await require('../../src/services/places/learning').learnPlaces();
    return (await query('SELECT 1 FROM hills')).length;
  }
  expect(await countHills()).toBe(1);
  await correct({ stretches: [0] });
  expect(await countHills()).toBe(0);
  await correct({ stretches: [] });
  expect(await countHills()).toBe(1);
});

test('another device gets the trip but not the readings, which return with it', async () => {
  const saved = await tripRow();
  await correct({ deviceId: SCOOTER });
  const moved = await getTrip();
  expect(moved).toMatchObject({
    deviceName: 'Scooter',
    distanceM: saved.distanceM,
    consumedAh: null,
    minVolts: null,
  });
  expect(moved.series.power.values).toEqual([]);
  await correct({ deviceId: null });
  await correct({ deviceId: SCOOTER });
  expect((await getTrip()).consumedAh).toBeNull();
  await correct({ deviceId: CHAIR });
  expect(await tripRow()).toEqual(saved);
});

test('erasing deletes the rows for good, changes no figure, and a later correction does not count the gap', async () => {
  await correct({ stretches: [1] });
  const { correction, pauses, ...figures } = await tripRow();
  await correct({ stretches: [1], erases: true });
  expect(await tripRow()).toMatchObject({ ...figures, correction: null });
  const points = await storedRows('points');
  expect(points.filter(({ speedMps }) => speedMps > 4)).toEqual([]);
  expect(new Set(points.map(({ segment }) => segment))).toEqual(new Set([0, 1]));
  expect((await storedRows('samples')).filter(({ amps }) => amps === -2).length).toBeLessThan(20);
  expect(await query('SELECT id FROM observations')).toHaveLength(2);

  await correct({ stretches: [-1] });
  const later = await getTrip();
  expect(later.consumedAh).toBeCloseTo(figures.consumedAh, 1);
  expect(later.distanceM).toBeCloseTo(figures.distanceM, -1);
  expect(later.elapsedSec).toBeCloseTo(figures.elapsedSec - 1200, -2);
});

test('a trip that was deleted meanwhile is not brought back', async () => {
  const { correctTrip, readRecording } = require('../../src/services/corrections');
  const recording = await readRecording('bus');
  await require('../../src/services/trips').deleteTrip('bus');
  await expect(correctTrip(recording, { leftOut: [], deviceId: null })).rejects.toThrow('has been deleted');
});
