// What a rider can send to whoever helps them.
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { FILE_TYPES } from '../config/files';
import { logText } from '../logic/errorLog';
import { findDatabaseFile } from './database/connection';
import { read } from './database/database';
import { emptyWriteAheadLog } from './database/space';
import { shareCopy, shareText } from './files/share';
import { readLog } from './log';

export async function shareErrorLog() {
  const heading = `Wheelchair Trip Tracker ${Constants.expoConfig?.version} on ${Platform.OS} ${Platform.Version}`;
  await shareText('Error log', FILE_TYPES.text, [logText(heading, await readLog())]);
}

export async function shareDatabaseFile() {
  // An open trip may be only in the write-ahead log. If the file does not open, that is logged and it goes as it is.
  await read(emptyWriteAheadLog).catch(() => {});
  await shareCopy('Records', FILE_TYPES.database, await findDatabaseFile());
}
