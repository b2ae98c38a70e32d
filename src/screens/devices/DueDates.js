import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Tappable from '../../components/controls/Tappable';
import DueBadge from '../../components/device/DueBadge';
import Icon from '../../components/text/Icon';
import { useDialogs } from '../../context/DialogContext';
import { dueText, openDueDates } from '../../logic/records/due';
import { settleDueDate } from '../../services/deviceHistory';
import { useServiceRecords } from '../../store/queries';
import { dayText } from '../../utils/dates';
import { useToday } from './useToday';

/** A device's open due dates. Pressing one offers to settle it. */
export default function DueDates({ deviceId }) {
  const { data: records = [] } = useServiceRecords(deviceId);
  const dueDates = openDueDates(records, useToday());
  const dialogs = useDialogs();
  const navigation = useNavigation();

  async function ask(dueDate) {
    const act = await dialogs.choose({
      title: dueText(dueDate),
      text: `You set this date in the service record of ${dayText(dueDate.day)}.`,
      choices: [
        { label: 'Done', kind: 'gold', value: () => settleDueDate(dueDate.id) },
        {
          label: 'Change the date',
          value: () => navigation.navigate('ServiceRecord', { deviceId, entry: dueDate }),
        },
      ],
      cancel: 'Not yet',
    });
    await act?.();
  }

  return dueDates.map((dueDate) => (
    <Tappable key={dueDate.id} aria-label={dueText(dueDate)} onPress={() => ask(dueDate)} style={styles.row}>
      <View style={styles.badge}>
        <DueBadge dueDate={dueDate} />
      </View>
      <Icon name="chevron-forward" size={20} tone="inkSoft" />
    </Tappable>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: { flex: 1 },
});
