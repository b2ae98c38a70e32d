// Keeps the memory of places in step with the saved trips. What is left to do is read from the database each time,
// and each trip is one transaction, so the work survives a kill and needs no call from whatever changed a trip.
import { POOL, SAME_SLOPE_M, WAYS } from '../../config/places';
import { runWithPauses } from '../../utils/slices';
import { forgetTrip, hillsMet, learnTrip, traceTrip } from '../../logic/places/memory';
import { landmarksOf, LANDMARK_M } from '../../logic/places/steps';
import { middleOf } from '../../logic/places/way';
import { createListeners } from '../../utils/listeners';
import { createQueue } from '../../utils/queue';
import { onRecordsChange, read, write, writeQuietly } from '../database/database';
import { deleteRow, insertRow } from '../database/rows';
import { readAllRows } from '../database/tripRows';
import { logError } from '../log';
import { createPause } from '../transfer/task';
import * as storage from './storage';

export const IS_UNLEARNED = `state = 'saved' AND NOT isDemo
  AND NOT EXISTS (SELECT 1 FROM tripWays WHERE tripId = trips.id)
  AND EXISTS (SELECT 1 FROM tripSketches WHERE tripId = trips.id)`;

const enqueue = createQueue();
const changes = createListeners();

const inSlices = (work) => runWithPauses(work, createPause());

export const readPoints = async (tripId) =>
  (await readAllRows(tripId, 'points', { onlyCounted: true, pause: createPause() })) ?? [];

async function readKnown(db, spans, positions, reachM) {
  const hills = hillsMet(await storage.readHillsNear(db, positions, reachM), spans);
  const ids = [...spans, ...hills.flatMap((hill) => hill.spans)].map(([id]) => id);
  return { hills, ways: await storage.readWays(db, ids) };
}

async function learn({ id, startedAt, correction }) {
  const points = await readPoints(id);
  const [landmarks, reachM] = [landmarksOf(points), LANDMARK_M + WAYS.stayM];
  const { nearWays, key, nextWayId } = await read(async (db) => ({
    nearWays: await storage.readWayShapesNear(db, landmarks, reachM),
    ...(await db.getFirstAsync(
      `SELECT (SELECT coalesce(max(id), 0) + 1 FROM tripWays) AS key,
        (SELECT coalesce(max(id), 0) + 1 FROM ways) AS nextWayId`,
    )),
  }));
  const traced = await inSlices(traceTrip(nearWays, points, nextWayId));
  const known = await read((db) => readKnown(db, traced.spans, landmarks, reachM));
  const changed = await inSlices(learnTrip(known, traced, { key, t: startedAt ?? 0 }));
  await writeQuietly(async (db) => {
    // The rider may have corrected or deleted it meanwhile.
    const sql = `SELECT 1 FROM trips WHERE id = ? AND correction IS ? AND ${IS_UNLEARNED}`;
    if (!(await db.getFirstAsync(sql, [id, correction]))) return;
    await storage.storeChanges(db, changed);
    await insertRow(db, 'tripWays', { id: key, tripId: id, spans: JSON.stringify(traced.spans) });
  });
}

const learnAgainOver = (db, wayIds) =>
  db.runAsync(
    `UPDATE tripWays SET tripId = NULL WHERE id IN (
       SELECT tripWays.id FROM tripWays JOIN trips ON trips.id = tripId
       WHERE EXISTS (SELECT 1 FROM json_each(spans) WHERE value ->> 0 IN (SELECT value FROM json_each(?)))
       ORDER BY startedAt DESC LIMIT ?)`,
    [JSON.stringify(wayIds), POOL.maxPasses],
  );

async function forget({ id: key, spans: json }) {
  const spans = JSON.parse(json);
  const known = await read(async (db) => {
    const ways = await storage.readWayShapes(db, storage.IN_IDS, [JSON.stringify(spans.map(([id]) => id))]);
    return readKnown(db, spans, ways.map(middleOf), storage.WAY_REACH_M);
  });
  const changed = await inSlices(forgetTrip(known, { key, spans }));
  await writeQuietly(async (db) => {
    await storage.storeChanges(db, changed);
    await deleteRow(db, 'tripWays', key);
    if (changed.thinWayIds.length > 0) await learnAgainOver(db, changed.thinWayIds);
  });
}

// A mark would tell where a deleted trip had been.
async function dropStrandedMarks(db) {
  for (const mark of await storage.readMarks(db)) {
    const [table, reachM] = mark.category
      ? ['observations', SAME_SLOPE_M]
      : ['ways', storage.WAY_REACH_M + SAME_SLOPE_M];
    const sql = `SELECT 1 FROM ${table} WHERE ${storage.inBoxes(table)}`;
    if (!(await db.getFirstAsync(sql, [storage.boxesAround([mark], reachM)])))
      await deleteRow(db, 'placeMarks', mark.id);
  }
}

const findDeleted = (db) => db.getFirstAsync('SELECT id, spans FROM tripWays WHERE tripId IS NULL');

// The newest first, since those are the routes that the rider takes now.
const findUnlearned = (db, skippedIds) =>
  db.getFirstAsync(
    `SELECT id, startedAt, correction FROM trips WHERE ${IS_UNLEARNED} AND NOT ${storage.IN_IDS}
     ORDER BY startedAt DESC`,
    [JSON.stringify(skippedIds)],
  );

// A trip that cannot be learned must not hold up the others. It is tried again at the next start.
const skippedIds = [];
let hasForgotten = false;

async function doNext() {
  const deleted = await read(findDeleted);
  if (deleted) {
    await forget(deleted);
    hasForgotten = true;
    return true;
  }
  const trip = await read((db) => findUnlearned(db, skippedIds));
  if (!trip) return false;
  await learn(trip).catch((error) => {
    skippedIds.push(trip.id);
    logError('learning a trip’s places', error);
  });
  return true;
}

let waitingRun = null;

/** Resolves once the memory matches the saved trips. It never rejects. */
export function learnPlaces() {
  waitingRun ??= enqueue(async () => {
    waitingRun = null;
    let count = 0;
    for (const pause = createPause(); await doNext(); count++) {
      changes.tell({ isDone: false });
      await pause();
    }
    // Unlike a quiet write, this also clears what was deleted out of the database's log.
    if (hasForgotten) await write(dropStrandedMarks);
    hasForgotten = false;
    if (count > 0) changes.tell({ isDone: true });
  }).catch((error) => logError('updating places', error));
  return waitingRun;
}

/** Catches up now, and again after every change to the records. */
export function keepLearningPlaces() {
  onRecordsChange(learnPlaces);
  return learnPlaces();
}

/** Tells `{ isDone }` after each trip that is learned or forgotten, and after the last. */
export const onMemoryChange = changes.listen;
