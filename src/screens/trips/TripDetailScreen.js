import PillButton from '../../components/controls/PillButton';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import AppText from '../../components/text/AppText';
import TripOverview from '../../components/trip/TripOverview';
import { tripTitle } from '../../logic/records/trip';
import { usePrefs } from '../../store/prefs';
import { useTrip } from '../../store/queries';
import { TripExportButtons } from '../transfer/ExportButtons';
import { useAskToDeleteTrip } from './useAskToDeleteTrip';

// The title bar would cut a longer title short, so that goes in the page.
const MAX_BAR_TITLE_LENGTH = 24;

function TripActions({ trip, navigation }) {
  const askToDelete = useAskToDeleteTrip();
  const { deviceId, day, isDemo } = trip;
  // A report covers real trips between two dates.
  const fitsReport = !isDemo && day !== null;

  async function remove() {
    if (await askToDelete(trip)) navigation.goBack();
  }

  return (
    <>
      {fitsReport && (
        <PillButton
          icon="document-text-outline"
          label="Add to report"
          onPress={() => navigation.navigate('NewReport', { deviceId, fromDay: day, toDay: day })}
        />
      )}
      <TripExportButtons tripId={trip.id} />
      <PillButton kind="danger" icon="trash-outline" label="Delete trip" onPress={remove} />
    </>
  );
}

export default function TripDetailScreen({ navigation, route }) {
  const { units, mapStyle } = usePrefs();
  const query = useTrip(route.params.tripId);
  const trip = query.data;
  const title = trip ? tripTitle(trip) : 'Trip';
  const fitsBar = title.length <= MAX_BAR_TITLE_LENGTH;
  const edit = {
    icon: 'create-outline',
    label: 'Edit title and notes',
    onPress: () => navigation.navigate('TripEdit', { tripId: trip.id, title: trip.title, notes: trip.notes }),
  };
  const editObservation = ({ id, category, text }) =>
    navigation.navigate('TripObservation', { id, category, text });
  return (
    <Page title={fitsBar ? title : 'Trip'} onBack={() => navigation.goBack()} actions={trip ? [edit] : []}>
      <Loaded query={query}>
        {() =>
          trip ? (
            <>
              {!fitsBar && (
                <AppText role="heading" aria-level={2} variant="action" style={{ marginBottom: -12 }}>
                  {title}
                </AppText>
              )}
              <TripOverview
                trip={trip}
                units={units}
                mapStyle={mapStyle}
                onCorrect={() => navigation.navigate('TripCorrection', { tripId: trip.id })}
                onEditObservation={editObservation}
              />
              <TripActions trip={trip} navigation={navigation} />
            </>
          ) : (
            <EmptyState icon="trash-outline" text="This trip has been deleted." />
          )
        }
      </Loaded>
    </Page>
  );
}
