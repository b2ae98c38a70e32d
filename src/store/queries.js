import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { getBarometerAccess } from '../services/barometer';
import { batteryEvents, listActiveDeviceRecords, serviceRecords } from '../services/deviceHistory';
import { getDevice, listDevices } from '../services/devices';
import { getFolderIndex } from '../services/folders';
import { logError } from '../services/log';
import { canSenseTilt } from '../services/tilt';
import { getTripsSinceBackup } from '../services/transfer/lastBackup';
import { listTripChoices } from '../services/transfer/library';
import { getTrip, listTrips, listTripsByWeek } from '../services/trips';
import { getTripTotal, getWeekDistances, hasRealTrip } from '../services/tripTotals';
import { causeOf } from '../utils/failure';

const RECORDS = 'records';

export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery(),
  tagTypes: [RECORDS],
  endpoints: () => ({}),
});

export const reloadQueries = () => queries.util.invalidateTags([RECORDS]);

/** Makes a hook `(argument, options) => { data, error, refetch }` that loads again after every write. */
export function defineQuery(name, load) {
  async function queryFn(argument) {
    try {
      return { data: (await load(argument)) ?? null };
    } catch (error) {
      logError(`loading ${name}`, error);
      return { error: { message: causeOf(error) } };
    }
  }
  const { endpoints } = queries.injectEndpoints({
    endpoints: (build) => ({ [name]: build.query({ queryFn, providesTags: [RECORDS] }) }),
    overrideExisting: true,
  });
  return endpoints[name].useQuery;
}

export const useDevices = defineQuery('devices', listDevices);
export const useDevice = defineQuery('device', getDevice);
export const useBatteryEvents = defineQuery('batteryEvents', batteryEvents.list);
export const useActiveDeviceRecords = defineQuery('activeDeviceRecords', listActiveDeviceRecords);
export const useServiceRecords = defineQuery('serviceRecords', serviceRecords.list);

export const useTrips = defineQuery('trips', listTrips);
export const useTripsByWeek = defineQuery('tripsByWeek', listTripsByWeek);
export const useTripTotal = defineQuery('tripTotal', getTripTotal);
export const useTrip = defineQuery('trip', getTrip);
export const useWeekDistances = defineQuery('weekDistances', getWeekDistances);
export const useHasRealTrip = defineQuery('hasRealTrip', hasRealTrip);

export const useFolderIndex = defineQuery('folderIndex', getFolderIndex);

export const useTripChoices = defineQuery('tripChoices', listTripChoices);
export const useTripsSinceBackup = defineQuery('tripsSinceBackup', getTripsSinceBackup);

export const useBarometerAccess = defineQuery('barometerAccess', getBarometerAccess);
export const useCanSenseTilt = defineQuery('canSenseTilt', canSenseTilt);
