import { viewGps } from '../logic/recorder/gps';
import { isAppInFront, onAppFrontChange } from './appFront';
import { keepOutOfCloudBackup } from './backup';
import { now } from './clock';
import { setScreenKeptOn } from './keepAwake';
import { logError } from './log';
import { startMonitorFeed } from './monitor/feed';
import { keepBatteryFiguresComplete } from './monitor/olderTrips';
import { keepLearningPlaces } from './places/learning';
import { getPrefs } from './prefs';
import { getRecorder, record, reopenTrip } from './recorder/recorder';
import { checkSources, getLocationTrouble } from './recorder/sources';
import { clearUnfinishedImport } from './transfer/importFiles';

const TICK_MS = 1000;

let ticker = null;
let isKeptOn = false;

const logging = (where, job) => () => job().catch((error) => logError(where, error));

function keepScreenOn(isWanted) {
  if (isWanted !== isKeptOn) setScreenKeptOn(isWanted);
  isKeptOn = isWanted;
}

async function tick() {
  await record([{ type: 'tick', t: now() }]);
  const { trip, gps } = (await getRecorder()).state;
  const wantsScreen = (await getPrefs()).keepScreenOn;
  keepScreenOn(Boolean(trip) && wantsScreen && isAppInFront());
  // Location can be switched off and on from the notification shade, without the app ever leaving the front.
  if (trip && isAppInFront() && (getLocationTrouble() || viewGps(gps, now()).gps !== 'good'))
    await checkSources();
}

async function followFront() {
  clearInterval(ticker);
  if (isAppInFront()) ticker = setInterval(logging('a tick', tick), TICK_MS);
  else keepScreenOn(false);
  await record([]);
  if (isAppInFront()) await checkSources();
}

let hasStarted = false;

/** Starts all that runs while the app has a screen. On Android it runs again after a swipe-away. */
export async function startForeground() {
  await reopenTrip();
  if (hasStarted) return;
  hasStarted = true;
  onAppFrontChange(logging('a change of screen', followFront));
  await followFront();
  startMonitorFeed();
  keepOutOfCloudBackup();
  keepBatteryFiguresComplete();
  keepLearningPlaces();
  // What it would free is in no list, and the next import clears it too.
  logging('clearing an unfinished import', clearUnfinishedImport)();
}
