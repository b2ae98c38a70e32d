import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { describeCue, SOUNDS } from '../../logic/sounds/catalogue';
import { planCues } from '../../logic/sounds/plan';
import { createListeners } from '../../utils/listeners';
import { now } from '../clock';
import { logError } from '../log';
import { getPrefs, onPrefsChange } from '../prefs';
import { endUnaskedSound, playCue } from './channel';

const VOLUME_SAMPLE = { sound: 'volumeSample', rank: 0, isAsked: true };

const cues = createListeners();

onPrefsChange(({ soundsOn }) => soundsOn || endUnaskedSound());

const logFailure = (error) => logError('sound', error);

/** Runs the jobs side by side, so that one that fails costs neither the others nor the caller anything. */
const attempt = (...jobs) => Promise.all(jobs.map((job) => Promise.resolve().then(job).catch(logFailure)));

const announce = ({ text }) => AccessibilityInfo.announceForAccessibility(text);

function vibrate({ tone }) {
  const { Warning, Success } = NotificationFeedbackType;
  return notificationAsync(tone === 'warning' ? Warning : Success);
}

async function deliver(sounds) {
  const prefs = await getPrefs();
  const { shown, played, announced, felt } = planCues(sounds, prefs, now());
  await attempt(
    ...played.map((cue) => () => playCue(cue, prefs.soundVolume)),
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
  const prefs = await getPrefs();
  const bell = describeCue({ t: now(), sound: 'bell', isAsked: true });
  const failure = { ...bell, tone: 'warning', text: 'The bell could not be played' };
  const outcome = await playCue(bell, prefs.soundVolume).then(
    () => bell,
    (error) => {
      logFailure(error);
      return failure;
    },
  );
  await attempt(
    () => cues.tell(outcome),
    () => announce(outcome),
    () => prefs.vibrationOn && vibrate(outcome),
  );
}

/** Plays a sound whatever its switch says. It rejects if the sound cannot start. */
export async function previewSound(sound) {
  const { units, soundVolume, vibrationOn, ...prefs } = await getPrefs();
  const { example, pref } = SOUNDS[sound];
  const cue = describeCue({ ...example, sound, units, isAsked: true }, { ...prefs, [pref]: true });
  await playCue(cue, soundVolume);
  await attempt(() => vibrationOn && !cue.isAmbient && vibrate(cue));
}

/** A note that means nothing, to set the volume by. */
export async function playVolumeSample() {
  await attempt(async () => playCue(VOLUME_SAMPLE, (await getPrefs()).soundVolume));
}

/** Tells of each fresh cue, heard or not: `{ t, sound, text, icon, tone }`, with an Ionicons name as the icon. */
export const onCue = cues.listen;
