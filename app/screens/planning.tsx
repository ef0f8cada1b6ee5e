import type { ReactElement } from 'react';

import { BudgetFormScreen } from '@/components/budget/budget-form-screen';
import { MainCurrencyScreen } from '@/components/budget/main-currency-screen';
import { RecurringFormScreen } from '@/components/recurring/recurring-form-screen';
import type { RecurringFields } from '@/lib/recurring/recurring-payments';

import { MODAL_OPTIONS, Stack } from '../stack';

export type PlanningParamList = {
  /** With no parameters, edits the overall budget. `requiresCategory` adds a category budget. */
  BudgetForm: { categoryId?: string; requiresCategory?: boolean } | undefined;
  RecurringForm: { recurringId?: string; draft?: Partial<RecurringFields> } | undefined;
  MainCurrency: undefined;
};

export function renderPlanningScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="BudgetForm" component={BudgetFormScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="RecurringForm" component={RecurringFormScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="MainCurrency" component={MainCurrencyScreen} />
    </Stack.Group>
  );
}
