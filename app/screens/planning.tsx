import type { ReactElement } from 'react';

import type { TransactionType } from '@/lib/database/enums';

import { Stack } from '../stack';

interface RecurringDraft {
  name?: string;
  type?: TransactionType;
  amountMinor?: number;
  accountId?: string;
  toAccountId?: string;
  categoryId?: string;
  nextDate?: string;
}

export type PlanningParamList = {
  BudgetForm: { categoryId?: string } | undefined;
  RecurringForm: { recurringId?: string; draft?: RecurringDraft } | undefined;
  MainCurrency: undefined;
};

export function renderPlanningScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
