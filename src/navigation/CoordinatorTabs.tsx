import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '../hooks/useUnreadCount';
import { useGetExceptionCountsQuery } from '../redux/api/exceptions-api';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { ExceptionsScreen } from '../screens/exceptions/ExceptionsScreen';
import { InboxScreen } from '../screens/messages/InboxScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import type { CoordinatorTabParams } from '../types/navigation';
import { CoordinatorTabBar } from './CoordinatorTabBar';
import { createTabIcon } from './tab-bar/tab-icon';

const Tab = createBottomTabNavigator<CoordinatorTabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <CoordinatorTabBar {...props} />;
}

export function CoordinatorTabs(): ReactElement {
  const { t } = useTranslation('navigation');
  const { data: exceptionCounts } = useGetExceptionCountsQuery({});
  const unreadCount = useUnreadCount();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={{ title: t('tabs.dashboard'), tabBarIcon: createTabIcon(LayoutDashboard) }}
      />
      <Tab.Screen
        name="Exceptions"
        component={ExceptionsScreen}
        options={{
          title: t('tabs.exceptions'),
          tabBarIcon: createTabIcon(Flag),
          tabBarBadge: exceptionCounts && exceptionCounts.pending + exceptionCounts.answered,
        }}
      />
      <Tab.Screen
        name="People"
        component={PeopleScreen}
        options={{ title: t('tabs.people'), tabBarIcon: createTabIcon(Users) }}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          title: t('tabs.inbox'),
          tabBarIcon: createTabIcon(Inbox),
          tabBarBadge: unreadCount,
        }}
      />
    </Tab.Navigator>
  );
}
