import { StyleSheet } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import Tappable from './Tappable';

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
};

// What the mark, the padding and the edges take.
const TRIM_WIDTH = 50;

/** One choice among several. `role` is radio or checkbox, and `maxWidth` is that of its group. */
export default function Chip({ label, isChosen, role = 'radio', maxWidth, onPress }) {
  const { colors, outlineWidth } = useLook();
  const frame = {
    borderWidth: outlineWidth,
    borderColor: isChosen ? colors.accentInk : colors.outline,
    backgroundColor: isChosen ? colors.accentTint : colors.well,
  };
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, frame]}
    >
      <Icon name={MARKS[role][isChosen ? 'on' : 'off']} size={18} tone={isChosen ? 'accentInk' : 'inkSoft'} />
      <AppText
        variant="strong"
        tone={isChosen ? 'accentInk' : 'ink'}
        room={maxWidth && maxWidth - TRIM_WIDTH}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.tile,
  },
});
