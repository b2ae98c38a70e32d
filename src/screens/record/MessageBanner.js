import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import SquareButton from '../../components/controls/SquareButton';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import { useAnnouncement } from '../../components/text/useAnnouncement';
import { TextScale, useLook } from '../../context/LookContext';
import { fittingScale, lineCount, widthInEms } from '../../styles/fitting';
import { letteringStyle } from '../../styles/lettering';
import { RADII, TOUCH } from '../../styles/tokens';

const [GAP, PADDING, ICON_SIZE, BUTTON_PADDING] = [8, 6, 22, 10];
const TEXT_SCALES = { min: 0.85, max: 1.5 };
// More would cover the map, even where it has the height.
const MAX_LINES = 3;

/** The largest text that keeps the message inside its `room`. The detail is the first thing to go. */
function fit({ title, detail }, width, room, textScale) {
  const heightOf = (text, variant, scale) => {
    const { fontSize, lineHeight } = letteringStyle(variant, scale);
    return lineCount(text, width / fontSize) * lineHeight;
  };
  const wanted = Math.min(textScale, TEXT_SCALES.max);
  const height = Math.min(
    room.height - 2 * PADDING,
    MAX_LINES * letteringStyle('message', wanted).lineHeight,
  );
  const scale = Math.max(
    TEXT_SCALES.min,
    fittingScale(wanted, height, (tried) => heightOf(title, 'message', tried)),
  );
  return {
    scale,
    lines: Math.max(2, Math.floor(height / letteringStyle('message', scale).lineHeight)),
    hasDetail:
      Boolean(detail) && heightOf(title, 'message', scale) + heightOf(detail, 'note', scale) <= height,
  };
}

/** One message of logic/glance/messages. `action` is its button's `{ label, onPress }`. */
export default function MessageBanner({ message, action, onDismiss, room }) {
  const { title, detail, tone, icon, announces } = message;
  const { colors, textScale, isCrowded, outlineWidth } = useLook();
  useAnnouncement(announces && [title, detail].filter(Boolean).join('. '));
  const ink = `${tone}Ink`;
  const hasIcon = !onDismiss && !(isCrowded && action);
  const actionWidth =
    action && widthInEms(action.label) * letteringStyle('button', 1).fontSize + 2 * BUTTON_PADDING;
  const taken = [hasIcon && ICON_SIZE, actionWidth, onDismiss && TOUCH.min].filter(Boolean);
  const textWidth = taken.reduce((left, width) => left - width - GAP, room.width - 4 * PADDING);
  const { scale, lines, hasDetail } = fit(message, textWidth, room, textScale);
  const frame = {
    borderWidth: outlineWidth,
    borderColor: colors[ink],
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <View role={announces ? 'alert' : undefined} style={[styles.banner, frame]}>
      {hasIcon && <Icon name={icon} size={ICON_SIZE} tone={ink} />}
      <View style={styles.words}>
        <TextScale max={scale}>
          <AppText variant="message" numberOfLines={lines}>
            {title}
          </AppText>
          {hasDetail && <AppText variant="note">{detail}</AppText>}
        </TextScale>
      </View>
      <TextScale max={1}>
        {action && <PillButton key={action.label} {...action} style={styles.action} />}
        {onDismiss && <SquareButton icon="close" label="Leave it out" tone="ink" onPress={onDismiss} />}
      </TextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH.min,
    paddingVertical: PADDING - 2,
    paddingLeft: 2 * PADDING,
    paddingRight: PADDING,
    borderRadius: RADII.field,
  },
  words: { flex: 1 },
  action: { minHeight: TOUCH.min, paddingHorizontal: BUTTON_PADDING, borderRadius: RADII.tile },
});
