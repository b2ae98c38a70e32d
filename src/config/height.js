// A `sigma` is the standard deviation of a grade in percentage points, and a `Z` is a number of standard deviations.
// Each group belongs to the stage of the same name in src/logic/track/height. track.js says why some spans are just off
// a whole second.

export const MAX_ALTITUDE_ERROR_M = 10;

// Beyond this, a height is a fault and not a measurement.
export const MAX_HEIGHT_M = 10_000;

export const READINGS = { freshMs: 2500, maxCount: 30 };

export const BAROMETER = { minHPa: 300, maxHPa: 1100, binMs: 900 };

export const LEVEL = {
  followSec: 2.5,
  slopeM: 15,
  scatterSec: 30,
  firstScatterM: 0.4,
  scatters: 4.5,
  maxSlope: 0.25,
  // A gust passes within this time. A change that stays was a door, or a new satellite.
  gustSec: 5.1,
  restDriftSec: 20,
  // The smallest sudden change that is not ground.
  minJoltM: { gps: 3, barometer: 0.8 },
};

// Rates are in m² per second.
export const NOISE = {
  markSec: 7.8,
  slowSpan: 3,
  keep: 0.985,
  floorRate: 1e-4,
  outlierRatio: 12,
  recentRates: 9,
  priorSlowRatio: 1.8,
  maxSlowRatio: { gps: 4, barometer: 1.5 },
  priorCount: 5,
  cautionCount: 7,
  keptCount: 5,
  joltShare: 0.6,
  joltMemorySec: 150,
  // How long a source's error takes to become a new one.
  memorySec: { gps: 80, barometer: 20 },
};

export const CROSS_CHECK = {
  // A live barometer never repeats itself to the centimetre for this long.
  frozenSec: 30,
  // It is numb if it stays within `stillM` while GPS, once settled, finds a hill that is clear of its noise.
  stillM: 2,
  gpsSettleSec: 60,
  hillM: 8,
  hillZ: 3.5,
  // One sudden step may be a door. More are a sealed phone being squeezed.
  leakSecPerM: 10,
  maxLeakSec: 90,
  stepMemorySec: 200,
  sizeMemorySec: 400,
  squeezedSteps: 1.4,
  calmSteps: 0.25,
};

// In multiples of the largest step: a change in a rest that was a lift, and how far steps pile up before they leak away.
export const STEADYING = { liftSteps: 2, joltSteps: 2.8 };

export const DATUM = { learnSec: 120, followSec: 1200 };

// Turns of the phone are in hundredths of a radian, which for small angles are points of grade.
export const MOUNT = {
  unitSlack: 0.2,
  minBinMs: 700,
  maxBinMs: 1400,
  // The mean turn from one reading to the next is the shake over a few of them, as in a hand, and the sway over
  // many, as in a bag. One kerb cannot raise either far.
  shakeCount: 8,
  swayCount: 90,
  looseSway: 3.4,
  maxCountedTurn: 10,
  looseShake: 4.2,
  firmShake: 3,
  // No ground turns a chair this far.
  movedTurn: 60,
  // Within these leans from lying flat, gravity cannot say which edge is ahead.
  flatDeg: 12,
  facingAwayDeg: 25,
};

export const COMPASS = {
  usualM: 100,
  latelyM: 4,
  minRunM: 20,
  agreedShare: 0.6,
  // A right-angled corner gives up to 0.29.
  turnShare: 0.2,
  reverseShare: 0.2,
  // This much of the last few metres shows which way the chair goes.
  forwardM: 2,
  backwardM: 1,
};

export const FACING = {
  stretchM: 20,
  tiltErrorM: 0.3,
  doubtScore: 3,
  winScore: 5,
  maxScore: 15,
  // The compass suggests an edge that lies this near to the way gone.
  compassDeg: 35,
};

export const PITCH = {
  // The phone's sensor fusion takes an acceleration for a slope, and forgets it over about this time.
  fusionSec: 3,
  maxFeltShare: 1.3,
  // Less is noise in GPS's speed, which would shave the foot of every ramp.
  minFeltMps2: 0.08,
  maxGapSec: 3.5,
  unseenSec: 30,
  unseenPaceShare: 0.6,
  joltPct: 12,
  rollJoltPct: 6,
  // After a rest, a jolt or a silence, the pitch has this long to come back to within `slackPct`.
  returnSec: 3,
  slackPct: 3,
  slopePct: 4,
  // A phone that is turned to the side reads some of a camber as grade. A flat one may be reading a grade as camber.
  maxCamberPct: { leaning: 7.5, flat: 5 },
  camberM: 6,
  firstRollM: 50,
  usualRollM: 150,
};

