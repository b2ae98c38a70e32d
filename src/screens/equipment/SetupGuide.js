import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/controls/ListRow';
import Card from '../../components/layout/Card';
import { useSize } from '../../components/layout/useSize';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import Notice from '../../components/text/Notice';

const STEPS = [
  'Open Victron’s VictronConnect app and choose the shunt.',
  'Tap the gear. Set the battery capacity, and leave Monitor mode on Battery monitor.',
  'Open Product info and turn on “Instant readout via Bluetooth”.',
  'Tap Show and copy the Encryption Key.',
  'Close VictronConnect. The monitor does not broadcast while it is connected.',
];

const MIDPOINT_NOTE =
  'With two batteries in series, wire the shunt’s Aux input to the link between them and set it to Midpoint. That input shows how evenly the two are charged. It does not measure temperature.';

const MODELS_NOTE =
  'Built for the Victron SmartShunt 300\u00a0A. The 500\u00a0A model is untested. The app only listens, and never changes the monitor’s settings.';

function Step({ number, text }) {
  const [size, onLayout] = useSize();
  return (
    <View accessible style={styles.step}>
      <AppText variant="strong" tone="accentInk" style={styles.number}>
        {number}
      </AppText>
      <View onLayout={onLayout} style={{ flex: 1 }}>
        <AppText room={size?.width}>{text}</AppText>
      </View>
    </View>
  );
}

export default function SetupGuide({ startsOpen }) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <Card>
      <ListRow
        icon="construct-outline"
        title="Set-up in VictronConnect"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} tone="inkSoft" />}
      />
      {isOpen && (
        <>
          {STEPS.map((step, i) => (
            <Step key={step} number={i + 1} text={step} />
          ))}
          <Notice title="Midpoint wiring" text={MIDPOINT_NOTE} />
          <AppText variant="note" tone="inkSoft">
            {MODELS_NOTE}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  number: { flexShrink: 0, minWidth: 12 },
});
