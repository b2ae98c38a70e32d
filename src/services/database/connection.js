import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

const NAME = 'trips.db';

// Two default connections can close each other on Android (expo/expo 48999).
export const openConnection = () => openDatabaseAsync(NAME, { useNewConnection: true });

export const findDatabaseFile = async () => encodeURI(`file://${defaultDatabaseDirectory}/${NAME}`);
