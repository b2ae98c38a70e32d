import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { GRADE_CASING, RADII } from '../../styles/tokens';
import AppText from '../text/AppText';

/**
 * A map's legend. `entries` lists `{ color, width, text }`. `isStacked` puts each text under its swatch,
 * and `isBare` is for lines that have no casing.
 */
export default function StrokeKey({ label, entries, isStacked = false, isBare = false }) {
  const { colors } = useLook();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${entries.map(({ text }) => text).join(', ')}`}
      style={[styles.key, { backgroundColor: colors.panel, borderColor: colors.hairline }]}
    >
      {entries.map(({ color, width, text }) => (
        <View key={text} style={isStacked ? styles.stackedEntry : styles.entry}>
          <View
            style={[
              styles.swatch,
              !isBare && styles.cased,
              { height: width + (isBare ? 0 : GRADE_CASING.extraWidth), backgroundColor: color },
            ]}
          />
          <AppText variant="tab" tone="inkSoft">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    columnGap: 7,
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  stackedEntry: { alignItems: 'center', justifyContent: 'flex-end', gap: 1 },
  swatch: {
    width: 16,
    borderRadius: RADII.pill,
  },
  cased: {
    borderWidth: GRADE_CASING.extraWidth / 2,
    borderColor: GRADE_CASING.color,
  },
});
