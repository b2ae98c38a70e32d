// What Record's one message slot says. A message is `{ title, detail, tone, icon }`, and may have `help` to read,
// or an `offer` that the screen has a button for. A screen reader is told of one that `announces`.
import { timeText } from '../../utils/dates.js';
import { distanceFigure, figureText } from '../../utils/units.js';

const WARNING = { tone: 'warn', icon: 'warning' };
const FAILURE = { tone: 'danger', icon: 'alert-circle', announces: true };

const NOT_STORED = {
  ...FAILURE,
  title: 'The trip is not being stored',
  detail: 'Keep the app open.',
  help: 'The phone’s storage may be full. Free some and keep the app open. It holds the whole trip, and keeps trying.',
};

const MOVING_WHILE_PAUSED = {
  ...WARNING,
  title: 'You are moving, but the trip is paused',
  detail: 'Press Resume, and you can count this stretch.',
};

const NOT_COUNTING = {
  vehicle: { tone: 'info', icon: 'bus', title: 'In a vehicle: not counting' },
  weak: { ...WARNING, title: 'Weak GPS: not counting', detail: 'The position is too uncertain.' },
  lost: { ...WARNING, title: 'GPS lost', detail: 'The trip goes on.' },
  jump: { ...WARNING, title: 'GPS is jumping: not counting' },
};

const WAITING = {
  tone: 'info',
  icon: 'locate',
  title: 'Waiting for GPS',
  detail: 'Distance counts once it finds you.',
};

const SCREEN_OFF = {
  tone: 'info',
  icon: 'sunny',
  title: 'No battery readings while locked',
  offer: 'keepScreenOn',
};

// The status pill, or a lasting message, says these already.
const SAID_ELSEWHERE = new Set([
  'start',
  'pause',
  'resume',
  'stop',
  'gpsLost',
  'movingWhilePaused',
  'stillOpen',
]);

const CUE_TONES = { info: 'info', warning: 'warn', success: 'ok' };

export const isShownCue = ({ sound }) => !SAID_ELSEWHERE.has(sound);

/** The most urgent of the cues, and the newest among equals. */
function cueMessage(cues) {
  const cue = cues.reduce((best, next) => (best?.rank > next.rank ? best : next), null);
  if (!cue) return null;
  const { text, icon, tone, placeId } = cue;
  return { title: text, icon, tone: CUE_TONES[tone], ...(placeId && { offer: 'silence', placeId }) };
}

// A vehicle explains a poor signal too.
const notCountingMessage = ({ gps, notCounting }) =>
  notCounting === 'vehicle' ? NOT_COUNTING.vehicle : (NOT_COUNTING[gps] ?? NOT_COUNTING[notCounting]);

const locationMessage = ({ title, text }) => ({
  ...FAILURE,
  title,
  detail: 'Your trip so far is kept.',
  help: text,
  offer: 'allowLocation',
});

const monitorMessage = ({ title, text }) => ({
  ...WARNING,
  title,
  help: text,
  offer: 'mendMonitor',
  announces: true,
});

export const countMessage = (uncountedM, units) => ({
  tone: 'accent',
  icon: 'git-commit',
  title: `Count the ${figureText(distanceFigure(uncountedM, units))} ridden while paused?`,
  offer: 'count',
  announces: true,
});

const OBSERVATION_ADDED = {
  tone: 'ok',
  icon: 'flag',
  title: 'Observation added',
  offer: 'editObservation',
  announces: true,
};

const restMessage = (restingSinceT) => ({
  tone: 'info',
  icon: 'hourglass',
  title: 'Your trip is still open',
  detail: `At rest since ${timeText(restingSinceT)}.`,
});

/** The most important of all that there is to say, or null. `cues` are the fresh ones, oldest first. */
export function chooseMessage(facts) {
  const { phase, locationTrouble, monitorTrouble, batteryWarning, uncountedM, restingSinceT } = facts;
  const isRecording = phase === 'recording';
  // Before Start the gauge comes first on the panel, and tells of low charge itself.
  const isOpen = phase !== 'idle';
  const lowCharge = isOpen && batteryWarning && { icon: 'battery-dead', ...batteryWarning };
  const isLowChargeNew = facts.cues.some(({ sound }) => sound === 'lowBattery');
  // A slope or a place is news only to someone who is riding towards it.
  const cues = facts.cues.filter(
    ({ sound, isAboutTheWay }) => sound !== 'lowBattery' && (isRecording || !isAboutTheWay),
  );
  const count = isRecording && uncountedM && countMessage(uncountedM, facts.units);
  const byImportance = [
    facts.isWriteFailing && NOT_STORED,
    locationTrouble && locationMessage(locationTrouble),
    facts.isMovingWhilePaused && MOVING_WHILE_PAUSED,
    // These are over in seconds, and of no use later. A lasting warning comes back after them.
    cueMessage(cues.filter(({ tone }) => tone === 'warning')),
    isLowChargeNew && lowCharge,
    // A forgotten trip is usually indoors, where the signal is not the point.
    isRecording && !restingSinceT && notCountingMessage(facts),
    facts.isCountFresh && count,
    facts.isObservationFresh && OBSERVATION_ADDED,
    lowCharge,
    monitorTrouble && monitorMessage(monitorTrouble),
    count,
    isRecording && facts.gps === 'waiting' && WAITING,
    restingSinceT && restMessage(restingSinceT),
    cueMessage(cues),
    facts.needsScreenOffNote && SCREEN_OFF,
  ];
  return byImportance.find(Boolean) ?? null;
}
