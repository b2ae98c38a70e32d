import { getBarometerAccess } from '../services/barometer';
import { canSenseTilt } from '../services/tilt';
import { defineQuery } from './queries';

export const useBarometerAccess = defineQuery('barometerAccess', getBarometerAccess);
export const useCanSenseTilt = defineQuery('canSenseTilt', canSenseTilt);
