import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES } from '../../config/files';
import { inChunks } from '../../logic/files/text';
import { createQueue } from '../../utils/queue';
import { freshOutbox } from './outbox';

const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH'];

// Android takes its margins from the page's CSS.
const IOS_MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

/** A share sheet does not tell whether the rider sent the file anywhere, or closed it. */
export const isSharingSure = false;

const enqueue = createQueue();

function share(name, { extension, mimeType, uti }, fill) {
  return enqueue(async () => {
    const file = new File(freshOutbox(), `${name}.${extension}`);
    try {
      await fill(file);
      await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
  });
}

/** Writes pieces of text to a file as they come, then hands it to the share sheet. */
export const shareText = (name, type, pieces) =>
  share(name, type, async (file) => {
    file.create();
    for await (const chunk of inChunks(pieces)) file.write(chunk, { append: true });
  });

/** Shares a copy of the file at this URI, so that the receiving app never holds the original. */
export const shareCopy = (name, type, uri) => share(name, type, (file) => new File(uri).copy(file));

export const sharePdf = (name, html) =>
  share(name, FILE_TYPES.pdf, async (file) => {
    const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode) ? LETTER_POINTS : A4_POINTS;
    const { uri } = await printToFileAsync({ html, ...paper, margins: IOS_MARGIN_POINTS });
    await new File(uri).move(file);
  });
