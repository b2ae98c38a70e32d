import { useSyncExternalStore } from 'react';
import { getMonitorFeed, onMonitorFeedChange } from '../services/monitor/feed';
import { getRangeBasis } from '../services/monitor/rangeBasis';
import { defineQuery } from './queries';
import { useRecorder } from './recorder';

const DEMO_FEED = { deviceId: null, isLinked: true, isStandIn: false, isDemo: true, trouble: null };

/** The monitor that Record shows: the linked one, or the demo's own. */
export function useShownMonitor() {
  const feed = useSyncExternalStore(onMonitorFeedChange, getMonitorFeed);
  return useRecorder(({ trip }) => trip?.isDemo) ? DEMO_FEED : feed;
}

export const useRangeBasis = defineQuery('rangeBasis', getRangeBasis);
