import { batteryEventRow, serviceRecordRow } from '../../components/device/historyRows';
import HistorySection from '../../components/device/HistorySection';
import { hasBattery } from '../../logic/records/device';
import { useBatteryEvents, useServiceRecords } from '../../store/devices';

export default function DeviceHistory({ device, navigation }) {
  const deviceId = device.id;
  const events = useBatteryEvents(deviceId);
  const records = useServiceRecords(deviceId);
  return (
    <>
      {(hasBattery(device) || events.data?.length > 0) && (
        <HistorySection
          title="Battery events"
          query={events}
          rowOf={batteryEventRow}
          addLabel="Add battery event"
          emptyText="None yet. Add a charge, a test or a new battery."
          onAdd={() => navigation.navigate('BatteryEvent', { deviceId })}
          onOpen={(event) => navigation.navigate('BatteryEvent', { deviceId, event })}
        />
      )}
      <HistorySection
        title="Service records"
        query={records}
        rowOf={serviceRecordRow}
        addLabel="Add service record"
        emptyText="None yet. Add a repair or a check, and when the next is due."
        onAdd={() => navigation.navigate('ServiceRecord', { deviceId })}
        onOpen={(record) => navigation.navigate('ServiceRecord', { deviceId, record })}
      />
    </>
  );
}
