import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII, TOUCH } from '../../styles/tokens';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import Tappable from './Tappable';

const KINDS = {
  gold: { fill: 'accent', edge: 'accentEdge', ink: 'onAccent', iconInk: 'onAccent' },
  plain: { fill: 'well', edge: 'outline', ink: 'ink', iconInk: 'accentInk' },
  danger: { fill: 'dangerTint', edge: 'dangerInk', ink: 'dangerInk', iconInk: 'dangerInk' },
  disabled: { fill: 'well', edge: 'hairline', ink: 'inkSoft', iconInk: 'inkSoft' },
};

/** `kind` is gold, plain or danger. `isMain` is for the controls that a rider uses on the move. */
export default function PillButton({
  label,
  icon,
  kind = 'plain',
  isMain = false,
  disabled,
  style,
  ...props
}) {
  const { colors, outlineWidth, isCrowded } = useLook();
  const look = KINDS[disabled ? 'disabled' : kind];
  const frame = {
    minHeight: isMain ? TOUCH.main : TOUCH.min + 4,
    borderWidth: outlineWidth,
    borderColor: colors[look.edge],
    backgroundColor: colors[look.fill],
  };
  return (
    <Tappable aria-label={label} disabled={disabled} style={[styles.pill, frame, style]} {...props}>
      {look === KINDS.gold && (
        <LinearGradient
          colors={[colors.accent, colors.accentSheen]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.sheen}
        />
      )}
      {icon && !(isCrowded && label) && <Icon name={icon} size={isMain ? 24 : 20} tone={look.iconInk} />}
      {label && (
        <AppText variant={isMain ? 'action' : 'button'} tone={look.ink} style={styles.label}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  sheen: { ...StyleSheet.absoluteFill, borderRadius: RADII.pill },
  label: { textAlign: 'center' },
});
