// The lower edge of each band of absolute grade.
export const GRADE_BANDS_FROM_PCT = [0, 3, 6, 10];

// These bound what a screen draws, however long the trip. Each run is one native polyline on a phone.
export const MAX_ROUTE_POINTS = 600;
export const MAX_ROUTE_RUNS = 80;
export const MAX_OUTLINE_POINTS = 48;
export const MAX_SERIES_BINS = 160;

export const FINEST_TOLERANCE_M = 0.5;
export const FINEST_DISTANCE_BIN_M = 10;
export const FINEST_POWER_BIN_SEC = 5;

// An outline's few points cannot show detail finer than this share of its length, so none is tried.
export const FINEST_OUTLINE_SHARE = 1 / 1500;

// Points join the sketch this many at a time, so that it is rewritten about once a minute.
export const SKETCH_BATCH = 16;
