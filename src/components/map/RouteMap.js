import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { withPinsNearby } from '../../logic/map/camera';
import { marksInView } from '../../logic/map/inView';
import { useSize } from '../layout/useSize';
import DrawnMap from './DrawnMap';
import MapButtons from './MapButtons';
import ScaleBar from './ScaleBar';
import StreetMap, { hasStreetMap } from './StreetMap';
import { casingStroke, focusStrokes, gradeStrokes, leftOutStroke } from './strokes';
import { useCamera } from './useCamera';

const NONE = [];
const UNCOVERED = { top: 0, bottom: 0 };
const FOOT_HEIGHT = 56;
const MIN_HEIGHT_FOR_FOOT = 2 * FOOT_HEIGHT;

function marksOf(runs, placeMarks, { pins = NONE, focus, rider }) {
  const start = runs[0]?.positions[0];
  const end = !rider && runs.at(-1)?.positions.at(-1);
  return [
    ...placeMarks,
    focus?.positions.length === 1 && { id: 'focus', kind: 'focus', position: focus.positions[0] },
    start && { id: 'start', kind: 'start', position: start },
    end && { id: 'end', kind: 'end', position: end },
    ...pins.map(({ id, lat, lon, number }) => ({ id, kind: 'pin', position: { lat, lon }, number })),
    rider && { id: 'rider', kind: 'rider', ...rider },
  ].filter(Boolean);
}

function frameOf({ width, height }, insets) {
  const hasFoot = height - insets.top - insets.bottom >= MIN_HEIGHT_FOR_FOOT;
  const bottom = insets.bottom + (hasFoot ? FOOT_HEIGHT : 0);
  return { width, height: Math.max(1, height - insets.top - bottom), top: insets.top, bottom, hasFoot };
}

function useExtent({ runs = NONE, leftOutRuns = NONE, pins = NONE, focus, opening }) {
  return useMemo(() => {
    if (focus || opening) return [focus?.positions ?? opening];
    const lines = [...runs, ...leftOutRuns].map(({ positions }) => positions);
    return withPinsNearby(lines, pins);
  }, [runs, leftOutRuns, pins, focus, opening]);
}

const useRouteLayers = (runs) => useMemo(() => [[casingStroke(runs)], gradeStrokes(runs)], [runs]);

function useLayers({ runs = NONE, newestRuns = NONE, leftOutRuns = NONE, strokes = NONE, focus }) {
  const { colors } = useLook();
  const below = useMemo(
    () => [...strokes, leftOutStroke(leftOutRuns), ...focusStrokes(focus, colors)],
    [strokes, leftOutRuns, focus, colors],
  );
  const [casing, grades] = useRouteLayers(runs);
  const [newestCasing, newestGrades] = useRouteLayers(newestRuns);
  // A street map redraws all that lies above a change, so there the newest part goes on top.
  return hasStreetMap
    ? [below, casing, grades, newestCasing, newestGrades]
    : [below, casing, newestCasing, grades, newestGrades];
}

/**
 * Draws a route's `runs` by grade, with its `pins` and `leftOutRuns`, over any other `strokes` and `placeMarks`.
 * Given a `rider` it follows them, and `newestRuns` is the part that still changes. Else it frames the `positions`
 * of its `focus`, the positions in `opening`, or the route. `insets` is how much of its top and bottom is covered.
 */
function RouteMap(props) {
  const { label, units, mapStyle, rider, legend, focus, style, onPressPlace } = props;
  const { runs = NONE, newestRuns = NONE, placeMarks = NONE, insets = UNCOVERED } = props;
  const { colors } = useLook();
  const [size, onLayout] = useSize();
  const frame = useMemo(() => size && frameOf(size, insets), [size, insets]);
  const view = useCamera({ extent: useExtent(props), followed: rider?.position, frame, focus });
  const layers = useLayers(props);
  const [footSize, onFootLayout] = useSize();
  const footBottom = insets.bottom + 8;
  const BaseMap = hasStreetMap ? StreetMap : DrawnMap;
  return (
    <View onLayout={onLayout} style={[{ overflow: 'hidden', backgroundColor: colors.mapBlank }, style]}>
      {view.camera && (
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <BaseMap
            camera={view.camera}
            frame={frame}
            footTop={frame.hasFoot && footSize ? footBottom + footSize.height : 0}
            layers={layers}
            marks={marksOf(
              runs.length > 0 ? runs : newestRuns,
              marksInView(placeMarks, view.camera, frame),
              props,
            )}
            mapStyle={mapStyle}
            onMove={view.moveTo}
            onPressPlace={onPressPlace}
          />
        </View>
      )}
      {view.camera && frame.hasFoot && (
        <View
          onLayout={onFootLayout}
          style={[styles.foot, { bottom: footBottom }, view.isMoved && styles.wrapping]}
        >
          <View style={styles.keys}>
            {!hasStreetMap && <ScaleBar camera={view.camera} units={units} />}
            {legend}
          </View>
          <MapButtons view={view} follows={Boolean(rider)} />
        </View>
      )}
    </View>
  );
}

export default memo(RouteMap);

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    pointerEvents: 'box-none',
  },
  wrapping: { flexWrap: 'wrap' },
  keys: { flexShrink: 1, gap: 6, pointerEvents: 'none' },
});
