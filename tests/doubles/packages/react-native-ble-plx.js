// A radio that keeps the rules of the library and of Android. What an app must never do lands in `radio.faults`.
import { isAndroid, isAway } from '../system';

export const { BleErrorCode } = jest.requireActual('react-native-ble-plx/src/BleError');
export const { ScanMode, State } = jest.requireActual('react-native-ble-plx/src/TypeDefinition');

const START_WINDOW_MS = 30_000;
const MAX_STARTS = 5;
const DEMOTED_AFTER_MS = 10 * 60_000;
// The patch's filter on Android: Victron's id, then 0x10.
const FILTERED_START = Buffer.from([0xe1, 0x02, 0x10]).toString('base64');
// For each mode, how long Android listens and how often.
const DUTY_MS = {
  [ScanMode.LowPower]: [512, 10_240],
  [ScanMode.Balanced]: [1024, 4096],
  [ScanMode.LowLatency]: [1, 1],
};

const quietRadio = () => ({
  state: State.PoweredOn,
  startError: null,
  managers: 0,
  startsT: [],
  faults: [],
  scan: null,
  scanListener: null,
  stateListeners: new Set(),
});

globalThis.radio ??= quietRadio();

export const { radio } = globalThis;

export const resetRadio = () => Object.assign(radio, quietRadio());

/** An error ends the scan, but its listener stays until the app stops it. */
export function failScan(errorCode) {
  radio.scan = null;
  radio.scanListener?.({ errorCode }, null);
}

export function setRadioState(state) {
  radio.state = state;
  if (radio.scan && state !== State.PoweredOn) failScan(BleErrorCode.BluetoothPoweredOff);
  radio.stateListeners.forEach((listener) => listener(state));
}

function isHeard({ options, startedT }, { manufacturerData }) {
  // iOS falls silent, with no error.
  if (!isAndroid()) return !isAway();
  const [windowMs, everyMs] = DUTY_MS[options.scanMode];
  return manufacturerData?.startsWith(FILTERED_START) && (Date.now() - startedT) % everyMs < windowMs;
}

/** One advertisement, which only a scan of the right kind and age hears. */
export function advertise(device) {
  const { scan } = radio;
  if (!scan || scan.serviceIds || Date.now() - scan.startedT > DEMOTED_AFTER_MS) return;
  if (!isHeard(scan, device)) return;
  if (!scan.options?.allowDuplicates && scan.heard.has(device.id)) return;
  scan.heard.add(device.id);
  radio.scanListener(null, { name: null, localName: null, rssi: -60, manufacturerData: null, ...device });
}

function refusalOfStart() {
  if (radio.state !== State.PoweredOn) return BleErrorCode.BluetoothPoweredOff;
  if (radio.startsT.filter((t) => Date.now() - t < START_WINDOW_MS).length <= MAX_STARTS)
    return radio.startError;
  radio.faults.push('a sixth start within 30 s');
  return BleErrorCode.ScanStartFailed;
}

// It has no method that connects or writes, so a call to one throws.
export class BleManager {
  constructor() {
    radio.managers += 1;
  }

  async state() {
    return radio.state;
  }

  onStateChange(listener) {
    radio.stateListeners.add(listener);
    return { remove: () => radio.stateListeners.delete(listener) };
  }

  async startDeviceScan(serviceIds, options, listener) {
    if (radio.scanListener) radio.faults.push('a start without a stop');
    radio.scanListener = listener;
    radio.startsT.push(Date.now());
    radio.scan = { serviceIds, options, startedT: Date.now(), heard: new Set() };
    // The start itself succeeds, and its error comes to the listener.
    const errorCode = refusalOfStart();
    if (errorCode) setTimeout(() => failScan(errorCode), 50);
    if (errorCode) radio.scan = null;
  }

  async stopDeviceScan() {
    radio.scan = null;
    radio.scanListener = null;
  }
}
