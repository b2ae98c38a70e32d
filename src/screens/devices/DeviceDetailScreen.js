import ListRow from '../../components/controls/ListRow';
import Card from '../../components/layout/Card';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import FigureGrid from '../../components/text/FigureGrid';
import { DEVICE_TYPES } from '../../config/devices';
import { batteryText, hasBattery, makeText, topSpeedText } from '../../logic/records/device';
import { usePrefs } from '../../store/prefs';
import { useDevice } from '../../store/queries';
import { distanceFigure } from '../../utils/units';
import DeleteDeviceButton from './DeleteDeviceButton';
import DeviceCard from './DeviceCard';
import DeviceHistory from './DeviceHistory';

const profileText = (device, units) =>
  [
    makeText(device),
    batteryText(device),
    device.topSpeedMps && `Top speed ${topSpeedText(device.topSpeedMps, units)}`,
    device.isPhoneMounted && 'Phone mounted',
  ]
    .filter(Boolean)
    .join('\n');

function DeviceDetail({ device, navigation }) {
  const { units } = usePrefs();
  const totals = [
    { label: 'Trips', value: String(device.tripCount) },
    { label: 'Distance', tone: 'accentInk', ...distanceFigure(device.distanceM, units) },
  ];
  const isLinked = device.monitorName !== null;
  return (
    <>
      <DeviceCard
        device={device}
        row={{ title: DEVICE_TYPES[device.type], detail: profileText(device, units) }}
      >
        <FigureGrid figures={totals} minCellWidth={110} />
      </DeviceCard>
      {(hasBattery(device) || isLinked) && (
        <Card isDivided>
          <ListRow
            icon="battery-half-outline"
            title="Battery"
            detail="Age, use and signs of wear"
            onPress={() => navigation.navigate('Battery', { deviceId: device.id })}
          />
          <ListRow
            icon="bluetooth-outline"
            title="Connected equipment"
            detail={isLinked ? `Linked to ${device.monitorName}` : 'No battery monitor linked'}
            onPress={() => navigation.navigate('ConnectedEquipment', { deviceId: device.id })}
          />
        </Card>
      )}
      <DeviceHistory device={device} navigation={navigation} />
      <DeleteDeviceButton device={device} onDeleted={() => navigation.goBack()} />
    </>
  );
}

export default function DeviceDetailScreen({ navigation, route }) {
  const query = useDevice(route.params.deviceId);
  const device = query.data;
  const edit = {
    icon: 'create-outline',
    label: 'Edit device',
    onPress: () => navigation.navigate('DeviceForm', { device }),
  };
  return (
    <Page title={device?.name ?? 'Device'} onBack={() => navigation.goBack()} actions={device ? [edit] : []}>
      <Loaded query={query}>
        {() =>
          device ? (
            <DeviceDetail device={device} navigation={navigation} />
          ) : (
            <EmptyState icon="trash-outline" text="This device has been deleted." />
          )
        }
      </Loaded>
    </Page>
  );
}
