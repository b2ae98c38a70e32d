export const STALE_AFTER_MS = 10_000;
export const UNAVAILABLE_AFTER_MS = 60_000;

// Frames repeat about five times a second, and their content changes about once.
export const READING_INTERVAL_MS = 1000;

// Nothing authenticates a frame, so a wrong key shows only as values outside these bounds.
export const READING_BOUNDS = {
  volts: [6, 75],
  amps: [-600, 600],
  consumedAh: [-2000, 0],
  socPct: [0, 100],
};

// About one wrong key in 1,800 gives one frame within bounds by chance, and next to none gives three.
export const FRAMES_TO_JUDGE_KEY = 3;

export const MODEL_NAMES = { 0xc038: 'SmartShunt 300 A', 0xa389: 'SmartShunt 500 A' };

export const COUNTER_STEP_AH = 0.1;
export const RESET_SLACK_AH = 0.2;
export const MAX_INTEGRATION_GAP_MS = 10_000;

// A trip's total is "at least" when the monitor went unheard for longer than this at either end.
export const MISSED_END_MS = 60_000;

// A reading any later after Stop could hold riding that is no part of the trip.
export const LAST_READING_WAIT_MS = 120_000;

// A trip that is stopped after a longer pause than this ended where the pause began, and so did its use.
export const LONG_PAUSE_MS = 15 * 60_000;

// A gap this long that ends on a full battery may have held a charge, which leaves no trace in the count.
export const RECHARGE_GAP_MS = 60 * 60_000;

// A chair is taken to be rolling for this long after GPS last showed it move.
export const ROLLING_FOR_MS = 10_000;

// A shunt at rest reads a little either side of zero.
export const CHARGER_MIN_AMPS = 0.2;

// Chairs do not drive while plugged in, so after this long on a charger any movement is GPS drift.
export const CHARGER_CERTAIN_MS = 30_000;

// An unheard pause, or an unheard rest with no pause, that is long enough to suspect a charger in it.
export const CHARGEABLE_PAUSE_MS = 60_000;
export const CHARGEABLE_REST_MS = 30 * 60_000;

// Less riding than this takes less than a step of the counter, so a charger can hide nothing that would show.
export const NOTICEABLE_RIDE_M = 50;

// With less of the riding heard, the peak and the lowest voltage were more likely missed than caught.
export const EXTREMES_MIN_HEARD_SHARE = 0.5;
export const WHOLLY_HEARD_SHARE = 0.95;

// Across a gap, energy moves by a step of the counter times the voltage, which is 2.4 Wh or more.
export const BRIDGED_ENERGY_STEP_WH = 5;

// Sag is read from sudden changes of current, before the pack's slow drift has time to add to them.
// A locked Android phone hears the monitor about every 4 s.
export const SAG = { maxSpanMs: 5000, minStepAmps: 2, minSteps: 20, minFit: 0.5 };
export const UNDER_LOAD = { minAmps: 3, minReadings: 10 };

// Over a shorter trip, one step of the counter would swamp the use per kilometre.
export const MIN_USE_RATE_DISTANCE_M = 100;

export const RANGE_RESERVE_PCT = 20;
export const RANGE_MIN_TRIPS = 3;
export const RANGE_RECENT_TRIPS = 10;
export const RANGE_MIN_TRIP_M = 500;
export const RANGE_MIN_TRIP_AH = 0.2;
export const RANGE_USE_QUANTILE = 0.8;

export const WAY_BACK = {
  minMeasuredM: 200,
  // The way so far is kept as this many marks at most, which grow further apart on a long ride.
  maxMarks: 120,
  finestMarkM: 25,
  // Within this distance of the way out, the rider has rejoined it.
  rejoinM: 25,
  // Lifting 170 kg by a metre takes 0.46 Wh, and a drive wastes about 40%. A descent repays only part.
  climbWhPerM: 0.8,
  descentSavesWhPerM: 0.3,
  // However steep the way, at least this share of its use is taken to be for the distance.
  minLevelShare: 0.4,
  // A loop is nearly home within these shares of its farthest point, and of the way back.
  homeShareOfFarthest: 0.5,
  homeShareOfWayBack: 1 / 3,
};

// The monitor's own capacity can be read from its count and its charge once this much has been used.
export const CAPACITY_SHOWS_BELOW_PCT = 95;

// The Battery page and the report give sag as the drop at this current, which is level riding for many chairs.
export const SAG_SHOWN_AT_AMPS = 10;

// A resting voltage is taken only while no more than this is drawn.
export const RESTING_MAX_AMPS = 1;

// Android demotes a scan after 10 minutes, and refuses a sixth start within 30 seconds.
export const SCAN_RESTART_MS = 4 * 60_000;
export const MAX_SCAN_STARTS = 5;
export const SCAN_START_WINDOW_MS = 31_000;
export const SCAN_RETRY_MS = 10_000;

// A start reports its failure later, so it counts as good only after this long without one.
export const SCAN_SETTLE_MS = 1500;

export const NOTHING_HEARD_AFTER_MS = 10_000;
export const OUT_OF_RANGE_AFTER_MS = 30_000;
export const LAST_SEEN_INTERVAL_MS = 60_000;

export const STRONG_SIGNAL_DBM = -67;
export const FAIR_SIGNAL_DBM = -82;
