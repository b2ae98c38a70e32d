// What a device's rides add up to. SQLite does the adding, so that years of trips cost what weeks do.
import { RANGE_MIN_TRIP_AH, RANGE_MIN_TRIP_M, RANGE_RECENT_TRIPS } from '../config/monitor';
import { read } from './database/database';

const [FIRST_DAY, LAST_DAY] = ['0000-01-01', '9999-12-31'];

/** Takes a device's id, or null for Unassigned, and a first and a last day. */
export const RIDES_ON_DAYS = "deviceId IS ? AND day BETWEEN ? AND ? AND state = 'saved' AND NOT isDemo";

// A ride that covered ground and hardly moved the counter was pushed or carried, or its chair was charged.
const SHOWS_USE = `consumedAh >= ${RANGE_MIN_TRIP_AH} AND NOT consumptionPartial AND distanceM >= ${RANGE_MIN_TRIP_M}`;

const BY_MONTH = `
  SELECT substr(day, 1, 7) AS month, count(*) AS rides, sum(distanceM) AS distanceM,
    sum(elapsedSec) AS elapsedSec, sum(movingSec) AS movingSec,
    count(consumedAh) AS heardRides, sum(consumedAh IS NOT NULL AND consumptionPartial) AS partialRides,
    sum(consumedAh) AS consumedAh, sum(energyWh) AS energyWh,
    min(minVolts) AS minVolts, max(abs(maxMidpointDevPct)) AS maxMidpointDevPct,
    count(*) FILTER (WHERE ${SHOWS_USE}) AS useRides,
    sum(consumedAh) FILTER (WHERE ${SHOWS_USE}) AS useAh, sum(distanceM) FILTER (WHERE ${SHOWS_USE}) AS useM,
    count(sagMohm) AS sagRides, avg(sagMohm) AS sagMohm,
    count(loadMidpointDevPct) AS midpointRides, avg(loadMidpointDevPct) AS loadMidpointDevPct,
    count(endSocPct) AS depthRides, 100 - avg(endSocPct) AS depthPct
  FROM trips WHERE ${RIDES_ON_DAYS} GROUP BY month ORDER BY month`;

/** One row for each month that has a ride, oldest first. */
export const sumRidesByMonth = (db, deviceId, fromDay, toDay) =>
  db.getAllAsync(BY_MONTH, [deviceId, fromDay, toDay]);

/** When the battery was last replaced, up to `toDay`, or null. */
export async function findFittedDay(db, deviceId, toDay) {
  const { day } = await db.getFirstAsync(
    "SELECT max(day) AS day FROM batteryEvents WHERE deviceId = ? AND kind = 'replace' AND day <= ?",
    [deviceId, toDay],
  );
  return day;
}

/** `{ device, fittedDay, months }` for the battery that is fitted now, or null if the device has gone. */
export const getBatteryLife = (deviceId) =>
  read(async (db) => {
    const device = await db.getFirstAsync('SELECT * FROM devices WHERE id = ?', [deviceId]);
    if (!device) return null;
    const fittedDay = await findFittedDay(db, deviceId, LAST_DAY);
    return {
      device,
      fittedDay,
      months: await sumRidesByMonth(db, deviceId, fittedDay ?? FIRST_DAY, LAST_DAY),
    };
  });

/** `{ capacityAh, trips }`: all that `estimateRange` needs besides the charge. */
export const getRangeBasis = (deviceId) =>
  read(async (db) => {
    const device = await db.getFirstAsync('SELECT capacityAh FROM devices WHERE id = ?', [deviceId]);
    const trips = await db.getAllAsync(
      `SELECT distanceM, consumedAh FROM trips WHERE ${RIDES_ON_DAYS} AND ${SHOWS_USE}
       ORDER BY day DESC, startedAt DESC LIMIT ${RANGE_RECENT_TRIPS}`,
      [deviceId, FIRST_DAY, LAST_DAY],
    );
    return { capacityAh: device?.capacityAh ?? null, trips };
  });
