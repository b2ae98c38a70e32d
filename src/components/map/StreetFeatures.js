import { Fragment, memo } from 'react';
import { Platform } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import MapMark from './MapMark';

// The two maps keep their children differently:
// - Google's overwrites where it should insert, so children are only ever added at the end. React Native sorts
//   them by zIndex first, so that rises through the list.
// - Apple's ignores zIndex and puts a changed line on top, so a changed layer is replaced with all those above it.

const CENTRE = { x: 0.5, y: 0.5 };

const layerSerials = new WeakMap();
let layersSeen = 0;

function serialOf(layer) {
  if (!layerSerials.has(layer)) layerSerials.set(layer, layersSeen++);
  return layerSerials.get(layer);
}

const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

// Lines are solid, because Android cannot take a dash off again. A line resends all its points when it is drawn.
const Line = memo(function Line({ positions, color, width, cap, zIndex }) {
  return (
    <Polyline
      coordinates={positions.map(coordinateOf)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={cap}
      zIndex={zIndex}
    />
  );
});

function linesOf(layers) {
  return layers.flatMap((strokes, depth) => {
    const below = layers.slice(0, depth + 1);
    const version = Platform.OS === 'ios' ? below.map(serialOf).join() : '';
    return strokes
      .filter(({ isDrawnOnly }) => !isDrawnOnly)
      .flatMap(({ color, width, isCasing, lines }) =>
        // A casing's round end would cover the end of the layer beneath.
        lines.map((positions) => ({ version, positions, color, width, cap: isCasing ? 'butt' : 'round' })),
      );
  });
}

// Android takes a picture of a mark once, so it turns that picture. Apple's map shows the live view, and cannot.
function Mark({ position, headingDeg = null, zIndex, placeId, onPressPlace, ...mark }) {
  const turnsPicture = Platform.OS === 'android' && headingDeg !== null;
  return (
    <Marker
      coordinate={coordinateOf(position)}
      anchor={CENTRE}
      rotation={turnsPicture ? headingDeg : 0}
      zIndex={zIndex}
      onPress={placeId && (() => onPressPlace(placeId))}
    >
      <MapMark {...mark} headingDeg={turnsPicture ? 0 : headingDeg} />
    </Marker>
  );
}

const pictureOf = ({ id, number, isSilenced, headingDeg }) =>
  [id, number, isSilenced, Number.isFinite(headingDeg)].join();

/** A street map's children. Marks come first, because lines come and go far more often. */
export default function StreetFeatures({ layers, marks, onPressPlace }) {
  return (
    <Fragment key={marks.map(pictureOf).join(' ')}>
      {marks.map(({ id, ...mark }, i) => (
        <Mark key={id} zIndex={i} onPressPlace={onPressPlace} {...mark} />
      ))}
      {linesOf(layers).map(({ version, ...line }, i) => (
        <Line key={`${version} ${i}`} zIndex={marks.length + i} {...line} />
      ))}
    </Fragment>
  );
}
