import { loadCategoryCatalog } from '@/lib/categories/category-catalog';
import type { Database } from '@/lib/database/local-database';
import { getMonthRange } from '@/lib/dates/calendar';
import { getPeriodTotals, type PeriodFilter } from '@/lib/ledger/period-totals';

import { listBudgets } from './budgets';

/** `warning` is from 80% to 100% of the limit, both inclusive. `exceeded` is above it. */
export type BudgetLevel = 'normal' | 'warning' | 'exceeded';

const WARNING_THRESHOLD = 0.8;

/** All amounts are in the budget's own `currency`. */
export interface BudgetStatus {
  /** Null for the overall budget. */
  categoryId: string | null;
  currency: string;
  limitMinor: number;
  spentMinor: number;
  /** The part of `spentMinor` that is rent or recurring payments. */
  fixedCostsMinor: number;
  /** Negative once the budget is exceeded. */
  remainingMinor: number;
  /** Above 1 once the budget is exceeded. */
  progress: number;
  level: BudgetLevel;
  unconvertedCount: number;
}

function getBudgetLevel(progress: number): BudgetLevel {
  if (progress > 1) {
    return 'exceeded';
  }
  return progress >= WARNING_THRESHOLD ? 'warning' : 'normal';
}

/** Returns every budget of `month` (`YYYY-MM`), the highest `progress` first. */
export async function listBudgetStatuses(
  database: Database,
  month: string,
): Promise<BudgetStatus[]> {
  const budgets = await listBudgets(database, month);
  const catalog = await loadCategoryCatalog(database);
  const statuses = await Promise.all(
    budgets.map(async ({ categoryId, currency, amountMinor: limitMinor }) => {
      const filter: PeriodFilter = {
        ...getMonthRange(month),
        type: 'expense',
        currency,
        categoryIds: categoryId === null ? undefined : catalog.listFamilyIds(categoryId),
      };
      const { amountMinor: spentMinor, unconvertedCount } = await getPeriodTotals(database, filter);
      const fixedCosts = await getPeriodTotals(database, { ...filter, onlyFixedCosts: true });
      const progress = spentMinor / limitMinor;
      return {
        categoryId,
        currency,
        limitMinor,
        spentMinor,
        fixedCostsMinor: fixedCosts.amountMinor,
        remainingMinor: limitMinor - spentMinor,
        progress,
        level: getBudgetLevel(progress),
        unconvertedCount,
      };
    }),
  );
  return statuses.sort((first, second) => second.progress - first.progress);
}
