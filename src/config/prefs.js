import { SOUND_DEFAULTS } from './sounds.js';

export const DEFAULT_PREFS = {
  units: 'metric',
  theme: 'dark',
  mapStyle: 'standard',
  layout: 'compact',
  keepScreenOn: false,
  handsFreeOn: false,
  keepsNextRide: false,
  disclaimerAcceptedAt: null,
  lastBackupAt: null,
  backupReminderPutOffAt: null,
  hasSeenScreenOffNote: false,
  ...SOUND_DEFAULTS,
};

export const UNIT_CHOICES = { metric: 'Metric', imperial: 'Imperial' };
export const THEME_CHOICES = { dark: 'Dark', light: 'Light', highContrast: 'High contrast' };
export const MAP_STYLE_CHOICES = { standard: 'Standard', satellite: 'Satellite', muted: 'Muted' };
export const LAYOUT_CHOICES = { compact: 'Compact', largeNumerals: 'Large numerals' };
