import { openDatabaseAsync } from 'expo-sqlite';

// Two default connections can close each other on Android (expo/expo 48999).
export const openConnection = () => openDatabaseAsync('trips.db', { useNewConnection: true });
