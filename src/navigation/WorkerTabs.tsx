import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '../hooks/useUnreadCount';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import type { WorkerTabParams } from '../types/navigation';
import { createTabIcon } from './tab-bar/tab-icon';
import { WorkerTabBar } from './WorkerTabBar';

const Tab = createBottomTabNavigator<WorkerTabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <WorkerTabBar {...props} />;
}

export function WorkerTabs(): ReactElement {
  const { t } = useTranslation('navigation');
  const unreadCount = useUnreadCount();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={{ title: t('tabs.schedule'), tabBarIcon: createTabIcon(CalendarDays) }}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          title: t('tabs.messages'),
          tabBarIcon: createTabIcon(MessageCircle),
          tabBarBadge: unreadCount,
        }}
      />
    </Tab.Navigator>
  );
}
