import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

const NAME = 'trips.db';

// Two default connections can close each other on Android (expo/expo 48999).
export const openConnection = () => openDatabaseAsync(NAME, { useNewConnection: true });

// Expo's SQLite keeps temporary data in memory, and VACUUM makes a temporary copy of the whole file.
// Android may give SQLite no folder for it, so it goes beside the database.
export function rewriteFile(db) {
  const folder = defaultDatabaseDirectory.replaceAll("'", "''");
  return db.execAsync(`PRAGMA temp_store = FILE; PRAGMA temp_store_directory = '${folder}'; VACUUM`);
}

export const findDatabaseFile = async () => encodeURI(`file://${defaultDatabaseDirectory}/${NAME}`);
