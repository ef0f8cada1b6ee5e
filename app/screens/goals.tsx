import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type GoalsParamList = {
  GoalForm: { goalId?: string } | undefined;
  Goal: { goalId: string };
  Reminders: undefined;
};

export function renderGoalsScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
