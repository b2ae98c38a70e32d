import { getActivity, getTrip, listTrips } from '../services/trips';
import { defineQuery } from './queries';

export const useTrips = defineQuery('trips', listTrips);
export const useTrip = defineQuery('trip', getTrip);
export const useActivity = defineQuery('activity', getActivity);
