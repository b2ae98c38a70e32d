import { SERVICE_CATEGORIES } from '../../config/devices';
import { dayText } from '../../utils/dates';
import Badge from '../text/Badge';

const LOOKS = {
  overdue: { words: 'overdue since', tone: 'danger', icon: 'alert-circle-outline' },
  due: { words: 'due', tone: 'warn', icon: 'time-outline' },
  planned: { words: 'next due', tone: 'info', icon: 'calendar-outline' },
};

/** `dueDate` comes from `openDueDates`. */
export default function DueBadge({ dueDate: { category, nextDueDay, status } }) {
  const { words, ...look } = LOOKS[status];
  return <Badge label={`${SERVICE_CATEGORIES[category]} ${words} ${dayText(nextDueDay)}`} {...look} />;
}
