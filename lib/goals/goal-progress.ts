import { and, between, count, eq, sql } from 'drizzle-orm';

import { loadCategoryCatalog } from '@/lib/categories/category-catalog';
import type { Database } from '@/lib/database/local-database';
import { entries, type Goal } from '@/lib/database/schema';
import type { DateRange } from '@/lib/dates/calendar';
import { getPeriodTotals } from '@/lib/ledger/period-totals';

export type GoalStatus = 'inProgress' | 'reached' | 'missed' | 'exceeded';

export interface GoalContext {
  today: string;
  timeZone: string;
  mainCurrency: string;
}

interface Measurement {
  /** In the unit of the goal's `target`. */
  value: number;
  /** Transactions that an amount leaves out because their currency has no rate. */
  unconvertedCount: number;
}

export interface GoalProgress extends Measurement {
  period: DateRange;
  /** `value` divided by the target. It may be above 1. */
  fraction: number;
  /** Whether `value` has reached an `at_least` target, or is still within an `at_most` one. */
  isMet: boolean;
  status: GoalStatus;
}

const ENTRY_TOTALS = {
  count: count(),
  distance: sql<number>`round(total(case when ${entries.unit} = 'km' then ${entries.quantity} end), 3)`,
  minutes: sql<number>`round(total(case when ${entries.unit} = 'min' then ${entries.quantity} else ${entries.durationMinutes} end), 3)`,
};

async function measureTransactions(
  database: Database,
  { metric, categoryId, currency }: Goal,
  period: DateRange,
  mainCurrency: string,
): Promise<Measurement> {
  const catalog = await loadCategoryCatalog(database);
  const { amountMinor, transactionCount, unconvertedCount } = await getPeriodTotals(database, {
    ...period,
    type: catalog.getCategory(categoryId).type,
    currency: currency ?? mainCurrency,
    categoryIds: categoryId === null ? undefined : catalog.listFamilyIds(categoryId),
  });
  return metric === 'amount'
    ? { value: amountMinor, unconvertedCount }
    : { value: transactionCount + unconvertedCount, unconvertedCount: 0 };
}

async function measureGoal(
  database: Database,
  goal: Goal,
  period: DateRange,
  mainCurrency: string,
): Promise<Measurement> {
  if (goal.metric === 'amount' || (goal.metric === 'count' && goal.categoryId !== null)) {
    return measureTransactions(database, goal, period, mainCurrency);
  }
  const [total] = await database
    .select({ value: ENTRY_TOTALS[goal.metric] })
    .from(entries)
    .where(
      and(
        between(entries.date, period.from, period.to),
        goal.activityKey ? eq(entries.activityKey, goal.activityKey) : undefined,
        goal.entryKind ? eq(entries.kind, goal.entryKind) : undefined,
      ),
    );
  return { value: total?.value ?? 0, unconvertedCount: 0 };
}

function getGoalStatus({ direction }: Goal, isMet: boolean, hasEnded: boolean): GoalStatus {
  if (direction === 'at_least') {
    if (isMet) {
      return 'reached';
    }
    return hasEnded ? 'missed' : 'inProgress';
  }
  if (!isMet) {
    return 'exceeded';
  }
  return hasEnded ? 'reached' : 'inProgress';
}

export async function getGoalProgress(
  database: Database,
  goal: Goal,
  period: DateRange,
  { today, mainCurrency }: GoalContext,
): Promise<GoalProgress> {
  const { value, unconvertedCount } = await measureGoal(database, goal, period, mainCurrency);
  const isMet = goal.direction === 'at_least' ? value >= goal.target : value <= goal.target;
  return {
    period,
    value,
    unconvertedCount,
    fraction: goal.target > 0 ? value / goal.target : Math.sign(value),
    isMet,
    status: getGoalStatus(goal, isMet, period.to < today),
  };
}
