import { eq } from 'drizzle-orm';
import { getCalendarRange, type DateRange } from '../common/dates.js';
import type { Database } from '../database/database.js';
import { goals } from '../database/schema/journal.js';
import { loadCategories } from './category-tree.js';
import { getEntryTotals } from './entry-totals.js';
import { getPeriodTotal, type PeriodTotal } from './transaction-totals.js';

export type Goal = typeof goals.$inferSelect;

export interface GoalProgress {
  goal: Goal;
  period: DateRange;
  /** In the unit of `goal.target`. */
  value: number;
  /** Whether `value` has reached an `at_least` target, or is still within an `at_most` one. */
  isMet: boolean;
}

const ENTRY_FIELDS = { count: 'recordCount', distance: 'distanceKm', minutes: 'minutes' } as const;

export function listGoals(database: Database, userId: string): Promise<Goal[]> {
  return database
    .select()
    .from(goals)
    .where(eq(goals.userId, userId))
    .orderBy(goals.createdAt, goals.id);
}

/** Measures the day, week or month that contains `date`. */
export async function getGoalProgress(
  database: Database,
  goal: Goal,
  date: string,
  mainCurrency: string,
): Promise<GoalProgress> {
  const period = getCalendarRange(date, goal.period);
  const value = await measureGoal(database, goal, period, mainCurrency);
  const isMet = goal.direction === 'at_least' ? value >= goal.target : value <= goal.target;
  return { goal, period, value, isMet };
}

async function measureGoal(
  database: Database,
  goal: Goal,
  period: DateRange,
  mainCurrency: string,
): Promise<number> {
  if (goal.metric === 'amount') {
    return (await sumGoalTransactions(database, goal, period, mainCurrency)).amountMinor;
  }
  if (goal.metric === 'count' && goal.categoryId !== null) {
    const total = await sumGoalTransactions(database, goal, period, mainCurrency);
    return total.recordCount + total.unconvertedCount;
  }
  const totals = await getEntryTotals(database, goal.userId, {
    period,
    activityKey: goal.activityKey ?? undefined,
    kind: goal.entryKind ?? undefined,
  });
  return totals[ENTRY_FIELDS[goal.metric]];
}

async function sumGoalTransactions(
  database: Database,
  goal: Goal,
  period: DateRange,
  mainCurrency: string,
): Promise<PeriodTotal> {
  const categories = await loadCategories(database, goal.userId);
  const category = goal.categoryId === null ? undefined : categories.get(goal.categoryId);
  const filter = {
    type: category?.type ?? 'expense',
    period,
    categoryId: goal.categoryId ?? undefined,
  };
  return getPeriodTotal(database, goal.userId, filter, goal.currency ?? mainCurrency);
}
