import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { PALETTES } from '../styles/palettes';
import { useTextScale } from '../styles/textScale';

// On a narrow screen, or in large text, icons beside words give up their room.
const CROWDED = { belowWidth: 350, fromTextScale: 1.3 };

const LookContext = createContext(null);

function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription?.remove();
  }, []);
  return isReduced;
}

function paperTheme({ isDark, colors, reducesMotion }) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    animation: { scale: reducesMotion ? 0 : 1 },
    colors: {
      ...base.colors,
      primary: colors.accentInk,
      surface: colors.panel,
      surfaceVariant: colors.well,
      onSurface: colors.ink,
      backdrop: colors.scrim,
    },
  };
}

export function LookProvider({ theme, children }) {
  const textScale = useTextScale();
  const reducesMotion = useReducedMotion();
  const isCrowded = useWindowDimensions().width < CROWDED.belowWidth || textScale >= CROWDED.fromTextScale;
  const look = useMemo(
    () => ({ ...PALETTES[theme], textScale, isCrowded, reducesMotion }),
    [theme, textScale, isCrowded, reducesMotion],
  );
  const paper = useMemo(() => paperTheme(look), [look]);
  return (
    <LookContext value={look}>
      <StatusBar style={look.isDark ? 'light' : 'dark'} />
      <ThemeProvider theme={paper}>{children}</ThemeProvider>
    </LookContext>
  );
}

/** `{ colors, isDark, outlineWidth, textScale, isCrowded, reducesMotion }` */
export const useLook = () => useContext(LookContext);
