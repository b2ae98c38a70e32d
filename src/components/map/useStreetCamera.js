import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useLook } from '../../context/LookContext';
import { cameraOf, isSameView, regionOf, zoomOf } from '../../logic/map/camera';

const GLIDE_MS = 400;

const isApple = () => Platform.OS === 'ios';

// Given a region, Google's map throws if its padding leaves no room. Apple's has no zoom level.
const googleCameraOf = (camera) => ({
  center: { latitude: camera.centre.lat, longitude: camera.centre.lon },
  zoom: zoomOf(camera),
  heading: 0,
  pitch: 0,
});

function show(map, camera, width, glides) {
  if (isApple()) map.animateToRegion(regionOf(camera, { width }), glides ? GLIDE_MS : 0);
  else if (glides) map.animateCamera(googleCameraOf(camera), { duration: GLIDE_MS });
  else map.setCamera(googleCameraOf(camera));
}

/** Keeps a MapView on `camera`, and tells `onMove` where the rider's own gestures leave it. */
export function useStreetCamera({ camera, frame, onMove }) {
  const { reducesMotion } = useLook();
  const map = useRef(null);
  const rider = useRef({ isTouching: false, actedLast: false, isMovingMap: false, leftAt: null });
  const shown = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initial] = useState(() =>
    isApple() ? { initialRegion: regionOf(camera, frame) } : { initialCamera: googleCameraOf(camera) },
  );

  const { centre, scale } = camera;
  useEffect(() => {
    const { isTouching, isMovingMap, leftAt } = rider.current;
    const isThere = leftAt?.centre === centre && leftAt.scale === scale;
    if (!isReady || isTouching || isMovingMap || isThere) return;
    Object.assign(rider.current, { actedLast: false, leftAt: null });
    show(map.current, { centre, scale }, frame.width, shown.current !== null && !reducesMotion);
    shown.current = { centre, scale };
  }, [isReady, centre, scale, frame, reducesMotion]);

  // Only Google's map says that a change is a gesture. On Apple's it is one if a touch came after our last move.
  function onRegionChangeStart(_, { isGesture }) {
    if (isApple() ? rider.current.actedLast : isGesture) rider.current.isMovingMap = true;
  }

  function onRegionChangeComplete(region) {
    if (!rider.current.isMovingMap) return;
    const leftAt = cameraOf(region, frame);
    Object.assign(rider.current, { isMovingMap: false, leftAt });
    if (shown.current && isSameView(shown.current, leftAt)) return;
    shown.current = leftAt;
    onMove(leftAt);
  }

  // A drag that catches Apple's map in mid-glide may start no change of its own.
  const onPanDrag = isApple() ? () => (rider.current.isMovingMap = true) : undefined;
  const onTouchEnd = () => (rider.current.isTouching = false);

  return {
    isReady,
    mapProps: {
      ...initial,
      ref: map,
      onMapReady: () => setIsReady(true),
      onRegionChangeStart,
      onRegionChangeComplete,
      onPanDrag,
    },
    touchProps: {
      onTouchStart: () => Object.assign(rider.current, { isTouching: true, actedLast: true }),
      onTouchEnd,
      onTouchCancel: onTouchEnd,
    },
  };
}
