import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { SAME_LINK_GAP_MS, START_WAIT_MS } from '../config/handsFree';
import { readLink, refusalOfLink } from '../logic/handsFree';
import { createQueue } from '../utils/queue';
import { isAppInFront, onAppFrontChange } from './appFront';
import { playSounds } from './audio/sounds';
import { now } from './clock';
import { logError } from './log';
import { getPrefs } from './prefs';
import { addObservation, pauseTrip, resumeTrip, startTrip } from './recorder/controls';
import { getRecorder } from './recorder/recorder';

const enqueue = createQueue();
let lastLink = { url: null, t: 0 };
let launchedRootTag = null;

const cue = (sound, fields) => playSounds([{ t: now(), sound, ...fields }]);

const refuse = (reason) => cue('linkRefused', { reason });

// The recorder sounds its own controls.
const ACTIONS = {
  async start() {
    if (await startTrip()) await refuse('No trip was started: press Start to see what location needs');
  },
  pause: pauseTrip,
  resume: resumeTrip,
  async note({ category, text }) {
    await addObservation({ category, text });
    await cue('placeNoted', { category });
  },
};

function whenInFront(job) {
  const stop = onAppFrontChange((isInFront) => {
    if (!isInFront) return;
    stop();
    job();
  });
}

async function act(link, askedT) {
  const { handsFreeOn } = await getPrefs();
  const refusal = refusalOfLink(link, {
    handsFreeOn,
    phase: (await getRecorder()).state.timeline?.phase ?? 'idle',
  });
  if (refusal) return refuse(refusal);
  if (link.action === 'start') {
    // Android refuses to start location from the background.
    if (!isAppInFront()) return whenInFront(() => takeTurn(link, askedT));
    if (Date.now() - askedT > START_WAIT_MS) return refuse('No trip was started, as the phone stayed locked');
  }
  return ACTIONS[link.action](link);
}

function takeTurn(link, askedT) {
  return enqueue(() => act(link, askedT)).catch((error) => {
    logError('hands-free link', error);
    return refuse('The link did not work: use the buttons on Record');
  });
}

/**
 * Acts on each link from now on, and on the one that opened this screen of the app. `onLink` is told of each.
 * Gives the function that stops it.
 */
export function followLinks(rootTag, onLink) {
  function open(url) {
    const link = readLink(url);
    const t = Date.now();
    if (!link || (url === lastLink.url && Math.abs(t - lastLink.t) < SAME_LINK_GAP_MS)) return;
    lastLink = { url, t };
    onLink();
    takeTurn(link, t);
  }

  // The launch URL stays readable after it has acted: on iOS for the whole run, and on Android for as long as the
  // activity, each of which has a root of its own.
  const isNewLaunch = launchedRootTag === null || (Platform.OS === 'android' && rootTag !== launchedRootTag);
  launchedRootTag = rootTag;
  if (isNewLaunch) Linking.getInitialURL().then(open, (error) => logError('launch link', error));
  const subscription = Linking.addEventListener('url', ({ url }) => open(url));
  return () => subscription.remove();
}

export const copyLink = (url) => setStringAsync(url);
