import { METRES_PER_DEGREE, RADIANS, wrapLon } from '../../utils/geo.js';
import { clamp } from '../../utils/numbers.js';
import { UNIT_SYSTEMS } from '../../utils/units.js';

// Maps are drawn in Mercator, as the phones' own are. A "plane" point is `{ x, y }` in metres at the equator,
// east and south of an origin. A camera is `{ centre, scale }`: a position, and plane metres per pixel.

const MAX_MERCATOR_LAT = 85;
const WORLD_PX_AT_ZOOM_0 = 256;
const SCALES = { min: 0.05, max: 100_000 };

// Ground metres per pixel, when following a rider and at the closest that a route is fitted.
const FOLLOW_M_PER_PX = 1.4;
const CLOSEST_FIT_M_PER_PX = 0.25;

// An unsteady finger moves this far in a tap.
const NUDGE_PX = 12;
const NUDGE_SCALE_SHARE = 0.05;

// A pin this far outside a route's box is framed with it, however short the route.
const PIN_REACH_M = 200;

const clampLat = (lat) => clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT);
const northing = (lat) => (Math.asinh(Math.tan(clampLat(lat) * RADIANS)) * METRES_PER_DEGREE) / RADIANS;
const stretchAt = ({ lat }) => 1 / Math.cos(clampLat(lat) * RADIANS);

export const toPlane = (origin, { lat, lon }) => ({
  x: wrapLon(lon - origin.lon) * METRES_PER_DEGREE,
  y: northing(origin.lat) - northing(lat),
});

const fromPlane = (origin, { x, y }) => ({
  lat: Math.atan(Math.sinh(((northing(origin.lat) - y) * RADIANS) / METRES_PER_DEGREE)) / RADIANS,
  lon: wrapLon(origin.lon + x / METRES_PER_DEGREE),
});

/** Where a position falls, in pixels. `frame` is the part of the view that nothing covers, from `top` down. */
export function toPixel({ centre, scale }, frame, position) {
  const { x, y } = toPlane(centre, position);
  return { x: frame.width / 2 + x / scale, y: frame.top + frame.height / 2 + y / scale };
}

export const followCamera = (position) => ({
  centre: position,
  scale: FOLLOW_M_PER_PX * stretchAt(position),
});

/** The north-west `corner` and the plane `extent` of the box around lists of positions. Null if there are none. */
function boxAround(positionLists) {
  const origin = positionLists.find((positions) => positions.length > 0)?.[0];
  if (!origin) return null;
  let [west, east, south, north] = [0, 0, origin.lat, origin.lat];
  for (const positions of positionLists) {
    for (const { lat, lon } of positions) {
      const eastward = wrapLon(lon - origin.lon);
      [west, east] = [Math.min(west, eastward), Math.max(east, eastward)];
      [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    }
  }
  return {
    corner: { lat: north, lon: origin.lon + west },
    extent: { x: (east - west) * METRES_PER_DEGREE, y: northing(north) - northing(south) },
  };
}

/** What to fit: the lines, and those pins that would not shrink them to a dot. */
export function withPinsNearby(lines, pins) {
  const box = boxAround(lines);
  if (!box) return [pins];
  const { corner, extent } = box;
  const reach = Math.max(PIN_REACH_M * stretchAt(corner), Math.hypot(extent.x, extent.y) / 4);
  const isNear = ({ x, y }) => Math.max(-x, x - extent.x, -y, y - extent.y) <= reach;
  return [...lines, pins.filter((pin) => isNear(toPlane(corner, pin)))];
}

/** The camera that shows every list of positions, `margin` pixels clear of the edges. Null if there are none. */
export function fitCamera(positionLists, frame, margin) {
  const box = boxAround(positionLists);
  if (!box) return null;
  const { corner, extent } = box;
  const centre = fromPlane(corner, { x: extent.x / 2, y: extent.y / 2 });
  const room = (pixels) => Math.max(pixels / 3, pixels - 2 * margin);
  const scale = Math.max(extent.x / room(frame.width), extent.y / room(frame.height));
  return { centre, scale: Math.max(scale, CLOSEST_FIT_M_PER_PX * stretchAt(centre)) };
}

export const isNudge = ({ x, y }) => Math.hypot(x, y) < NUDGE_PX;

/** Whether two cameras differ by no more than a slip of the finger. */
export function isSameView(before, after) {
  const { x, y } = toPlane(before.centre, after.centre);
  const isSameScale = Math.abs(after.scale / before.scale - 1) < NUDGE_SCALE_SHARE;
  return isSameScale && isNudge({ x: x / before.scale, y: y / before.scale });
}

export const zoomedScale = (scale, factor) => clamp(scale / factor, SCALES.min, SCALES.max);

/** The centre after the view moves `x` pixels right and `y` down. */
export const pannedCentre = ({ centre, scale }, { x, y }) =>
  fromPlane(centre, { x: x * scale, y: y * scale });

/** A strip one pixel high, so that its width alone sets the scale, whatever margins the map adds above and below. */
export function regionOf(camera, { width }) {
  const edge = (y) => pannedCentre(camera, { x: 0, y }).lat;
  return {
    latitude: camera.centre.lat,
    longitude: camera.centre.lon,
    latitudeDelta: edge(-0.5) - edge(0.5),
    longitudeDelta: Math.min(359, (camera.scale * width) / METRES_PER_DEGREE),
  };
}

export const zoomOf = ({ scale }) => Math.log2((360 * METRES_PER_DEGREE) / (WORLD_PX_AT_ZOOM_0 * scale));

export const cameraOf = ({ latitude, longitude, longitudeDelta }, { width }) => ({
  centre: { lat: latitude, lon: longitude },
  // Google Maps gives a negative span across the date line.
  scale: (((longitudeDelta + 360) % 360) * METRES_PER_DEGREE) / width,
});

export const groundMetresPerPixel = ({ centre, scale }) => scale / stretchAt(centre);

function roundDown(number) {
  const magnitude = 10 ** Math.floor(Math.log10(number));
  return [5, 2, 1].find((digit) => digit * magnitude <= number) * magnitude;
}

/** The longest round distance that fits in `maxWidth` pixels, as `{ width, text }`. */
export function scaleBar(metresPerPixel, maxWidth, units) {
  const { longM, long, shortM, short } = UNIT_SYSTEMS[units];
  const maxM = metresPerPixel * maxWidth;
  const [unitM, unit] = maxM >= longM ? [longM, long] : [shortM, short];
  const count = roundDown(maxM / unitM);
  return { width: (count * unitM) / metresPerPixel, text: `${count} ${unit}` };
}
