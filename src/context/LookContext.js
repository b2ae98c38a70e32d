import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { PALETTES } from '../styles/palettes';
import { useTextScale } from '../styles/textScale';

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
  const look = useMemo(
    () => ({ ...PALETTES[theme], textScale, reducesMotion }),
    [theme, textScale, reducesMotion],
  );
  const paper = useMemo(() => paperTheme(look), [look]);
  return (
    <LookContext value={look}>
      <StatusBar style={look.isDark ? 'light' : 'dark'} />
      <ThemeProvider theme={paper}>{children}</ThemeProvider>
    </LookContext>
  );
}

/** `{ colors, isDark, outlineWidth, textScale, reducesMotion }` */
export const useLook = () => useContext(LookContext);
