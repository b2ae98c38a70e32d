import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import PillButton from '../../src/components/controls/PillButton';
import AppText from '../../src/components/text/AppText';
import { useLook } from '../../src/context/LookContext';
import { addFolder } from '../../src/services/folders';
import FolderSheet from '../sheets/FolderSheet';
import SettingsSheet from '../sheets/SettingsSheet';
import SidebarRow from './SidebarRow';

const WIDTH = 272;

export default function Sidebar({ shelves, shelf, folders, onOpenShelf, onImport }) {
  const { colors, textScale } = useLook();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const [whole, unfiled, ...filed] = shelves;
  const surface = {
    width: WIDTH * Math.sqrt(textScale),
    backgroundColor: colors.panel,
    borderColor: colors.hairline,
  };

  const rowOf = ({ key, name, icon, tripCount }) => (
    <SidebarRow
      key={key}
      {...{ name, icon, tripCount }}
      isCurrent={key === shelf.key}
      onPress={() => onOpenShelf(key)}
    />
  );

  return (
    <View role="navigation" aria-label="Library" style={[styles.sidebar, surface]}>
      <ScrollView contentContainerStyle={styles.body}>
        <View style={styles.brand}>
          <Image aria-hidden source={require('../../assets/icons/desktop-192.png')} style={styles.mark} />
          <AppText variant="action">Wheelchair Trip Tracker</AppText>
        </View>
        <PillButton kind="gold" icon="download-outline" label="Import files" onPress={onImport} />
        <View>{[whole, unfiled].map(rowOf)}</View>
        <View style={{ flexGrow: 1 }}>
          <AppText variant="eyebrow" tone="inkSoft" style={styles.heading}>
            Folders
          </AppText>
          {filed.map(rowOf)}
          <SidebarRow icon="add" name="New folder" onPress={() => setSheet('folder')} />
        </View>
        <SidebarRow icon="settings" name="Settings" onPress={() => setSheet('settings')} />
      </ScrollView>
      {sheet === 'folder' && (
        <FolderSheet title="New folder" folders={folders} onSave={addFolder} onClose={closeSheet} />
      )}
      {sheet === 'settings' && <SettingsSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { borderRightWidth: 1 },
  body: { flexGrow: 1, gap: 20, padding: 16, paddingTop: 24 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4, paddingRight: 40 },
  mark: { width: 48, height: 48 },
  heading: { paddingHorizontal: 12, paddingBottom: 8 },
});
