import AppRoot from './src/navigation/AppRoot';
import RootStack from './src/navigation/RootStack';
import { startForeground } from './src/services/foreground';

export default function App() {
  return (
    <AppRoot start={startForeground}>
      <RootStack />
    </AppRoot>
  );
}
