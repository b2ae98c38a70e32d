export const DEVICE_TYPES = {
  power_chair: 'Power chair',
  manual_chair: 'Manual chair',
  scooter: 'Scooter',
  other: 'Other',
};

export const BATTERY_CHEMISTRIES = {
  lead_acid: 'Lead acid',
  agm: 'AGM',
  gel: 'Gel',
  lithium: 'Lithium',
  none: 'No battery',
};

export const BATTERY_EVENT_KINDS = {
  charge: 'Charge',
  replace: 'Replacement',
  test: 'Test',
};

export const SERVICE_CATEGORIES = {
  tyre: 'Tyres',
  motor: 'Motor',
  brakes: 'Brakes',
  seating: 'Seating',
  electrics: 'Electrics',
  general: 'General',
};

// The speeds that devices are sold with, in each system's own round numbers: km/h and mph.
export const USUAL_TOP_SPEEDS = { metric: [6, 8, 10, 12, 15, 20], imperial: [4, 5, 6, 8, 10, 12] };

// Stands for "no device" wherever a device id is chosen. No real id looks like it.
export const UNASSIGNED = 'unassigned';
export const UNASSIGNED_NAME = 'Unassigned';

export const MAX_NAME_LENGTH = 80;

// Far above any mobility device, yet low enough to catch a lost decimal point.
export const MAX_BATTERY_VOLTS = 100;
export const MAX_CAPACITY_AH = 1000;
export const MAX_SERVICE_COST = 100_000_000;

// A date outside these years is a slip of the finger.
export const FIRST_RECORD_DAY = '1970-01-01';
export const LAST_RECORD_DAY = '2199-12-31';

// A service shows as due for this many days before its date.
export const DUE_WITHIN_DAYS = 30;
