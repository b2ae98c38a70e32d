import { extractText } from 'unpdf';
import { press } from './app.js';

/** Presses Export PDF, and prints to a real PDF the page that the app sent to the print dialog. */
export async function printPdf(page) {
  await page.evaluate(() => {
    window.printedHtml = new Promise((resolve) => {
      // Capturing runs before the app's own listener, which opens the dialog.
      const replacePrint = ({ target }) => {
        if (target.tagName !== 'IFRAME') return;
        target.contentWindow.print = () =>
          resolve(`<!DOCTYPE html>${target.contentDocument.documentElement.outerHTML}`);
      };
      document.addEventListener('load', replacePrint, { capture: true });
    });
  });
  await press(page, 'Export PDF');
  const paper = await page.context().newPage();
  await paper.setContent(await page.evaluate(() => window.printedHtml));
  const bytes = await paper.pdf({ format: 'A4' });
  await paper.close();
  const { text } = await extractText(new Uint8Array(bytes));
  const pages = text.map((words) => words.replace(/\s+/g, ' '));
  return { bytes, pages, text: pages.join(' ') };
}
