import { StyleSheet, View } from 'react-native';
import InlineFigure from '../../components/battery/InlineFigure';
import AppText from '../../components/text/AppText';
import Badge from '../../components/text/Badge';
import { powerFigure, voltsFigure } from '../../logic/monitor/figures';
import { useRecorder, useRecorderView } from '../../store/recorder';
import LinkStatus from '../equipment/LinkStatus';

export function PowerAndVoltage() {
  const { watts, volts } = useRecorderView('watts', 'volts');
  return (
    <>
      <InlineFigure label="Power" variant="note" {...powerFigure(watts)} />
      <InlineFigure label="Voltage" variant="note" {...voltsFigure(volts)} />
    </>
  );
}

/** The line under the bar: the link's state, any warning, then its children. */
export default function GaugeStatus({ monitor: { isStandIn, isDemo }, warning, children }) {
  const { monitor, alarms } = useRecorderView('monitor', 'alarms');
  // A live reading's age is not shown, and changes twice a second.
  const ageSec = useRecorder(({ view }) => (view.monitor === 'stale' ? view.ageSec : null));
  // A green badge beside a warning would say that all is well.
  const showsLink = monitor !== 'receiving' || !(warning || alarms.length > 0);
  return (
    <View style={styles.line}>
      {warning && <Badge tone={warning.tone} icon="battery-dead" label="Battery low" />}
      {alarms.map((alarm) => (
        <Badge key={alarm} tone="danger" icon="alert-circle" label={alarm} />
      ))}
      {showsLink && <LinkStatus monitor={monitor} ageSec={ageSec} />}
      {children}
      {(isStandIn || isDemo) && (
        <AppText variant="note" tone="inkSoft">
          {isDemo ? 'Demo data' : 'Stand-in'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
});
