import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MainTabBar } from '../components/layout/MainTabBar';
import { useIncomingRequestCount } from '../hooks/useIncomingRequestCount';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { useTagDraftRestoration } from '../screens/tagEditor/hooks/useTagDraftRestoration';
import type { MainTabParamList } from './routes';

const Tabs = createBottomTabNavigator<MainTabParamList>();

export function MainTabs() {
  const requestCount = useIncomingRequestCount();
  useTagDraftRestoration();

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen component={MapScreen} name="Map" />
      <Tabs.Screen component={FeedScreen} name="Feed" />
      <Tabs.Screen component={ListsScreen} name="Lists" />
      <Tabs.Screen
        component={FriendsScreen}
        name="Friends"
        options={{ tabBarBadge: requestCount > 0 ? requestCount : undefined }}
      />
      <Tabs.Screen component={ProfileScreen} name="Profile" />
    </Tabs.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <MainTabBar {...props} />;
}
