import { shallowEqual, useSelector } from 'react-redux';
import { RANGE_MIN_TRIPS } from '../../config/monitor';
import { rangeFigure } from '../../logic/monitor/figures';
import { batteryWarning, isInReserve, shownCharge } from '../../logic/monitor/gauge';
import { estimateRange } from '../../logic/monitor/range';
import { useRangeBasis } from '../../store/power';
import { usePrefs } from '../../store/prefs';
import { useRecorder } from '../../store/recorder';

const RANGE_NEEDS = { capacity: 'Needs the capacity', trips: `Needs ${RANGE_MIN_TRIPS} trips` };

/** What both forms of the gauge show. `range` is null for the demo, which has no device to take one from. */
export function useGauge({ deviceId }) {
  const { units } = usePrefs();
  const socPct = useRecorder(({ view }) => shownCharge(view));
  const isLive = useRecorder(({ view }) => view.monitor === 'receiving');
  const warning = useSelector(({ recorder }) => batteryWarning(recorder.view), shallowEqual);
  const { currentData: basis } = useRangeBasis(deviceId, { skip: !deviceId });
  const estimate = basis && estimateRange({ ...basis, socPct });
  const warningInk = warning && `${warning.tone}Ink`;
  return {
    socPct,
    isInReserve: isInReserve(socPct),
    warning,
    ink: warningInk ?? (isLive ? 'ink' : 'inkSoft'),
    barTone: warningInk ?? (isLive ? 'accentEdge' : 'outline'),
    range: estimate && {
      figure: rangeFigure(estimate.rangeM, units),
      isKnown: !estimate.reason,
      needs: RANGE_NEEDS[estimate.reason],
    },
  };
}
