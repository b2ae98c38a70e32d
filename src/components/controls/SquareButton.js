import { useLook } from '../../context/LookContext';
import { RADII, TOUCH } from '../../styles/tokens';
import Icon from '../text/Icon';
import Tappable from './Tappable';

/** An icon-only button. `label` is its name for screen readers and voice control. */
export default function SquareButton({
  icon,
  label,
  tone = 'accentInk',
  size = TOUCH.min,
  disabled,
  style,
  ...props
}) {
  const { colors, outlineWidth } = useLook();
  const frame = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: outlineWidth,
    borderColor: disabled ? colors.hairline : colors.outline,
    backgroundColor: disabled ? colors.well : colors.panel,
  };
  return (
    <Tappable aria-label={label} disabled={disabled} style={[frame, style]} {...props}>
      <Icon name={icon} size={size / 2} tone={disabled ? 'inkSoft' : tone} />
    </Tappable>
  );
}
