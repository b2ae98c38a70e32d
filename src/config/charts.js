// The least height of each chart's axis, so that sensor noise on a level, steady ride does not look like hills.
export const MIN_SPEED_SPAN_MPS = 0.5;
export const MIN_ELEVATION_SPAN_M = 10;
export const MIN_POWER_SPAN_W = 20;

// A longer trip's power is charted in hours, not minutes.
export const MAX_SEC_IN_MINUTES = 2 * 3600;
