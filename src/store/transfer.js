import { getUnsavedTrips } from '../services/transfer/lastBackup';
import { listTripChoices } from '../services/transfer/library';
import { defineQuery } from './queries';

export const useTripChoices = defineQuery('tripChoices', listTripChoices);
export const useUnsavedTrips = defineQuery('unsavedTrips', getUnsavedTrips);
