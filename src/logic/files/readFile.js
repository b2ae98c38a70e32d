import { MAX_EXPORT_BYTES, MAX_GPX_BYTES } from '../../config/files.js';
import { looksLikeExportFile, readExportFile } from './exportFile.js';
import { looksLikeGpx, readGpx } from './gpx/reader.js';
import { encodingOf, peekText } from './text.js';
import { megabytesText } from './wording.js';

const DECLARATION_BYTES = 1024;
const OPENING_BYTES = 16 * 1024;

function checkSize({ size }, maxBytes, kind) {
  if (size <= maxBytes) return;
  throw new Error(`It is ${megabytesText(size)}, and the limit for ${kind} is ${megabytesText(maxBytes)}.`);
}

/**
 * The entries of an export file or a GPX file, told apart by content because apps and mail rename files.
 * Besides records, there may be `{ type: 'notice', text }` for the rider. An error's message names the cause.
 * `onRead(fraction)` is called often and awaited, so it can let the screen draw, or throw to stop the reading.
 */
export async function* readFile(file, onRead = () => {}) {
  const source = { ...file, encoding: encodingOf(await file.readBytes(0, DECLARATION_BYTES)) };
  const opening = (await peekText(source, 0, OPENING_BYTES)).trimStart();
  if (opening === '' && source.size <= OPENING_BYTES) throw new Error('It is empty.');
  if (looksLikeExportFile(opening)) {
    checkSize(source, MAX_EXPORT_BYTES, 'an export file');
    yield* readExportFile(source, opening, onRead);
  } else if (looksLikeGpx(opening)) {
    checkSize(source, MAX_GPX_BYTES, 'a GPX file');
    yield* readGpx(source, onRead);
  } else {
    throw new Error('It is not a trip export file or a GPX file.');
  }
}
