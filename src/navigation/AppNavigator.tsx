import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { EntryEditorScreen } from '../screens/editor/EntryEditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { useScheme } from '../ui/SchemeProvider';
import { FloatingTabBar } from './FloatingTabBar';
import type { StackRoutes, TabRoutes } from './routes';

const BottomTabs = createBottomTabNavigator<TabRoutes>();
const ModalStack = createNativeStackNavigator<StackRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

function TabNavigator() {
  return (
    <BottomTabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <BottomTabs.Screen name="Today" component={TodayScreen} />
      <BottomTabs.Screen name="History" component={HistoryScreen} />
      <BottomTabs.Screen name="Calendar" component={CalendarScreen} />
      <BottomTabs.Screen name="Settings" component={SettingsScreen} />
    </BottomTabs.Navigator>
  );
}

export function AppNavigator() {
  const { name, color } = useScheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: color.background,
      card: color.card,
      primary: color.accent,
    },
  };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ModalStack.Navigator screenOptions={{ headerShown: false }}>
        <ModalStack.Screen name="Tabs" component={TabNavigator} />
        <ModalStack.Group
          screenOptions={{
            presentation: 'modal',
            animation: isMotionReduced ? 'none' : 'slide_from_bottom',
          }}
        >
          <ModalStack.Screen name="EntryEditor" component={EntryEditorScreen} />
          <ModalStack.Screen name="Upgrade" component={UpgradeScreen} />
          <ModalStack.Screen name="Export" component={ExportScreen} />
          <ModalStack.Screen name="Import" component={ImportScreen} />
        </ModalStack.Group>
      </ModalStack.Navigator>
    </NavigationContainer>
  );
}
