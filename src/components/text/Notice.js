import { View } from 'react-native';
import { useLook } from '../../context/LookContext';
import { RADII } from '../../styles/tokens';
import ButtonRow from '../controls/ButtonRow';
import PillButton from '../controls/PillButton';
import AppText from './AppText';
import Icon from './Icon';
import { useAnnouncement } from './useAnnouncement';

const ICONS = {
  accent: 'sparkles-outline',
  ok: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  warn: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message. With `announces`, a screen reader says it as it appears. `actions` are PillButton props. */
export default function Notice({
  title,
  text,
  tone = 'info',
  icon = ICONS[tone],
  actions = [],
  announces = false,
}) {
  const { colors } = useLook();
  const ink = `${tone}Ink`;
  useAnnouncement(announces && [title, text].filter(Boolean).join('. '));
  return (
    <View
      role={announces ? 'alert' : undefined}
      style={{ gap: 12, padding: 12, borderRadius: RADII.tile, backgroundColor: colors[`${tone}Tint`] }}
    >
      <View style={{ flexDirection: 'row', gap: 10 }}>
        <Icon name={icon} tone={ink} />
        <View style={{ flex: 1, gap: 2, justifyContent: 'center' }}>
          {title ? (
            <AppText variant="strong" tone={ink}>
              {title}
            </AppText>
          ) : null}
          {text ? <AppText variant="note">{text}</AppText> : null}
        </View>
      </View>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map((action) => (
            <PillButton key={action.label} {...action} />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}
