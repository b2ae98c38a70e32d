// Wide enough to hold both pavements of a street and the GPS error, and narrower than a block.
export const HEAT_CELL_M = 20;

// Level 0 is any route. The levels above it are streets ridden more and more often.
export const HOTTEST_LEVEL = 3;

// A street ridden twice is warm, not hot, even if nothing was ridden more.
export const MIN_HOTTEST_VISITS = 8;

// Shorter than this, a warm stretch is only two routes crossing.
export const MIN_WARM_STEPS = 4;

// These bound the work and the drawing, however many trips there are. Each line is one native polyline.
export const MAX_COUNTED_TRIPS = 80;
export const MAX_STEPS_PER_TRIP = 500;
export const MAX_ROUTE_LINES = 150;
export const MAX_LINES_PER_WARM_LEVEL = 30;
