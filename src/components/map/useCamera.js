import { useMemo, useState } from 'react';
import { fitCamera, followCamera, pannedCentre, zoomedScale } from '../../logic/map/camera';

const FIT_MARGIN_PX = 36;
const ZOOM_FACTOR = 2;

/** Follows `followed`, or else fits `extent`, until the rider moves the map. Zooming keeps following. */
export function useCamera({ extent, followed, frame, focus }) {
  const [choice, setChoice] = useState(null);
  // A map with no foot has no button to come back with, so it cannot be moved. A new focus takes any map back.
  if (choice && (!frame.hasFoot || choice.focus !== focus)) setChoice(null);
  const chosen = choice?.camera ?? null;
  const setChosen = (camera) => setChoice(camera && frame.hasFoot ? { focus, camera } : null);
  const isFollowing = Boolean(followed);
  const fitted = useMemo(
    () => (frame && !isFollowing ? fitCamera(extent, frame, FIT_MARGIN_PX) : null),
    [extent, frame, isFollowing],
  );
  const automatic = followed ? followCamera(followed) : fitted;
  const camera = frame && automatic ? { ...automatic, ...chosen } : null;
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
        centre: pannedCentre(camera, { x: (x * frame.width) / 3, y: (y * frame.height) / 3 }),
      }),
  };
}
