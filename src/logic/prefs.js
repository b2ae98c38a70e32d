import {
  DEFAULT_PREFS,
  LAYOUT_CHOICES,
  MAP_STYLE_CHOICES,
  THEME_CHOICES,
  UNIT_CHOICES,
} from '../config/prefs.js';
import { STEEP_RANGE_PCT, VOLUME_RANGE_PCT } from '../config/sounds.js';
import { SOUND_SWITCH_DEFAULTS } from './sounds/catalogue.js';

const oneOf = (choices) => (value) => Object.keys(choices).includes(value);
const within =
  ({ min, max }, scale = 1) =>
  (value) =>
    Number.isFinite(value) && value >= min / scale && value <= max / scale;

const RULES = {
  units: oneOf(UNIT_CHOICES),
  theme: oneOf(THEME_CHOICES),
  mapStyle: oneOf(MAP_STYLE_CHOICES),
  layout: oneOf(LAYOUT_CHOICES),
  soundVolume: within(VOLUME_RANGE_PCT, 100),
  steepPct: within(STEEP_RANGE_PCT),
};

// Every other preference is a switch, or an instant whose default is null.
function isValid(name, value, fallback) {
  if (name in RULES) return RULES[name](value);
  return fallback === null ? Number.isFinite(value) : typeof value === 'boolean';
}

/** All the preferences, each as stored if that is a value it can have, and otherwise its default. */
export function prefsFrom(stored, defaultUnits) {
  const defaults = { ...DEFAULT_PREFS, ...SOUND_SWITCH_DEFAULTS, units: defaultUnits };
  return Object.fromEntries(
    Object.entries(defaults).map(([name, fallback]) => [
      name,
      isValid(name, stored?.[name], fallback) ? stored[name] : fallback,
    ]),
  );
}
