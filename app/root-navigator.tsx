import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SignInScreen } from '@/components/auth/sign-in-screen';
import { VerifyCodeScreen } from '@/components/auth/verify-code-screen';
import { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
import { PrivacyScreen } from '@/components/settings/privacy-screen';
import { useTheme } from '@/hooks/use-theme';
import { SettingsContext } from '@/lib/session/user-data';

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

function useStage(): 'signedOut' | 'onboarding' | 'main' {
  const settings = useContext(SettingsContext);
  if (!settings) {
    return 'signedOut';
  }
  return settings.onboardedAt ? 'main' : 'onboarding';
}

export function RootNavigator(): ReactElement {
  const stage = useStage();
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
          // Without an animation, the library would turn swipe back off.
          gestureEnabled: Platform.OS === 'ios',
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        {stage === 'signedOut' && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </>
        )}
        {stage === 'onboarding' && (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            initialParams={{ stepIndex: 0, answers: {} }}
          />
        )}
        {stage === 'main' && (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            {renderChatScreens()}
            {renderTimelineScreens()}
            {renderTransactionsScreens()}
            {renderPlanningScreens()}
            {renderGoalsScreens()}
            {renderInsightsScreens()}
            {renderAccountScreens()}
            {renderSettingsScreens()}
          </>
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} navigationKey={stage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
