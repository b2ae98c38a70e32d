import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A "day" is a calendar date as YYYY-MM-DD. An instant `t` is in epoch milliseconds.

/** Minutes ahead of UTC in the phone's time zone at that instant. */
export const utcOffsetMinAt = (t) => 0 - new Date(t).getTimezoneOffset();

const wallClock = (t, utcOffsetMin) => new Date(t + utcOffsetMin * 60_000).toISOString();

export const dayAt = (t, utcOffsetMin = utcOffsetMinAt(t)) => wallClock(t, utcOffsetMin).slice(0, 10);

export const timeText = (t, utcOffsetMin = utcOffsetMinAt(t)) => wallClock(t, utcOffsetMin).slice(11, 16);

export const dayText = (day) => format(parseISO(day), 'd MMM yyyy');

export const weekdayText = (day) => format(parseISO(day), 'EEE d MMM yyyy');

export const periodText = ({ fromDay, toDay }) =>
  fromDay === toDay ? dayText(fromDay) : `${dayText(fromDay)} to ${dayText(toDay)}`;
