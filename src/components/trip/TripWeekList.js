import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { weekText, withWeekRows } from '../../logic/records/tripWeeks';
import { distanceFigure, figureText } from '../../utils/units';
import PageList from '../layout/PageList';
import AppText from '../text/AppText';
import TripRow from './TripRow';

function WeekHeading({ monday, distanceM, today, units }) {
  return (
    <View accessible role="heading" aria-level={2} style={styles.week}>
      <AppText variant="eyebrow" tone="inkSoft">
        {weekText(monday, today)}
      </AppText>
      {distanceM !== null && (
        <AppText variant="strong">{figureText(distanceFigure(distanceM, units))}</AppText>
      )}
    </View>
  );
}

// The list draws a row only when it is near the screen. Its own `onEndReached` stays silent when the rows do not
// fill the window, or come to a height at which it has fired before.
function LastRowSignal({ onDrawn }) {
  useEffect(() => {
    onDrawn();
  }, [onDrawn]);
  return null;
}

/** Trips under the headings of their weeks. `onNearEnd` is null while there are no more to ask for. */
export default function TripWeekList({
  trips,
  weeksM,
  today,
  units,
  heading,
  empty,
  onOpen,
  onDelete,
  onNearEnd,
}) {
  const rows = useMemo(() => withWeekRows(trips, weeksM), [trips, weeksM]);
  const renderRow = ({ item: { trip, monday, distanceM }, index }) =>
    trip ? (
      <>
        <TripRow {...{ trip, units, onOpen, onDelete }} />
        {onNearEnd && index === rows.length - 1 && <LastRowSignal onDrawn={onNearEnd} />}
      </>
    ) : (
      <WeekHeading {...{ monday, distanceM, today, units }} />
    );
  return (
    <PageList data={rows} renderItem={renderRow} ListHeaderComponent={heading} ListEmptyComponent={empty} />
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 10,
    paddingHorizontal: 4,
  },
});
