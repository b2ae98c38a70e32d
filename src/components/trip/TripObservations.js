import { StyleSheet, View } from 'react-native';
import { OBSERVATION_CATEGORIES } from '../../config/recording';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import { timeText } from '../../utils/dates';
import Card from '../layout/Card';
import Section from '../layout/Section';
import AppText from '../text/AppText';

function Observation({ observation, utcOffsetMin }) {
  const { colors } = useLook();
  const { number, category, text, t, lat } = observation;
  const details = [t !== null && timeText(t, utcOffsetMin), lat === null && 'No position'].filter(Boolean);
  return (
    <View accessible style={styles.row}>
      <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
        <AppText variant="strong" tone="accentInk">
          {number}
        </AppText>
      </View>
      <View style={{ flex: 1, gap: 2 }}>
        <View style={styles.heading}>
          <AppText variant="strong">{OBSERVATION_CATEGORIES[category]}</AppText>
          <AppText variant="note" tone="inkSoft">
            {details.join(' · ')}
          </AppText>
        </View>
        {text ? <AppText tone="inkSoft">{text}</AppText> : null}
      </View>
    </View>
  );
}

/** Each observation has the `number` of its pin on the map. */
export default function TripObservations({ observations, utcOffsetMin }) {
  return (
    <Section title="Observations">
      <Card isDivided>
        {observations.map((observation) => (
          <Observation key={observation.id} observation={observation} utcOffsetMin={utcOffsetMin} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  number: { minWidth: 34, padding: 6, alignItems: 'center', borderRadius: RADII.pill },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
