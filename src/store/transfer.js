import { listTripChoices } from '../services/transfer/library';
import { defineQuery } from './queries';

export const useTripChoices = defineQuery('tripChoices', listTripChoices);
