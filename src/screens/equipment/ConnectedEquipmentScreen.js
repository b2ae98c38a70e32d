import { useEffect, useState } from 'react';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import { monitorSource } from '../../services/monitor/source';
import { useEquipment } from '../../store/monitorEquipment';
import LinkedMonitor from './LinkedMonitor';
import MonitorSetup from './MonitorSetup';
import { useNearbyMonitors } from './useMonitors';

function Equipment({ device, link }) {
  const nearby = useNearbyMonitors();
  const [rekeyedLinkId, setRekeyedLinkId] = useState(null);
  useEffect(() => {
    monitorSource.askPermission();
  }, []);
  return link && link.id !== rekeyedLinkId ? (
    <LinkedMonitor device={device} link={link} nearby={nearby} onNewKey={() => setRekeyedLinkId(link.id)} />
  ) : (
    <MonitorSetup device={device} oldLink={link} nearby={nearby} onCancel={() => setRekeyedLinkId(null)} />
  );
}

export default function ConnectedEquipmentScreen({ navigation, route }) {
  const equipment = useEquipment(route.params.deviceId);
  return (
    <Page title="Connected equipment" onBack={() => navigation.goBack()}>
      <Loaded query={equipment}>
        {({ device, link }) =>
          device ? (
            <Equipment device={device} link={link} />
          ) : (
            <EmptyState icon="alert-circle-outline" text="This device has been deleted." />
          )
        }
      </Loaded>
    </Page>
  );
}
