import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import GuidesScreen from '../screens/GuidesScreen';
import OverviewScreen from '../screens/Overview/OverviewScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Overview" component={OverviewScreen} />
      <Tabs.Screen name="Guides" component={GuidesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
