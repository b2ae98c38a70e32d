import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import Loaded from '../../components/layout/Loaded';
import Page, { pageBody } from '../../components/layout/Page';
import TripFilterBar from '../../components/trip/TripFilterBar';
import TripRow from '../../components/trip/TripRow';
import { isFiltering } from '../../logic/records/tripFilter';
import { usePrefs } from '../../store/prefs';
import { useTrips } from '../../store/trips';
import NoTrips from './NoTrips';
import { useAskToDeleteTrip } from './useAskToDeleteTrip';
import { useTripFilter } from './useTripFilter';

// A new filter draws its whole first page at once, so that is little more than a screenful.
const FIRST_PAGE = 8;

export default function TripsScreen({ navigation }) {
  const { units } = usePrefs();
  const { filter, devices, onChange } = useTripFilter();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useTrips({ ...filter, limit });
  const askToDelete = useAskToDeleteTrip();
  const open = useCallback(({ id }) => navigation.navigate('TripDetail', { tripId: id }), [navigation]);

  function changeFilter(next) {
    setLimit(FIRST_PAGE);
    onChange(next);
  }

  const bar = (
    <TripFilterBar filter={filter} devices={devices} onChange={changeFilter}>
      <PillButton
        icon="flame-outline"
        label="Activity map"
        onPress={() => navigation.navigate('ActivityMap', { filter })}
      />
    </TripFilterBar>
  );
  return (
    <Page title="Trips" scrolls={false}>
      <Loaded query={query}>
        {({ trips, hasMore }) => (
          <FlatList
            data={trips}
            renderItem={({ item }) => (
              <TripRow trip={item} units={units} onOpen={open} onDelete={askToDelete} />
            )}
            ListHeaderComponent={trips.length > 0 || isFiltering(filter) ? bar : null}
            ListEmptyComponent={query.isFetching ? null : <NoTrips isFiltered={isFiltering(filter)} />}
            // Doubling keeps the rows read in step with how far the rider scrolls.
            onEndReached={() => hasMore && setLimit(2 * trips.length)}
            initialNumToRender={6}
            windowSize={5}
            contentContainerStyle={[pageBody, { gap: 12 }]}
          />
        )}
      </Loaded>
    </Page>
  );
}
