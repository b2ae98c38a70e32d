import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import { distanceFigure } from '../../utils/units';
import Card from '../layout/Card';
import RouteMap from '../map/RouteMap';
import StrokeKey from '../map/StrokeKey';
import { heatKey } from '../map/strokes';
import Badge from '../text/Badge';
import FigureGrid from '../text/FigureGrid';

const LEVEL_NAMES = ['Rarely', 'Sometimes', 'Often', 'Most'];
const LEGEND = (
  <StrokeKey
    label="How often ridden"
    entries={heatKey.map((stroke, i) => ({ ...stroke, text: LEVEL_NAMES[i] }))}
  />
);

export default function ActivityHeat({ activity, units, mapStyle }) {
  const { colors } = useLook();
  const figures = [
    { label: 'Trips', value: String(activity.tripCount) },
    { label: 'Distance', tone: 'accentInk', ...distanceFigure(activity.distanceM, units) },
  ];
  return (
    <>
      <RouteMap
        label="Map of your routes, thicker and warmer where you ride most"
        heat={activity.heat}
        {...{ units, mapStyle }}
        legend={LEGEND}
        style={{
          flexGrow: 1,
          minHeight: 240,
          borderWidth: 1,
          borderColor: colors.hairline,
          borderRadius: RADII.card,
        }}
      />
      <Card>
        {activity.isDemo && <Badge label="Demo rides" tone="info" />}
        <FigureGrid figures={figures} minCellWidth={110} />
      </Card>
    </>
  );
}
