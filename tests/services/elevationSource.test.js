import { localElevationSource, withElevation } from '../../src/services/elevationSource';
import { createFixedElevationSource } from '../doubles/elevationSource';

const FIXES = [
  { t: 1, lat: 51, lon: 2 },
  { t: 2, lat: 52, lon: 3 },
];

test('the local source knows no height, and leaves fixes as they are', async () => {
  expect(await localElevationSource.elevationAt(FIXES[0])).toBeNull();
  expect(await withElevation(FIXES)).toEqual(FIXES);
});

test('each fix gets the height of its own position', async () => {
  const fixes = await withElevation(
    FIXES,
    createFixedElevationSource(({ lat, lon }) => lat + lon),
  );
  expect(fixes.map((fix) => fix.elevationM)).toEqual([53, 55]);
});

test('a failed lookup loses no fix, and no other height', async () => {
  const source = createFixedElevationSource(({ lat }) => {
    if (lat === 51) throw new Error('Offline');
    return 0;
  });
  expect(await withElevation(FIXES, source)).toEqual([FIXES[0], { ...FIXES[1], elevationM: 0 }]);
});
