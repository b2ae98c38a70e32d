import * as fc from 'fast-check';
import { freshInstall } from '../support/phone';
import { storedRows, storeTrip } from '../support/storedTrips';

const sampleAt = (t) => ({
  t,
  volts: t / 7,
  amps: -5e-324,
  watts: 1e21,
  consumedAh: null,
  midpointDevPct: 0.1,
  socPct: 81.5,
});

test('rows come back exactly and in order, however they were batched', async () => {
  const sizes = fc.array(fc.constantFrom(0, 1, 2, 999, 1000, 1001, 2500), { maxLength: 5 });
  const property = fc.asyncProperty(sizes, async (batchSizes) => {
    freshInstall();
    const { write } = require('../../src/services/database/database');
    const { appendToTrip } = require('../../src/services/database/tripRows');
    await storeTrip({ id: 'trip' });
    const expected = await storedRows('samples');
    for (const length of batchSizes) {
      const samples = Array.from({ length }, (_, i) => sampleAt(expected.length + i));
      await write((db) => appendToTrip(db, 'trip', { samples }));
      expected.push(...samples);
    }
    expect(await storedRows('samples')).toEqual(expected);
    expect(await storedRows('points')).toHaveLength(3);
  });
  await fc.assert(property, { seed: 11, numRuns: 12 });
});
