import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { MySeminarsScreen } from '../screens/bookings/MySeminarsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(tabBarProps: BottomTabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Watchlist" component={WatchlistScreen} />
      <Tab.Screen name="MySeminars" component={MySeminarsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
