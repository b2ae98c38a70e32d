import { GRADE_CASING } from '../../../src/styles/tokens';
import { go, simulateRide } from '../../support/rides';
import { closeApp, openOnRecord } from '../../support/wholeApp';

const FIXES = simulateRide([go(120, 3), go(120, 3, { gradePct: 8 }), go(900, 3)]).events;
const ELSEWHERE = { latitude: 52.3, longitude: 0.2, latitudeDelta: 0.004, longitudeDelta: 0.008 };

const maps = () => [...require('react-native-maps').nativeMaps];
const shownMap = () => maps()[0];
const touch = (event) => app.perform(() => app.fireEvent(app.screen.getByTestId('street map'), event));

let app;

beforeEach(async () => {
  app = await openOnRecord({ hasGoogleMapsKey: true });
  await app.press('Start');
  await app.ride(FIXES.slice(0, 10));
});

afterEach(closeApp);

test('a growing route leaves no stray line, and no casing covers its colours', async () => {
  await app.press('Add observation');
  await app.press('Kerb');
  await app.ride(FIXES.slice(10));

  const map = shownMap();
  expect(map.drawn).toHaveLength(map.children.length);
  expect(map.shown('marker')).toHaveLength(3);
  const lines = map.shown('line');
  const isCasing = ({ strokeColor }) => strokeColor === GRADE_CASING.color;
  expect(lines.map((line) => (isCasing(line) ? 'casing ' : 'colour ')).join('')).toMatch(
    /^casing (colour ){2,}casing (colour )+$/,
  );
  const rider = map.shown('marker').find(({ zIndex }) => zIndex === 2);
  expect(map.moves.at(-1)).toEqual({ ...rider.coordinate, isAnimated: true });
});

test('the map yields to a pinch, stays where it is left, and follows again when asked', async () => {
  const map = shownMap();
  const movesBefore = map.moves.length;
  await touch('touchStart');
  map.startChange({ byRider: true });
  await app.ride(FIXES.slice(10, 13));
  await touch('touchEnd');
  await app.perform(() => map.endChange(ELSEWHERE, { byRider: true }));
  await app.ride(FIXES.slice(13, 16));
  expect(map.moves).toHaveLength(movesBefore);

  await app.press('Follow me');
  expect(map.moves.at(-1).latitude).toBeCloseTo(FIXES[15].lat, 5);
  expect(app.screen.queryByRole('button', { name: 'Follow me' })).toBeNull();
});

test('a tap on the map does not end the following', async () => {
  await touch('touchStart');
  await touch('touchEnd');
  await app.ride(FIXES.slice(10, 13));
  expect(shownMap().moves.at(-1).longitude).toBeCloseTo(FIXES[12].lon, 6);
  expect(app.screen.queryByRole('button', { name: 'Follow me' })).toBeNull();
});

test('nothing is drawn behind a locked screen, and the map catches up when it is unlocked', async () => {
  const map = shownMap();
  await app.setAppState('background');
  const before = [map.moves.length, map.shown('line')];
  await app.ride(FIXES.slice(10, 40));
  expect([map.moves.length, map.shown('line')]).toEqual(before);

  await app.setAppState('active');
  expect(map.moves.at(-1)).toMatchObject({
    latitude: expect.closeTo(FIXES[39].lat, 6),
    longitude: expect.closeTo(FIXES[39].lon, 6),
  });
});

test('a map lives only on the screen that is in front', async () => {
  await app.press('Trips', 'tab');
  expect(maps()).toHaveLength(0);
  await app.press('Record', 'tab');
  await app.press('Stop');
  await app.press('Save');
  expect(maps()).toHaveLength(1);
  expect(shownMap().shown('marker')).toHaveLength(2);
});
