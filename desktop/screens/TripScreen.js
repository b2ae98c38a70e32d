import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Loaded from '../../src/components/layout/Loaded';
import Scroller from '../../src/components/layout/Scroller';
import TitleBar from '../../src/components/layout/TitleBar';
import TripOverview from '../../src/components/trip/TripOverview';
import TripTextFields from '../../src/components/trip/TripTextFields';
import { tripTextSchema, tripTitle } from '../../src/logic/records/trip';
import { editTrip } from '../../src/services/trips';
import { usePrefs } from '../../src/store/prefs';
import { useTrip } from '../../src/store/queries';
import { PAGE_GUTTER } from '../../src/styles/tokens';
import TripActions from '../library/TripActions';
import FolderLabel from '../library/FolderLabel';
import FormSheet, { openForm } from '../sheets/FormSheet';
import { useWindowEvent } from '../useWindowEvent';

function EditSheet({ trip: { id, title, notes }, onClose }) {
  return (
    <FormSheet
      title="Edit trip"
      schema={tripTextSchema}
      values={{ title, notes }}
      onSave={(fields) => editTrip(id, fields)}
      onClose={onClose}
    >
      {({ control }) => <TripTextFields control={control} />}
    </FormSheet>
  );
}

function TripPane({ trip, folders, onBack, onChanged }) {
  const { units, mapStyle } = usePrefs();
  const [isEditing, setIsEditing] = useState(false);
  const edit = { icon: 'create-outline', label: 'Edit title and notes', onPress: () => setIsEditing(true) };
  return (
    <>
      <TitleBar title={tripTitle(trip)} onBack={onBack} actions={[edit]} />
      <Scroller contentContainerStyle={styles.body}>
        <FolderLabel trip={trip} folders={folders} />
        <TripActions tripIds={[trip.id]} folders={folders} onChanged={onChanged} />
        <TripOverview trip={trip} units={units} mapStyle={mapStyle} />
      </Scroller>
      {isEditing && <EditSheet trip={trip} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const addHistoryEntry = () => history.pushState({ isTripOpen: true }, '');

/** An open trip has an entry in the browser's history, so that Back closes the trip and not the app. */
function useBrowserBack(onBack) {
  useEffect(() => {
    addHistoryEntry();
    return () => {
      if (history.state?.isTripOpen) history.back();
    };
  }, []);
  useWindowEvent('popstate', () => {
    if (!openForm.current) return onBack();
    addHistoryEntry();
    openForm.current.cancel();
  });
}

export default function TripScreen({ tripId, onBack, ...pane }) {
  const query = useTrip(tripId);
  useBrowserBack(onBack);
  const screen = useRef(null);
  useEffect(() => {
    screen.current.focus();
  }, []);
  return (
    <View
      ref={screen}
      tabIndex={-1}
      style={styles.screen}
      onKeyDown={({ key }) => key === 'Escape' && onBack()}
    >
      <Loaded query={query}>{(trip) => trip && <TripPane trip={trip} onBack={onBack} {...pane} />}</Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, outlineStyle: 'none' },
  body: { gap: 20, padding: PAGE_GUTTER, paddingTop: 4 },
});
