import { freshInstall } from '../../support/phone';
import { poweredRide } from '../../support/poweredRide';

const database = () => require('../../../src/services/database/database');
const complete = (mayGoOn) => require('../../../src/services/monitor/olderTrips').completeOlderTrips(mayGoOn);
const trips = () => database().read((db) => db.getAllAsync('SELECT * FROM trips ORDER BY startedAt, id'));

const rest = { sec: 20, amps: -0.2 };
const pluggedIn = poweredRide([{ metres: 500 }, rest, { sec: 240, amps: 12 }]);
const heardAtRest = poweredRide([rest, { metres: 500, isUnheard: true }, rest]);

/** Stores a ride with the figures that the first release gave it. */
function storeAsFirstRelease(id, { points, samples, endT }, figures) {
  const { insertRow } = require('../../../src/services/database/rows');
  const { appendToTrip } = require('../../../src/services/database/tripRows');
  return database().write(async (db) => {
    await insertRow(db, 'trips', { id, state: 'saved', startedAt: 0, endedAt: endT, ...figures });
    await appendToTrip(db, id, { points, samples: samples.map((sample) => ({ ...sample, socPct: null })) });
  });
}

beforeEach(async () => {
  freshInstall();
  await storeAsFirstRelease('a', pluggedIn, { consumedAh: 0, energyWh: 0 });
  await storeAsFirstRelease('b', heardAtRest, {
    consumedAh: 0.7,
    energyWh: 17.4,
    peakWatts: 5,
    minVolts: 25,
  });
});

test('a charger’s share is given back, sag is found, and extremes heard only at rest are cleared', async () => {
  await complete();
  expect(await trips()).toMatchObject([
    { consumedAh: 0.7, consumptionPartial: 0, sagMohm: 50, loadMidpointDevPct: 0.5, endSocPct: null },
    { consumedAh: 0.7, energyWh: 17.4, consumptionPartial: 0, peakWatts: null, minVolts: null },
  ]);
});

test('a job that is cut short goes on where it stopped', async () => {
  let turns = 2;
  await complete(() => turns-- > 0);
  expect((await trips()).filter(({ heardShare }) => heardShare === null)).toHaveLength(1);
  await complete();
  expect((await trips()).filter(({ heardShare }) => heardShare === null)).toEqual([]);
});
