import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { CUE_SHOWN_MS, OFFER_SHOWN_MS } from '../../config/glance';
import { chooseMessage, isShownCue } from '../../logic/glance/messages';
import { batteryWarning } from '../../logic/monitor/gauge';
import { MONITOR_MESSAGES } from '../../logic/monitor/messages';
import { onCue } from '../../services/audio/sounds';
import { useShownMonitor } from '../../store/power';
import { usePrefs } from '../../store/prefs';
import { useLocationTrouble, useRecorder, useRecorderView } from '../../store/recorder';
import { LOCATION_TROUBLES } from './locationTroubles';

const VIEW_FIELDS = ['phase', 'gps', 'notCounting', 'isMovingWhilePaused', 'uncountedM', 'restingSinceT'];

function useFreshCues() {
  const [cues, setCues] = useState([]);
  useEffect(() => {
    const timers = new Set();
    const stopListening = onCue((cue) => {
      if (!isShownCue(cue)) return;
      setCues((all) => [...all, cue]);
      const timer = setTimeout(
        () => {
          timers.delete(timer);
          setCues((all) => all.filter((other) => other !== cue));
        },
        cue.placeId ? OFFER_SHOWN_MS : CUE_SHOWN_MS,
      );
      timers.add(timer);
    });
    return () => {
      stopListening();
      timers.forEach(clearTimeout);
    };
  }, []);
  return cues;
}

/** Whether `value` is set, and has become what it is within the last `freshMs`. */
function useIsFresh(value, freshMs) {
  const [stale, setStale] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setStale(value), value ? freshMs : 0);
    return () => clearTimeout(timer);
  }, [value, freshMs]);
  return Boolean(value) && value !== stale;
}

export function useMonitorTrouble() {
  const { isLinked, trouble } = useShownMonitor();
  const { problem } = useRecorderView('problem');
  return isLinked ? MONITOR_MESSAGES[trouble ?? problem] : undefined;
}

/** What the message slot says now, or null. `addedId` is the observation that the rider added last. */
export function useMessage(addedId) {
  const { units, hasSeenScreenOffNote, keepScreenOn } = usePrefs();
  const view = useRecorderView(...VIEW_FIELDS);
  const { isLinked, isDemo } = useShownMonitor();
  const lastId = useRecorder(({ lastObservation }) => lastObservation?.id);
  const warning = useSelector(({ recorder }) => batteryWarning(recorder.view), shallowEqual);
  return chooseMessage({
    ...view,
    units,
    cues: useFreshCues(),
    isWriteFailing: useRecorder(({ writeError }) => Boolean(writeError)),
    locationTrouble: LOCATION_TROUBLES[useLocationTrouble()],
    monitorTrouble: useMonitorTrouble(),
    batteryWarning: isLinked && warning,
    isObservationFresh: useIsFresh(addedId, CUE_SHOWN_MS) && addedId === lastId,
    isCountFresh: useIsFresh(Boolean(view.uncountedM), OFFER_SHOWN_MS),
    // Android goes on hearing the monitor while it is locked.
    needsScreenOffNote:
      Platform.OS === 'ios' && isLinked && !isDemo && !hasSeenScreenOffNote && !keepScreenOn,
  });
}
