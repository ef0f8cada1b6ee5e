import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatScreen } from '@/components/chat/chat-screen';
import { GoalsScreen } from '@/components/goals/goals-screen';
import { InsightsScreen } from '@/components/insights/insights-screen';
import { ReminderTriggers } from '@/components/reminders/reminder-triggers';
import { TimelineScreen } from '@/components/timeline/timeline-screen';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';

import { MainTabBar } from './main-tab-bar';
import { MoneyTabs } from './money-tabs';
import type { MainTabParamList } from './routes';

const Tab = createBottomTabNavigator<MainTabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} /> };
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ReminderTriggers />
      <Tab.Navigator
        tabBar={(props) => <MainTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen
          name="Chat"
          component={ChatScreen}
          options={createTabOptions(t('tabs.chat'), 'chat-bubble')}
        />
        <Tab.Screen
          name="Timeline"
          component={TimelineScreen}
          options={createTabOptions(t('tabs.timeline'), 'view-agenda')}
        />
        <Tab.Screen
          name="Money"
          component={MoneyTabs}
          options={createTabOptions(t('tabs.money'), 'account-balance-wallet')}
        />
        <Tab.Screen
          name="Goals"
          component={GoalsScreen}
          options={createTabOptions(t('tabs.goals'), 'flag')}
        />
        <Tab.Screen
          name="Insights"
          component={InsightsScreen}
          options={createTabOptions(t('tabs.insights'), 'insights')}
        />
      </Tab.Navigator>
    </>
  );
}
