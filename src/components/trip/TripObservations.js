import { StyleSheet, View } from 'react-native';
import { OBSERVATION_CATEGORIES } from '../../config/recording';
import { useLook } from '../../context/LookContext';
import { placeDoubtText } from '../../logic/records/trip';
import { RADII } from '../../styles/tokens';
import { timeText } from '../../utils/dates';
import SquareButton from '../controls/SquareButton';
import Tappable from '../controls/Tappable';
import AppText from '../text/AppText';
import TripListSection from './TripListSection';

function Observation({ observation, utcOffsetMin, onShow, onEdit }) {
  const { colors } = useLook();
  const { number, category, text, t, lat, lon } = observation;
  const kind = OBSERVATION_CATEGORIES[category];
  const details = [t !== null && timeText(t, utcOffsetMin), placeDoubtText(observation)]
    .filter(Boolean)
    .join(' · ');
  const show = () =>
    onShow({ title: `${number}. ${kind}`, detail: details, text, positions: [{ lat, lon }] });
  const spoken = [`Show ${number} on the map: ${kind}`, details, text].filter(Boolean).join(', ');
  const [Summary, role] =
    lat === null ? [View, { accessible: true }] : [Tappable, { 'aria-label': spoken, onPress: show }];
  return (
    <View style={styles.row}>
      <Summary {...role} style={[styles.row, { flex: 1 }]}>
        <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
          <AppText variant="strong" tone="accentInk">
            {number}
          </AppText>
        </View>
        <View style={{ flex: 1, gap: 2 }}>
          <View style={styles.heading}>
            <AppText variant="strong">{kind}</AppText>
            <AppText variant="note" tone="inkSoft">
              {details}
            </AppText>
          </View>
          {text ? <AppText tone="inkSoft">{text}</AppText> : null}
        </View>
      </Summary>
      {onEdit && (
        <SquareButton
          icon="create-outline"
          label={`Edit observation ${number}`}
          onPress={() => onEdit(observation)}
        />
      )}
    </View>
  );
}

/** Each observation has the `number` of its pin on the map. Without `onEdit` they can only be read. */
export default function TripObservations({ observations, ...row }) {
  return (
    <TripListSection title="Observations" items={observations}>
      {(observation) => <Observation key={observation.id} observation={observation} {...row} />}
    </TripListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  number: { minWidth: 34, padding: 6, alignItems: 'center', borderRadius: RADII.pill },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
