import { MIN_RIDDEN_M, MOVE_STEPS } from '../../config/corrections.js';
import { timeText } from '../../utils/dates.js';
import {
  distanceFigure,
  durationFigure,
  figureText,
  heightFigure,
  roughDurationText,
  speedFigure,
} from '../../utils/units.js';

const MINUTE_MS = 60_000;

const distanceText = (metres, units) => figureText(distanceFigure(metres, units));
const durationText = (seconds) => figureText(durationFigure(seconds));

/** A value on the trip's ruler: a time of day, with seconds if `step` is that fine, or a distance along the route. */
export function rulerText({ ruler, trip }, value, units, step = MINUTE_MS) {
  if (ruler.kind !== 'time') return distanceText(value, units);
  const seconds = `:${String(new Date(value).getUTCSeconds()).padStart(2, '0')}`;
  return timeText(value, trip.utcOffsetMin) + (step < MINUTE_MS ? seconds : '');
}

export function stepChoices({ kind, from, to }, units) {
  const labelOf = (step) =>
    kind === 'time' ? roughDurationText(step) : figureText(heightFigure(step, units));
  // The two finest are always offered, and a coarser one only on a trip that has room for it.
  return MOVE_STEPS[kind]
    .filter((step, i) => i < 2 || 2 * step < to - from)
    .map((value) => ({ value, label: labelOf(value) }));
}

export function stretchWords(recording, { from, to, distanceM, topMps }, units) {
  const start = rulerText(recording, from, units);
  if (recording.ruler.kind !== 'time') return { title: `${start} to ${rulerText(recording, to, units)}` };
  const duration = roughDurationText(to - from);
  if (distanceM < MIN_RIDDEN_M) return { title: `${start} · No riding`, detail: duration };
  const speed =
    topMps === null ? '' : `, up to ${figureText(speedFigure(topMps, units)).replace(' ', '\u00a0')}`;
  return { title: `${start} · ${distanceText(distanceM, units)}`, detail: duration + speed };
}

/** Such as "3.18 km becomes 1.60 km", for the distance and the duration. */
export function changeTexts(before, after, units) {
  const change = (from, to) => (from === to ? to : `${from} becomes ${to}`);
  return [
    change(distanceText(before.distanceM, units), distanceText(after.distanceM, units)),
    after.elapsedSec !== null &&
      `Duration ${change(durationText(before.elapsedSec), durationText(after.elapsedSec))}`,
  ].filter(Boolean);
}

/** What a corrected trip does not count, for Trip detail. Null if it counts everything. */
export function correctionText(correction) {
  if (!correction) return null;
  const lines = [
    correction.leftOut.length > 0 && 'Part of this trip is left out.',
    correction.readingTimes.length === 0 &&
      correction.whole.consumedAh !== null &&
      'Its battery readings came from another device’s monitor, and are left out.',
  ];
  return lines.filter(Boolean).join(' ') || null;
}
