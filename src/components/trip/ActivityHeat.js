import { distanceFigure } from '../../utils/units';
import Card from '../layout/Card';
import StrokeKey from '../map/StrokeKey';
import { heatKey } from '../map/strokes';
import Badge from '../text/Badge';
import FigureGrid from '../text/FigureGrid';
import FramedMap from './FramedMap';

const LEVEL_NAMES = ['Rarely', 'Sometimes', 'Often', 'Most'];
const LEGEND = (
  <StrokeKey
    label="How often ridden"
    entries={heatKey.map((stroke, i) => ({ ...stroke, text: LEVEL_NAMES[i] }))}
  />
);

export default function ActivityHeat({ activity, units, mapStyle }) {
  const figures = [
    { label: 'Trips', value: String(activity.tripCount) },
    { label: 'Distance', tone: 'accentInk', ...distanceFigure(activity.distanceM, units) },
  ];
  return (
    <>
      <FramedMap
        label="Map of your routes, thicker and warmer where you ride most"
        heat={activity.heat}
        {...{ units, mapStyle }}
        legend={LEGEND}
        style={{ flexGrow: 1, minHeight: 280 }}
      />
      <Card>
        {activity.isDemo && <Badge label="Demo rides" tone="info" />}
        <FigureGrid figures={figures} minCellWidth={110} />
      </Card>
    </>
  );
}
