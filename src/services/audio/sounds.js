import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { DEFAULT_PREFS } from '../../config/prefs';
import { describeCue } from '../../logic/sounds/catalogue';
import { planCues } from '../../logic/sounds/plan';
import { createListeners } from '../../utils/listeners';
import { now } from '../clock';
import { getPrefs, onPrefsChange } from '../prefs';
import { endUnaskedSound, playCue } from './channel';

const PREVIEW_FIGURES = { gradePct: 8, socPct: 80, count: 2, elapsedSec: 25 * 60 };

const cues = createListeners();

onPrefsChange(({ soundsOn }) => soundsOn || endUnaskedSound());

const readPrefs = () => getPrefs().catch(() => DEFAULT_PREFS);

/** Runs the jobs side by side, so that one that fails costs neither the others nor the caller anything. */
const attempt = (...jobs) => Promise.allSettled(jobs.map(async (job) => job()));

const announce = ({ text }) => AccessibilityInfo.announceForAccessibility(text);

function vibrate({ tone }) {
  const { Warning, Success } = NotificationFeedbackType;
  return notificationAsync(tone === 'warning' ? Warning : Success);
}

async function deliver(sounds) {
  const prefs = await readPrefs();
  const { shown, played, announced, felt } = planCues(sounds, prefs, now());
  await attempt(
    () => played && playCue(played, prefs.soundVolume),
    () => shown.forEach((cue) => cues.tell(cue)),
    () => announced && announce(announced),
    () => felt && vibrate(felt),
  );
}

/** Plays, shows and announces what the recorder asked for. It resolves once the sound starts, and never rejects. */
export async function playSounds(sounds) {
  await attempt(() => deliver(sounds));
}

/** The rider asked for it, so it sounds even with sounds off. It never rejects: a failure is shown as a cue. */
export async function ringBell() {
  const prefs = await readPrefs();
  const bell = describeCue({ t: now(), sound: 'bell', isAsked: true });
  const failure = { ...bell, tone: 'warning', text: 'The bell could not be played' };
  const outcome = await playCue(bell, prefs.soundVolume).then(
    () => bell,
    () => failure,
  );
  await attempt(
    () => cues.tell(outcome),
    () => announce(outcome),
    () => prefs.vibrationOn && vibrate(outcome),
  );
}

/** Plays a sound whatever its switch says. It rejects if the sound cannot start. */
export async function previewSound(sound) {
  const { units, soundVolume, vibrationOn } = await readPrefs();
  const cue = describeCue({ ...PREVIEW_FIGURES, sound, units, isAsked: true });
  await playCue(cue, soundVolume);
  await attempt(() => vibrationOn && !cue.isAmbient && vibrate(cue));
}

/** Tells of each fresh cue, heard or not: `{ t, sound, text, icon, tone }`, with an Ionicons name as the icon. */
export const onCue = cues.listen;
