// Holds the places around the rider, for the recorder and for Record's map.
import { LOOK_UP_AGAIN_MS, NEARBY_M } from '../../config/places';
import { demoPlaces } from '../../logic/places/demoPlaces';
import { nearbyPlaces } from '../../logic/places/nearby';
import { haversineM, isPosition } from '../../utils/geo';
import { createListeners } from '../../utils/listeners';
import { onRecordsChange, read } from '../database/database';
import { logError } from '../log';
import { onMemoryChange } from './learning';
import { boxesAround, inBoxes, readHillsNear, readMarks, readNoted } from './storage';

const NO_PLACES = [];

const changes = createListeners();
let held = null;
let isOutdated = false;
let lookingUp = null;
let quietUntilT = 0;

onRecordsChange(() => (isOutdated = true));
// While a whole library is being learned, a look-up for each trip would slow both.
onMemoryChange(({ isDone }) => (isOutdated ||= isDone || Date.now() - held?.t > LOOK_UP_AGAIN_MS));

async function readNearby(db, centre) {
  const hills = await readHillsNear(db, [centre], NEARBY_M);
  return {
    hills: hills.filter((hill) => haversineM(centre, hill) <= NEARBY_M + hill.reachM),
    observations: await readNoted(db, `${inBoxes('observations')} AND NOT isDemo`, [
      boxesAround([centre], NEARBY_M),
    ]),
    marks: await readMarks(db),
  };
}

function hold(next) {
  held = { ...next, t: Date.now() };
  changes.tell();
}

async function lookUp(centre, steepPct) {
  isOutdated = false;
  try {
    hold({ centre, steepPct, nearby: nearbyPlaces(await read((db) => readNearby(db, centre)), steepPct) });
  } catch (error) {
    [isOutdated, quietUntilT] = [true, Date.now() + LOOK_UP_AGAIN_MS];
    logError('looking up places', error);
  }
  lookingUp = null;
}

/**
 * What `stepAhead` takes as `settings.places` for a batch of events. It never rejects, and it waits for the database
 * only when nothing is held for where the rider is, as in a task that starts cold.
 */
export async function placesFor({ trip, gps }, events, { steepPct }) {
  if (trip?.isDemo) {
    if (!held?.isDemo || held.steepPct !== steepPct)
      hold({ isDemo: true, steepPct, nearby: demoPlaces(steepPct) });
    return held.nearby;
  }
  if (held?.isDemo) hold({});
  const position = events.findLast((event) => event.type === 'fix' && isPosition(event)) ?? gps.position;
  if (!position) return undefined;
  const movedM = held?.centre ? haversineM(held.centre, position) : Infinity;
  const isDue = isOutdated || movedM > NEARBY_M / 3 || held.steepPct !== steepPct;
  if (isDue && Date.now() >= quietUntilT)
    lookingUp ??= lookUp({ lat: position.lat, lon: position.lon }, steepPct);
  if (trip && movedM > (2 * NEARBY_M) / 3) await lookingUp;
  return held?.nearby;
}

export const getNearbyPlaces = () => held?.nearby?.places ?? NO_PLACES;

export const onNearbyChange = changes.listen;
