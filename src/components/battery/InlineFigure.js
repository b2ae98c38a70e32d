import { View } from 'react-native';
import { DASH, figureText } from '../../utils/units';
import AppText from '../text/AppText';

/** A figure with its words on the same line. `label` is only spoken, and `after` only shown. */
export default function InlineFigure({ label, value, unit, after, variant = 'figureSmall', tone = 'ink' }) {
  // A qualifier such as "at least" is set small, which leaves the room to the number.
  const [, before = '', number = value] = /^(\D+ )(\d.*)$/.exec(value) ?? [];
  const spoken = value === DASH ? 'not available' : figureText({ value, unit });
  return (
    <View accessible role="group" aria-label={`${label}: ${spoken}`} style={{ flexShrink: 1 }}>
      <AppText variant="note" tone="inkSoft" style={{ lineHeight: undefined }}>
        {before}
        <AppText variant={variant} tone={value === DASH ? 'inkSoft' : tone}>
          {number}
        </AppText>
        {[unit, after].filter(Boolean).map((word) => ` ${word}`)}
      </AppText>
    </View>
  );
}
