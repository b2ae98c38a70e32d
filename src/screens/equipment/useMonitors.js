import { useCallback, useEffect, useState } from 'react';
import { watchKeyTrial, watchLinkedMonitor, watchNearbyMonitors } from '../../services/monitor/watch';

const NONE_YET = { trouble: null, hasWaited: false, monitors: [] };

// Reports stay out of the store: they come every second, and a trial is made with the key.
function useReport(watch) {
  const [latest, setLatest] = useState(null);
  useEffect(() => watch((report) => setLatest({ watch, report })), [watch]);
  // What an earlier key proved must not outlast it, even for a moment.
  return latest?.watch === watch ? latest.report : null;
}

export const useNearbyMonitors = () => useReport(watchNearbyMonitors) ?? NONE_YET;

/** Null until there is a monitor, a key and a first report. */
export function useKeyTrial(address, keyHex) {
  return useReport(
    useCallback(
      (onChange) => (address && keyHex ? watchKeyTrial(address, keyHex, onChange) : undefined),
      [address, keyHex],
    ),
  );
}

export function useLinkedMonitor({ id, deviceId, bleAddress }) {
  return useReport(
    useCallback(
      (onChange) => watchLinkedMonitor({ id, deviceId, bleAddress }, onChange),
      [id, deviceId, bleAddress],
    ),
  );
}
