import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
// In a browser this follows the focus, and must be listening before the first sheet is opened.
import './useSheetFocus';
import { LookProvider } from '../../context/LookContext';
import { FONTS } from '../../styles/lettering';
import { PALETTES } from '../../styles/palettes';
import DialogProvider from './DialogProvider';

/** What every view needs above it, on the phone and the desktop alike. */
export default function AppShell({ theme, onFailure, children }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[theme].colors.canvas }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LookProvider theme={theme}>
          <DialogProvider onFailure={onFailure}>{(hasFonts || fontError) && children}</DialogProvider>
        </LookProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
