import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {FriendsScreen} from '../screens/Friends/FriendsScreen';
import {ListingsScreen} from '../screens/Listings/ListingsScreen';
import {MyListsScreen} from '../screens/MyLists/MyListsScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {useNotificationPolling} from '../hooks/useNotifications';
import {usePushNotifications} from '../hooks/usePushNotifications';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';
import {useSignInAfterExpiry} from './useSignInAfterExpiry';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** Always mounted under the stack, so it also hosts the hooks that navigate. */
export function TabNavigator() {
  useSignInAfterExpiry();
  useNotificationPolling();
  usePushNotifications();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false, freezeOnBlur: true}}>
      <Tabs.Screen name="Listings" component={ListingsScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Friends" component={FriendsScreen} />
      <Tabs.Screen name="MyLists" component={MyListsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
