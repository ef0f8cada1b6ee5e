import { listBudgetStatuses, type BudgetLevel } from '@/lib/budget/budget-status';
import { loadCategoryCatalog } from '@/lib/categories/category-catalog';
import type { Database } from '@/lib/database/local-database';
import type { HabitReminder } from '@/lib/database/schema';
import { getMonth } from '@/lib/dates/calendar';
import type { GoalContext } from '@/lib/goals/goal-progress';
import { findReachedPeriod, listGoalSummaries } from '@/lib/goals/goal-queries';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { listPersonSummaries, type PersonSummary } from '@/lib/people/people-queries';

import { listHabitReminders } from './habit-reminders';
import type { ReminderKind } from './reminder-switches';

export interface ReachedGoal {
  id: string;
  title: string;
  periodStart: string;
}

export interface BudgetState {
  /** Both are null for the overall budget. */
  categoryId: string | null;
  categoryName: string | null;
  level: BudgetLevel;
}

/** What the records say. It holds no amount, so no notice can show one by mistake. */
export interface ReminderFacts {
  reachedGoals: readonly ReachedGoal[];
  budgets: readonly BudgetState[];
  /** Most recently seen first. */
  people: readonly PersonSummary[];
  habits: readonly HabitReminder[];
}

interface FactsContext extends GoalContext {
  locale: Locale;
  enabledKinds: readonly ReminderKind[];
}

async function listReachedGoals(database: Database, context: GoalContext): Promise<ReachedGoal[]> {
  return (await listGoalSummaries(database, context)).flatMap((summary) => {
    const { id, title } = summary.goal;
    const period = findReachedPeriod(summary);
    return period ? [{ id, title, periodStart: period.from }] : [];
  });
}

async function listBudgetStates(
  database: Database,
  { today, locale }: FactsContext,
): Promise<BudgetState[]> {
  const t = i18n.getFixedT(locale, 'categories');
  const catalog = await loadCategoryCatalog(database, (key) => t(key));
  return (await listBudgetStatuses(database, getMonth(today))).map(({ categoryId, level }) => ({
    categoryId,
    categoryName: categoryId && catalog.getCategory(categoryId).name,
    level,
  }));
}

/** The list of a kind that is switched off is empty. */
export async function loadReminderFacts(
  database: Database,
  context: FactsContext,
): Promise<ReminderFacts> {
  const isEnabled = (kind: ReminderKind): boolean => context.enabledKinds.includes(kind);
  return {
    reachedGoals: isEnabled('goal') ? await listReachedGoals(database, context) : [],
    budgets: isEnabled('budget') ? await listBudgetStates(database, context) : [],
    people: isEnabled('friend') ? await listPersonSummaries(database, context.today) : [],
    habits: isEnabled('habit') ? await listHabitReminders(database) : [],
  };
}
