import { readdirSync } from 'node:fs';

// Each file under tests/doubles/packages stands in for the package of that name.
const doubles = `${__dirname}/../doubles/packages`;
for (const file of readdirSync(doubles, { recursive: true }).filter((name) => name.endsWith('.js'))) {
  jest.doMock(file.slice(0, -'.js'.length), () => jest.requireActual(`${doubles}/${file}`));
}

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('../doubles/expoSqlite'));
