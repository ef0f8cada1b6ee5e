import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/use-theme';

import { MainTabs } from './main-tabs';
import { createNavigationTheme } from './navigation-theme';
import type { RootStackParamList } from './routes';
import { renderAccountScreens } from './screens/account';
import { renderChatScreens } from './screens/chat';
import { renderGoalsScreens } from './screens/goals';
import { renderInsightsScreens } from './screens/insights';
import { renderPlanningScreens } from './screens/planning';
import { renderSettingsScreens } from './screens/settings';
import { renderTimelineScreens } from './screens/timeline';
import { renderTransactionsScreens } from './screens/transactions';
import { Stack } from './stack';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        {renderChatScreens()}
        {renderTimelineScreens()}
        {renderTransactionsScreens()}
        {renderPlanningScreens()}
        {renderGoalsScreens()}
        {renderInsightsScreens()}
        {renderAccountScreens()}
        {renderSettingsScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
