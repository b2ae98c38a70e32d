import { StyleSheet, View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import Icon from '../text/Icon';
import ListRow from './ListRow';

/** The whole row is the switch, which makes it far easier to hit than the system's own. */
export default function SwitchRow({ value, onChange, ...row }) {
  const { colors, outlineWidth } = useLook();
  const track = {
    alignItems: value ? 'flex-end' : 'flex-start',
    borderWidth: outlineWidth,
    borderColor: value ? colors.accentEdge : colors.outline,
    backgroundColor: value ? colors.accent : colors.well,
  };
  const toggle = (
    <View style={[styles.track, track]}>
      <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.outline }]}>
        {value && <Icon name="checkmark" size={16} tone="accent" />}
      </View>
    </View>
  );
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={toggle} {...row} />
  );
}

const styles = StyleSheet.create({
  track: { width: 54, height: 32, paddingHorizontal: 3, justifyContent: 'center', borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
