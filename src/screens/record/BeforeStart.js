import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Tappable from '../../components/controls/Tappable';
import DueBadge from '../../components/device/DueBadge';
import BlockPages, { useBlockWidth } from '../../components/layout/BlockPages';
import Icon from '../../components/text/Icon';
import { useShownMonitor } from '../../store/power';
import { useHasRealTrip } from '../../store/trips';
import { useDueService } from '../devices/useDueService';
import Gauge from './Gauge';
import WeekCard from './WeekCard';

/** What is worth knowing before setting off. A new rider has none of it yet, and gets the room as map. */
export default function BeforeStart({ room }) {
  const navigation = useNavigation();
  const { isLinked } = useShownMonitor();
  const { data: hasRealTrip } = useHasRealTrip();
  const [dueDate] = useDueService();
  const width = useBlockWidth(room.width);
  const open = (screen) => (deviceId) => navigation.navigate(screen, { deviceId });
  return (
    <BlockPages maxHeight={room.height}>
      {isLinked && <Gauge width={width} onOpen={open('Battery')} />}
      {hasRealTrip && <WeekCard />}
      {dueDate && (
        <Tappable onPress={() => open('DeviceDetail')(dueDate.deviceId)} style={styles.due}>
          <View style={styles.badge}>
            <DueBadge dueDate={dueDate} />
          </View>
          <Icon name="chevron-forward" size={20} tone="inkSoft" />
        </Tappable>
      )}
    </BlockPages>
  );
}

const styles = StyleSheet.create({
  due: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  badge: { flex: 1 },
});
