import { useController } from 'react-hook-form';
import PillButton from '../../components/controls/PillButton';
import AppText from '../../components/text/AppText';
import { restingVolts } from '../../logic/monitor/gauge';
import { typedNumberText } from '../../logic/records/typedNumber';
import { useEquipment } from '../../store/power';
import { useLinkedMonitor } from '../equipment/useMonitors';

function FromMonitor({ link, control }) {
  const { field } = useController({ control, name: 'restingVoltage' });
  const trial = useLinkedMonitor(link);
  const reading = trial?.monitor === 'receiving' ? trial.reading : null;
  const volts = reading && restingVolts(reading);
  const whyNot = reading
    ? 'The battery is in use or charging, so this is no resting voltage.'
    : 'The monitor is not heard just now.';
  return (
    <>
      <PillButton
        icon="bluetooth-outline"
        label="Take it from the monitor"
        disabled={!volts}
        onPress={() => field.onChange(typedNumberText(volts))}
      />
      {!volts && (
        <AppText variant="note" tone="inkSoft">
          {whyNot}
        </AppText>
      )}
    </>
  );
}

/** Fills a battery event's resting voltage, for a device that has a monitor. */
export default function RestingVoltageButton({ deviceId, control }) {
  const link = useEquipment(deviceId).data?.link;
  return link ? <FromMonitor link={link} control={control} /> : null;
}
