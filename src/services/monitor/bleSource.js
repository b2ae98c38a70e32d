import { Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';
import {
  MAX_SCAN_STARTS,
  SCAN_RESTART_MS,
  SCAN_RETRY_MS,
  SCAN_SETTLE_MS,
  SCAN_START_WINDOW_MS,
} from '../../config/monitor';
import { createQueue } from '../../utils/queue';
import { isAppInFront, onAppFrontChange } from '../appFront';
import { onLocationDelivery } from '../location/updates';
import { logError } from '../log';
import { askToScan, mayScan } from './blePermission';

// Balanced listens about a quarter of the time. LowPower can rest for longer than a reading stays fresh.
const scanOptions = () => ({
  allowDuplicates: true,
  scanMode: isAppInFront() ? ScanMode.LowLatency : ScanMode.Balanced,
});

const TROUBLE_OF_ERROR = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permission',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};
const TROUBLE_OF_STATE = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permission',
  [State.PoweredOff]: 'bluetoothOff',
};

// Starts and stops take turns, because a start on top of a running scan leaks a listener.
const enqueue = createQueue();
let manager = null;
let listener = null;
let recentStartsT = [];
// The one job that is waiting: `{ job, fromT, delayMs, timer }`.
let scheduled = null;

function unschedule() {
  clearTimeout(scheduled?.timer);
  scheduled = null;
}

function runScheduled() {
  const { job } = scheduled;
  unschedule();
  job();
}

function schedule(job, delayMs) {
  unschedule();
  scheduled = { job, fromT: Date.now(), delayMs, timer: setTimeout(runScheduled, delayMs) };
}

// Android's timers stand still in the background, so each frame and each fix stands in for them.
function runIfDue() {
  if (scheduled && Math.abs(Date.now() - scheduled.fromT) >= scheduled.delayMs) runScheduled();
}

function fail(trouble) {
  if (!listener) return;
  listener.onTrouble(trouble);
  // No event tells of a permission given or of Location turned on.
  schedule(restart, SCAN_RETRY_MS);
}

function failWith(error) {
  const trouble = TROUBLE_OF_ERROR[error.errorCode];
  if (!trouble) logError('monitor scan', error);
  fail(trouble ?? 'scanFailed');
}

function onScanned(error, device) {
  if (error) return failWith(error);
  runIfDue();
  if (!device.manufacturerData) return;
  const { id, localName, name, rssi, manufacturerData } = device;
  // iOS caches `name`, so a renamed monitor shows in `localName` first.
  listener?.onAdvert({ address: id, name: localName ?? name, rssi, data: manufacturerData });
}

function onSettled() {
  listener?.onTrouble(null);
  schedule(restart, SCAN_RESTART_MS - SCAN_SETTLE_MS);
}

function msUntilStartIsAllowed() {
  recentStartsT = recentStartsT.filter((t) => Math.abs(Date.now() - t) < SCAN_START_WINDOW_MS);
  return recentStartsT.length < MAX_SCAN_STARTS ? 0 : recentStartsT[0] + SCAN_START_WINDOW_MS - Date.now();
}

// Making the manager raises the prompt on iOS, so it waits until a monitor is wanted.
function openManager() {
  if (manager) return;
  manager = new BleManager();
  manager.onStateChange(restart);
}

async function startScan() {
  if (!listener) return;
  if (!(await mayScan())) return fail('permission');
  openManager();
  const state = await manager.state();
  // Unknown and Resetting soon give way to another state, which starts this again.
  if (state !== State.PoweredOn) return fail(TROUBLE_OF_STATE[state] ?? null);
  const waitMs = msUntilStartIsAllowed();
  if (waitMs > 0) return schedule(restart, waitMs);
  await manager.stopDeviceScan();
  recentStartsT.push(Date.now());
  schedule(onSettled, SCAN_SETTLE_MS);
  // The shunt advertises no service. Given none, the patched library filters by its maker on Android.
  await manager.startDeviceScan(null, scanOptions(), onScanned);
}

function restart() {
  return enqueue(startScan).catch(failWith);
}

async function stopScan() {
  unschedule();
  await manager?.stopDeviceScan();
}

export const bleSource = {
  listen(callbacks) {
    listener = callbacks;
    // The scan's mode follows the screen, and the rider may be back from the phone's settings.
    const stops = [onAppFrontChange(restart), onLocationDelivery(runIfDue)];
    restart();
    return () => {
      listener = null;
      stops.forEach((stop) => stop());
      enqueue(stopScan).catch(failWith);
    };
  },
  async askPermission() {
    if (await mayScan()) return;
    await askToScan().then(restart, failWith);
  },
  // In the background, iOS reports only devices that advertise a service.
  hearsInBackground: Platform.OS === 'android',
  standIn: null,
};
