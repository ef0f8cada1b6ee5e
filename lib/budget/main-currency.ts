import type { Database } from '@/lib/database/local-database';
import { LATEST_RATE_DATE, RateTable } from '@/lib/ledger/rate-table';
import type { RecordWriter } from '@/lib/sync/record-writer';

import { listBudgets, saveBudget, type ActiveBudget, type BudgetFields } from './budgets';

export interface BudgetConversion {
  budget: ActiveBudget;
  /** At the latest rate. Null when there is no rate. */
  convertedMinor: number | null;
}

/** Returns the budgets of `month` that are not in `currency`, the overall one first. */
export async function listBudgetConversions(
  database: Database,
  month: string,
  currency: string,
): Promise<BudgetConversion[]> {
  const budgets = (await listBudgets(database, month))
    .filter((budget) => budget.currency !== currency)
    .sort(
      (first, second) => Number(first.categoryId !== null) - Number(second.categoryId !== null),
    );
  const rates = await RateTable.load(database, [
    currency,
    ...budgets.map((budget) => budget.currency),
  ]);
  return budgets.map((budget) => ({
    budget,
    convertedMinor: rates.convert(budget, currency, LATEST_RATE_DATE),
  }));
}

interface MainCurrencyChange {
  userId: string;
  mainCurrency: string;
  /** The first month of `budgets`. */
  month: string;
  budgets: readonly BudgetFields[];
}

/** Accounts, transactions, goals and the budgets of earlier months keep their currencies. */
export async function changeMainCurrency(
  writer: RecordWriter,
  { userId, mainCurrency, month, budgets }: MainCurrencyChange,
): Promise<void> {
  await writer.update('settings', userId, { mainCurrency });
  for (const budget of budgets) {
    await saveBudget(writer, month, budget);
  }
}
