import ListRow from '../../components/controls/ListRow';
import Card from '../../components/layout/Card';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import { useDevices } from '../../store/queries';

export default function DeviceSettingsScreen({ navigation }) {
  const query = useDevices();
  const addDevice = {
    kind: 'gold',
    icon: 'add',
    label: 'Add device',
    onPress: () => navigation.navigate('DeviceForm'),
  };

  const section = ({ id: deviceId, name, isActive, monitorName }) => (
    <Section key={deviceId} title={isActive ? `${name} · active` : name}>
      <Card isDivided>
        <ListRow
          icon="bluetooth-outline"
          title="Connected equipment"
          detail={monitorName === null ? 'Link a battery monitor' : `Linked to ${monitorName}`}
          aria-label={`Connected equipment of ${name}`}
          onPress={() => navigation.navigate('ConnectedEquipment', { deviceId })}
        />
        <ListRow
          icon="construct-outline"
          title="Profile and records"
          aria-label={`Profile and records of ${name}`}
          onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
        />
      </Card>
    </Section>
  );

  return (
    <Page title="Mobility devices and battery" onBack={() => navigation.goBack()}>
      <Loaded query={query}>
        {(devices) =>
          devices.length > 0 ? (
            devices.map(section)
          ) : (
            <EmptyState
              icon="battery-half-outline"
              text="Add your chair or scooter, then link its battery monitor here."
              action={addDevice}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
