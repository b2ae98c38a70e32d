import Constants from 'expo-constants';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useLook } from '../../context/LookContext';
import { cameraOf, regionOf } from '../../logic/map/camera';
import MapMark from './MapMark';
import { streetStyle } from './streetStyles';

// Android crashes if a map mounts without a Google key.
export const hasStreetMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

const GLIDE_MS = 400;
const LAYER_DEPTH = 10;

const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

// A polyline sends all its points again whenever it is drawn, so a layer is drawn only when it changes.
const Layer = memo(function Layer({ strokes, depth }) {
  return strokes.flatMap(({ color, width, dash, lines, isDrawnOnly }, i) =>
    (isDrawnOnly ? [] : lines).map((line, j) => (
      <Polyline
        key={`${i} ${j}`}
        coordinates={line.map(coordinateOf)}
        strokeColor={color}
        strokeWidth={width}
        lineDashPattern={dash}
        zIndex={depth * LAYER_DEPTH + i}
      />
    )),
  );
});

export default function StreetMap({ camera, frame, layers, marks, mapStyle, onMove }) {
  const look = useLook();
  const map = useRef(null);
  const wasTouched = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = regionOf(camera, frame);
  const [initialRegion] = useState({ latitude, longitude, latitudeDelta, longitudeDelta });

  useEffect(() => {
    if (!isReady || wasTouched.current) return;
    const region = { latitude, longitude, latitudeDelta, longitudeDelta };
    map.current.animateToRegion(region, look.reducesMotion ? 1 : GLIDE_MS);
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta, look.reducesMotion]);

  // Only Google Maps says whether a change came from a gesture.
  function settle(region, details) {
    if (wasTouched.current || details?.isGesture) onMove(cameraOf(region, frame));
    wasTouched.current = false;
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // This also keeps the map maker's logo in sight, as their terms require.
      mapPadding={{ top: frame.top, bottom: frame.bottom, left: 0, right: 0 }}
      onMapReady={() => setIsReady(true)}
      onPanDrag={() => (wasTouched.current = true)}
      onRegionChangeComplete={settle}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      {...streetStyle(mapStyle, look, Platform.OS)}
    >
      {layers.map((strokes, depth) => (
        <Layer key={depth} strokes={strokes} depth={depth} />
      ))}
      {marks.map(({ id, position, ...mark }, i) => (
        <Marker key={id} coordinate={coordinateOf(position)} anchor={{ x: 0.5, y: 0.5 }} zIndex={i}>
          <MapMark {...mark} />
        </Marker>
      ))}
    </MapView>
  );
}
