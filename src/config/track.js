// Fixes are stamped a few milliseconds off the second. So a span that is meant to hold a whole number of them is set a
// little off it, or chance would decide how many it holds.

export const MAX_ACCURACY_M = 30;
// Satellites under open sky do better than this, and Wi-Fi guesses do not.
export const POOR_ACCURACY_M = 8;
export const MAX_RIDER_MPS = 25 / 3.6;
export const MOVING_MPS = 0.3;
// Beyond this, a reported speed is a fault and not a measurement.
export const MAX_REPORTED_MPS = 400;
// With no fix for this long, Record shows no speed.
export const STALE_FIX_SEC = 6;

// Each group below belongs to the stage of the same name in src/logic/track/position.

export const VEHICLE = {
  proofSteps: 3,
  proofAccuracies: 2.5,
  stoppedMps: 1,
  // For this long after a vehicle passed the limit, a pace well above the rider's own is the vehicle in traffic.
  trafficSec: 240,
  paceRatio: 1.6,
  crawlMps: 2.5,
  // Until this much has been ridden the rider's pace is unknown, and one that few devices reach stands in.
  knownPaceM: 50,
  briskMps: 4.5,
  cruiseSec: 45,
  // Nobody leaves one vehicle, rides somewhere and leaves on another within this time.
  sameJourneySec: 100,
  // After a stop, Record says "in a vehicle" until the rider has ridden or waited this long.
  riddenSec: 15,
  waitedSec: 90,
};

export const LIMIT = {
  // A device runs faster than its top speed downhill, and GPS adds its noise.
  topSpeedRatio: 1.2,
  noiseMps: 0.4,
  // On top of that, where the way is seen to fall.
  downhillRatio: 1.3,
  // Someone who pushes a chair may hurry, but does not run.
  pushedMps: 2.6,
  // A parked device draws a trickle for its controller and lights. Motors never draw so evenly.
  trickleAmps: 1.5,
  steadyAmps: 0.35,
  meanShare: 0.2,
  motorAmps: 3,
  // Motors can pass through a trickle, but do not stay there this long.
  parkedSec: 9.5,
  maxSpells: 8,
  // A longer silence could hide a ride.
  maxGapSec: 15,
  freshSec: 2,
};

// A `Z` is a number of the height's errors.
export const CARRIED = {
  // The metres over the limit that prove a vehicle, and the grade that excuses them. A fall that is over that grade by
  // `rolledZ` was rolled, and one that is short of it by `carriedZ` was not. Losing a ride is worse than counting a bus.
  likely: { excessM: 120, downhillPct: 3, rolledZ: 1.5, carriedZ: 1 },
  doubtful: { excessM: 200, downhillPct: 2, rolledZ: 1.5, carriedZ: 1.5 },
  unlikely: { excessM: 200, downhillPct: 2, rolledZ: 0, carriedZ: 3 },
  // Added to both between halts, where every fix is another chance to err.
  movingZ: 1.5,
  // The largest error that is allowed for. It also stands in where there are no heights.
  maxErrorM: 8,
  // A vehicle is at a rider's pace for no further than this.
  pullAwayM: 100,
  pullAwaySec: 60,
};

export const JUMPS = {
  slackM: 4,
  paceRatio: 1.3,
  slackMps: 0.7,
  // Reflections pass within seconds. A position that holds for longer is the true one.
  holdSec: 11.9,
  // Until this many fixes agree, the first of them is as doubtful as the one that contradicts it.
  trustedFixes: 3,
};

// A silence is an outage if it is long, and much longer than the interval between fixes before it.
export const OUTAGE = {
  minSec: 20,
  intervalRatio: 4,
  walkingMps: 1.5,
  paceRatio: 1.4,
  maxBridgeM: 1000,
};

export const SPEED = {
  windowSec: 4.1,
  maxFixes: 9,
  spikeFixes: 3,
  // Beyond this interval, a fix's speed says little about the time since the one before.
  sparseSec: 2.5,
  // Android sends 0 for "unknown", so 0 is believed only this soon after a real reading,
  zeroTrustSec: 20,
  // and only while the position advances more slowly than this. Speed noise at rest stays under it too.
  clearlyRidingMps: 0.5,
  // A step this much shorter than the pace would give had a rest in it.
  unbrokenShare: 0.5,
};

export const SPEED_SCALE = {
  minMps: 0.6,
  maxDisagreement: 2.2,
  priorM: 40,
  memoryM: 600,
  minRatio: 0.8,
  maxRatio: 1.6,
};

export const COURSE = {
  legs: 3,
  // Over less time than this, the scatter of single fixes hides a slow rider's progress.
  legSec: 3.9,
  // The slowest leg against the fastest, and the straight line against the legs. A right angle gives 0.75.
  evenShare: 0.5,
  straightShare: 0.7,
  // How far from a resting place a steady course must lead, and how far any course may.
  clearAccuracies: 2.5,
  farAccuracies: 4,
};

export const PROOF = {
  // Metres that must be covered beyond a crawl to prove a start, as a multiple of the accuracy.
  measuredStart: { accuracies: 0.35, minM: 1.5, maxM: 6 },
  inferredStart: { accuracies: 2.5, minM: 10, maxM: 35 },
  maxPerStep: 0.45,
  minStartM: 2,
  // No drift reaches this far from a resting place, so the rider has crept there.
  creep: { accuracies: 4, minM: 20, maxM: 80 },
  // A stop is proved by falling this far behind the stopping speed.
  stopM: 0.7,
  maxHeld: 12,
};

export const MOTION = {
  restMemorySec: 240,
  // The stopping speed is a share of the pace, and at least `stopMps`.
  stopPaceShare: 0.4,
  stopMps: 0.2,
  // Speed is noisier where the accuracy is poor, so there the least stopping speed rises towards MOVING_MPS.
  stopMpsPerAccuracyM: 0.035,
  // Record shows a start or a stop once this share of its proof is in.
  likelyProof: 0.5,
  stillAfterSec: 5,
};

// The seconds to average over, by where the speed came from, and after a change of more than `changeMps`.
export const PACE = { measuredSec: 7, inferredSec: 14, changeMps: 0.6, changeSec: 2 };

export const FOLLOWER = {
  // A step may be this much longer than the speed explains. The rest is made up gradually.
  leashRatio: 1.4,
  leashMps: 0.4,
  leashSec: 8,
  catchUpShare: 0.2,
  catchUpM: 15,
};

export const STRIDES = {
  minM: 5,
  minSec: 2.9,
  // A corner must stand out from what GPS wanders in the time that the stride takes.
  corner: { wanderMps: 0.16, minM: 0.6, maxM: 1.3 },
  maxTrail: 12,
};

// A run counts as straight within `wanderMps / pace` times its accuracy, within the limits given.
export const STRAIGHTEN = {
  wanderMps: 0.75,
  minAccuracies: 0.4,
  maxAccuracies: 1.25,
  minM: 1,
  maxM: 6,
  maxSec: 59.9,
  maxPoints: 12,
};
