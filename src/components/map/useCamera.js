import { useMemo, useState } from 'react';
import { fitCamera, followCamera, pannedCentre, zoomedScale } from '../../logic/map/camera';

const FIT_MARGIN_PX = 56;
const ZOOM_FACTOR = 2;

/** Follows `followed`, or else fits `extent`, until the rider moves the map. Zooming keeps following. */
export function useCamera({ extent, followed, size }) {
  const [chosen, setChosen] = useState(null);
  const isFollowing = Boolean(followed);
  const fitted = useMemo(
    () => (size && !isFollowing ? fitCamera(extent, size, FIT_MARGIN_PX) : null),
    [extent, size, isFollowing],
  );
  const automatic = followed ? followCamera(followed) : fitted;
  const camera = size && automatic ? { ...automatic, ...chosen } : null;
  const zoom = (factor) => setChosen({ ...chosen, scale: zoomedScale(camera.scale, factor) });
  return {
    camera,
    isMoved: chosen !== null,
    moveTo: setChosen,
    reset: () => setChosen(null),
    zoomIn: () => zoom(ZOOM_FACTOR),
    zoomOut: () => zoom(1 / ZOOM_FACTOR),
    pan: (x, y) =>
      setChosen({
        ...chosen,
        centre: pannedCentre(camera, { x: (x * size.width) / 3, y: (y * size.height) / 3 }),
      }),
  };
}
