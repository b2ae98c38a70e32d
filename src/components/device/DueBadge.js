import { dueText } from '../../logic/records/due';
import Badge from '../text/Badge';

const LOOKS = {
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  due: { tone: 'warn', icon: 'time-outline' },
  planned: { tone: 'info', icon: 'calendar-outline' },
};

/** `dueDate` comes from `openDueDates`. */
export default function DueBadge({ dueDate }) {
  return <Badge label={dueText(dueDate)} {...LOOKS[dueDate.status]} />;
}
