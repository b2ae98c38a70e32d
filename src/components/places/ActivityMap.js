import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { HEAT_LEVELS_FROM_TRIPS } from '../../config/activity';
import { useLook } from '../../context/LookContext';
import GradeLegend from '../map/GradeLegend';
import { hasStreetMap } from '../map/StreetMap';
import StrokeKey from '../map/StrokeKey';
import { heatRamp, heatStrokes, placeMarksOf, plainStrokes, steepStrokes } from '../map/strokes';
import FramedMap from '../trip/FramedMap';

// The map takes every drag that starts on it, so some of the page must always show for scrolling.
const SHARE_OF_WINDOW = 0.5;
const MIN_HEIGHT = 240;

const LABELS = {
  often: 'Map of your routes, thicker and stronger where you ride most',
  steep: 'Map of your routes, coloured by grade',
  noted: 'Map of your routes, with your observations',
};

function tripsText(level) {
  const [from, next] = HEAT_LEVELS_FROM_TRIPS.slice(level);
  if (!next) return `${from}+ trips`;
  return from === 1 ? '1 trip' : `${from}–${next - 1}`;
}

function drawLayer(layer, lines, { colors, isDark }) {
  if (layer === 'noted') return { strokes: plainStrokes(lines, colors) };
  if (layer === 'steep') {
    return {
      strokes: steepStrokes(lines),
      legend: <GradeLegend hasUnknown={lines.some(({ level }) => level < 0)} />,
    };
  }
  const ramp = heatRamp(
    lines.reduce((hottest, { level }) => Math.max(hottest, level), 0),
    isDark,
  );
  const entries = ramp.map((stroke, level) => ({ ...stroke, text: tripsText(level) }));
  return {
    strokes: heatStrokes(lines, ramp),
    legend: <StrokeKey label="How often ridden" entries={entries} isBare />,
  };
}

/** One `layer` of the activity map, from its `lines` and `places`. */
export default function ActivityMap({ layer, lines, places, mapStyle, ...map }) {
  const look = useLook();
  const { colors } = look;
  const isDark = look.isDark || (hasStreetMap && mapStyle === 'satellite');
  const { height } = useWindowDimensions();
  const drawn = useMemo(() => drawLayer(layer, lines, { colors, isDark }), [layer, lines, colors, isDark]);
  // A mark would hide the colour of its slope.
  const placeMarks = useMemo(
    () => placeMarksOf(places.filter(({ line, status }) => !line || status)),
    [places],
  );
  return (
    <FramedMap
      label={LABELS[layer]}
      {...{ ...map, ...drawn, placeMarks, mapStyle }}
      style={{ minHeight: Math.max(MIN_HEIGHT, height * SHARE_OF_WINDOW) }}
    />
  );
}
