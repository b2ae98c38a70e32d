import { useEffect, useState, useSyncExternalStore } from 'react';
import { batteryWarning } from '../logic/monitor/gauge';
import { viewLink } from '../logic/monitor/link';
import { getDevice } from '../services/devices';
import { now } from '../services/clock';
import { getMonitorFeed, onMonitorFeedChange } from '../services/monitor/feed';
import { getMonitorLink, listOtherLinks } from '../services/monitor/links';
import { getBatteryLife, getRangeBasis } from '../services/rideSums';
import { getRecorder, onRecorderChange } from '../services/recorder/recorder';
import { defineQuery } from './queries';
import { useRecorder } from './recorder';

const DEMO_FEED = { deviceId: null, isLinked: true, isStandIn: false, isDemo: true, trouble: null };

/** The monitor that Record shows: the linked one, or the demo's own. */
export function useShownMonitor() {
  const feed = useSyncExternalStore(onMonitorFeedChange, getMonitorFeed);
  return useRecorder(({ trip }) => trip?.isDemo) ? DEMO_FEED : feed;
}

/** The low-battery warning, straight from the recorder, whose mirror rests while Record is covered. */
export function useCoveredBatteryWarning() {
  const [warning, setWarning] = useState(null);
  useEffect(() => {
    function look({ state }) {
      const next = batteryWarning(viewLink(state.link, now()));
      setWarning((shown) => (shown?.title === next?.title && shown?.tone === next?.tone ? shown : next));
    }
    getRecorder().then(look);
    return onRecorderChange(look);
  }, []);
  return warning;
}

export const useRangeBasis = defineQuery('rangeBasis', getRangeBasis);
export const useBatteryLife = defineQuery('batteryLife', getBatteryLife);

export const useEquipment = defineQuery('equipment', async (deviceId) => ({
  device: await getDevice(deviceId),
  link: await getMonitorLink(deviceId),
  otherLinks: await listOtherLinks(deviceId),
}));
