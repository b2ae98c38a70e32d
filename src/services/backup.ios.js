import BlobUtil from 'react-native-blob-util';

/**
 * Documents holds the database and the music, and a folder's exclusion covers all that is in it.
 * AsyncStorage lives elsewhere and excludes itself, by its Info.plist key in app.config.js.
 */
export async function keepOutOfCloudBackup() {
  // The library puts "file://" before the path without escaping it.
  await BlobUtil.ios.excludeFromBackupKey(encodeURI(BlobUtil.fs.dirs.DocumentDir));
}
