import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { useSize } from '../layout/useSize';
import DrawnMap from './DrawnMap';
import MapButtons from './MapButtons';
import ScaleBar from './ScaleBar';
import StreetMap, { hasStreetMap } from './StreetMap';
import { casingStroke, gradeStrokes, heatStrokes } from './strokes';
import { useCamera } from './useCamera';

const NONE = [];
const UNCOVERED = { top: 0, bottom: 0 };
const FOOT_HEIGHT = 56;
const MIN_HEIGHT_FOR_FOOT = 2 * FOOT_HEIGHT;

function marksOf(runs, pins, rider) {
  const start = runs[0]?.positions[0];
  const end = !rider && runs.at(-1)?.positions.at(-1);
  return [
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

const useRouteLayers = (runs) => useMemo(() => [[casingStroke(runs)], gradeStrokes(runs)], [runs]);

/**
 * Draws a route's `runs` by grade, with `pins`, or the `heat` of many routes. Given a `rider` it follows them,
 * and `newestRuns` is the part that still changes. `insets` is how much of its top and bottom is covered.
 */
function RouteMap(props) {
  const { label, units, mapStyle, rider, legend, style, insets = UNCOVERED } = props;
  const { runs = NONE, newestRuns = NONE, heat = NONE, pins = NONE } = props;
  const { colors } = useLook();
  const [size, onLayout] = useSize();
  const extent = useMemo(
    () => [...[...runs, ...heat].map(({ positions }) => positions), pins],
    [runs, heat, pins],
  );
  const frame = useMemo(() => size && frameOf(size, insets), [size, insets]);
  const view = useCamera({ extent, followed: rider?.position, frame });
  const [casing, grades] = useRouteLayers(runs);
  const [newestCasing, newestGrades] = useRouteLayers(newestRuns);
  const heatLayer = useMemo(() => heatStrokes(heat), [heat]);
  // A street map redraws all that lies above a change, so there the newest part goes on top.
  const route = hasStreetMap
    ? [casing, grades, newestCasing, newestGrades]
    : [casing, newestCasing, grades, newestGrades];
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
            layers={[heatLayer, ...route]}
            marks={marksOf(runs.length > 0 ? runs : newestRuns, pins, rider)}
            mapStyle={mapStyle}
            onMove={view.moveTo}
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
