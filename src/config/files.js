const MEGABYTE = 1_000_000;

// `uti` is the type as iOS's share sheet names it.
export const FILE_TYPES = {
  export: { extension: 'jsonl', mimeType: 'application/octet-stream', uti: 'public.data' },
  gpx: { extension: 'gpx', mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' },
  csv: { extension: 'csv', mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
};

// Five years of two-hour daily rides with a monitor come to about 1,000 MB.
export const MAX_EXPORT_BYTES = 4000 * MEGABYTE;

// A GPX file is parsed whole. A 24-hour track at one point a second is about 30 MB.
export const MAX_GPX_BYTES = 50 * MEGABYTE;

// The app's own lines stay under a fifth of this.
export const MAX_LINE_LENGTH = MEGABYTE;

export const ROWS_PER_LINE = 1000;
export const READ_CHUNK_BYTES = 256 * 1024;
export const WRITE_CHUNK_LENGTH = 256 * 1024;

// Long work lets the screen draw this often.
export const WORK_SLICE_MS = 40;

export const MAX_FILE_NAME_LENGTH = 60;
