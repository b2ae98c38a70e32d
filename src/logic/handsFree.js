import { LINK_SCHEME } from '../config/handsFree.js';
import { MAX_NOTE_LENGTH, OBSERVATION_CATEGORIES } from '../config/recording.js';
import { shortened } from '../utils/words.js';

const LINK = new RegExp(`^${LINK_SCHEME}:/*([^?#]*)(?:\\?([^#]*))?`, 'i');

// Any app or web page can open a link, so none of these can stop, discard or delete anything.
const PHASES_OF_ACTION = {
  start: ['idle'],
  pause: ['recording'],
  resume: ['paused'],
  note: ['recording', 'paused'],
};

const PHASE_REASONS = {
  idle: 'No trip is open',
  recording: 'The trip is already recording',
  paused: 'The open trip is paused',
  stopped: 'The last trip is waiting to be saved',
};

export const linkTo = (path) => `${LINK_SCHEME}://${path}`;

/** `{ action, category, text }`, with a null action for a link that asks for nothing known. Null if it is not ours. */
export function readLink(url) {
  const [, path, query] = url?.trim().match(LINK) ?? [];
  if (!path) return null;
  const [action, category = 'other', ...rest] = path.toLowerCase().split('/').filter(Boolean);
  const isKnown =
    Object.hasOwn(PHASES_OF_ACTION, action) &&
    Object.hasOwn(OBSERVATION_CATEGORIES, category) &&
    rest.length === 0;
  const text = shortened(new URLSearchParams(query).get('text')?.trim() ?? '', MAX_NOTE_LENGTH);
  return { action: isKnown ? action : null, category, text };
}

/** Why a link can do nothing, in words for the rider, or null. */
export function refusalOfLink({ action }, { phase, handsFreeOn }) {
  if (!handsFreeOn) return 'Hands-free links are off in Settings';
  if (!action) return 'That link is not one that the app knows';
  return PHASES_OF_ACTION[action].includes(phase) ? null : PHASE_REASONS[phase];
}
