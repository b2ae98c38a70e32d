export const MAX_ACCURACY_M = 30;
export const MAX_RIDER_MPS = 25 / 3.6;
export const MOVING_MPS = 0.3;
