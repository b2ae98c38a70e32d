import { RANGE_MIN_TRIP_AH, RANGE_MIN_TRIP_M, RANGE_RECENT_TRIPS } from '../../config/monitor';
import { read } from '../database/database';

// A trip that covered ground and hardly moved the counter was pushed or carried, or its chair was charged.
const RECENT_MEASURED_TRIPS = `
  SELECT distanceM, consumedAh FROM trips
  WHERE deviceId = ? AND state = 'saved' AND NOT isDemo
    AND consumedAh >= ? AND NOT consumptionPartial AND distanceM >= ?
  ORDER BY day DESC, startedAt DESC LIMIT ?`;

/** `{ capacityAh, trips }`: all that `estimateRange` needs besides the charge. */
export const getRangeBasis = (deviceId) =>
  read(async (db) => {
    const device = await db.getFirstAsync('SELECT capacityAh FROM devices WHERE id = ?', [deviceId]);
    const trips = await db.getAllAsync(RECENT_MEASURED_TRIPS, [
      deviceId,
      RANGE_MIN_TRIP_AH,
      RANGE_MIN_TRIP_M,
      RANGE_RECENT_TRIPS,
    ]);
    return { capacityAh: device?.capacityAh ?? null, trips };
  });
