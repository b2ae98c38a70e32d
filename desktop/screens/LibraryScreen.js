import { useState } from 'react';
import { View } from 'react-native';
import EmptyShelf from '../library/EmptyShelf';
import { focusRow } from '../library/rowFocus';
import ShelfTitle from '../library/ShelfTitle';
import TripList from '../library/TripList';
import { useSelection } from '../library/useSelection';
import TripScreen from './TripScreen';

export default function LibraryScreen({ shelf, folders, sort, onSort, onImport }) {
  const selection = useSelection(shelf);
  const [openId, setOpenId] = useState(null);

  function closeTrip() {
    setOpenId(null);
    requestAnimationFrame(() => focusRow(openId));
  }

  // The trip may have left this shelf, and must not stay selected out of sight.
  function leaveChangedTrip() {
    if (selection.ids.has(openId)) selection.toggle(openId);
    closeTrip();
  }

  return (
    <View style={{ flex: 1, paddingTop: 12, paddingHorizontal: 8 }}>
      {/* Hidden rather than removed, so that Back finds the same page. */}
      <View style={{ flex: 1, display: openId ? 'none' : 'flex' }}>
        <ShelfTitle shelf={shelf} folders={folders} />
        {shelf.tripCount === 0 ? (
          <EmptyShelf shelf={shelf} onImport={onImport} />
        ) : (
          <TripList {...{ shelf, folders, selection, sort, onSort }} onOpen={setOpenId} />
        )}
      </View>
      {openId && (
        <TripScreen tripId={openId} folders={folders} onBack={closeTrip} onChanged={leaveChangedTrip} />
      )}
    </View>
  );
}
