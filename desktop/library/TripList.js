import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Loaded from '../../src/components/layout/Loaded';
import AppText from '../../src/components/text/AppText';
import { useTrips } from '../../src/store/queries';
import { PAGE_GUTTER } from '../../src/styles/tokens';
import { countText, numberText } from '../../src/utils/words';
import Pager from './Pager';
import TripActions from './TripActions';
import TripTable from './TripTable';

const PAGE_SIZE = 25;

export default function TripList({ shelf, folders, selection, sort, onSort, onOpen }) {
  const [wantedPage, setPage] = useState(0);
  const pageCount = Math.ceil(shelf.tripCount / PAGE_SIZE);
  // Moving or deleting trips can take away the page that was open.
  const page = Math.min(wantedPage, pageCount - 1);
  const query = useTrips({ folderId: shelf.folderId, sort, limit: PAGE_SIZE, offset: page * PAGE_SIZE });
  const total = countText(shelf.tripCount, 'trip');

  function sortBy(order) {
    onSort(order);
    setPage(0);
  }

  return (
    <View style={styles.list}>
      <View style={styles.toolbar}>
        <AppText tone="inkSoft" aria-live="polite" style={styles.count}>
          {selection.ids.size > 0
            ? `${numberText(selection.ids.size)} of ${total} selected`
            : `${total}, none selected`}
        </AppText>
        <TripActions tripIds={[...selection.ids]} folders={folders} onChanged={selection.clear} />
      </View>
      <Loaded query={query}>
        {({ trips }) => (
          <TripTable {...{ trips, shelf, folders, selection, page, sort, onOpen }} onSort={sortBy} />
        )}
      </Loaded>
      {pageCount > 1 && <Pager page={page} pageCount={pageCount} onChange={setPage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 16, padding: PAGE_GUTTER, paddingTop: 0 },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  count: { flexGrow: 1, flexBasis: 220 },
});
