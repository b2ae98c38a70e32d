import { Text } from 'react-native';
import { useLook } from '../../context/LookContext';
import { letteringStyle } from '../../styles/lettering';

/** `variant` names a lettering and `tone` a colour. The rider's text size is applied here, not by the system. */
export default function AppText({ variant = 'copy', tone = 'ink', style, ...props }) {
  const { colors, textScale } = useLook();
  const lettering = letteringStyle(variant, textScale);
  return (
    <Text
      allowFontScaling={false}
      style={[lettering, { color: colors[tone], flexShrink: 1 }, style]}
      {...props}
    />
  );
}
