import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import AppText from '../../components/text/AppText';
import { useDevices } from '../../store/queries';
import DeviceCard from './DeviceCard';

const NO_DEVICES = 'No devices yet. Add your chair or scooter to keep its battery and service history.';

export default function DevicesScreen({ navigation }) {
  const query = useDevices();
  const add = { icon: 'add', label: 'Add device', onPress: () => navigation.navigate('DeviceForm') };
  const cardOf = (device) => (
    <DeviceCard
      key={device.id}
      device={device}
      row={{ onPress: () => navigation.navigate('DeviceDetail', { deviceId: device.id }) }}
    />
  );
  return (
    <Page title="Devices" actions={query.data?.length > 0 ? [add] : []}>
      <Loaded query={query}>
        {(devices) =>
          devices.length === 0 ? (
            <EmptyState icon="battery-half-outline" text={NO_DEVICES} action={{ ...add, kind: 'gold' }} />
          ) : (
            <>
              {devices.map(cardOf)}
              <AppText variant="note" tone="inkSoft">
                New trips are recorded for the active device.
              </AppText>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
