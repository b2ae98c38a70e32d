import { useMemo } from 'react';
import { distanceFigure } from '../../utils/units';
import Card from '../layout/Card';
import StrokeKey from '../map/StrokeKey';
import { heatKey, heatStrokes } from '../map/strokes';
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
  const drawn = useMemo(
    () => ({
      strokes: heatStrokes(activity.heat),
      opening: activity.heat.flatMap(({ positions }) => positions),
    }),
    [activity],
  );
  const figures = [
    { label: 'Trips', value: String(activity.tripCount) },
    { label: 'Distance', tone: 'accentInk', ...distanceFigure(activity.distanceM, units) },
  ];
  return (
    <>
      <FramedMap
        label="Map of your routes, thicker and warmer where you ride most"
        {...drawn}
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
