// How far one press moves a time in milliseconds, or a place on a route with no times in metres.
export const MOVE_STEPS = { time: [10_000, 60_000, 600_000, 3_600_000], distance: [10, 100, 1000] };

// Speed is judged over this long, so that a metre of noise is not a burst of speed.
export const LEG_MS = 15_000;

// A shorter stop is a crossing or a bus stop, and stays part of its stretch.
export const MIN_REST_MS = 120_000;

// A stretch is offered by itself if it goes this far at this many times the trip's gentler pace.
export const MIN_FAST_M = 150;
export const FAST_TIMES_PACE = 1.8;

// Of rests, and of fast stretches, only this many of the longest are offered.
export const MAX_OFFERED = 5;

// A stretch with less than this had no riding to speak of.
export const MIN_RIDDEN_M = 15;

export const MAX_PREVIEW_POINTS = 800;
