// react-native-maps with the habits of its native halves: Apple's map on iOS, and Google's on Android.
import Constants from 'expo-constants';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Platform, View } from 'react-native';

const READY_AFTER_MS = 800;

const isGoogle = Platform.OS === 'android';
const NativeMapContext = createContext(null);

/** The maps that are mounted now. */
export const nativeMaps = new Set();

// React Native hands children over in the order of their zIndex.
const byZIndex = (features) => [...features].sort((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0));
const without = (list, item) => list.filter((other) => other !== item);

class NativeMap {
  children = [];
  // Google's own list of the children, and what is really on the map.
  slots = [];
  drawn = [];
  moves = [];

  insert(feature) {
    this.children = byZIndex([...this.children, feature]);
    // An insertion overwrites the slot, and the child that held it can never be taken off the map.
    this.slots[this.children.indexOf(feature)] = feature;
    this.drawn.push(feature);
  }

  remove(feature) {
    this.children = without(this.children, feature);
    if (isGoogle && !this.slots.includes(feature)) return;
    this.slots = without(this.slots, feature);
    this.drawn = without(this.drawn, feature);
  }

  // Apple's map has no zIndex for lines: the last one to change is on top.
  update(feature) {
    if (!isGoogle) this.drawn = [...without(this.drawn, feature), feature];
  }

  /** The props of each 'line' or 'marker' that the rider sees, from the bottom up. */
  shown(kind) {
    const features = isGoogle ? byZIndex(this.drawn) : this.drawn;
    return features.filter((feature) => feature.kind === kind).map(({ props }) => props);
  }

  // Apple's map never says that a change is a gesture.
  startChange({ byRider }) {
    this.props.onRegionChangeStart?.({}, { isGesture: isGoogle && byRider });
  }

  endChange(region, { byRider }) {
    this.props.onRegionChangeComplete?.(region, { isGesture: isGoogle && byRider });
  }

  moveTo({ latitude, longitude }, isAnimated) {
    this.moves.push({ latitude, longitude, isAnimated });
    this.startChange({ byRider: false });
    this.endChange({ latitude, longitude, latitudeDelta: 0.01, longitudeDelta: 0.01 }, { byRider: false });
  }
}

function useFeature(kind, props) {
  const map = useContext(NativeMapContext);
  const feature = useRef({ kind, props });
  useLayoutEffect(() => {
    const mounted = feature.current;
    map.insert(mounted);
    return () => map.remove(mounted);
  }, [map]);
  useLayoutEffect(() => {
    const { coordinates } = feature.current.props;
    feature.current.props = props;
    if (JSON.stringify(coordinates) !== JSON.stringify(props.coordinates)) map.update(feature.current);
  });
}

export function Polyline(props) {
  useFeature('line', props);
  return null;
}

export function Marker({ children, ...props }) {
  useFeature('marker', props);
  return children;
}

export default function MapView({ ref, children, ...props }) {
  if (isGoogle && !Constants.expoConfig?.extra?.hasGoogleMapsKey) throw new Error('API key not found');
  const native = useRef(null);
  const [map] = useState(() => new NativeMap());
  const [isReady, setIsReady] = useState(false);

  useLayoutEffect(() => {
    const before = native.current?.props ?? props;
    const isRepadded = JSON.stringify(before.mapPadding) !== JSON.stringify(props.mapPadding);
    if (isGoogle && isRepadded && !isReady) throw new Error('setPadding on a null GoogleMap');
    native.current = Object.assign(map, { props });
  });

  useEffect(() => {
    nativeMaps.add(map);
    const timer = setTimeout(() => {
      setIsReady(true);
      map.props.onMapReady?.();
    }, READY_AFTER_MS);
    return () => {
      nativeMaps.delete(map);
      clearTimeout(timer);
    };
  }, [map]);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region, durationMs) => map.moveTo(region, durationMs > 0),
    animateCamera: ({ center }) => map.moveTo(center, true),
    setCamera: ({ center }) => map.moveTo(center, false),
  }));

  return (
    <View testID="street map">
      <NativeMapContext value={map}>{isReady && children}</NativeMapContext>
    </View>
  );
}
