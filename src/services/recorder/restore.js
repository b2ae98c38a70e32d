// Rebuilds the open trip from its journal, beginning at the newest checkpoint that can be trusted.
import { CHECKPOINT_FORMAT, unpackCheckpoint } from '../../logic/recorder/checkpoint';
import { createListeners } from '../../utils/listeners';
import { read } from '../database/database';
import { logError } from '../log';
import { getPrefs } from '../prefs';
import { journalOf } from './journal';
import { advance, progressAt } from './progress';

const replays = createListeners();

/** Tells how far a replay of the whole journal has come, from 0 to 1. */
export const onReplayProgress = replays.listen;

const checkpointBefore = (ordinal, untilT) =>
  read((db) =>
    db.getFirstAsync(
      `SELECT ordinal, t, checksum, json FROM checkpoints WHERE version = ? AND ordinal < ? AND t <= ?
       ORDER BY ordinal DESC LIMIT 1`,
      [CHECKPOINT_FORMAT, ordinal, untilT],
    ),
  );

async function findBase(journal, latestT) {
  let [ordinal, untilT] = [Number.MAX_SAFE_INTEGER, latestT];
  while (true) {
    const row = await checkpointBefore(ordinal, untilT);
    if (!row) return { ordinal: 0, t: -Infinity, progress: progressAt() };
    ordinal = row.ordinal;
    const amendments = await journal.amendmentsFrom(ordinal);
    untilT = amendments.reduce((earliest, { event }) => Math.min(earliest, event.afterT), untilT);
    if (row.t > untilT) continue;
    const content = unpackCheckpoint(row);
    if (content) return { ordinal, t: row.t, progress: progressAt(content.state, content.stored) };
    logError('restoring the trip', 'A checkpoint is damaged');
  }
}

/** The trip after `count` stored events and the `unwritten` ones, or as it stood at `untilT`. Nothing sounds. */
export async function replayJournal({ count, unwritten }, untilT = Number.MAX_SAFE_INTEGER) {
  const journal = journalOf({ count, unwritten });
  const settings = await getPrefs();
  const { ordinal: from, t: checkpointT, progress } = await findBase(journal, untilT);
  for await (const { events, ordinal } of journal.pagesFrom(from)) {
    // Every page is read, because a late fix may be on any of them.
    for (const event of events) if (event.t <= untilT) advance(progress, event, settings);
    if (from === 0 && ordinal < count) replays.tell(ordinal / count);
  }
  return { progress, checkpointT };
}
