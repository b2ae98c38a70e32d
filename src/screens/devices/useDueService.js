import { openDueDates } from '../../logic/records/due';
import { useActiveDeviceRecords } from '../../store/devices';
import { useToday } from './useToday';

/** The active device's services that are due or overdue, soonest first, as `openDueDates` gives them. */
export function useDueService() {
  const { data: records = [] } = useActiveDeviceRecords();
  return openDueDates(records, useToday()).filter(({ status }) => status !== 'planned');
}
