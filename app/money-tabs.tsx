import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BudgetScreen } from '@/components/budget/budget-screen';
import { RecurringScreen } from '@/components/recurring/recurring-screen';
import { StatsScreen } from '@/components/stats/stats-screen';
import { SyncBanner } from '@/components/sync/sync-banner';
import { TransactionsScreen } from '@/components/transactions/transactions-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';

import { MoneyTabBar } from './money-tab-bar';
import type { MoneyTabParamList } from './routes';

const Tab = createBottomTabNavigator<MoneyTabParamList>();

export function MoneyTabs(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <TabHeader
        title={t('tabs.money')}
        actions={
          <IconButton
            icon="document-scanner"
            label={t('importScreenshot')}
            onPress={() => navigation.navigate('Import')}
          />
        }
      />
      <SyncBanner />
      <Tab.Navigator
        tabBar={(props) => <MoneyTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tab.Screen
          name="Transactions"
          component={TransactionsScreen}
          options={{ title: t('tabs.transactions') }}
        />
        <Tab.Screen name="Budget" component={BudgetScreen} options={{ title: t('tabs.budget') }} />
        <Tab.Screen
          name="Recurring"
          component={RecurringScreen}
          options={{ title: t('tabs.recurring') }}
        />
        <Tab.Screen name="Stats" component={StatsScreen} options={{ title: t('tabs.stats') }} />
      </Tab.Navigator>
    </Screen>
  );
}
