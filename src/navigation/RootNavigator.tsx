import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useAppTheme } from '../contexts/ThemeContext';
import { AlertHost } from '../screens/alerts/AlertHost';
import { AlertOptionsScreen } from '../screens/alerts/AlertOptionsScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { RecoveryScreen } from '../screens/backup/RecoveryScreen';
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { BriefScreen } from '../screens/brief/BriefScreen';
import { BookmarksScreen } from '../screens/bookmarks/BookmarksScreen';
import { ItemDetailScreen } from '../screens/item/ItemDetailScreen';
import { NoteEditorScreen } from '../screens/bookmarks/NoteEditorScreen';
import { SavedSearchesScreen } from '../screens/feed/SavedSearchesScreen';
import { LocationDetailScreen } from '../screens/locations/LocationDetailScreen';
import { AddLocationScreen } from '../screens/locations/AddLocationScreen';
import { WatchlistScreen } from '../screens/locations/WatchlistScreen';
import { ChokepointDetailScreen } from '../screens/markets/ChokepointDetailScreen';
import { BriefShareScreen } from '../screens/brief/BriefShareScreen';
import { FeatureDetailScreen } from '../screens/map/FeatureDetailScreen';
import { InstrumentDetailScreen } from '../screens/markets/InstrumentDetailScreen';
import { AddFeedScreen } from '../screens/settings/AddFeedScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { DefaultLayersScreen } from '../screens/settings/DefaultLayersScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { LogScreen } from '../screens/settings/LogScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SourceDetailScreen } from '../screens/settings/SourceDetailScreen';
import { SourcesScreen } from '../screens/settings/SourcesScreen';
import { ScoringMethodScreen } from '../screens/theaters/ScoringMethodScreen';
import { TheaterDetailScreen } from '../screens/theaters/TheaterDetailScreen';
import type { RootStackParamList } from '../types/navigation.types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const RootNavigator = ({
  initialState,
}: {
  initialState?: InitialState;
}) => {
  const { colors, isDark } = useAppTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
        <Stack.Screen name="Brief" getComponent={() => BriefScreen} />
        <Stack.Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
        <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
        <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
        <Stack.Screen
          name="SavedSearches"
          getComponent={() => SavedSearchesScreen}
        />
        <Stack.Screen
          name="FeatureDetail"
          getComponent={() => FeatureDetailScreen}
        />
        <Stack.Screen
          name="InstrumentDetail"
          getComponent={() => InstrumentDetailScreen}
          // On iOS 26, a back swipe from anywhere would take over scrubbing on the chart.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="AddFeed" getComponent={() => AddFeedScreen} />
        <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
        <Stack.Screen
          name="DefaultLayers"
          getComponent={() => DefaultLayersScreen}
        />
        <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
        <Stack.Screen name="Log" getComponent={() => LogScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen
          name="SourceDetail"
          getComponent={() => SourceDetailScreen}
        />
        <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
        <Stack.Screen
          name="ScoringMethod"
          getComponent={() => ScoringMethodScreen}
        />
        <Stack.Screen
          name="TheaterDetail"
          getComponent={() => TheaterDetailScreen}
        />
        <Stack.Screen
          name="LocationDetail"
          getComponent={() => LocationDetailScreen}
        />
        <Stack.Screen
          name="AddLocation"
          getComponent={() => AddLocationScreen}
        />
        <Stack.Screen name="Watchlist" getComponent={() => WatchlistScreen} />
        <Stack.Screen
          name="ChokepointDetail"
          getComponent={() => ChokepointDetailScreen}
        />
        <Stack.Screen name="BriefShare" getComponent={() => BriefShareScreen} />
        <Stack.Screen
          name="AlertOptions"
          getComponent={() => AlertOptionsScreen}
        />
        <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
        <Stack.Screen name="Recovery" getComponent={() => RecoveryScreen} />
        <Stack.Screen
          name="RestoreBackup"
          getComponent={() => RestoreBackupScreen}
        />
      </Stack.Navigator>
      <AlertHost />
    </NavigationContainer>
  );
};
