import { asc, lte, min } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { budgets, type Budget } from '@/lib/database/schema';
import type { RecordWriter } from '@/lib/sync/record-writer';

export type ActiveBudget = Budget & { amountMinor: number };

/** A null `categoryId` is the overall budget, and a null `amountMinor` ends the budget. */
export type BudgetFields = Pick<Budget, 'categoryId' | 'amountMinor' | 'currency'>;

/** Returns the row that applies in `month` for each category id, ended budgets too. */
async function getApplicableRows(
  database: Database,
  month: string,
): Promise<Map<string | null, Budget>> {
  const rows = await database
    .select()
    .from(budgets)
    .where(lte(budgets.effectiveMonth, month))
    .orderBy(asc(budgets.effectiveMonth), asc(budgets.createdAt));
  return new Map(rows.map((row) => [row.categoryId, row]));
}

export async function listBudgets(database: Database, month: string): Promise<ActiveBudget[]> {
  const rows = await getApplicableRows(database, month);
  return [...rows.values()].filter((row): row is ActiveBudget => row.amountMinor !== null);
}

export async function findFirstBudgetMonth(database: Database): Promise<string | null> {
  const [first] = await database.select({ month: min(budgets.effectiveMonth) }).from(budgets);
  return first?.month ?? null;
}

/** Applies from `month` on. Earlier months keep their own rows. */
export async function saveBudget(
  writer: RecordWriter,
  month: string,
  { categoryId, amountMinor, currency }: BudgetFields,
): Promise<void> {
  const currentRow = (await getApplicableRows(writer.transaction, month)).get(categoryId);
  if (currentRow?.effectiveMonth === month) {
    await writer.update('budgets', currentRow.id, { amountMinor, currency });
    return;
  }
  await writer.insert('budgets', {
    categoryId,
    amountMinor,
    currency,
    effectiveMonth: month,
    createdAt: new Date().toISOString(),
  });
}
