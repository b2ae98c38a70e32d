import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import ActivityHeat from '../../components/trip/ActivityHeat';
import TripFilterBar from '../../components/trip/TripFilterBar';
import EmptyState from '../../components/layout/EmptyState';
import { usePrefs } from '../../store/prefs';
import { useActivity } from '../../store/trips';
import { useTripFilter } from './useTripFilter';

const NO_ROUTES = 'No routes to show. Change the filter, or record a trip.';

export default function ActivityMapScreen({ navigation, route }) {
  const { units, mapStyle } = usePrefs();
  const filterBar = useTripFilter(route.params?.filter);
  const query = useActivity(filterBar.filter);
  return (
    <Page title="Activity map" onBack={() => navigation.goBack()}>
      <TripFilterBar {...filterBar} />
      <Loaded query={{ ...query, data: query.currentData }}>
        {(activity) =>
          activity.tripCount > 0 ? (
            // A new filter gets a new map, fitted to its own routes.
            <ActivityHeat key={JSON.stringify(filterBar.filter)} {...{ activity, units, mapStyle }} />
          ) : (
            <EmptyState icon="flame-outline" text={NO_ROUTES} />
          )
        }
      </Loaded>
    </Page>
  );
}
