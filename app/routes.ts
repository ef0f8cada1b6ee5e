import type { NavigatorScreenParams } from '@react-navigation/native';

import type { OnboardingAnswers } from '@/lib/onboarding/complete-onboarding';

import type { AccountParamList } from './screens/account';
import type { ChatParamList } from './screens/chat';
import type { GoalsParamList } from './screens/goals';
import type { InsightsParamList } from './screens/insights';
import type { PlanningParamList } from './screens/planning';
import type { SettingsParamList } from './screens/settings';
import type { TimelineParamList } from './screens/timeline';
import type { TransactionsParamList } from './screens/transactions';

export type MoneyTabParamList = {
  Transactions: undefined;
  Budget: undefined;
  Recurring: undefined;
  Stats: undefined;
};

export type MainTabParamList = {
  Chat: undefined;
  Timeline: undefined;
  Money: NavigatorScreenParams<MoneyTabParamList> | undefined;
  Goals: undefined;
  Insights: undefined;
};

type EntryParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Onboarding: { stepIndex: number; answers: OnboardingAnswers };
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
  Privacy: undefined;
};

export type RootStackParamList = EntryParamList &
  SettingsParamList &
  ChatParamList &
  TimelineParamList &
  TransactionsParamList &
  PlanningParamList &
  GoalsParamList &
  InsightsParamList &
  AccountParamList;
