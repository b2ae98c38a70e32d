import { File } from './expo-file-system';

/** Every opening of the share sheet, with the file's text at that moment. */
export const shared = (globalThis.sharedFiles ??= []);

// As on a phone, this resolves whether the rider sends the file or cancels.
export async function shareAsync(uri, options = {}) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  const file = new File(uri);
  shared.push({ name: file.name, text: file.textSync(), ...options });
}
