import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import ToastHost from '../components/ToastHost';
import { useColors } from '../hooks/useColors';
import { useFeedingReminders } from '../hooks/useFeedingReminders';
import AddSnakeScreen from '../screens/AddSnake/AddSnakeScreen';
import ArchivedSnakesScreen from '../screens/ArchivedSnakesScreen';
import ArchiveSnakeScreen from '../screens/ArchiveSnakeScreen';
import EditHabitatScreen from '../screens/EditHabitatScreen';
import EditSnakeScreen from '../screens/EditSnakeScreen';
import FeedingDayScreen from '../screens/FeedingDay/FeedingDayScreen';
import GuideScreen from '../screens/GuideScreen';
import HealthNotesScreen from '../screens/HealthNotesScreen';
import ImportScreen from '../screens/Import/ImportScreen';
import LogFeedingScreen from '../screens/LogForms/LogFeedingScreen';
import LogHealthNoteScreen from '../screens/LogForms/LogHealthNoteScreen';
import LogReadingScreen from '../screens/LogForms/LogReadingScreen';
import LogShedScreen from '../screens/LogForms/LogShedScreen';
import LogWeightScreen from '../screens/LogForms/LogWeightScreen';
import PauseFeedingScreen from '../screens/PauseFeedingScreen';
import RecentActivityScreen from '../screens/RecentActivityScreen';
import RestoreScreen from '../screens/Restore/RestoreScreen';
import SnakeDetailScreen from '../screens/SnakeDetail/SnakeDetailScreen';
import { createNavigationTheme } from '../theme/navigationTheme';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

// Forms are cards, since a toast cannot show above an iOS modal. The back swipe
// starts at the edge only, so that it does not compete with row swipes.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderLayout({ state, children }) {
  const route = state.routes[state.index];
  const tabName = getFocusedRouteNameFromRoute(route) ?? 'Overview';
  return (
    <>
      {children}
      <ToastHost
        clearsAddButton={route.name === 'Tabs' && tabName === 'Overview'}
      />
    </>
  );
}

function ReminderScheduler({ navigationRef }) {
  function openFeedingDay() {
    // A feeding saved during a restore would be replaced.
    if (navigationRef.getCurrentRoute().name !== 'Restore') {
      navigationRef.navigate('FeedingDay');
    }
  }

  useFeedingReminders({ onPress: openFeedingDay });
  return null;
}

export default function RootStack() {
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => createNavigationTheme(colors, isDark),
    [colors, isDark],
  );
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={renderLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddSnake" component={AddSnakeScreen} />
        <Stack.Screen name="SnakeDetail" component={SnakeDetailScreen} />
        <Stack.Screen name="EditSnake" component={EditSnakeScreen} />
        <Stack.Screen name="EditHabitat" component={EditHabitatScreen} />
        <Stack.Screen name="PauseFeeding" component={PauseFeedingScreen} />
        <Stack.Screen name="ArchiveSnake" component={ArchiveSnakeScreen} />
        <Stack.Screen name="ArchivedSnakes" component={ArchivedSnakesScreen} />
        <Stack.Screen name="HealthNotes" component={HealthNotesScreen} />
        <Stack.Screen name="LogReading" component={LogReadingScreen} />
        <Stack.Screen name="LogWeight" component={LogWeightScreen} />
        <Stack.Screen name="LogFeeding" component={LogFeedingScreen} />
        <Stack.Screen name="LogShed" component={LogShedScreen} />
        <Stack.Screen name="LogHealthNote" component={LogHealthNoteScreen} />
        <Stack.Screen name="RecentActivity" component={RecentActivityScreen} />
        <Stack.Screen name="FeedingDay" component={FeedingDayScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
      {isReady && <ReminderScheduler navigationRef={navigationRef} />}
    </NavigationContainer>
  );
}
