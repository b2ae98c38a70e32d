// Reads and writes the open trip's events. An event's ordinal counts from 0, and a row has that of its first.
import { amended, isAmendment } from '../../logic/recorder/amendments';
import { packRow, unpackRow } from '../../logic/recorder/journal';
import { read } from '../database/database';
import { logError } from '../log';

const ROWS_PER_PAGE = 100;

export function appendToJournal(db, ordinal, events) {
  const row = packRow(events);
  return db.runAsync('INSERT INTO journal (ordinal, eventCount, t, events) VALUES (?, ?, ?, ?)', [
    ordinal,
    events.length,
    row.t,
    row.events,
  ]);
}

export async function countJournal(db) {
  const last = await db.getFirstAsync(
    'SELECT ordinal + eventCount AS count FROM journal ORDER BY ordinal DESC LIMIT 1',
  );
  return last?.count ?? 0;
}

const numbered = (ordinal, events) => events.map((event, i) => ({ ordinal: ordinal + i, event }));

function entriesOf(row) {
  try {
    return numbered(row.ordinal, unpackRow(row));
  } catch (error) {
    logError('reading the journal', error);
    return [];
  }
}

/** The journal as stored in `table`, followed by the `unwritten` events, whose first has the ordinal `count`. */
export function journalOf({ table = 'journal', count = 0, unwritten = [] }) {
  const inMemory = numbered(count, unwritten);
  const select = (clause, values) =>
    read((db) =>
      db.getAllAsync(`SELECT ordinal, t, events FROM ${table} WHERE ordinal >= ? ${clause}`, values),
    );

  /** Each as `{ ordinal, event }`. */
  async function amendmentsFrom(from) {
    const rows = await select(`AND instr(events, '"amend"') ORDER BY ordinal`, [from]);
    return [...rows.flatMap(entriesOf), ...inMemory].filter(({ event }) => isAmendment(event));
  }

  /** Pages of events as they are to be read now, each as `{ events, ordinal }` with the ordinal it has reached. */
  async function* pagesFrom(from) {
    const amendments = await amendmentsFrom(from);
    const after = (ordinal) =>
      amendments.filter((entry) => entry.ordinal > ordinal).map(({ event }) => event);
    const eventsOf = (entries) =>
      entries.flatMap(({ ordinal, event }) => (isAmendment(event) ? [] : amended(event, after(ordinal))));
    for (let ordinal = from; ;) {
      const rows = await select('ORDER BY ordinal LIMIT ?', [ordinal, ROWS_PER_PAGE]);
      if (rows.length === 0) break;
      ordinal = rows.at(-1).ordinal + 1;
      yield { events: eventsOf(rows.flatMap(entriesOf)), ordinal };
    }
    yield { events: eventsOf(inMemory), ordinal: count + unwritten.length };
  }

  return { amendmentsFrom, pagesFrom };
}
