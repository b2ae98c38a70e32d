import { getTrip, listTrips, listTripsByWeek } from '../services/trips';
import { getTripTotal, getWeekDistances, hasRealTrip } from '../services/tripTotals';
import { defineQuery } from './queries';

export const useTrips = defineQuery('trips', listTrips);
export const useTripsByWeek = defineQuery('tripsByWeek', listTripsByWeek);
export const useTripTotal = defineQuery('tripTotal', getTripTotal);
export const useTrip = defineQuery('trip', getTrip);
export const useWeekDistances = defineQuery('weekDistances', getWeekDistances);
export const useHasRealTrip = defineQuery('hasRealTrip', hasRealTrip);
