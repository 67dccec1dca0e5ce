import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { LibraryScreen } from '@/app/library/library-screen';
import { ListsScreen } from '@/app/lists/lists-screen';
import type { TabParams } from '@/app/navigation/routes';
import { TabBar } from '@/app/navigation/tab-bar';
import { PeopleScreen } from '@/app/people/people-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { InboxScreen } from '@/app/sharing/inbox-screen';
import { useUnreadCount } from '@/hooks/sharing/use-inbox';
import { useSharingUpdates } from '@/hooks/sharing/use-sharing-updates';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const unreadCount = useUnreadCount();
  useSharingUpdates();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      // No `freezeOnBlur`: fast tab switches can leave the wrong tab shown (react-native-screens #4518).
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: unreadCount }} />
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
