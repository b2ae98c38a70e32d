import { LAST_SEEN_INTERVAL_MS, READING_INTERVAL_MS } from '../../config/monitor';
import { decodeFrame, isFromMonitor } from '../../logic/monitor/frame';
import { noteMonitor } from '../../logic/monitor/nearby';
import { now } from '../clock';
import { record } from '../recorder/recorder';
import { noteLinkSeen } from './links';
import { joinScan } from './scan';

// The recorder reports its own storage failures, and another frame follows within a second.
const ignore = () => {};

/** Passes a linked monitor's frames to the recorder, about one a second. Gives the function that stops it. */
export function relayMonitor(link, keyHex, onTrouble) {
  let monitor = null;
  let scanTrouble = null;
  let relayedT = -Infinity;
  let notedT = -Infinity;

  const report = () => onTrouble(scanTrouble ?? (monitor?.problem === 'readoutOff' ? 'readoutOff' : null));

  function relay(t, readout) {
    relayedT = t;
    // The counts of two monitors must never be subtracted from one another.
    const reading = readout.reading && { ...readout.reading, monitorId: link.bleAddress };
    record([{ type: 'readout', t, readout: { ...readout, reading } }]).catch(ignore);
    if (!reading || Date.now() - notedT < LAST_SEEN_INTERVAL_MS) return;
    notedT = Date.now();
    noteLinkSeen(link.id, notedT).catch(ignore);
  }

  return joinScan({
    onAdvert(advert) {
      const t = now();
      if (advert.address !== link.bleAddress || Math.abs(t - relayedT) < READING_INTERVAL_MS) return;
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
}
