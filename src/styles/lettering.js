import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONTS = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

const face = (fontFamily, size, leading, more) => ({ fontFamily, size, leading, ...more });
const figureFace = (size) => face('Inter_800ExtraBold', size, 1.15, { tracking: -0.035, isTabular: true });

// `maxScale` caps the rider's text size where the lettering is large already, or has nowhere to wrap.
export const LETTERING = {
  figureLarge: figureFace(56),
  figureMid: figureFace(44),
  figure: figureFace(34),
  figureSmall: figureFace(26),
  figureTiny: figureFace(20),
  title: face('Inter_700Bold', 26, 1.2, { tracking: -0.025, maxScale: 1.3 }),
  longTitle: face('Inter_700Bold', 20, 1.2, { tracking: -0.02, maxScale: 1.2 }),
  action: face('Inter_700Bold', 18, 1.25, { maxScale: 1.5 }),
  button: face('Inter_600SemiBold', 16, 1.3, { maxScale: 1.6 }),
  strong: face('Inter_600SemiBold', 16, 1.35),
  status: face('Inter_700Bold', 16, 1.2, { maxScale: 1.15 }),
  message: face('Inter_700Bold', 17, 1.2, { tracking: -0.01 }),
  copy: face('Inter_500Medium', 16, 1.45),
  note: face('Inter_500Medium', 14, 1.4),
  eyebrow: face('Inter_700Bold', 13, 1.3, { tracking: 0.08, isUpperCase: true, maxScale: 1.6 }),
  tab: face('Inter_600SemiBold', 12, 1.3, { maxScale: 1.15 }),
};

export function letteringStyle(variant, textScale) {
  const {
    fontFamily,
    size,
    leading,
    tracking = 0,
    maxScale = Infinity,
    isTabular,
    isUpperCase,
  } = LETTERING[variant];
  const fontSize = size * Math.min(textScale, maxScale);
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    letterSpacing: fontSize * tracking,
    ...(isTabular && { fontVariant: ['tabular-nums'] }),
    ...(isUpperCase && { textTransform: 'uppercase' }),
  };
}
