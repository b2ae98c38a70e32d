import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import Tappable from '../../components/controls/Tappable';
import DueBadge from '../../components/device/DueBadge';
import BlockPages, { useBlockWidth } from '../../components/layout/BlockPages';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import { useLook } from '../../context/LookContext';
import { openDueDates } from '../../logic/records/due';
import { startDemoTrip } from '../../services/recorder/controls';
import { useShownMonitor } from '../../store/power';
import { useActiveDeviceRecords, useHasRealTrip } from '../../store/queries';
import BatteryGauge from '../battery/BatteryGauge';
import { useToday } from '../devices/useToday';
import WeekCard from './WeekCard';

/** The active device's services that are due or overdue, soonest first, as `openDueDates` gives them. */
function useDueService() {
  const { data: records = [] } = useActiveDeviceRecords();
  return openDueDates(records, useToday()).filter(({ status }) => status !== 'planned');
}

function DemoOffer() {
  const { isLow } = useLook();
  return (
    <View style={styles.demo}>
      {isLow && <AppText tone="inkSoft">A made-up ride shows the figures and sounds.</AppText>}
      <PillButton isMain icon="sparkles-outline" label="Try a demo ride" onPress={startDemoTrip} />
    </View>
  );
}

/** What is worth knowing before setting off. A new rider has none of it yet, and is offered the demo. */
export default function BeforeStart({ room }) {
  const navigation = useNavigation();
  const { isLinked } = useShownMonitor();
  const { data: hasRealTrip } = useHasRealTrip();
  const [dueDate] = useDueService();
  const width = useBlockWidth(room.width);
  const open = (screen) => (deviceId) => navigation.navigate(screen, { deviceId });
  return (
    <BlockPages maxHeight={room.height}>
      {isLinked && <BatteryGauge width={width} onOpen={open('Battery')} />}
      {hasRealTrip && <WeekCard />}
      {dueDate && (
        <Tappable onPress={() => open('DeviceDetail')(dueDate.deviceId)} style={styles.due}>
          <View style={styles.badge}>
            <DueBadge dueDate={dueDate} />
          </View>
          <Icon name="chevron-forward" size={20} tone="inkSoft" />
        </Tappable>
      )}
      {hasRealTrip === false && <DemoOffer />}
    </BlockPages>
  );
}

const styles = StyleSheet.create({
  due: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  badge: { flex: 1 },
  // With the controls' own margin, this keeps it a main control's gap from Start.
  demo: { gap: 12, paddingBottom: 8 },
});
