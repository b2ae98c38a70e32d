import PillButton from '../../components/controls/PillButton';
import DeviceRow from '../../components/device/DeviceRow';
import Card from '../../components/layout/Card';
import Badge from '../../components/text/Badge';
import { makeDeviceActive } from '../../services/devices';
import DueDates from './DueDates';

/** A device with its active marker and due dates. `row` adds to the props of its first row. */
export default function DeviceCard({ device, row, children }) {
  return (
    <Card style={{ gap: 12 }}>
      <DeviceRow device={device} {...row} />
      {device.isActive && <Badge label="Active" tone="ok" icon="checkmark-circle" />}
      <DueDates deviceId={device.id} />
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
