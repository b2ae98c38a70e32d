import PillButton from '../../components/controls/PillButton';
import DeviceBadges from '../../components/device/DeviceBadges';
import DeviceRow from '../../components/device/DeviceRow';
import Card from '../../components/layout/Card';
import { openDueDates } from '../../logic/records/due';
import { makeDeviceActive } from '../../services/devices';
import { useServiceRecords } from '../../store/devices';
import { useToday } from './useToday';

/** A device with its active marker and due dates. `row` adds to the props of its first row. */
export default function DeviceCard({ device, row, children }) {
  const { data: records = [] } = useServiceRecords(device.id);
  const today = useToday();
  return (
    <Card style={{ gap: 12 }}>
      <DeviceRow device={device} {...row} />
      <DeviceBadges isActive={device.isActive} dueDates={openDueDates(records, today)} />
      {children}
      {!device.isActive && (
        <PillButton
          icon="checkmark-circle-outline"
          label="Make active"
          aria-label={`Make active: ${device.name}`}
          onPress={() => makeDeviceActive(device.id)}
        />
      )}
    </Card>
  );
}
