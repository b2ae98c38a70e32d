// A battery's age and work, from the monthly sums of its rides.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { RANGE_MIN_TRIP_AH, RANGE_MIN_TRIP_M } from '../../config/monitor.js';
import { floorTo } from '../../utils/numbers.js';
import { DASH, UNIT_SYSTEMS, figureText, heightFigure } from '../../utils/units.js';
import { countText, numberText } from '../../utils/words.js';
import { totalOf } from '../reports/totals.js';

export function ageFigure(fittedDay, day) {
  if (!fittedDay) return { value: DASH, unit: '' };
  const [to, from] = [parseISO(day), parseISO(fittedDay)];
  const months = differenceInMonths(to, from);
  const days = Math.max(0, differenceInCalendarDays(to, from));
  if (months >= 2) return { value: String(months), unit: 'months' };
  return { value: String(days), unit: days === 1 ? 'day' : 'days' };
}

// Rounded down, since the Ah may be only a lower bound.
const largeFigure = (number, unit) =>
  number === null
    ? { value: DASH, unit: '' }
    : { value: number < 100 ? floorTo(number, 1).toFixed(1) : numberText(floorTo(number, 0)), unit };

export function riddenFigure(months, units) {
  const { longM, long } = UNIT_SYSTEMS[units];
  return largeFigure((totalOf(months, 'distanceM') ?? 0) / longM, long);
}

export const usedFigure = (months) => largeFigure(totalOf(months, 'consumedAh'), 'Ah');

/** How many rides there were, and how many of them the monitor did not hear or measured only in part. */
export function coverageOf(months) {
  const count = (field) => totalOf(months, field) ?? 0;
  const [rides, heard, partial] = [count('rides'), count('heardRides'), count('partialRides')];
  return { rides, unheard: rides - heard, partial, slight: heard - partial - count('useRides') };
}

/** Which rides the use per distance leaves out, or null if there are no rides. */
export function leftOutText(months, units) {
  const { rides, unheard, partial, slight } = coverageOf(months);
  if (rides === 0) return null;
  const shortest = figureText(heightFigure(RANGE_MIN_TRIP_M, units));
  const reasons = [
    unheard > 0 && `${numberText(unheard)} on which the monitor was not heard`,
    partial > 0 && `${numberText(partial)} measured only in part`,
    slight > 0 && `${numberText(slight)} under ${shortest} or under ${RANGE_MIN_TRIP_AH} Ah`,
  ].filter(Boolean);
  if (reasons.length === 0) return 'Use per distance counts every ride.';
  const leftOut = numberText(unheard + partial + slight);
  return `Use per distance leaves out ${leftOut} of ${countText(rides, 'ride')}: ${reasons.join(', ')}.`;
}
