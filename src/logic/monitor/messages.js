import { RANGE_MIN_TRIPS, RANGE_MIN_TRIP_M, RANGE_RESERVE_PCT } from '../../config/monitor.js';
import { figureText, heightFigure } from '../../utils/units.js';

/**
 * What to tell the rider for each trouble of the feed and each problem of a link.
 * `remedy` is where it can be put right: the phone's `settings`, Connected `equipment`, or neither.
 */
export const MONITOR_MESSAGES = {
  permission: {
    title: 'Bluetooth permission is needed',
    text: 'The app listens for the monitor over Bluetooth. Allow it in Settings: on Android, allow Nearby devices and precise location.',
    remedy: 'settings',
  },
  bluetoothOff: {
    title: 'Bluetooth is off',
    text: 'Turn Bluetooth on, and the app will listen again by itself.',
    remedy: null,
  },
  locationOff: {
    title: 'Location is off',
    text: 'Android finds Bluetooth devices only while Location is on. Turn it on, and the app will listen again by itself.',
    remedy: null,
  },
  unsupported: {
    title: 'No Bluetooth on this device',
    text: 'The monitor needs a phone or tablet with Bluetooth Low Energy.',
    remedy: null,
  },
  scanFailed: {
    title: 'Bluetooth could not start listening',
    text: 'The app keeps trying. If this stays, turn Bluetooth off and on again.',
    remedy: null,
  },
  nothingHeard: {
    title: 'No monitor heard',
    text: 'Move closer to the battery, check that the monitor has power, and close VictronConnect: the monitor stops broadcasting while it is connected.',
    remedy: null,
  },
  readoutOff: {
    title: 'Instant Readout seems to be off',
    text: 'In VictronConnect, open Product info and turn on “Instant readout via Bluetooth”.',
    remedy: null,
  },
  meterMode: {
    title: 'The monitor is in DC energy meter mode',
    text: 'Set Monitor mode to Battery monitor in VictronConnect.',
    remedy: null,
  },
  key: {
    title: 'Key does not match this monitor',
    text: 'The key has changed, as it does with a new Bluetooth PIN. Copy it from VictronConnect again.',
    remedy: 'equipment',
  },
  wrongKey: {
    title: 'Key does not match this monitor',
    text: 'Check that you chose the right monitor, then copy its Encryption Key from VictronConnect and paste it here.',
    remedy: 'equipment',
  },
  keyLost: {
    title: 'The monitor’s key is missing',
    text: 'This phone no longer holds the key. Copy it from VictronConnect again.',
    remedy: 'equipment',
  },
};

export const SCREEN_OFF_NOTE =
  'Battery readings stop while the screen is off. Trip use stays right if it is on at Start and Stop.';

export const OTHER_DEVICE_NOTE =
  'The battery readings came from another device’s monitor, so they will be left out.';

const AGE_UNITS = Object.entries({ days: 86_400, h: 3600, min: 60 });

export function ageText(ageSec) {
  const [unit, unitSec] = AGE_UNITS.find(([, seconds]) => ageSec >= 2 * seconds) ?? ['s', 1];
  return `${Math.max(0, Math.floor(ageSec / unitSec))} ${unit} ago`;
}

/** What the estimated range rests on, or why there is none. */
export function rangeNote(reason, units) {
  const shortest = figureText(heightFigure(RANGE_MIN_TRIP_M, units));
  const reasons = {
    capacity: 'Add the battery’s capacity to this device to see a range.',
    charge: 'A range needs the charge level from the monitor.',
    trips: `A range needs ${RANGE_MIN_TRIPS} fully measured trips of ${shortest} or more.`,
  };
  return (
    reasons[reason] ??
    `The range on Record is an estimate from recent trips, keeping ${RANGE_RESERVE_PCT}% in reserve.`
  );
}
