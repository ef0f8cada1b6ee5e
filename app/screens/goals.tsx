import type { ReactElement } from 'react';

import { GoalFormScreen } from '@/components/goals/goal-form-screen';
import { GoalScreen } from '@/components/goals/goal-screen';
import { HabitFormScreen } from '@/components/reminders/habit-form-screen';
import { RemindersScreen } from '@/components/reminders/reminders-screen';
import type { HabitReminder } from '@/lib/database/schema';
import type { TemplateKey } from '@/lib/goals/goal-templates';

import { MODAL_OPTIONS, Stack } from '../stack';

export type GoalsParamList = {
  GoalForm: { goalId?: string; templateKey?: TemplateKey } | undefined;
  Goal: { goalId: string };
  Reminders: undefined;
  HabitForm: { habit: HabitReminder } | undefined;
};

export function renderGoalsScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="GoalForm" component={GoalFormScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="HabitForm" component={HabitFormScreen} options={MODAL_OPTIONS} />
    </Stack.Group>
  );
}
