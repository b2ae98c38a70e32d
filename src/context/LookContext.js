import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider, useTheme } from 'react-native-paper';
import { PALETTES } from '../styles/palettes';
import { useTextScale } from '../styles/textScale';
import { clamp } from '../utils/numbers';

// On a narrow screen, or in large text, icons beside words give up their room.
const CROWDED = { belowWidth: 350, fromTextScale: 1.3 };

// A phone lying flat.
const LOW_BELOW_HEIGHT = 500;

// An iPhone's text sizes go past 350%, where one word is wider than the screen.
const MAX_TEXT_SCALE = 2;

function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription?.remove();
  }, []);
  return isReduced;
}

function paperTheme(palette) {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return { ...base, ...palette, colors: { ...base.colors, ...palette.colors } };
}

export function LookProvider({ theme, children }) {
  const textScale = Math.min(useTextScale(), MAX_TEXT_SCALE);
  const reducesMotion = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const isLow = width > height && height < LOW_BELOW_HEIGHT;
  const isCrowded = width < CROWDED.belowWidth || textScale >= CROWDED.fromTextScale;
  const look = useMemo(
    () => ({ ...paperTheme(PALETTES[theme]), textScale, isCrowded, isLow, reducesMotion }),
    [theme, textScale, isCrowded, isLow, reducesMotion],
  );
  return (
    <ThemeProvider theme={look}>
      <StatusBar style={look.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}

/** `{ colors, isDark, outlineWidth, textScale, isCrowded, isLow, reducesMotion }`. A phone lying flat `isLow`. */
export const useLook = () => useTheme();

/** Holds the text size within it between `min` and `max`. */
export function TextScale({ min = 0, max = Infinity, children }) {
  const look = useLook();
  const textScale = clamp(look.textScale, min, max);
  const scaled = useMemo(() => ({ ...look, textScale }), [look, textScale]);
  return <ThemeProvider theme={scaled}>{children}</ThemeProvider>;
}
