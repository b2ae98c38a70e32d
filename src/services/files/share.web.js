import { inChunks } from '../../logic/files/text';
import { letScreenDraw } from '../transfer/task';

const LETTERS_PER_STEP = 100_000;

/** A download always lands in the browser's own folder. */
export const isSharingSure = true;

let downloadUrl = null;
let printFrame = null;

function download(name, { extension, mimeType }, blobs) {
  // Nothing tells a page when a download has ended, so a file is kept until the next one.
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: `${name}.${extension}` }).click();
}

/** Downloads the text once all of it is made, so that a failure leaves no file. */
export async function shareText(name, type, pieces) {
  // The browser keeps blobs outside the page's memory, and on disk when they are large.
  const blobs = [];
  for await (const chunk of inChunks(pieces)) blobs.push(new Blob([chunk]));
  download(name, type, blobs);
}

/** A page has no file URIs, so it takes the file as bytes or a Blob. */
export const shareCopy = async (name, type, content) => download(name, type, [content]);

/** Opens the browser's print dialog, which can save a PDF. */
export async function sharePdf(name, html) {
  printFrame?.remove();
  // Laying out years of rows for a frame that nobody sees would freeze the page.
  const unseen = html.replace('</head>', '<style media="screen">body { display: none }</style></head>');
  const frame = Object.assign(document.createElement('iframe'), { title: name, inert: true });
  // Some browsers print a blank page for a frame that is not displayed.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  printFrame = frame;
  document.body.append(frame);
  const page = frame.contentDocument.open();
  // A browser reads a `src` or a `srcdoc` of years of rows in one go, and takes no tap meanwhile.
  for (let from = 0; from < unseen.length; from += LETTERS_PER_STEP) {
    page.write(unseen.slice(from, from + LETTERS_PER_STEP));
    await letScreenDraw();
  }
  await new Promise((resolve) => {
    frame.onload = resolve;
    page.close();
  });
  frame.contentWindow.print();
}
