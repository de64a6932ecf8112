import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useAppTheme } from '../contexts/ThemeContext';
import { BriefScreen } from '../screens/brief/BriefScreen';
import { BookmarksScreen } from '../screens/feed/BookmarksScreen';
import { ItemDetailScreen } from '../screens/feed/ItemDetailScreen';
import { NoteEditorScreen } from '../screens/feed/NoteEditorScreen';
import { SavedSearchesScreen } from '../screens/feed/SavedSearchesScreen';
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

export const RootNavigator = () => {
  const { colors, isDark } = useAppTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Brief" component={BriefScreen} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="SavedSearches" component={SavedSearchesScreen} />
        <Stack.Screen name="FeatureDetail" component={FeatureDetailScreen} />
        <Stack.Screen
          name="InstrumentDetail"
          component={InstrumentDetailScreen}
          // On iOS 26, a back swipe from anywhere would take over scrubbing on the chart.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="AddFeed" component={AddFeedScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="DefaultLayers" component={DefaultLayersScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Log" component={LogScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SourceDetail" component={SourceDetailScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="ScoringMethod" component={ScoringMethodScreen} />
        <Stack.Screen name="TheaterDetail" component={TheaterDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
