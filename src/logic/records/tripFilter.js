import { z } from 'zod';
import { UNASSIGNED } from '../../config/devices.js';
import { dayText, periodText } from '../../utils/dates.js';
import { ownerChoices } from './device.js';
import { dayField, withDaysInOrder } from './fields.js';
import { mondayOf } from './tripWeeks.js';

export const NO_FILTER = { deviceId: null, fromDay: null, toDay: null };

export const tripFilterSchema = withDaysInOrder(
  z.object({ deviceId: z.string().nullable(), fromDay: dayField.nullable(), toDay: dayField.nullable() }),
);

export const deviceChoices = (devices) => [
  { value: null, label: 'All devices' },
  ...ownerChoices(devices, UNASSIGNED),
];

/** The periods that take one tap. None has a last day, so each takes in the trips to come. */
export const periodChoices = (today) => [
  { label: 'All', name: 'All dates', fromDay: null, toDay: null },
  { label: 'Week', name: 'This week', fromDay: mondayOf(today), toDay: null },
  { label: 'Month', name: 'This month', fromDay: `${today.slice(0, 7)}-01`, toDay: null },
  { label: 'Year', name: 'This year', fromDay: `${today.slice(0, 4)}-01-01`, toDay: null },
];

function daysText({ fromDay, toDay }) {
  if (!fromDay) return toDay && `Up to ${dayText(toDay)}`;
  if (!toDay) return `From ${dayText(fromDay)}`;
  return periodText({ fromDay, toDay });
}

/** What a filter lets through, in words. It is empty when that is everything. */
export function filterText(filter, devices) {
  const device = filter.deviceId && deviceChoices(devices).find(({ value }) => value === filter.deviceId);
  return [device?.label, daysText(filter)].filter(Boolean).join(' · ');
}

export const isFiltering = (filter) => Object.values(filter).some(Boolean);
