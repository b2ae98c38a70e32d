import { useIsFocused } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import { useLook } from '../../context/LookContext';
import { strokesInView } from '../../logic/map/inView';
import StreetFeatures from './StreetFeatures';
import { streetStyle } from './streetStyles';
import { useStreetCamera } from './useStreetCamera';

// Android crashes if a map mounts without a Google key.
export const hasStreetMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

function ShownMap({ camera, frame, footTop, layers, marks, mapStyle, onMove, onPressPlace }) {
  const look = useLook();
  const { isReady, mapProps, touchProps } = useStreetCamera({ camera, frame, onMove });
  const [[lowest, ...above], { centre, scale }] = [layers, camera];
  const shown = useMemo(
    () => strokesInView(lowest, { centre, scale }, frame),
    [lowest, centre, scale, frame],
  );
  // This also keeps the map maker's logo above the legend, as their terms require.
  const padding = { top: frame.top, bottom: Math.max(frame.bottom, footTop), left: 0, right: 0 };
  return (
    <View style={StyleSheet.absoluteFill} {...touchProps}>
      <MapView
        style={StyleSheet.absoluteFill}
        // Android crashes if the padding changes before the map is ready.
        mapPadding={isReady ? padding : undefined}
        scrollEnabled={frame.hasFoot}
        zoomEnabled={frame.hasFoot}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        {...streetStyle(mapStyle, look, Platform.OS)}
        {...mapProps}
      >
        <StreetFeatures layers={[shown, ...above]} marks={marks} onPressPlace={onPressPlace} />
      </MapView>
    </View>
  );
}

/** Apple's or Google's map. It goes with its screen, because a hidden Android map comes back with old lines. */
export default function StreetMap(props) {
  return useIsFocused() ? <ShownMap {...props} /> : null;
}
