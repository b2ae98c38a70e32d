import { willPick } from '../doubles/packages/expo-document-picker';
import { shared } from '../doubles/packages/expo-sharing';

/** Picks a file with this content and imports it, as the backup screen does. */
export async function importText(content, task) {
  willPick({ name: 'backup.jsonl', content });
  const files = await require('../../src/services/files/pick').pickFiles();
  const [result] = await require('../../src/services/transfer/importFiles').importFiles(files, task);
  return result;
}

/** What reaches the share sheet. */
export async function exportFile(format, tripIds, task) {
  await require('../../src/services/transfer/exportTrips').exportTrips(format, tripIds, task);
  return shared.at(-1);
}

export const query = (sql) =>
  require('../../src/services/database/database').read((db) => db.getAllAsync(sql));
