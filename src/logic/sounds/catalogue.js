import { figureText } from '../../utils/units.js';
import { chargeFigure } from '../monitor/figures.js';
import { progressText } from './progressText.js';

// A sound cuts short one of the same or a lower rank, and is dropped while a higher one plays.
const RANK = { ambient: 0, progress: 1, status: 2, slope: 3, urgent: 4 };

const slope = { pref: 'slopeSoundsOn', rank: RANK.slope, tone: 'warning' };
const control = { pref: 'tripSoundsOn', rank: RANK.status, tone: 'info' };
const lost = { rank: RANK.status, tone: 'warning' };
const back = { rank: RANK.status, tone: 'success' };

// The chime comes before the grade is known closely, so its text rounds.
const slopeText =
  (way) =>
  ({ gradePct }) =>
    `Steep ${way}, about ${Math.round(Math.abs(gradePct))}%`;

/** Every sound: the preference that switches it, its rank, and its visible counterpart. */
export const SOUNDS = {
  climb: { ...slope, icon: 'trending-up', text: slopeText('climb') },
  descent: { ...slope, icon: 'trending-down', text: slopeText('descent') },
  start: { ...control, icon: 'play', text: () => 'Recording started' },
  pause: { ...control, icon: 'pause', text: () => 'Recording paused' },
  resume: { ...control, icon: 'play', text: () => 'Recording resumed' },
  stop: { ...control, icon: 'stop', text: () => 'Recording stopped' },
  gpsLost: { ...lost, pref: 'gpsSoundsOn', icon: 'navigate-outline', text: () => 'GPS signal lost' },
  gpsBack: { ...back, pref: 'gpsSoundsOn', icon: 'navigate', text: () => 'GPS signal is back' },
  monitorLost: { ...lost, pref: 'monitorSoundsOn', icon: 'flash-off', text: () => 'Battery monitor lost' },
  monitorBack: { ...back, pref: 'monitorSoundsOn', icon: 'flash', text: () => 'Battery monitor is back' },
  lowBattery: {
    pref: 'batterySoundOn',
    rank: RANK.urgent,
    tone: 'warning',
    icon: 'battery-dead',
    text: ({ socPct }) => `Battery low: ${figureText(chargeFigure(socPct))} left`,
  },
  movingWhilePaused: {
    pref: 'pausedSoundOn',
    rank: RANK.slope,
    tone: 'warning',
    icon: 'pause-circle',
    text: () => 'You are moving, but the trip is paused',
  },
  bell: { pref: 'bellOn', rank: RANK.urgent, tone: 'info', icon: 'notifications', text: () => 'Bell rung' },
  moving: {
    pref: 'movingSoundOn',
    rank: RANK.ambient,
    isAmbient: true,
    tone: 'info',
    icon: 'radio',
    text: () => 'Soft sound while moving',
  },
  progress: {
    pref: 'spokenProgressOn',
    rank: RANK.progress,
    isSpoken: true,
    tone: 'info',
    icon: 'flag',
    text: progressText,
  },
};

/** A cue with all that is needed to play, show and announce it. */
export function describeCue(cue) {
  const { text, ...traits } = SOUNDS[cue.sound];
  return { ...cue, ...traits, text: text(cue) };
}
