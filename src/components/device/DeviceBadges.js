import { View } from 'react-native';
import Badge from '../text/Badge';
import DueBadge from './DueBadge';

export default function DeviceBadges({ isActive, dueDates }) {
  if (!isActive && dueDates.length === 0) return null;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>
      {isActive && <Badge label="Active" tone="ok" icon="checkmark-circle" />}
      {dueDates.map((dueDate) => (
        <DueBadge key={dueDate.id} dueDate={dueDate} />
      ))}
    </View>
  );
}
