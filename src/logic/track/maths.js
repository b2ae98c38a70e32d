import { haversineM, offsetFrom, positionAt } from '../../utils/geo.js';
import { clamp } from '../../utils/numbers.js';

export const secondsBetween = (earlier, later) => (later.t - earlier.t) / 1000;

export const speedBetween = (earlier, later) => haversineM(earlier, later) / secondsBetween(earlier, later);

export const sumOf = (items, valueOf) => items.reduce((total, item, i) => total + valueOf(item, i), 0);

/** The lower of the two middle values when there is no single one. */
export const median = (values) => [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];

/** Moves `value` a share of the way to `target`, never past it. */
export const blend = (value, target, share) => value + (target - value) * Math.min(1, share);

/** A length that grows with a fix's stated accuracy, within limits. */
export const byAccuracy = ({ accuracies, minM, maxM }, accuracyM) =>
  clamp(accuracies * accuracyM, minM, maxM);

export function blendPosition(from, to, share) {
  const { x, y } = offsetFrom(from, to);
  return positionAt(from, { x: blend(0, x, share), y: blend(0, y, share) });
}

/** Adds an item to a list of limited length. A full list loses every second item, and keeps its first. */
export function addThinning(items, item, maxLength) {
  const kept = items.length < maxLength ? items : items.filter((_, i) => i % 2 === 0);
  return [...kept, item];
}
