import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
// In a browser this follows the focus, and must be listening before the first sheet is opened.
import '../components/layout/useSheetFocus';
import { FONTS } from '../styles/lettering';
import { PALETTES } from '../styles/palettes';
import DialogProvider from './DialogProvider';
import { LookProvider } from './LookContext';

/** What every view needs above it, on the phone and the desktop alike. */
export default function AppShell({ theme, children }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[theme].colors.canvas }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LookProvider theme={theme}>
          <DialogProvider>{(hasFonts || fontError) && children}</DialogProvider>
        </LookProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
