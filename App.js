import AppRoot from './src/navigation/AppRoot';
import RootStack from './src/navigation/RootStack';

export default function App() {
  return (
    <AppRoot>
      <RootStack />
    </AppRoot>
  );
}
