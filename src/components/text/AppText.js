import { Text } from 'react-native';
import { useLook } from '../../context/LookContext';
import { fittingScale, widthInEms } from '../../styles/fitting';
import { LETTERING, letteringStyle } from '../../styles/lettering';

// Shrinking stops here, and a word that is still too long is broken instead.
const MIN_WORD_SCALE = 0.8;

function scaleForWholeWords(text, variant, textScale, room) {
  const { isUpperCase, tracking = 0 } = LETTERING[variant];
  const words = (isUpperCase ? text.toUpperCase() : text).split(/[\s-]/);
  const ems = words.reduce((most, word) => Math.max(most, widthInEms(word) + tracking * word.length), 0);
  const widthAt = (scale) => ems * letteringStyle(variant, scale).fontSize;
  return Math.max(MIN_WORD_SCALE, fittingScale(textScale, room, widthAt));
}

/**
 * `variant` names a lettering and `tone` a colour. The rider's text size is applied here, not by the system.
 * Given the width of its `room`, a text steps down in size rather than break a word.
 */
export default function AppText({ variant = 'copy', tone = 'ink', room, style, ...props }) {
  const { colors, textScale } = useLook();
  const scale = room ? scaleForWholeWords(props.children, variant, textScale, room) : textScale;
  return (
    <Text
      allowFontScaling={false}
      style={[letteringStyle(variant, scale), { color: colors[tone], flexShrink: 1, minWidth: 0 }, style]}
      {...props}
    />
  );
}
