import { memo, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useLook } from '../../context/LookContext';
import { isNudge, pannedCentre, toPixel, toPlane } from '../../logic/map/camera';
import MapMark, { MARK_SIZE } from './MapMark';

const GRID_PX = 56;
const PRESS_REACH_PX = 32;

function pathOf(lines, origin) {
  const pair = (position) => {
    const { x, y } = toPlane(origin, position);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines.map((line) => `M${line.map(pair).join('L')}`).join('');
}

// Paths are made once, in plane metres. Following the rider changes only the transform around them.
const Layer = memo(function Layer({ strokes, origin, scale }) {
  const paths = useMemo(() => strokes.map(({ lines }) => pathOf(lines, origin)), [strokes, origin]);
  return strokes.map(
    ({ color, width, dash }, i) =>
      paths[i] !== '' && (
        <Path
          key={i}
          d={paths[i]}
          fill="none"
          stroke={color}
          strokeWidth={width * scale}
          strokeDasharray={dash?.map((length) => length * scale)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ),
  );
});

// The grid moves with the ground, which shows movement on a map that has no streets.
function Grid({ size, through }) {
  const { colors } = useLook();
  const offsets = (length, from) =>
    Array.from({ length: Math.ceil(length / GRID_PX) + 2 }, (_, i) =>
      Math.round((from % GRID_PX) + i * GRID_PX),
    );
  const columns = offsets(size.width, through.x).map((x) => `M${x} 0V${size.height}`);
  const rows = offsets(size.height, through.y).map((y) => `M0 ${y}H${size.width}`);
  return <Path d={[...columns, ...rows].join('')} stroke={colors.hairline} strokeWidth={1} opacity={0.55} />;
}

function useDrag(camera, onMove, onTap) {
  const start = useRef(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
      start.current = { camera, pageX, pageY, tap: { x: locationX, y: locationY } };
      // On Android this keeps a scroll view around the map from taking the drag.
      return true;
    },
    onResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
      const from = start.current;
      const shift = { x: from.pageX - pageX, y: from.pageY - pageY };
      if (from.tap && isNudge(shift)) return;
      from.tap = null;
      onMove({ centre: pannedCentre(from.camera, shift), scale: from.camera.scale });
    },
    onResponderRelease: () => start.current.tap && onTap(start.current.tap),
  };
}

function placeAt(tap, marks, pixelOf) {
  const reachOf = ({ position }) => Math.hypot(pixelOf(position).x - tap.x, pixelOf(position).y - tap.y);
  const reached = marks.filter((mark) => mark.placeId && reachOf(mark) <= PRESS_REACH_PX);
  return reached.sort((a, b) => reachOf(a) - reachOf(b))[0]?.placeId;
}

/** The route on a blank base, for where there is no street map. */
export default function DrawnMap({ camera, frame, layers, marks, onMove, onPressPlace }) {
  const size = { width: frame.width, height: frame.top + frame.height + frame.bottom };
  const pixelOf = (position) => toPixel(camera, frame, position);
  const drag = useDrag(camera, onMove, (tap) => {
    const placeId = placeAt(tap, marks, pixelOf);
    if (placeId) onPressPlace(placeId);
  });
  // Whole degrees: near enough for precise drawing, and seldom changing.
  const [lat, lon] = [Math.round(camera.centre.lat), Math.round(camera.centre.lon)];
  const origin = useMemo(() => ({ lat, lon }), [lat, lon]);
  const anchor = pixelOf(origin);
  const strokeScale = Number(camera.scale.toPrecision(2));
  return (
    <View style={styles.map} {...drag}>
      <Svg width={size.width} height={size.height} style={styles.drawing}>
        <Grid size={size} through={anchor} />
        <G transform={`translate(${anchor.x} ${anchor.y}) scale(${1 / camera.scale})`}>
          {layers.map((strokes, i) => (
            <Layer key={i} strokes={strokes} origin={origin} scale={strokeScale} />
          ))}
        </G>
      </Svg>
      {marks.map(({ id, position, placeId, ...mark }) => {
        const { x, y } = pixelOf(position);
        const isInView =
          Math.abs(x - size.width / 2) < size.width && Math.abs(y - size.height / 2) < size.height;
        return (
          isInView && (
            <View key={id} style={[styles.mark, { left: x - MARK_SIZE / 2, top: y - MARK_SIZE / 2 }]}>
              <MapMark {...mark} />
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, touchAction: 'none', userSelect: 'none' },
  // A tap's place is measured from the view that it lands on.
  drawing: { pointerEvents: 'none' },
  mark: { position: 'absolute', pointerEvents: 'none' },
});
