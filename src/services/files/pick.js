import { getDocumentAsync } from 'expo-document-picker';

/** The files that the rider chose, each `{ name, size, uri }`, or none if they cancelled. */
export async function pickFiles({ types = ['*/*'], multiple = false } = {}) {
  const { canceled, assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  if (canceled) return [];
  // Only a browser gives `file`.
  return assets.map(({ name, size, uri, file }) => ({ name, size, uri, blob: file }));
}

/** A browser's File, such as a dropped one, in the form that `pickFiles` gives. */
export const fromBrowserFile = (file) => ({
  name: file.name,
  size: file.size,
  uri: URL.createObjectURL(file),
  blob: file,
});
