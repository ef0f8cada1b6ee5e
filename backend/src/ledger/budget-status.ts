import { and, desc, eq, isNull, lte } from 'drizzle-orm';
import { getCalendarRange } from '../common/dates.js';
import type { Database } from '../database/database.js';
import { budgets } from '../database/schema/money.js';
import { getPeriodTotal } from './transaction-totals.js';

/** All amounts are in the budget's own `currency`. */
export interface BudgetStatus {
  currency: string;
  limitMinor: number;
  spentMinor: number;
  /** Negative once the budget is exceeded. */
  remainingMinor: number;
  unconvertedCount: number;
}

/** Returns the budget of `month` (`YYYY-MM`), overall or for `categoryId`, or null when none applies. */
export async function getBudgetStatus(
  database: Database,
  userId: string,
  month: string,
  categoryId?: string,
): Promise<BudgetStatus | null> {
  const [budget] = await database
    .select()
    .from(budgets)
    .where(
      and(
        eq(budgets.userId, userId),
        lte(budgets.effectiveMonth, month),
        categoryId ? eq(budgets.categoryId, categoryId) : isNull(budgets.categoryId),
      ),
    )
    .orderBy(desc(budgets.effectiveMonth), desc(budgets.createdAt))
    .limit(1);
  if (!budget || budget.amountMinor === null) {
    return null;
  }
  const period = getCalendarRange(`${month}-01`, 'month');
  const spent = await getPeriodTotal(
    database,
    userId,
    { type: 'expense', period, categoryId },
    budget.currency,
  );
  return {
    currency: budget.currency,
    limitMinor: budget.amountMinor,
    spentMinor: spent.amountMinor,
    remainingMinor: budget.amountMinor - spent.amountMinor,
    unconvertedCount: spent.unconvertedCount,
  };
}
