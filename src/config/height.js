export const MAX_ALTITUDE_ERROR_M = 10;

export const BAROMETER = { minHPa: 300, maxHPa: 1100, freshMs: 2500, binMs: 900, maxReadings: 30 };

// Per kind of height source. `memorySec` is how long its error takes to become a new one; `minStepM` is the
// smallest sudden change that is not ground; the `Z` values are the standard deviations needed to believe.
export const HEIGHT_KINDS = {
  gps: { memorySec: 100, minStepM: 3, chimeZ: 3.4, climbZ: 2.6, smoothSec: 25 },
  steady: { memorySec: 20, minStepM: 0.8, chimeZ: 3.7, climbZ: 4.5, smoothSec: 10 },
};

export const LEVEL = {
  followSec: 2.5,
  slopeM: 15,
  scatterSec: 30,
  firstScatterM: 0.4,
  stepScatters: 5,
  maxSlope: 0.25,
  // A gust passes within this time. A change that stays was a door, or a new satellite.
  gustSec: 5,
  maxBlindM: 100,
  datumLearnSec: 120,
  datumFollowSec: 1200,
};

export const NOISE = {
  markSec: 8,
  keep: 0.985,
  floorM2PerSec: 1e-4,
  outlierRatio: 12,
  minOutlierM2PerSec: 0.02,
};

export const PROFILE = { nodeM: 5, nodeSec: 2, maxNodes: 64 };

// A `sigma` is the standard deviation of a grade, in percentage points.
export const GRADE = {
  minWindowM: 10,
  goodSigma: 1.6,
  maxSigma: 2.8,
  steepestZ: 2,
  steepestMaxSigma: 1.5,
};

export const CLIMB = { minSwingM: 1, fullSmoothingSwingM: 8 };

export const CHIME = { steepForM: 5, rearmShare: 0.5, defaultSteepPct: 6 };
