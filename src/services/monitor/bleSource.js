import { AppState } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';
import {
  MAX_SCAN_STARTS,
  SCAN_RESTART_MS,
  SCAN_RETRY_MS,
  SCAN_SETTLE_MS,
  SCAN_START_WINDOW_MS,
} from '../../config/monitor';
import { createQueue } from '../../utils/queue';
import { askToScan, mayScan } from './blePermission';

const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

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
let timer = null;
let recentStartsT = [];
let restartDueT = Infinity;

function schedule(job, delayMs) {
  clearTimeout(timer);
  timer = setTimeout(job, delayMs);
}

function fail(trouble) {
  if (!listener) return;
  listener.onTrouble(trouble);
  // No event tells of a permission given or of Location turned on.
  schedule(restart, SCAN_RETRY_MS);
}

const failWith = (error) => fail(TROUBLE_OF_ERROR[error.errorCode] ?? 'scanFailed');

function onScanned(error, device) {
  if (error) return failWith(error);
  // Android still delivers while another app is in front, but this app's timers stand still.
  if (Date.now() > restartDueT) restart();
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
  restartDueT = Date.now() + SCAN_RESTART_MS;
  schedule(onSettled, SCAN_SETTLE_MS);
  // The shunt advertises no service, so there is nothing to filter by.
  await manager.startDeviceScan(null, SCAN_OPTIONS, onScanned);
}

function restart() {
  restartDueT = Infinity;
  return enqueue(startScan).catch(failWith);
}

async function stopScan() {
  clearTimeout(timer);
  await manager?.stopDeviceScan();
}

export const bleSource = {
  listen(callbacks) {
    listener = callbacks;
    // The rider may be back from the phone's settings, or from long enough away for the scan to be demoted.
    const wakes = AppState.addEventListener('change', (state) => state === 'active' && restart());
    restart();
    return () => {
      listener = null;
      wakes.remove();
      enqueue(stopScan).catch(failWith);
    };
  },
  async askPermission() {
    if (await mayScan()) return;
    await askToScan().then(restart, failWith);
  },
  standIn: null,
};
