import { z } from 'zod';
import { UNASSIGNED } from '../../config/devices.js';
import { dayText } from '../../utils/dates.js';
import { dayField, withDaysInOrder } from './fields.js';

export const NO_FILTER = { deviceId: null, fromDay: null, toDay: null };

export const tripFilterSchema = withDaysInOrder(
  z.object({ deviceId: z.string().nullable(), fromDay: dayField.nullable(), toDay: dayField.nullable() }),
);

export const deviceChoices = (devices) => [
  { value: null, label: 'All devices' },
  ...devices.map(({ id, name }) => ({ value: id, label: name })),
  { value: UNASSIGNED, label: 'Unassigned' },
];

function daysText({ fromDay, toDay }) {
  if (!fromDay) return toDay && `Up to ${dayText(toDay)}`;
  if (!toDay) return `From ${dayText(fromDay)}`;
  return fromDay === toDay ? dayText(fromDay) : `${dayText(fromDay)} to ${dayText(toDay)}`;
}

/** What a filter lets through, in words. It is empty when that is everything. */
export function filterText(filter, devices) {
  const device = filter.deviceId && deviceChoices(devices).find(({ value }) => value === filter.deviceId);
  return [device?.label, daysText(filter)].filter(Boolean).join(' · ');
}

export const isFiltering = (filter) => Object.values(filter).some(Boolean);
