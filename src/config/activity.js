// The fewest trips for each level of heat. Streets whose counts differ threefold never share one.
export const HEAT_LEVELS_FROM_TRIPS = [1, 2, 4, 10, 30, 90, 250, 750];

// A shorter change of colour along a way is only where routes meet, or GPS error.
export const MIN_COLOURED_NODES = 3;

// The map opens on this share of the riding, and on whatever lies within this many times as far.
export const OPENING = { share: 0.75, reach: 2, minM: 1500 };

// The most ridden ways are drawn first, so the map opens as soon with five years of trips as with one month.
export const WAYS_PER_PAGE = 250;

// While trips are still being learned, the map is drawn again this often.
export const REDRAW_EVERY_MS = 4000;

export const MAX_DEMO_RIDES = 5;
export const PLACES_PER_PAGE = 10;

// Each line is one native polyline on a street map, and each mark one native view.
export const MAX_STREET_LINES = 400;
export const MAX_MARKS = 120;
export const FEW_MARKS = 30;
