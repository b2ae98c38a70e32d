import { NOTHING_HEARD_AFTER_MS, READING_INTERVAL_MS } from '../../config/monitor';
import { decodeFrame, isFromMonitor } from '../../logic/monitor/frame';
import { isInRange, noteMonitor } from '../../logic/monitor/nearby';
import { createTrial, stepTrial, viewTrial } from '../../logic/monitor/trial';
import { logError } from '../log';
import { findMonitorKey, getMonitorLink, keepLastSeen } from './links';
import { joinScan } from './scan';

/** Joins the scan, and once a second reports `{ t, trouble, hasWaited }` with what `describe(t)` adds. */
function watch({ onAdvert, describe }, onChange) {
  let trouble = null;
  let listeningSinceT = Date.now();
  function report() {
    const t = Date.now();
    const hasWaited = !trouble && t - listeningSinceT >= NOTHING_HEARD_AFTER_MS;
    onChange({ t, trouble, hasWaited, ...describe(t) });
  }
  const timer = setInterval(report, READING_INTERVAL_MS);
  const leave = joinScan({
    onAdvert,
    onTrouble(next) {
      trouble = next;
      listeningSinceT = Date.now();
      report();
    },
  });
  return () => {
    clearInterval(timer);
    leave();
  };
}

/** Reports the `monitors` in range in the order first heard, so that no row moves under a finger. */
export function watchNearbyMonitors(onChange) {
  const monitors = new Map();
  function onAdvert(advert) {
    const readout = decodeFrame(advert.data);
    if (!isFromMonitor(readout)) return;
    monitors.set(advert.address, noteMonitor(monitors.get(advert.address), advert, readout, Date.now()));
  }
  const describe = (t) => ({ monitors: [...monitors.values()].filter((monitor) => isInRange(monitor, t)) });
  return watch({ onAdvert, describe }, onChange);
}

/** Reports how a key fares with a monitor's frames: see `viewTrial`. */
export function watchKeyTrial(address, keyHex, onChange) {
  let trial = createTrial();
  function onAdvert(advert) {
    if (advert.address === address) trial = stepTrial(trial, advert.data, keyHex, Date.now());
  }
  return watch({ onAdvert, describe: (t) => viewTrial(trial, t) }, onChange);
}

/** The same for a linked monitor, with its `lastSeenAt`. Its key stays in here, and a lost one is the trouble. */
export function watchLinkedMonitor({ id, deviceId, bleAddress }, onChange) {
  const lastSeen = keepLastSeen(id);
  let stop = null;
  let isStopped = false;

  // The link is read afresh, since hearing a monitor makes no screen reload.
  async function start() {
    const [keyHex, link] = [await findMonitorKey(deviceId), await getMonitorLink(deviceId)];
    if (isStopped || !link) return;
    let { lastSeenAt } = link;
    function report(trial) {
      if (trial.reading) lastSeenAt = trial.t - 1000 * trial.ageSec;
      if (trial.reading && trial.ageSec <= 1) lastSeen.heard();
      onChange({ ...trial, lastSeenAt });
    }
    if (keyHex) stop = watchKeyTrial(bleAddress, keyHex, report);
    else report({ ...viewTrial(createTrial(), Date.now()), trouble: 'keyLost', hasWaited: false });
  }

  start().catch((error) => logError('watching a monitor', error));
  return () => {
    isStopped = true;
    lastSeen.end();
    stop?.();
  };
}
