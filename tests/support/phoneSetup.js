import { readdirSync } from 'node:fs';

// Each file under tests/doubles/packages stands in for the package of that name.
const doubles = `${__dirname}/../doubles/packages`;
for (const file of readdirSync(doubles, { recursive: true }).filter((name) => name.endsWith('.js'))) {
  jest.doMock(file.slice(0, -'.js'.length), () => jest.requireActual(`${doubles}/${file}`));
}

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('../doubles/expoSqlite'));

// Beside Node's Buffer, which a phone lacks, this library would take Expo's TextDecoder for a complete one.
const BYTES_PLATFORM = '../../node_modules/@exodus/bytes/fallback/platform.native.js';
jest.doMock(BYTES_PLATFORM, () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const platform = jest.requireActual(BYTES_PLATFORM);
  globalThis.Buffer = Buffer;
  return { ...platform, isHermes: true };
});
