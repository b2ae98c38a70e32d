import { READING_INTERVAL_MS } from '../../config/monitor';
import { decodeFrame, isFromMonitor } from '../../logic/monitor/frame';
import { noteMonitor } from '../../logic/monitor/nearby';
import { now } from '../clock';
import { logError } from '../log';
import { getRecorder, record } from '../recorder/recorder';
import { keepLastSeen, noteOnLink } from './links';
import { joinScan } from './scan';

/** Passes a linked monitor's frames to the recorder, about one a second. Gives the function that stops it. */
export function relayMonitor(link, keyHex, onTrouble) {
  const lastSeen = keepLastSeen(link.id);
  let monitor = null;
  let scanTrouble = null;
  let relayedT = null;
  let { lowLevelsSounded } = link;
  let isStopped = false;

  const report = () => onTrouble(scanTrouble ?? (monitor?.problem === 'readoutOff' ? 'readoutOff' : null));

  // With no trip open the recorder stores nothing, so the link remembers which levels have sounded.
  async function keepLevelsSounded() {
    const { trip, cues } = (await getRecorder()).state;
    if (isStopped || trip?.isDemo || cues.batteryLevelsSounded === lowLevelsSounded) return;
    lowLevelsSounded = cues.batteryLevelsSounded;
    await noteOnLink(link.id, { lowLevelsSounded });
  }

  function relay(t, readout) {
    const remembered = relayedT === null && { lowLevelsSounded };
    relayedT = t;
    // The counts of two monitors must never be subtracted from one another.
    const origin = { monitorId: link.bleAddress, deviceId: link.deviceId };
    const reading = readout.reading && { ...readout.reading, ...origin };
    record([{ type: 'readout', t, readout: { ...readout, reading }, ...remembered }])
      .then(keepLevelsSounded)
      .catch((error) => logError('monitor reading', error));
    if (reading) lastSeen.heard();
  }

  const leave = joinScan({
    onAdvert(advert) {
      const t = now();
      const isTooSoon = relayedT !== null && Math.abs(t - relayedT) < READING_INTERVAL_MS;
      if (advert.address !== link.bleAddress || isTooSoon) return;
      const readout = decodeFrame(advert.data, keyHex);
      if (!isFromMonitor(readout)) return;
      monitor = noteMonitor(monitor, advert, readout, t);
      report();
      if (readout.result !== 'readoutOff') relay(t, readout);
    },
    onTrouble(trouble) {
      scanTrouble = trouble;
      report();
    },
  });
  return () => {
    isStopped = true;
    lastSeen.end();
    leave();
  };
}
