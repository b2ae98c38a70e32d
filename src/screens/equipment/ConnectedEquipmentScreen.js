import { useEffect, useState } from 'react';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import { monitorSource } from '../../services/monitor/source';
import { useEquipment } from '../../store/power';
import LinkedMonitor from './LinkedMonitor';
import MonitorSetup from './MonitorSetup';
import { useNearbyMonitors } from './useMonitors';

export default function ConnectedEquipmentScreen({ navigation, route }) {
  const equipment = useEquipment(route.params.deviceId);
  const nearby = useNearbyMonitors();
  const [rekeyedLinkId, setRekeyedLinkId] = useState(null);
  const { device, link, otherLinks } = equipment.data ?? {};
  const isLinked = Boolean(link) && link.id !== rekeyedLinkId;

  useEffect(() => {
    monitorSource.askPermission();
  }, []);

  function body() {
    if (!device) return <EmptyState icon="trash-outline" text="This device has been deleted." />;
    return isLinked ? (
      <LinkedMonitor device={device} link={link} nearby={nearby} onNewKey={() => setRekeyedLinkId(link.id)} />
    ) : (
      <MonitorSetup
        device={device}
        oldLink={link}
        otherLinks={otherLinks}
        nearby={nearby}
        onCancel={() => setRekeyedLinkId(null)}
      />
    );
  }

  // A new page starts at its top, so that Unlink does not appear under the finger that pressed Link.
  return (
    <Page key={String(isLinked)} title="Connected equipment" onBack={() => navigation.goBack()}>
      <Loaded query={equipment}>{body}</Loaded>
    </Page>
  );
}
