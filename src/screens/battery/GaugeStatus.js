import { StyleSheet, View } from 'react-native';
import InlineFigure from '../../components/battery/InlineFigure';
import Badge from '../../components/text/Badge';
import { LOW_CHARGE_ALARM } from '../../logic/monitor/alarms';
import { powerFigure, voltsFigure } from '../../logic/monitor/figures';
import { useRecorder, useRecorderView } from '../../store/recorder';
import LinkStatus from '../equipment/LinkStatus';

export function PowerAndVoltage() {
  const { watts, volts } = useRecorderView('watts', 'volts');
  if (watts === null && volts === null) return null;
  return (
    <>
      <InlineFigure label="Power" variant="note" {...powerFigure(watts)} />
      <InlineFigure label="Voltage" variant="note" {...voltsFigure(volts)} />
    </>
  );
}

/** The line under the bar: the link's state, any warning, then its children. */
export default function GaugeStatus({
  monitor: { isStandIn, isDemo },
  warning,
  namesWarning = true,
  children,
}) {
  const { monitor, alarms } = useRecorderView('monitor', 'alarms');
  // A live reading's age is not shown, and changes twice a second.
  const ageSec = useRecorder(({ view }) => (view.monitor === 'stale' ? view.ageSec : null));
  const isLive = monitor === 'receiving';
  const madeUp = (isDemo && 'Demo data') || (isStandIn && 'Stand-in');
  const warnings = [
    ...(warning && namesWarning ? [{ label: 'Battery low', tone: warning.tone, icon: 'battery-dead' }] : []),
    ...alarms
      .filter((alarm) => !warning || alarm !== LOW_CHARGE_ALARM)
      .map((label) => ({ label, tone: 'danger', icon: 'alert-circle' })),
  ];
  // A green badge beside a warning would say that all is well, and made-up figures are not live.
  const showsLink = !isLive || (!warning && warnings.length === 0 && !madeUp);
  return (
    <View style={styles.line}>
      {warnings.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
      {showsLink && <LinkStatus monitor={monitor} ageSec={ageSec} />}
      {madeUp && <Badge tone="info" label={madeUp} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
});
