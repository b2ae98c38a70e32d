import { View } from 'react-native';
import AppText from '../../src/components/text/AppText';
import Icon from '../../src/components/text/Icon';
import { folderNameOf } from './columns';

/** The folder that a trip is in, if any. */
export default function FolderLabel({ trip, folders, style }) {
  const name = folderNameOf(trip, folders);
  if (!name) return null;
  return (
    <View style={[{ flexDirection: 'row', alignItems: 'center', gap: 6 }, style]}>
      <Icon name="folder-outline" size={16} tone="inkSoft" />
      <AppText variant="note" tone="inkSoft" numberOfLines={1} style={{ flexShrink: 1 }}>
        In {name}
      </AppText>
    </View>
  );
}
