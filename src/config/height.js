export const MAX_ALTITUDE_ERROR_M = 10;

// Beyond this, a height is a fault and not a measurement.
export const MAX_HEIGHT_M = 10_000;

export const BAROMETER = { minHPa: 300, maxHPa: 1100, freshMs: 2500, binMs: 900, maxReadings: 30 };

// A `sigma` is the standard deviation of a grade in percentage points, and a `Z` is a number of them.
// Per kind of height source ('steady' is a barometer or an ElevationSource): `memorySec` is how long its error
// takes to become a new one, `minStepM` is the smallest sudden change that is not ground, and a window is
// widened until it reaches `goodSigma`.
export const HEIGHT_KINDS = {
  gps: {
    memorySec: 80,
    minStepM: 3,
    maxSlowRatio: 4,
    goodSigma: 2.2,
    chimeZ: 3.1,
    climbZ: 2.9,
    smoothSec: 35,
  },
  steady: {
    memorySec: 20,
    minStepM: 0.8,
    maxSlowRatio: 1.5,
    goodSigma: 1.5,
    chimeZ: 3.6,
    climbZ: 4.5,
    smoothSec: 10,
  },
};

export const LEVEL = {
  followSec: 2.5,
  slopeM: 15,
  scatterSec: 30,
  firstScatterM: 0.4,
  scatters: 4.5,
  restDriftSec: 20,
  maxSlope: 0.25,
  // A gust passes within this time. A change that stays was a door, or a new satellite.
  gustSec: 5,
  maxBlindM: 100,
};

export const DATUM = { learnSec: 120, followSec: 1200 };

// Rates are in m² per second.
export const NOISE = {
  markSec: 8,
  slowSpan: 3,
  keep: 0.985,
  floorRate: 1e-4,
  outlierRatio: 12,
  recentRates: 9,
  priorSlowRatio: 1.8,
  priorCount: 5,
  cautionCount: 7,
  keptCount: 5,
  joltShare: 0.6,
  joltMemorySec: 150,
};

export const PROFILE = { nodeM: 5, nodeSec: 2, maxNodes: 56 };

export const GRADE = {
  minWindowM: 10,
  maxSigma: 3,
  vouchedZ: 4,
  shrinkZ: 2.4,
  steepestMaxSigma: 1.5,
};

export const CLIMB = {
  minSwingM: 1,
  fullSmoothingSwingM: 8,
  slopePct: 3,
  overshootShare: 0.2,
  unratedSwingM: 3,
};

export const FIGURES = { maxUnseenM: 15, maxBlindShare: 0.2, maxCoarseShare: 0.5 };

export const SOURCES = { gps: { climbZ: 2.9 }, barometer: { climbZ: 4.5 }, tilt: { climbZ: 4.5 } };

// Points stay open to correction until `unsettledPoints` newer ones exist. A point's grade is worked out again
// when each of `regradeAges` follow it, since more of the slope is then known.
export const ROUTE = { unsettledPoints: 28, regradeAges: [2, 6, 14] };

export const CHIME = { steepForM: 5, easedShare: 0.5, easedZ: 0.7 };
