import { randomUUID } from 'node:crypto';
import { File, Paths } from './expo-file-system';

// There is no web view to draw with, so the "PDF" holds the HTML. As on a phone, its name is generated.
export async function printToFileAsync({ html }) {
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(`%PDF\n${html}`);
  return { uri: file.uri, numberOfPages: 1 };
}
