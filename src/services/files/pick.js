import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { copyToCache } from './picked';

/** The files that the rider chose, each `{ name, size, uri }`, or none if they cancelled. */
export async function pickFiles({ types = ['*/*'], multiple = false } = {}) {
  // Android's picker would copy on the main thread, and a large file would freeze the app.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { canceled, assets } = await getDocumentAsync({
    type: types,
    multiple,
    base64: false,
    copyToCacheDirectory,
  });
  if (canceled) return [];
  // Only a browser gives `file`.
  const files = assets.map(({ name, size, uri, file }) => ({ name, size, uri, blob: file }));
  return copyToCacheDirectory ? files : copyToCache(files);
}

/** A browser's File, such as a dropped one, in the form that `pickFiles` gives. */
export const fromBrowserFile = (file) => ({
  name: file.name,
  size: file.size,
  uri: URL.createObjectURL(file),
  blob: file,
});
