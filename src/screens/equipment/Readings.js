import { View } from 'react-native';
import Badge from '../../components/text/Badge';
import FigureGrid from '../../components/text/FigureGrid';
import {
  ampsFigure,
  chargeFigure,
  counterFigure,
  midpointFigure,
  powerFigure,
  voltsFigure,
} from '../../logic/monitor/figures';

export default function Readings({ reading }) {
  const figures = [
    { label: 'Power', ...powerFigure(reading.watts), tone: 'accentInk' },
    { label: 'Charge', ...chargeFigure(reading.socPct) },
    { label: 'Voltage', ...voltsFigure(reading.volts) },
    { label: 'Current', ...ampsFigure(reading.amps) },
    { label: 'Consumed', ...counterFigure(reading.consumedAh) },
    { label: 'Midpoint', ...midpointFigure(reading.midpointDevPct), note: 'Calculated deviation' },
  ];
  return (
    <>
      <FigureGrid figures={figures} columns={3} minCellWidth={110} />
      {reading.alarms.length > 0 && (
        <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>
          {reading.alarms.map((alarm) => (
            <Badge key={alarm} label={alarm} icon="warning-outline" tone="danger" />
          ))}
        </View>
      )}
    </>
  );
}
