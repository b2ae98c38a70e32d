import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import PillButton from '../controls/PillButton';
import AppText from '../text/AppText';
import Icon from '../text/Icon';

/** One icon and one sentence. `action` is a PillButton's props. */
export default function EmptyState({ icon, text, action }) {
  const { colors } = useLook();
  return (
    <View style={styles.centre}>
      <View style={[styles.disc, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={40} tone="accentInk" />
      </View>
      <AppText tone="inkSoft" style={styles.text}>
        {text}
      </AppText>
      {action && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, paddingVertical: 32 },
  disc: { width: 88, height: 88, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  text: { maxWidth: 360, textAlign: 'center' },
  action: { paddingHorizontal: 28 },
});
