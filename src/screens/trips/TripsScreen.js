import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import TripFilterBar from '../../components/trip/TripFilterBar';
import TripWeekList from '../../components/trip/TripWeekList';
import { isFiltering, periodChoices } from '../../logic/records/tripFilter';
import { usePrefs } from '../../store/prefs';
import { useTripsByWeek, useTripTotal } from '../../store/queries';
import { distanceFigure, figureText } from '../../utils/units';
import { countText } from '../../utils/words';
import { useToday } from '../devices/useToday';
import BackupReminder from '../transfer/BackupReminder';
import { useAskToDeleteTrip } from './useAskToDeleteTrip';
import { useTripFilter } from './useTripFilter';

// A new filter draws its whole first page at once, so that is about a screenful.
const ROW_HEIGHT = 120;

function NoTrips({ isFiltered, onRecord }) {
  if (isFiltered)
    return <EmptyState icon="funnel-outline" text="No trips match this filter. Widen it, or clear it." />;
  return (
    <EmptyState
      icon="map-outline"
      text="No trips yet — start one from Record"
      action={{ label: 'Go to Record', kind: 'gold', onPress: onRecord }}
    />
  );
}

function useTotalText(filter, units) {
  const { data: total } = useTripTotal(filter, { skip: !isFiltering(filter) });
  return (
    total && `${countText(total.tripCount, 'trip')} · ${figureText(distanceFigure(total.distanceM, units))}`
  );
}

export default function TripsScreen({ navigation }) {
  const { units } = usePrefs();
  const today = useToday();
  const { filter, devices, onChange } = useTripFilter();
  const firstPage = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const [limit, setLimit] = useState(firstPage);
  const query = useTripsByWeek({ ...filter, limit });
  const total = useTotalText(filter, units);
  const askToDelete = useAskToDeleteTrip();
  const open = useCallback(({ id }) => navigation.navigate('TripDetail', { tripId: id }), [navigation]);
  // Doubling keeps the rows read in step with how far the rider scrolls.
  const showMore = useCallback(() => setLimit(2 * limit), [limit]);

  function changeFilter(next) {
    setLimit(firstPage);
    onChange(next);
  }

  const bar = (
    <>
      <BackupReminder onBackUp={() => navigation.navigate('Transfer')} style={{ marginBottom: 16 }} />
      <TripFilterBar {...{ filter, devices, total }} periods={periodChoices(today)} onChange={changeFilter}>
        <PillButton
          icon="flame-outline"
          label="Activity map"
          onPress={() => navigation.navigate('ActivityMap', { filter })}
        />
      </TripFilterBar>
    </>
  );
  const empty = <NoTrips isFiltered={isFiltering(filter)} onRecord={() => navigation.navigate('Record')} />;
  return (
    <Page title="Trips" scrolls={false}>
      <Loaded query={query}>
        {({ trips, weeksM }) => (
          <TripWeekList
            {...{ trips, weeksM, today, units }}
            heading={trips.length > 0 || isFiltering(filter) || !query.currentData ? bar : null}
            empty={query.isFetching ? null : empty}
            onOpen={open}
            onDelete={askToDelete}
            onNearEnd={query.currentData?.hasMore ? showMore : null}
          />
        )}
      </Loaded>
    </Page>
  );
}
