import {
  cameraOf,
  fitCamera,
  followCamera,
  groundMetresPerPixel,
  isSameView,
  pannedCentre,
  regionOf,
  scaleBar,
  toPixel,
  withPinsNearby,
  zoomOf,
} from '../../../src/logic/map/camera';
import { positionAt } from '../../../src/utils/geo';

const FRAME = { width: 400, height: 300, top: 50 };

test.each([
  ['in Oslo', { lat: 60, lon: 10 }],
  ['across the date line', { lat: -17, lon: 179.999 }],
])('a route %s fills the frame up to its margin', (_, origin) => {
  const [west, east] = [origin, positionAt(origin, { x: 1000, y: 0 })];
  const camera = fitCamera([[west, east]], FRAME, 20);
  expect(toPixel(camera, FRAME, west)).toEqual({ x: expect.closeTo(20), y: expect.closeTo(200) });
  expect(toPixel(camera, FRAME, east).x).toBeCloseTo(380);
  expect(groundMetresPerPixel(camera)).toBeCloseTo(1000 / 360);
});

test('one position gives a finite view, and none gives no view', () => {
  expect(groundMetresPerPixel(fitCamera([[{ lat: 1, lon: 1 }]], FRAME, 20))).toBeCloseTo(0.25);
  expect(fitCamera([[]], FRAME, 20)).toBeNull();
});

test("a camera survives the trip through a native map's region", () => {
  const camera = followCamera({ lat: 52, lon: -1 });
  expect(cameraOf(regionOf(camera, FRAME), FRAME)).toEqual({
    centre: camera.centre,
    scale: expect.closeTo(camera.scale),
  });
});

test("Google's zoom 17 is 1.19 m a pixel at the equator", () => {
  expect(zoomOf({ scale: 1.194 })).toBeCloseTo(17);
});

test.each([
  [1, 'metric', '50 m', 50],
  [30, 'metric', '2 km', 66.67],
  [1, 'imperial', '200 ft', 60.96],
  [20, 'imperial', '1 mi', 80.47],
])('at %d m a pixel the %s bar reads %s', (metresPerPixel, units, text, width) => {
  expect(scaleBar(metresPerPixel, 84, units)).toEqual({ text, width: expect.closeTo(width) });
});

test('a route is framed with the pins beside it, and without a distant one', () => {
  const at = (x) => positionAt({ lat: 53.8, lon: 179.999 }, { x, y: 0 });
  const [route, beside, distant] = [[at(0), at(500)], at(650), at(40_000)];
  expect(withPinsNearby([route], [beside, distant])).toEqual([route, [beside]]);
  expect(withPinsNearby([], [distant])).toEqual([[distant]]);
});

test('a slip of the finger leaves the view the same, and a drag or a pinch does not', () => {
  const camera = { centre: { lat: 53.8, lon: -1.55 }, scale: 2 };
  const dragged = (x) => ({ ...camera, centre: pannedCentre(camera, { x, y: 0 }) });
  const views = [dragged(3), dragged(30), { ...camera, scale: 2.5 }];
  expect(views.map((view) => isSameView(camera, view))).toEqual([true, false, false]);
});
