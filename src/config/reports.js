export const REPORT_SECTIONS = {
  trips: 'Trips',
  battery: 'Battery',
  service: 'Service',
  observations: 'Observations',
};

// A report is read and written this many rows at a time, and the screen draws in between.
export const REPORT_ROWS_PER_STEP = 200;
