import { getBarometerAccess } from '../services/barometer';
import { defineQuery } from './queries';

export const useBarometerAccess = defineQuery('barometerAccess', getBarometerAccess);
