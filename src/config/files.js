export const MEGABYTE = 1_000_000;

// `uti` is the type as iOS's share sheet names it.
export const FILE_TYPES = {
  gpx: { extension: 'gpx', mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' },
  csv: { extension: 'csv', mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  text: { extension: 'txt', mimeType: 'text/plain', uti: 'public.plain-text' },
  json: { extension: 'json', mimeType: 'application/json', uti: 'public.json' },
  jsonl: { extension: 'jsonl', mimeType: 'application/octet-stream', uti: 'public.data' },
  database: { extension: 'db', mimeType: 'application/octet-stream', uti: 'public.data' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
};

// Five years of two-hour daily rides with a monitor come to about 1,000 MB.
export const MAX_EXPORT_BYTES = 4000 * MEGABYTE;

// A GPX file's points are all held in memory, and these keep that under a 256 MB heap.
// A 24-hour track at one point a second is about 30 MB, with 86,400 points.
export const MAX_GPX_BYTES = 50 * MEGABYTE;
export const MAX_GPX_POINTS = 500_000;
export const MAX_GPX_TRACKS = 5000;
export const MAX_GPX_WAYPOINTS = 20_000;

// Trips, devices and the like, of which an import keeps a little in memory until it ends.
export const MAX_RECORDS = 50_000;
export const MAX_HELD_CHARACTERS = 30_000_000;

// Each one's name is held against all the others.
export const MAX_DEVICES_AND_FOLDERS = 2000;

// The app's own lines stay under a fifth of this.
export const MAX_LINE_LENGTH = MEGABYTE;

export const ROWS_PER_LINE = 1000;
export const READ_CHUNK_BYTES = 128 * 1024;
export const WRITE_CHUNK_LENGTH = 256 * 1024;

// An import writes about this many rows in a transaction, which is as long as the recorder can be kept waiting.
export const ROWS_PER_TRANSACTION = 10_000;

export const MAX_FILE_NAME_LENGTH = 60;

// A GPX file has no figures, so they are worked out from its points. Smaller changes than these are noise.
export const GPX_CLIMB_STEP_M = 5;
export const GPX_SPEED_WINDOW_SEC = 10;

// What a GPX file cannot truly hold. Each allows for a car, a train or an airliner.
export const GPX_MAX_SPEED_MPS = 350;
export const GPX_MAX_ACCELERATION_MPS2 = 3;
export const GPX_MIN_ALT_M = -450;
export const GPX_MAX_ALT_M = 15_000;

// More points in a row than this are believed, however far they lie from the rest.
export const GPX_MAX_STRAY_POINTS = 10;

// A rider often notes something after arriving, which is after the route's last point.
export const GPX_WAYPOINT_SLACK_MS = 60 * 60_000;

export const BACKUP_REMINDER_DAYS = 30;
