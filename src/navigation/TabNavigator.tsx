import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { TheatersScreen } from '../screens/theaters/TheatersScreen';
import type { TabParamList } from '../types/navigation.types';
import { ErrorBoundary } from './ErrorBoundary';
import { TabBar } from './TabBar';
import { TabStoreProvider } from './TabStoreProvider';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** A tab that crashes leaves the other tabs, and with them Settings, usable. */
const renderTabLayout = ({ children }: { children: ReactNode }) => (
  <TabStoreProvider>
    <ErrorBoundary>{children}</ErrorBoundary>
  </TabStoreProvider>
);

export const TabNavigator = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenLayout={renderTabLayout}
    screenOptions={{ headerShown: false }}
  >
    <Tab.Screen name="Overview" getComponent={() => OverviewScreen} />
    <Tab.Screen name="Map" getComponent={() => MapScreen} />
    <Tab.Screen name="Feed" getComponent={() => FeedScreen} />
    <Tab.Screen name="Theaters" getComponent={() => TheatersScreen} />
    <Tab.Screen name="Markets" getComponent={() => MarketsScreen} />
  </Tab.Navigator>
);
