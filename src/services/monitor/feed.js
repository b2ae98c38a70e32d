import { createListeners } from '../../utils/listeners';
import { createQueue } from '../../utils/queue';
import { isAppInFront, onAppFrontChange } from '../appFront';
import { now } from '../clock';
import { onRecordsChange, read } from '../database/database';
import { logError } from '../log';
import { getRecorder, onRecorderChange, record } from '../recorder/recorder';
import { findMonitorKey, getMonitorLink } from './links';
import { relayMonitor } from './relay';
import { monitorSource } from './source';

const NO_MONITOR = { deviceId: null, isLinked: false, isStandIn: false, trouble: null };

const changes = createListeners();
let feed = NO_MONITOR;
let stopFeed = null;

/** `{ deviceId, isLinked, isStandIn, trouble }`, where `trouble` names an entry of MONITOR_MESSAGES. */
export const getMonitorFeed = () => feed;

export const onMonitorFeedChange = changes.listen;

function publish(fields) {
  if (Object.entries(fields).every(([name, value]) => feed[name] === value)) return;
  feed = { ...feed, ...fields };
  changes.tell(feed);
}

async function findWanted() {
  const { trip } = (await getRecorder()).state;
  const active = await read((db) => db.getFirstAsync('SELECT id FROM devices WHERE isActive'));
  const deviceId = trip?.deviceId ?? active?.id ?? null;
  const link = await getMonitorLink(deviceId);
  // With no trip and nobody looking, a scan would only drain the phone.
  const isNeeded = Boolean(link) && (Boolean(trip) || isAppInFront());
  return { deviceId, link, isNeeded };
}

function followMonitor() {
  const enqueue = createQueue();
  // Undefined until the first look, which must keep what a restored trip last heard.
  let linkId;
  let tripId = null;
  let stopRelay = null;
  let isStopped = false;

  function endRelay() {
    stopRelay?.();
    stopRelay = null;
  }

  async function follow() {
    const { deviceId, link, isNeeded } = await findWanted();
    const hasChanged = linkId !== undefined && linkId !== (link?.id ?? null);
    linkId = link?.id ?? null;
    if (hasChanged || !isNeeded) endRelay();
    if (hasChanged) await record([{ type: 'relink', t: now() }]);
    if (stopRelay) return;
    const keyHex = link && (await findMonitorKey(deviceId));
    if (isStopped) return;
    const isStandIn = Boolean(link && monitorSource.standIn);
    publish({ deviceId, isLinked: Boolean(link), isStandIn, trouble: link && !keyHex ? 'keyLost' : null });
    if (isNeeded && keyHex) stopRelay = relayMonitor(link, keyHex, (trouble) => publish({ trouble }));
  }

  // Records that cannot be read are reported by every screen, and the next change tries again.
  const refollow = () => enqueue(follow).catch((error) => logError('monitor feed', error));

  function onRecorder({ state }) {
    if (tripId === (state.trip?.id ?? null)) return;
    tripId = state.trip?.id ?? null;
    refollow();
  }

  const stops = [
    onRecordsChange(refollow),
    onRecorderChange(onRecorder),
    onAppFrontChange(refollow),
    endRelay,
  ];
  refollow();
  return () => {
    isStopped = true;
    stopFeed = null;
    stops.forEach((stop) => stop());
    publish(NO_MONITOR);
  };
}

/**
 * Follows the monitor of the open trip's device, or else of the active one, and gives the function that stops it.
 * The screen and the location task both call it, and share one feed.
 */
export const startMonitorFeed = () => (stopFeed ??= followMonitor());
