import { countDays } from '../answers/period-math.js';
import { getCalendarRange } from '../common/dates.js';
import type { Database } from '../database/database.js';
import type { BudgetStatus } from './budget-status.js';
import { getPeriodTotal } from './transaction-totals.js';

/**
 * Compares the overall `budget` of this month with an even pace. Rent and recurring payments
 * are left out, since they are paid at once and often on the first day.
 */
export async function isSpendingFast(
  database: Database,
  userId: string,
  budget: BudgetStatus,
  today: string,
): Promise<boolean> {
  const period = getCalendarRange(today, 'month');
  const elapsedRatio = countDays({ from: period.from, to: today }) / countDays(period);
  const { amountMinor: fixedCostsMinor } = await getPeriodTotal(
    database,
    userId,
    { type: 'expense', period, onlyFixedCosts: true },
    budget.currency,
  );
  return budget.spentMinor - fixedCostsMinor > (budget.limitMinor - fixedCostsMinor) * elapsedRatio;
}
