import { SOUND_DEFAULTS } from './sounds.js';

export const DEFAULT_PREFS = {
  units: 'metric',
  theme: 'dark',
  mapStyle: 'standard',
  layout: 'compact',
  keepScreenOn: false,
  disclaimerAcceptedAt: null,
  hasSeenScreenOffNote: false,
  ...SOUND_DEFAULTS,
};
