import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Loaded from '../src/components/layout/Loaded';
import { useLook } from '../src/context/LookContext';
import { useFolderIndex } from '../src/store/queries';
import DropTarget from './import/DropTarget';
import { useImport } from './import/useImport';
import LibraryScreen from './screens/LibraryScreen';
import { openForm } from './sheets/FormSheet';
import { shelvesOf } from './shelves';
import Sidebar from './sidebar/Sidebar';

// A narrower window scrolls sideways rather than crush the list.
const MIN_WIDTH = 880;

export default function Workspace() {
  const { colors, textScale } = useLook();
  const query = useFolderIndex();
  // Choosing a shelf starts a new visit, even the same shelf, and so leads back from a trip to its list.
  const [visit, setVisit] = useState({ shelfKey: 'all', number: 0 });
  const [sort, setSort] = useState('newest');
  const openShelf = (shelfKey) => setVisit(({ number }) => ({ shelfKey, number: number + 1 }));
  const { pickAndImport, importAll, sheets } = useImport(() => !openForm.current && openShelf('all'));

  function panesOf(index) {
    const shelves = shelvesOf(index);
    const shelf = shelves.find(({ key }) => key === visit.shelfKey) ?? shelves[0];
    const shared = { shelf, folders: index.folders, onImport: pickAndImport };
    return (
      <>
        <Sidebar {...shared} shelves={shelves} onOpenShelf={openShelf} />
        <View role="main" style={styles.fill}>
          <LibraryScreen key={`${shelf.key} ${visit.number}`} {...shared} sort={sort} onSort={setSort} />
        </View>
      </>
    );
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.canvas }]}>
      <ScrollView horizontal contentContainerStyle={{ flex: 1, minWidth: MIN_WIDTH * Math.sqrt(textScale) }}>
        <Loaded query={query}>{panesOf}</Loaded>
      </ScrollView>
      <DropTarget onDrop={importAll} />
      {sheets}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
