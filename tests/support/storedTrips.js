import { createPowerSeries, createSketch, extendSketch, finishSketch } from '../../src/logic/sketch/sketch';
import { positionAt } from '../../src/utils/geo';

export const CHAIR = { name: 'Chair', type: 'power_chair', batteryChemistry: 'gel', nominalVoltage: 24 };

const database = () => require('../../src/services/database/database');

/** Stores a short saved trip with a row in every table that hangs from it. */
export function storeTrip(fields) {
  const { insertRow } = require('../../src/services/database/rows');
  const { appendToTrip, storeSketch } = require('../../src/services/database/tripRows');
  const points = [0, 1, 2].map((i) => ({
    ...positionAt({ lat: 53.8, lon: -1.55 }, { x: 10 * i, y: 0 }),
    t: 10_000 * i,
    speedMps: 1,
    segment: 0,
  }));
  const observation = { ...points[1], id: `${fields.id} kerb`, category: 'kerb', text: 'No dropped kerb' };
  return database().write(async (db) => {
    await insertRow(db, 'trips', { state: 'saved', title: fields.id, startedAt: 0, ...fields });
    await appendToTrip(db, fields.id, {
      points,
      samples: [{ t: 0, volts: 24 }],
      observations: [observation],
    });
    await storeSketch(db, fields.id, finishSketch(extendSketch(createSketch(), points), createPowerSeries()));
  });
}

/** Every trip's 'points' or 'samples', in the order of the trips' ids. */
export async function storedRows(type) {
  const { readAllRows } = require('../../src/services/database/tripRows');
  const trips = await database().read((db) => db.getAllAsync('SELECT id FROM trips ORDER BY id'));
  return (await Promise.all(trips.map(({ id }) => readAllRows(id, type)))).flat();
}

/** The number of rows in each table that has any. */
export const rowCounts = () =>
  database().read(async (db) => {
    const counts = {};
    for (const { name } of await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'")) {
      const { count } = await db.getFirstAsync(`SELECT count(*) AS count FROM ${name}`);
      if (count > 0) counts[name] = count;
    }
    return counts;
  });
