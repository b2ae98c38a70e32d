import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { filterText, NO_FILTER } from '../../logic/records/tripFilter';
import { RADII } from '../../styles/tokens';
import ButtonRow from '../controls/ButtonRow';
import PillButton from '../controls/PillButton';
import Segments from '../controls/Segments';
import SquareButton from '../controls/SquareButton';
import AppText from '../text/AppText';
import TripFilterSheet from './TripFilterSheet';

/** Sets a filter's dates with one tap. */
function PeriodButtons({ periods, filter, onChange }) {
  const [lastName, setLastName] = useState(null);
  // In January the month and the year start on the same day.
  const matching = periods.filter(
    ({ fromDay, toDay }) => fromDay === filter.fromDay && toDay === filter.toDay,
  );
  const inForce = matching.find(({ name }) => name === lastName) ?? matching[0];

  function choose({ name, fromDay, toDay }) {
    setLastName(name);
    onChange({ ...filter, fromDay, toDay });
  }

  return <Segments label="Period" options={periods} chosen={inForce} onChoose={choose} />;
}

/** The Filter button with its `children` beside it, over the filter that is in force. `periods` and `total` are optional. */
export default function TripFilterBar({ filter, devices, onChange, periods, total, children }) {
  const { colors } = useLook();
  const [isOpen, setIsOpen] = useState(false);
  const text = filterText(filter, devices);

  function apply(next) {
    setIsOpen(false);
    onChange(next);
  }

  return (
    <View style={{ gap: 12 }}>
      <ButtonRow>
        <PillButton icon="funnel-outline" label="Filter" onPress={() => setIsOpen(true)} />
        {children}
      </ButtonRow>
      {periods && <PeriodButtons periods={periods} filter={filter} onChange={onChange} />}
      {text ? (
        <View style={[styles.inForce, { backgroundColor: colors.accentTint }]}>
          <View style={{ flex: 1 }}>
            <AppText variant="strong" tone="accentInk">
              {text}
            </AppText>
            {total ? (
              <AppText variant="strong" aria-live="polite">
                {total}
              </AppText>
            ) : null}
          </View>
          <SquareButton icon="close" label="Clear filter" onPress={() => onChange(NO_FILTER)} />
        </View>
      ) : null}
      {isOpen && (
        <TripFilterSheet filter={filter} devices={devices} onApply={apply} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inForce: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 6,
    paddingLeft: 16,
    borderRadius: RADII.card,
  },
});
