import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import Tappable from '../controls/Tappable';
import AppText from '../text/AppText';

/** Sets a filter's dates with one tap. Narrower than chips, so that all fit on one line of a small phone. */
export default function PeriodButtons({ periods, filter, onChange }) {
  const { colors, outlineWidth } = useLook();
  const [lastName, setLastName] = useState(null);
  // In January the month and the year start on the same day.
  const matching = periods.filter(
    ({ fromDay, toDay }) => fromDay === filter.fromDay && toDay === filter.toDay,
  );
  const inForce = matching.find(({ name }) => name === lastName) ?? matching[0];
  const isInForce = (period) => period === inForce;

  function choose({ name, fromDay, toDay }) {
    setLastName(name);
    onChange({ ...filter, fromDay, toDay });
  }

  const frameOf = (period) => ({
    borderWidth: outlineWidth,
    borderColor: isInForce(period) ? colors.accentEdge : colors.outline,
    backgroundColor: isInForce(period) ? colors.accent : colors.well,
  });
  return (
    <View role="radiogroup" aria-label="Period" style={styles.row}>
      {periods.map((period) => (
        <Tappable
          key={period.name}
          role="radio"
          aria-label={period.name}
          aria-checked={isInForce(period)}
          onPress={() => choose(period)}
          style={[styles.button, frameOf(period)]}
        >
          <AppText variant="button" tone={isInForce(period) ? 'onAccent' : 'ink'}>
            {period.label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.tile,
  },
});
