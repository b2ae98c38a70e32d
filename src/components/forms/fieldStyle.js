import { letteringStyle } from '../../styles/lettering';
import { RADII, TOUCH } from '../../styles/tokens';

export const fieldBox = ({ colors, outlineWidth }, hasError) => ({
  minHeight: TOUCH.min + 4,
  borderRadius: RADII.field,
  borderWidth: outlineWidth,
  borderColor: hasError ? colors.dangerInk : colors.outline,
  backgroundColor: colors.well,
});

export function fieldText({ colors, textScale }) {
  const { fontFamily, fontSize } = letteringStyle('copy', textScale);
  return { fontFamily, fontSize, color: colors.ink };
}
