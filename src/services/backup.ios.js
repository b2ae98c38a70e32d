import BlobUtil from 'react-native-blob-util';
import { logError } from './log';

/**
 * Documents holds the database and the music, and a folder's exclusion covers all that is in it.
 * AsyncStorage lives elsewhere and excludes itself, by its Info.plist key in app.config.js.
 * Gives whether iOS agreed: a refusal must not shut the rider out.
 */
export async function keepOutOfCloudBackup() {
  try {
    // The library puts "file://" before the path without escaping it.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(BlobUtil.fs.dirs.DocumentDir));
    return true;
  } catch (error) {
    logError('leaving out of iCloud', error);
    return false;
  }
}
