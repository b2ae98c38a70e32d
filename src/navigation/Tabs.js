import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import DevicesScreen from '../screens/devices/DevicesScreen';
import { useHandsFreeLinks } from '../screens/handsFree/useHandsFreeLinks';
import RecordScreen from '../screens/record/RecordScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TripsScreen from '../screens/trips/TripsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const ICONS = {
  Record: 'radio-button-on',
  Trips: 'map',
  Devices: 'battery-half',
  Reports: 'document-text',
  Settings: 'settings',
};

// The tab bar already clears the edge that it sits on.
function BesideTabBar({ edge, children }) {
  return (
    <SafeAreaInsetsContext value={{ ...useSafeAreaInsets(), [edge]: 0 }}>{children}</SafeAreaInsetsContext>
  );
}

export default function Tabs() {
  useHandsFreeLinks();
  const { width, height } = useWindowDimensions();
  const edge = width > height ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      detachInactiveScreens
      screenOptions={{ headerShown: false, tabBarPosition: edge }}
      screenLayout={({ children }) => <BesideTabBar edge={edge}>{children}</BesideTabBar>}
      tabBar={(props) => <TabBar {...props} icons={ICONS} isRail={edge === 'left'} />}
    >
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
