import { LOW_BATTERY_LEVELS_PCT } from '../../config/sounds.js';
import {
  chargeText,
  notedAheadText,
  placeNotedText,
  progressText,
  slopeAheadText,
  slopeText,
  wayBackText,
} from './wording.js';

// A sound cuts short one of the same or a lower rank, and is dropped while a higher one plays.
const RANK = { ambient: 0, progress: 1, status: 2, ahead: 3, slope: 4, urgent: 5 };

const THE_WAY = { tone: 'warning', isAboutTheWay: true };
const AHEAD = { ...THE_WAY, rank: RANK.ahead, waitsItsTurn: true, speechPref: 'speakAheadOn' };
const LOST = { label: 'Lost', tone: 'warning' };
const FOUND = { label: 'Found', tone: 'success' };

/**
 * Each kind is one switch on the sounds screen, under the name of its preference. Each of its `sounds` takes the
 * kind's `traits`, and may override them. docs/dev/adding-a-sound.md explains the fields.
 */
export const SOUND_KINDS = {
  slopeSoundsOn: {
    section: 'slopes',
    icon: 'trending-up',
    title: 'Slope chime',
    detail: 'Once for each steep stretch',
    traits: { ...THE_WAY, rank: RANK.slope, text: slopeText, example: { gradePct: 8 } },
    sounds: { climb: { label: 'Uphill' }, descent: { label: 'Downhill', icon: 'trending-down' } },
  },
  slopeAheadSoundsOn: {
    section: 'ahead',
    icon: 'trail-sign-outline',
    title: 'Slope ahead',
    detail: 'Before a steep stretch from your earlier trips',
    traits: { ...AHEAD, text: slopeAheadText, example: { gradePct: 8, lengthM: 150 } },
    sounds: {
      climbAhead: { label: 'Uphill', icon: 'trending-up' },
      descentAhead: { label: 'Downhill', icon: 'trending-down' },
    },
  },
  notedAheadSoundOn: {
    section: 'ahead',
    icon: 'location-outline',
    title: 'Noted place ahead',
    detail: 'Before a place where you added an observation',
    traits: { ...AHEAD, text: notedAheadText, example: { category: 'kerb', text: '', aheadM: 30 } },
    sounds: { notedAhead: { icon: 'location' } },
  },
  tripSoundsOn: {
    section: 'trip',
    icon: 'radio-button-on',
    title: 'Trip controls',
    detail: 'A sound for each button on Record',
    sounds: {
      start: { label: 'Start', icon: 'play', text: () => 'Recording started' },
      pause: { label: 'Pause', icon: 'pause', text: () => 'Recording paused' },
      resume: { label: 'Resume', icon: 'play', text: () => 'Recording resumed' },
      stop: { label: 'Stop', icon: 'stop', text: () => 'Recording stopped' },
    },
  },
  pausedSoundOn: {
    section: 'trip',
    icon: 'pause-circle-outline',
    title: 'Moving while paused',
    detail: 'If you set off without resuming',
    traits: { rank: RANK.slope, tone: 'warning' },
    sounds: {
      movingWhilePaused: { icon: 'pause-circle', text: () => 'You are moving, but the trip is paused' },
    },
  },
  stillOpenSoundOn: {
    section: 'trip',
    icon: 'hourglass-outline',
    title: 'Trip still open',
    detail: 'After a long rest, in case you forgot Stop',
    sounds: { stillOpen: { text: () => 'Your trip is still open' } },
  },
  gpsSoundsOn: {
    section: 'trip',
    icon: 'navigate-outline',
    title: 'GPS signal',
    detail: 'When it is lost, and when it returns',
    sounds: {
      gpsLost: { ...LOST, text: () => 'GPS signal lost' },
      gpsBack: { ...FOUND, icon: 'navigate', text: () => 'GPS signal is back' },
    },
  },
  spokenProgressOn: {
    section: 'trip',
    icon: 'chatbubble-ellipses-outline',
    title: 'Spoken progress',
    detail: 'Distance, time and charge, each kilometre or mile',
    isOffAtFirst: true,
    traits: { rank: RANK.progress, speechPref: 'spokenProgressOn' },
    sounds: {
      progress: { icon: 'flag', text: progressText, example: { count: 2, elapsedSec: 25 * 60, socPct: 80 } },
    },
  },
  linkSoundsOn: {
    section: 'trip',
    icon: 'mic-outline',
    title: 'Hands-free links',
    detail: 'When one notes a place, or can do nothing',
    sounds: {
      placeNoted: { label: 'Noted', tone: 'success', icon: 'location', text: placeNotedText },
      linkRefused: { label: 'Refused', tone: 'warning', icon: 'close-circle', text: ({ reason }) => reason },
    },
  },
  batterySoundOn: {
    section: 'battery',
    icon: 'battery-dead-outline',
    title: 'Low battery',
    detail: `At ${LOW_BATTERY_LEVELS_PCT.join('% and ')}% on a linked monitor`,
    traits: { rank: RANK.urgent, tone: 'warning', example: { socPct: 30 } },
    sounds: {
      lowBattery: { icon: 'battery-dead', text: ({ socPct }) => `Battery low: ${chargeText(socPct)} left` },
    },
  },
  wayBackSoundOn: {
    section: 'battery',
    icon: 'return-down-back-outline',
    title: 'The way back',
    detail: 'Once, when going back the way you came would just reach your reserve. It is an estimate',
    traits: { rank: RANK.urgent, tone: 'warning', waitsItsTurn: true },
    sounds: { wayBack: { text: wayBackText, example: { wayBackPct: 25 } } },
  },
  monitorSoundsOn: {
    section: 'battery',
    icon: 'flash-outline',
    title: 'Battery monitor',
    detail: 'When readings stop, and when they return',
    sounds: {
      monitorLost: { ...LOST, icon: 'flash-off', text: () => 'Battery monitor lost' },
      monitorBack: { ...FOUND, icon: 'flash', text: () => 'Battery monitor is back' },
    },
  },
  bellOn: {
    section: 'noticed',
    icon: 'notifications-outline',
    title: 'Bell on Record',
    detail: 'Rings when you tap it, even with sounds off',
    sounds: { bell: { rank: RANK.urgent, icon: 'notifications', text: () => 'Bell rung' } },
  },
  movingSoundOn: {
    section: 'noticed',
    icon: 'radio-outline',
    title: 'Soft sound while moving',
    detail: 'A gentle note every few seconds during a trip',
    isOffAtFirst: true,
    traits: { rank: RANK.ambient, isAmbient: true },
    sounds: { moving: { icon: 'radio', text: () => 'Soft sound while moving' } },
  },
};

const KINDS = Object.entries(SOUND_KINDS);
const USUAL = { label: 'Preview', rank: RANK.status, tone: 'info' };

/** Every sound by its name, with all of its traits and the preference that switches it. */
export const SOUNDS = Object.fromEntries(
  KINDS.flatMap(([pref, { icon, traits, sounds }]) =>
    Object.entries(sounds).map(([name, sound]) => [name, { ...USUAL, pref, icon, ...traits, ...sound }]),
  ),
);

export const SOUND_SWITCH_DEFAULTS = Object.fromEntries(
  KINDS.map(([pref, kind]) => [pref, !kind.isOffAtFirst]),
);

/** A cue with all that is needed to play, show and announce it. It has `speech` if the rider wants it spoken. */
export function describeCue(cue, prefs = {}) {
  const { text, speechPref, label, example, ...traits } = SOUNDS[cue.sound];
  const speech = prefs[speechPref] ? text(cue, { isSpoken: true }) : null;
  return { ...cue, ...traits, text: text(cue), speech, hasSpeechTail: Boolean(speechPref) };
}
