import * as fc from 'fast-check';
import {
  BATTERY_CHEMISTRIES,
  BATTERY_EVENT_KINDS,
  DEVICE_TYPES,
  SERVICE_CATEGORIES,
} from '../../../src/config/devices';
import { OBSERVATION_CATEGORIES } from '../../../src/config/recording';
import { freshInstall } from '../../support/phone';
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

const CORRECTION = JSON.stringify({
  leftOut: [{ from: 1, to: 2 }],
  keptPoints: [[0, 0]],
  readingTimes: [{ fromT: 0, toT: 1 }],
  erasedTimes: [],
  whole: { distanceM: 12.5, ascentM: null },
});

const libraries = fc.record({
  devices: few({
    name,
    topSpeedMps: maybe(1, 6),
    isPhoneMounted: flag,
    make: fc.option(name),
    model: fc.option(name),
    serial: fc.option(name),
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
    isDueSettled: flag,
    createdAt: instant,
  }),
  reports: few({
    fromDay: day,
    toDay: fc.constantFrom('2099-01-01', '2100-01-01'),
    sections: fc.constantFrom('["service"]', '["trips","battery"]'),
    hasCoordinates: flag,
    hasRideTables: flag,
    createdAt: instant,
  }),
  folders: few({ name }),
  placeMarks: few({
    status: fc.constantFrom('silenced', 'gone'),
    category: fc.option(keyOf(OBSERVATION_CATEGORIES)),
    ...position,
    topLat: maybe(-90, 90),
    topLon: maybe(-180, 180),
    markedAt: instant,
  }),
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
      startSocPct: maybe(0, 100),
      endSocPct: maybe(0, 100),
      heardShare: maybe(0, 1),
      loadMidpointDevPct: maybe(-9, 9),
      sagMohm: maybe(0, 500),
      monitorDeviceId: fc.constantFrom(null, '0', 'a deleted device'),
      pauses: fc.constantFrom(null, '[]', '[{"fromT":1,"toT":2,"isErased":true}]'),
      correction: fc.constantFrom(null, CORRECTION),
      points: few({
        t: fc.option(fixTime),
        ...position,
        altM: maybe(-400, 9000),
        accuracyM: maybe(0, 30),
        speedMps: maybe(0, 7),
        gradePct: maybe(-50, 50),
        segment: fc.nat(1),
        levelM: maybe(-400, 9000),
        heightSource: fc.constantFrom(null, 'gps', 'barometer', 'tilt'),
        heightErrorM: maybe(0, 10),
      }),
      samples: few({
        t: fixTime,
        volts: maybe(0, 30),
        amps: maybe(-99, 99),
        watts: maybe(-999, 999),
        consumedAh: maybe(-99, 0),
        midpointDevPct: maybe(-9, 9),
        socPct: maybe(0, 100),
      }),
      observations: few({
        t: fc.option(instant),
        lat: maybe(-90, 90),
        lon: maybe(-180, 180),
        category: keyOf(OBSERVATION_CATEGORIES),
        text,
        isApproximate: flag,
        isLeftOut: flag,
      }),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

function store({ devices, folders, placeMarks, trips, ...ofDevices }) {
  const { insertRow } = require('../../../src/services/database/rows');
  const { appendToTrip } = require('../../../src/services/database/tripRows');
  const idIn = (list, i) => (i < list.length ? `${i}` : null);
  return require('../../../src/services/database/database').write(async (db) => {
    for (const [i, device] of devices.entries())
      await insertRow(db, 'devices', {
        ...device,
        id: `${i}`,
        name: `${i}${device.name}`,
        isActive: Number(i === 0),
      });
    for (const [i, folder] of folders.entries())
      await insertRow(db, 'folders', { id: `${i}`, name: `${i}${folder.name}` });
    for (const [i, mark] of placeMarks.entries()) await insertRow(db, 'placeMarks', { ...mark, id: `${i}` });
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

// Every other table must come back from a backup, with every column. A new one has to be carried, or named here.
const NOT_IN_A_BACKUP = {
  derived: ['tripSketches', 'ways', 'hills', 'tripWays'],
  ofThisPhone: ['monitorLinks', 'musicTracks', 'keptReadings'],
  ofAnOpenTrip: ['journal', 'checkpoints'],
};

async function everyRecord() {
  const tables = {};
  for (const { name: table } of await query("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    if (Object.values(NOT_IN_A_BACKUP).flat().includes(table)) continue;
    // A trip's serial only stands for its id, and its outline is drawn from its points.
    const rows = await query(
      ['trackPoints', 'powerSamples'].includes(table)
        ? `SELECT trips.id, ${table}.* FROM ${table} JOIN trips ON serial = tripSerial ORDER BY id, ordinal`
        : `SELECT * FROM ${table} ORDER BY id`,
    );
    tables[table] = rows.map(({ tripSerial, outline, ...row }) =>
      table === 'trips' ? { ...row, serial: 0 } : row,
    );
  }
  return tables;
}

/** Notes the values that each column has held, since one that never varied has not been tested. */
function noteValues(seen, tables) {
  for (const [table, rows] of Object.entries(tables)) {
    seen[table] ??= {};
    for (const [column, value] of rows.flatMap(Object.entries))
      (seen[table][column] ??= new Set()).add(value);
  }
}

async function wipe() {
  for (const table of ['trips', 'reports', 'devices', 'folders', 'placeMarks'])
    await query(`DELETE FROM ${table}`);
}

beforeEach(freshInstall);

test('export, wipe and import gives back identical records, and importing again adds nothing', async () => {
  const seen = {};
  const property = fc.asyncProperty(libraries, async (library) => {
    await wipe();
    await store(library);
    const before = await everyRecord();
    noteValues(seen, before);
    const { text: file } = await exportFile('export', null);
    await wipe();
    expect((await importText(file)).message).toMatch(/^Added/);
    expect(await everyRecord()).toEqual(before);
    expect((await importText(file)).message).toMatch(/^Nothing new/);
    expect(await everyRecord()).toEqual(before);
  });
  await fc.assert(property, { seed: 2026, numRuns: 30 });
  const unvaried = Object.entries(seen).flatMap(([table, columns]) => {
    const names = Object.keys(columns);
    return names.length === 0
      ? table
      : names.filter((column) => columns[column].size < 2).map((column) => `${table}.${column}`);
  });
  expect(unvaried).toEqual(['trips.serial', 'trips.state']);
});
