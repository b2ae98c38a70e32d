import { batteryEventRow, serviceRecordRow } from '../../components/device/historyRows';
import HistorySection from '../../components/device/HistorySection';
import { hasBattery } from '../../logic/records/device';
import { useBatteryEvents, useServiceRecords } from '../../store/queries';

export default function DeviceHistory({ device, navigation }) {
  const deviceId = device.id;
  const events = useBatteryEvents(deviceId);
  const records = useServiceRecords(deviceId);
  const openForm = (screen) => (entry) => navigation.navigate(screen, { deviceId, entry });
  return (
    <>
      {(hasBattery(device) || events.data?.length > 0) && (
        <HistorySection
          title="Battery events"
          query={events}
          rowOf={batteryEventRow}
          addLabel="Add battery event"
          emptyText="None yet. Add a charge, a test or a new battery."
          onEdit={openForm('BatteryEvent')}
        />
      )}
      <HistorySection
        title="Service records"
        query={records}
        rowOf={serviceRecordRow}
        addLabel="Add service record"
        emptyText="None yet. Add a repair or a check, and when the next is due."
        onEdit={openForm('ServiceRecord')}
      />
    </>
  );
}
