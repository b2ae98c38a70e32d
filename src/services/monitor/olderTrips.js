// The first release kept fewer battery figures. They are worked out here from its trips' samples, in the
// background. A trip is done once it has a `heardShare`, so the job can be killed at any point.
import { batteryFigureSteps, completedFigures } from '../../logic/monitor/storedTrip';
import { createQueue } from '../../utils/queue';
import { runWithPauses } from '../../utils/slices';
import { isAppInFront, onAppFrontChange } from '../appFront';
import { onRecordsChange, read, write, writeQuietly } from '../database/database';
import { updateRow } from '../database/rows';
import { readAllRows } from '../database/tripRows';
import { logError } from '../log';
import { letScreenDraw } from '../transfer/task';

const IS_WAITING = `heardShare IS NULL AND correction IS NULL AND state = 'saved' AND startedAt IS NOT NULL
  AND EXISTS (SELECT 1 FROM powerSamples WHERE tripSerial = trips.serial)`;

// The screens reload after this many, which are also enough for the range.
const TRIPS_PER_RELOAD = 50;

async function workOutFigures(trip) {
  const samples = (await readAllRows(trip.id, 'samples')) ?? [];
  const points = (await readAllRows(trip.id, 'points')) ?? [];
  const ranges = [{ fromT: trip.startedAt, toT: trip.endedAt ?? samples.at(-1)?.t }];
  const figures = await runWithPauses(batteryFigureSteps({ samples, points, ranges }), letScreenDraw);
  return completedFigures(trip, figures, samples);
}

async function completeTrip(trip, store) {
  const figures = await workOutFigures(trip);
  await store(async (db) => {
    // The rider may have corrected it meanwhile.
    const isWaiting = await db.getFirstAsync(`SELECT 1 FROM trips WHERE id = ? AND ${IS_WAITING}`, [trip.id]);
    if (isWaiting) await updateRow(db, 'trips', trip.id, figures);
  });
}

/** Newest first, for as long as `mayGoOn()`. */
export async function completeOlderTrips(mayGoOn = () => true) {
  while (mayGoOn()) {
    const trips = await read((db) =>
      db.getAllAsync(
        `SELECT id, startedAt, endedAt, consumedAh, energyWh, consumptionPartial FROM trips
         WHERE ${IS_WAITING} ORDER BY startedAt DESC LIMIT ${TRIPS_PER_RELOAD}`,
      ),
    );
    if (trips.length === 0) return;
    for (const trip of trips) {
      if (mayGoOn()) await completeTrip(trip, trip === trips.at(-1) ? write : writeQuietly);
    }
  }
}

/** Runs the job while the app is in front, and again when an import may have brought more. Gives its stop. */
export function keepBatteryFiguresComplete() {
  const enqueue = createQueue();
  let [isQueued, isStopped] = [false, false];
  function run() {
    if (isQueued) return;
    isQueued = true;
    enqueue(() => {
      isQueued = false;
      return completeOlderTrips(() => !isStopped && isAppInFront());
    }).catch((error) => logError('battery figures of older trips', error));
  }
  const stops = [onRecordsChange(run), onAppFrontChange(run)];
  run();
  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
  };
}
