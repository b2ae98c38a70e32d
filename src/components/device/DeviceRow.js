import { DEVICE_TYPES } from '../../config/devices';
import { batteryText } from '../../logic/records/device';
import ListRow from '../controls/ListRow';

const ICONS = {
  power_chair: 'flash-outline',
  manual_chair: 'hand-left-outline',
  scooter: 'speedometer-outline',
  other: 'shapes-outline',
};

/** A device's name, type and battery. Other props go to the ListRow. */
export default function DeviceRow({ device, ...row }) {
  return (
    <ListRow
      icon={ICONS[device.type]}
      title={device.name}
      detail={`${DEVICE_TYPES[device.type]} · ${batteryText(device)}`}
      {...row}
    />
  );
}
