import { LOW_BATTERY_LEVELS_PCT } from '../../config/sounds';

// `previews` maps each sound of a kind to the label of its button.

export const SLOPE_KIND = {
  icon: 'trending-up',
  title: 'Slope chime',
  detail: 'Once for each steep stretch',
  previews: { climb: 'Uphill', descent: 'Downhill' },
};

export const STATUS_KINDS = [
  {
    icon: 'radio-button-on',
    title: 'Trip controls',
    detail: 'A sound for each button on Record',
    previews: { start: 'Start', pause: 'Pause', resume: 'Resume', stop: 'Stop' },
  },
  {
    icon: 'pause-circle-outline',
    title: 'Moving while paused',
    detail: 'If you set off without resuming',
    previews: { movingWhilePaused: 'Preview' },
  },
  {
    icon: 'navigate-outline',
    title: 'GPS signal',
    detail: 'When it is lost, and when it returns',
    previews: { gpsLost: 'Lost', gpsBack: 'Found' },
  },
  {
    icon: 'flash-outline',
    title: 'Battery monitor',
    detail: 'When readings stop, and when they return',
    previews: { monitorLost: 'Lost', monitorBack: 'Found' },
  },
  {
    icon: 'battery-dead-outline',
    title: 'Low battery',
    detail: `At ${LOW_BATTERY_LEVELS_PCT.join('% and ')}% on a linked monitor`,
    previews: { lowBattery: 'Preview' },
  },
  {
    icon: 'chatbubble-ellipses-outline',
    title: 'Spoken progress',
    detail: 'Distance, time and charge, each kilometre or mile',
    previews: { progress: 'Preview' },
  },
];

export const NOTICED_KINDS = [
  {
    icon: 'notifications-outline',
    title: 'Bell on Record',
    detail: 'Rings when you tap it, even with sounds off',
    previews: { bell: 'Preview' },
  },
  {
    icon: 'radio-outline',
    title: 'Soft sound while moving',
    detail: 'A gentle note every few seconds during a trip',
    previews: { moving: 'Preview' },
  },
];
