// An iPhone's print engine repeats nothing from page to page. So that every page names the device and its
// columns, the tables are cut into pages here, by a generous guess at each row's height.
import { REPORT_ROWS_PER_STEP } from '../../config/reports.js';
import { readableColumns } from './columns.js';
import { ASIDE, element } from './markup.js';

// In points, as pageStyle.js sets them. A Letter page has 712, and an iPhone prints about 7% larger.
const PAGE_PT = 630;
const TABLE_HEAD_PT = 66;
const LINE_PT = 12;
const ROW_PADDING_PT = 9;

// How many letters are sure to fit on a line of a note, and of a table's one column of text.
const NOTE_LETTERS = 80;
const CELL_LETTERS = 16;

const linesOf = (text, letters) => Math.max(1, Math.ceil(text.length / letters));

function classOf({ isFigure, isWhen }) {
  if (isFigure) return ' class="figure"';
  return isWhen ? ' class="when"' : '';
}

/** A record's row and a row for each paragraph of its notes, as `{ html, heightPt }`. */
function rowsOf(record, { cells, notes }) {
  const texts = cells.map((column) => column.text(record));
  const lines = texts.reduce(
    (most, text, i) => Math.max(most, classOf(cells[i]) ? 1 : linesOf(text, CELL_LETTERS)),
    1,
  );
  const html = `<tr class="record">${texts.map((text, i) => element('td', text, classOf(cells[i]))).join('')}</tr>`;
  const paragraphs = notes.flatMap((column) => column.text(record).split(/[\r\n]+/)).filter(Boolean);
  return [
    { html, heightPt: ROW_PADDING_PT + LINE_PT * lines },
    ...paragraphs.map((text) => ({
      html: `<tr><td></td>${element('td', text, ` class="note" colspan="${cells.length - 1}"`)}</tr>`,
      heightPt: ROW_PADDING_PT / 2 + LINE_PT * linesOf(text, NOTE_LETTERS),
    })),
  ];
}

function createPager(runningHead) {
  let roomPt = 0;
  let hasTable = false;
  const close = () => (hasTable ? '</table>' : '');
  return {
    /** The markup that must come before `heightPt` more of a table: a new page, the table's `head`, or nothing. */
    makeRoom(heightPt, head, isNewTable) {
      const isNewPage = heightPt + (isNewTable ? TABLE_HEAD_PT : 0) > roomPt;
      if (isNewPage) roomPt = PAGE_PT;
      if (!isNewPage && !isNewTable) return '';
      const opening = close() + (isNewPage ? element('p', runningHead, ' class="page"') : '') + head;
      [roomPt, hasTable] = [roomPt - TABLE_HEAD_PT, true];
      return opening;
    },
    place({ html, heightPt }) {
      roomPt -= heightPt;
      return html;
    },
    close,
  };
}

export function* writeTablePages(tables, runningHead) {
  const pager = createPager(runningHead);
  for (const { title, columns, records, note } of tables) {
    const readable = readableColumns(columns);
    const headings = readable.cells.map((column) => element('th', column.heading, classOf(column))).join('');
    const head = `${element('h2', title)}${note ? element('p', note, ASIDE) : ''}<table><tr>${headings}</tr>`;
    let text = '';
    for (const [i, record] of records.entries()) {
      const rows = rowsOf(record, readable);
      // A record stays on one page with its notes, unless it needs more than a page.
      const wholePt = rows.reduce((sum, { heightPt }) => sum + heightPt, 0);
      text += pager.makeRoom(Math.min(wholePt, PAGE_PT - TABLE_HEAD_PT), head, i === 0);
      for (const row of rows) text += pager.makeRoom(row.heightPt, head, false) + pager.place(row);
      if ((i + 1) % REPORT_ROWS_PER_STEP > 0 && i < records.length - 1) continue;
      yield { text, rows: (i % REPORT_ROWS_PER_STEP) + 1 };
      text = '';
    }
  }
  yield { text: pager.close(), rows: 0 };
}
