import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { enableScreens } from 'react-native-screens';
import { useLook } from '../context/LookContext';
import BatteryScreen from '../screens/battery/BatteryScreen';
import BatteryEventScreen from '../screens/devices/BatteryEventScreen';
import DeviceDetailScreen from '../screens/devices/DeviceDetailScreen';
import DeviceFormScreen from '../screens/devices/DeviceFormScreen';
import ServiceRecordScreen from '../screens/devices/ServiceRecordScreen';
import ConnectedEquipmentScreen from '../screens/equipment/ConnectedEquipmentScreen';
import HandsFreeScreen from '../screens/handsFree/HandsFreeScreen';
import MusicScreen from '../screens/music/MusicScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import NewReportScreen from '../screens/reports/NewReportScreen';
import ReportScreen from '../screens/reports/ReportScreen';
import DeviceSettingsScreen from '../screens/settings/DeviceSettingsScreen';
import DisclaimerScreen from '../screens/settings/DisclaimerScreen';
import TroubleshootingScreen from '../screens/settings/TroubleshootingScreen';
import SoundsScreen from '../screens/sounds/SoundsScreen';
import TransferScreen from '../screens/transfer/TransferScreen';
import ActivityMapScreen from '../screens/trips/ActivityMapScreen';
import TripCorrectionScreen from '../screens/trips/TripCorrectionScreen';
import TripDetailScreen from '../screens/trips/TripDetailScreen';
import TripEditScreen from '../screens/trips/TripEditScreen';
import TripObservationScreen from '../screens/trips/TripObservationScreen';
import { usePrefs } from '../store/prefs';
import Tabs from './Tabs';

// Off by default in a browser, where the keyboard would then reach the screens underneath.
enableScreens();

const Stack = createStackNavigator();

const PUSHED_SCREENS = {
  TripDetail: TripDetailScreen,
  TripEdit: TripEditScreen,
  TripCorrection: TripCorrectionScreen,
  TripObservation: TripObservationScreen,
  ActivityMap: ActivityMapScreen,
  DeviceDetail: DeviceDetailScreen,
  DeviceForm: DeviceFormScreen,
  Battery: BatteryScreen,
  BatteryEvent: BatteryEventScreen,
  ServiceRecord: ServiceRecordScreen,
  ConnectedEquipment: ConnectedEquipmentScreen,
  NewReport: NewReportScreen,
  Report: ReportScreen,
  Sounds: SoundsScreen,
  Music: MusicScreen,
  HandsFree: HandsFreeScreen,
  Transfer: TransferScreen,
  Troubleshooting: TroubleshootingScreen,
  Disclaimer: DisclaimerScreen,
  DeviceSettings: DeviceSettingsScreen,
};

const DOCUMENT_TITLE = { formatter: () => 'Wheelchair Trip Tracker' };

export default function RootStack() {
  const { colors, isDark, reducesMotion } = useLook();
  const { disclaimerAcceptedAt } = usePrefs();
  const base = isDark ? DarkTheme : DefaultTheme;
  if (!disclaimerAcceptedAt) return <OnboardingScreen />;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.canvas } }}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator
        detachInactiveScreens
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(reducesMotion && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(PUSHED_SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
