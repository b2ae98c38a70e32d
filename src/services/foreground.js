import { AppState } from 'react-native';
import { viewGps } from '../logic/recorder/gps';
import { keepOutOfCloudBackup } from './backup';
import { now } from './clock';
import { setScreenKeptOn } from './keepAwake';
import { startMonitorFeed } from './monitor/feed';
import { getPrefs } from './prefs';
import { checkSources, reopenTrip } from './recorder/controls';
import { getRecorder, record } from './recorder/recorder';
import { getLocationTrouble } from './recorder/sources';
import { clearUnfinishedImport } from './transfer/importFiles';

const TICK_MS = 1000;

let ticker = null;
let isKeptOn = false;

function keepScreenOn(isWanted) {
  if (isWanted !== isKeptOn) setScreenKeptOn(isWanted);
  isKeptOn = isWanted;
}

async function tick() {
  await record([{ type: 'tick', t: now() }]);
  const { trip, gps } = (await getRecorder()).state;
  keepScreenOn(Boolean(trip) && (await getPrefs()).keepScreenOn);
  // Location can be switched off and on from the notification shade, without the app ever leaving the front.
  if (trip && (getLocationTrouble() || viewGps(gps, now()).gps !== 'good')) await checkSources();
}

async function followAppState(appState) {
  const isOn = appState !== 'background';
  clearInterval(ticker);
  if (isOn) ticker = setInterval(tick, TICK_MS);
  else keepScreenOn(false);
  await record([{ type: 'screen', t: now(), isOn }]);
  if (isOn) await checkSources();
}

let started = false;

/** Starts all that runs while the app has a screen. */
export async function startForeground() {
  await reopenTrip();
  if (started) return;
  started = true;
  AppState.addEventListener('change', followAppState);
  await followAppState(AppState.currentState);
  startMonitorFeed();
  // A refusal must not shut the rider out of an open trip, and the next start asks again.
  keepOutOfCloudBackup().catch(() => {});
  // What it would free is in no list, and the next import clears it too.
  clearUnfinishedImport().catch(() => {});
}
