import { getActivity, getTrip, listTrips } from '../services/trips';
import { getWeekDistances, hasRealTrip } from '../services/tripTotals';
import { defineQuery } from './queries';

export const useTrips = defineQuery('trips', listTrips);
export const useTrip = defineQuery('trip', getTrip);
export const useActivity = defineQuery('activity', getActivity);
export const useWeekDistances = defineQuery('weekDistances', getWeekDistances);
export const useHasRealTrip = defineQuery('hasRealTrip', hasRealTrip);
