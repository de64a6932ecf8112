import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { TheatersScreen } from '../screens/theaters/TheatersScreen';
import type { TabParamList } from '../types/navigation.types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false, freezeOnBlur: true }}
  >
    <Tab.Screen name="Overview" component={OverviewScreen} />
    <Tab.Screen name="Map" component={MapScreen} />
    <Tab.Screen name="Feed" component={FeedScreen} />
    <Tab.Screen name="Theaters" component={TheatersScreen} />
    <Tab.Screen name="Markets" component={MarketsScreen} />
  </Tab.Navigator>
);
