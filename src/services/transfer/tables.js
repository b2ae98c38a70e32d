/** Where the export file's small records are stored, with each before those that refer to it. */
export const RECORD_TABLES = {
  device: 'devices',
  batteryEvent: 'batteryEvents',
  serviceRecord: 'serviceRecords',
  folder: 'folders',
  report: 'reports',
};