export const RECENT = {
  cellM: 0.8,
  short: { metres: 4.6, minCells: 3 },
  long: { metres: 10, minCells: 6 },
  earlierM: 35,
  firstWanderPct: 1.2,
  wanderMemoryM: 120,
  wanderPerChange: 1.2,
  outlierRatio: 2.2,
  minWanderPct: 0.3,
  maxWanderPct: 3,
  onsetZ: 3.2,
  // Shares of the chime's threshold that a steep window's gentlest cell, and all but its steepest, must reach.
  gentlestShare: 0.4,
  othersShare: 0.88,
  maxSteepeningPct: 3.5,
  // A seat leans as fast whatever the pace, so a slow rider is not watched for longer.
  steepeningCells: 4,
};

export const ZERO = {
  memoryM: 800,
  errorMemoryM: 150,
  // The mean grade of this much way is taken to be 0 within `flatGroundSigma`.
  flatGroundM: 100,
  flatGroundSigma: 2.2,
  minFlatGroundSigma: 0.7,
  flatGroundPct: 2.5,
  conflictZ: 2.5,
  maxSigma: 2.4,
  slopePct: 4,
  contradictionPct: 3.3,
  contradictionZ: 1.3,
};

export const REVERSING = {
  chordM: 4,
  turnedBackDeg: 135,
  cruiseM: 60,
  stopShare: 0.27,
  // Chairs reverse slowly and not far. Forward is proved by a pace, or by this much level ground.
  cruiseShare: 0.75,
  minForwardMps: 0.9,
  maxReverseMps: 1.4,
  afterStopM: 25,
  afterTurningBackM: 50,
  slopePct: 4,
};

export const INCLINE = {
  // The least and the most that a source's error is taken to be, whatever has been learned.
  errorM: { gps: [1.5, 12], barometer: [0.4, 1.2] },
  // Tilt's height is drawn back to the source's over this distance.
  pullM: { gps: 600, barometer: 80 },
  maxPullPct: 0.7,
  driftZ: 3.5,
  driftM: 0.7,
  // Beyond this it is the seat that leans.
  maxGradePct: 18,
  // A slope that is refuted is taken back, from `footM` before it was found.
  footM: 12,
};

export const WITNESS = {
  slopePct: 3,
  // A slope is like a ramp within this far of its foot, up to this grade, and if the last few metres steepen no more.
  rampFootM: 12,
  rampPct: 11,
  rampSteepeningPct: 3,
  // The share of tilt's rise that the barometer must see, and the least that counts as a rise.
  share: 0.5,
  minRiseM: { ramp: 0.3, other: 0.6 },
};

export const PROFILE = {
  nodeM: 5,
  nodeSec: 1.9,
  maxNodes: 56,
  minTiltM: 4.5,
  maxBlindM: 100,
  maxRetractedM: 120,
};

export const GRADE = {
  minWindowM: 10,
  maxSigma: 3,
  // The live grade's window is widened until it reaches this.
  goodSigma: { gps: 2.2, barometer: 1.5, tilt: 1.5 },
  // A grade this far from 0 is a slope, and not noise.
  clearZ: { gps: 3.1, barometer: 3.6, tilt: 3.6 },
  // A stored grade's window is widened while it agrees with the shorter ones within `agreeZ`, down to `fineSigma`.
  fineSigma: { gps: 0.5, barometer: 0.5, tilt: 0.3 },
  // Tilt's slope is an even hill if it agrees with itself down to this.
  evenSigma: 0.5,
  agreeZ: 3,
  cautionZ: 4,
  shrinkZ: 2.4,
  maxFlatSigma: 1.5,
  // How far tilt's error takes to become a new one.
  tiltMemoryM: 9,
};

export const GROUND = {
  smoothSec: { gps: 35, barometer: 10, tilt: 0 },
  fullSmoothingSwingM: 8,
  tiltErrorOverM: 100,
};

export const CLIMB = {
  minSwingM: 1,
  swingZ: { gps: 2.9, barometer: 4.5, tilt: 4.5 },
  // For points that do not say how good their heights are.
  unratedSwingM: 3,
  slopePct: 3,
  // Tilt can drift into a gentle slope, but not into one this steep.
  sureTiltPct: 5,
  overshootShare: 0.2,
};

export const FIGURES = { maxUnseenM: 15, maxBlindShare: 0.2, maxCoarseShare: 0.5 };

export const CHIME = { steepForM: 5, easedShare: 0.5, easedZ: 0.7, minGpsSamples: 2.5 };

// Points stay open to correction until `unsettledPoints` newer ones exist. A point's grade is worked out again
// when each of `regradeAges` follow it, since more of the slope is then known. `heldPoints` stay open while they may
// be a vehicle's, which is about 2 km of a slow bus.
export const ROUTE = { unsettledPoints: 28, heldPoints: 200, regradeAges: [2, 6, 14] };
