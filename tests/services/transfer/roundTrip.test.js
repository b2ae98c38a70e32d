import * as fc from 'fast-check';
import {
  BATTERY_CHEMISTRIES,
  BATTERY_EVENT_KINDS,
  DEVICE_TYPES,
  SERVICE_CATEGORIES,
} from '../../../src/config/devices';
import { OBSERVATION_CATEGORIES } from '../../../src/config/recording';
import { freshInstall } from '../../support/phone';
import { storedRows } from '../../support/storedTrips';
import { exportFile, importText, query } from '../../support/transfer';

const keyOf = (labels) => fc.constantFrom(...Object.keys(labels));
const numberIn = (min, max) => fc.double({ min, max, noNaN: true }).map((number) => number + 0);
const maybe = (min, max) => fc.option(numberIn(min, max));
const flag = fc.constantFrom(0, 1);
const instant = fc.integer({ min: 0, max: 4e12 });
const day = instant.map((t) => new Date(t).toISOString().slice(0, 10));
const awkward = fc.constantFrom('"', '\\', '\n', '\r', '\u2028', '\uFEFF', '<', '=');
const text = fc
  .string({
    unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })),
    maxLength: 6,
  })
  .map((typed) => typed.trim());
const name = text.filter(Boolean);
const few = (fields) => fc.array(fc.record(fields), { maxLength: 3 });
const position = { lat: numberIn(-90, 90), lon: numberIn(-180, 180) };

// A phone may stamp a fix with a fraction of a millisecond.
const fixTime = instant.map((t) => t / 4);

const libraries = fc.record({
  devices: few({
    name,
    type: keyOf(DEVICE_TYPES),
    batteryChemistry: keyOf(BATTERY_CHEMISTRIES),
    nominalVoltage: maybe(1, 100),
    capacityAh: maybe(1, 200),
    createdAt: instant,
  }),
  batteryEvents: few({
    day,
    kind: keyOf(BATTERY_EVENT_KINDS),
    note: text,
    restingVoltage: maybe(1, 100),
    createdAt: instant,
  }),
  serviceRecords: few({
    day,
    category: keyOf(SERVICE_CATEGORIES),
    provider: fc.option(name),
    cost: maybe(0, 1e4),
    note: text,
    nextDueDay: fc.option(day),
    createdAt: instant,
  }),
  reports: few({
    fromDay: day,
    toDay: fc.constant('2100-01-01'),
    sections: fc.constantFrom('["service"]', '["trips","battery"]'),
    hasCoordinates: flag,
    createdAt: instant,
  }),
  folders: few({ name }),
  trips: fc.array(
    fc.record({
      isDemo: flag,
      title: text,
      notes: text,
      startedAt: fc.option(instant),
      endedAt: fc.option(instant),
      utcOffsetMin: fc.integer({ min: -720, max: 840 }),
      segments: fc.nat(9),
      distanceM: numberIn(0, 1e5),
      elapsedSec: fc.option(fc.nat()),
      movingSec: fc.option(fc.nat()),
      maxSpeedMps: maybe(0, 50),
      ascentM: maybe(0, 1e3),
      descentM: maybe(0, 1e3),
      maxGradePct: maybe(0, 50),
      consumedAh: maybe(0, 99),
      energyWh: maybe(0, 999),
      consumptionPartial: flag,
      peakWatts: maybe(-99, 999),
      minVolts: maybe(0, 30),
      maxMidpointDevPct: maybe(-9, 9),
      points: few({
        t: fc.option(fixTime),
        ...position,
        altM: maybe(-400, 9000),
        accuracyM: maybe(0, 30),
        speedMps: maybe(0, 7),
        gradePct: maybe(-50, 50),
        segment: fc.nat(1),
      }),
      samples: few({
        t: fixTime,
        volts: maybe(0, 30),
        amps: maybe(-99, 99),
        watts: maybe(-999, 999),
        consumedAh: maybe(-99, 0),
        midpointDevPct: maybe(-9, 9),
      }),
      observations: few({
        t: fc.option(instant),
        lat: maybe(-90, 90),
        lon: maybe(-180, 180),
        category: keyOf(OBSERVATION_CATEGORIES),
        text,
      }),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

function store({ devices, folders, trips, ...ofDevices }) {
  const { insertRow } = require('../../../src/services/database/rows');
  const { appendToTrip } = require('../../../src/services/database/tripRows');
  const idIn = (list, i) => (i < list.length ? `${i}` : null);
  return require('../../../src/services/database/database').write(async (db) => {
    for (const [i, device] of devices.entries())
      await insertRow(db, 'devices', { ...device, id: `${i}`, isActive: Number(i === 0) });
    for (const [i, folder] of folders.entries()) await insertRow(db, 'folders', { ...folder, id: `${i}` });
    for (const [table, rows] of Object.entries(ofDevices)) {
      for (const [i, row] of rows.slice(0, devices.length).entries())
        await insertRow(db, table, { ...row, id: `${i}`, deviceId: `${i}` });
    }
    for (const [i, { points, samples, observations, ...trip }] of trips.entries()) {
      await insertRow(db, 'trips', {
        ...trip,
        id: `${i}`,
        state: 'saved',
        deviceId: idIn(devices, i),
        folderId: idIn(folders, i),
      });
      await appendToTrip(db, `${i}`, {
        points,
        samples,
        observations: observations.map((row, j) => ({ ...row, id: `${i} ${j}` })),
      });
    }
  });
}

// Every column, but for the serial that stands for a trip's id and the outline that is drawn from its points.
async function everyRecord() {
  const tables = {};
  for (const table of [
    'devices',
    'batteryEvents',
    'serviceRecords',
    'reports',
    'folders',
    'trips',
    'observations',
  ]) {
    tables[table] = await query(`SELECT * FROM ${table} ORDER BY id`);
  }
  for (const type of ['points', 'samples']) tables[type] = await storedRows(type);
  return Object.entries(tables).map(([table, rows]) => [
    table,
    rows.map(({ serial, outline, ...row }) => row),
  ]);
}

async function wipe() {
  for (const table of ['trips', 'reports', 'devices', 'folders']) await query(`DELETE FROM ${table}`);
}

beforeEach(freshInstall);

test('export, wipe and import gives back identical records, and importing again adds nothing', async () => {
  const property = fc.asyncProperty(libraries, async (library) => {
    await wipe();
    await store(library);
    const before = await everyRecord();
    const { text: file } = await exportFile('export', null);
    await wipe();
    expect((await importText(file)).message).toMatch(/^Added/);
    expect(await everyRecord()).toEqual(before);
    expect((await importText(file)).message).toMatch(/^Nothing new/);
    expect(await everyRecord()).toEqual(before);
  });
  await fc.assert(property, { seed: 2026, numRuns: 60 });
});
