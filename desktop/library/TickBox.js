import Tappable from '../../src/components/controls/Tappable';
import Icon from '../../src/components/text/Icon';

const ICONS = { true: 'checkbox', false: 'square-outline', mixed: 'remove-circle' };

/** `checked` is true, false or 'mixed'. */
export default function TickBox({ label, checked, onPress }) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={{ alignItems: 'center', justifyContent: 'center', outlineOffset: -4 }}
    >
      <Icon name={ICONS[checked]} tone={checked ? 'accentInk' : 'inkSoft'} />
    </Tappable>
  );
}
