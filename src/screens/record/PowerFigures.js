import { View } from 'react-native';
import AppText from '../../components/text/AppText';
import Badge from '../../components/text/Badge';
import FigureGrid from '../../components/text/FigureGrid';
import {
  ampHoursFigure,
  chargeFigure,
  powerFigure,
  rangeFigure,
  voltsFigure,
} from '../../logic/monitor/figures';
import { rangeNote } from '../../logic/monitor/messages';
import { estimateRange } from '../../logic/monitor/range';
import { useRangeBasis } from '../../store/power';
import { usePrefs } from '../../store/prefs';
import { useRecorderView } from '../../store/recorder';
import MonitorStatus from './MonitorStatus';

/** Null for the demo, which has no device to take a range from. */
function useRange({ deviceId }, socPct) {
  const { units } = usePrefs();
  const { currentData: basis } = useRangeBasis(deviceId, { skip: !deviceId });
  if (!basis) return null;
  const { rangeM, reason } = estimateRange({ ...basis, socPct });
  return { figure: rangeFigure(rangeM, units), note: rangeNote(reason, units) };
}

export default function PowerFigures({ monitor, isLarge }) {
  const view = useRecorderView('monitor', 'watts', 'volts', 'socPct', 'alarms', 'tripAh', 'isTripAhPartial');
  const range = useRange(monitor, view.socPct);
  const tone = view.monitor === 'receiving' ? 'ink' : 'inkSoft';
  const draw = [
    { label: 'Power', tone, ...powerFigure(view.watts) },
    { label: 'Trip use', ...ampHoursFigure(view.tripAh, view.isTripAhPartial) },
  ];
  const battery = [
    { label: 'Charge', tone, ...chargeFigure(view.socPct) },
    { label: 'Voltage', tone, ...voltsFigure(view.volts) },
    range && { label: 'Range', tone, ...range.figure },
  ].filter(Boolean);
  const status = <MonitorStatus monitor={monitor} />;
  const layout = isLarge ? { variant: 'figureMid', minCellWidth: 100 } : { columns: 3 };
  return (
    <View style={{ gap: 8 }}>
      <FigureGrid figures={draw} lastCell={status} {...layout} />
      {view.alarms.map((alarm) => (
        <Badge key={alarm} tone="danger" icon="alert-circle" label={alarm} />
      ))}
      <FigureGrid
        figures={battery}
        columns={isLarge ? battery.length : 3}
        variant="figureTiny"
        minCellWidth={72}
      />
      {range && (
        <AppText variant="note" tone="inkSoft">
          {range.note}
        </AppText>
      )}
    </View>
  );
}
