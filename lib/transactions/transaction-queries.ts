import { and, count, desc, eq, gte, inArray, lte, max, sql } from 'drizzle-orm';

import { CATEGORY_TYPES, type TransactionType } from '@/lib/database/enums';
import type { Database } from '@/lib/database/local-database';
import { transactions, type Transaction } from '@/lib/database/schema';

export interface TransactionFilter {
  from?: string;
  to?: string;
  type?: TransactionType;
  /** Exact ids: list a category's subcategories too. */
  categoryIds?: readonly string[];
  /** Also matches transfers into the account. */
  accountId?: string;
}

/** Returns the `limit` transactions that follow `lastRow`, newest first. */
export function listTransactions(
  database: Database,
  { from, to, type, categoryIds, accountId }: TransactionFilter,
  lastRow: Transaction | null,
  limit: number,
): Promise<Transaction[]> {
  const { date, createdAt, id } = transactions;
  return database
    .select()
    .from(transactions)
    .where(
      and(
        from ? gte(date, from) : undefined,
        to ? lte(date, to) : undefined,
        type && eq(transactions.type, type),
        categoryIds && inArray(transactions.categoryId, categoryIds),
        // This form uses no account index, so SQLite reads in date order and stops at `limit`.
        accountId
          ? sql`${accountId} in (${transactions.accountId}, ${transactions.toAccountId})`
          : undefined,
        lastRow
          ? sql`(${date}, ${createdAt}, ${id}) < (${lastRow.date}, ${lastRow.createdAt}, ${lastRow.id})`
          : undefined,
      ),
    )
    .orderBy(desc(date), desc(createdAt), desc(id))
    .limit(limit);
}

export async function findTransaction(database: Database, id: string): Promise<Transaction | null> {
  const [transaction] = await database.select().from(transactions).where(eq(transactions.id, id));
  return transaction ?? null;
}

/** Returns null when there are no transactions. */
export async function findLatestTransactionDate(database: Database): Promise<string | null> {
  const [row] = await database.select({ date: max(transactions.date) }).from(transactions);
  return row?.date ?? null;
}

export interface CategoryUsage {
  categoryId: string | null;
  transactionCount: number;
}

export function countCategoryUsage(database: Database, from: string): Promise<CategoryUsage[]> {
  return database
    .select({ categoryId: transactions.categoryId, transactionCount: count() })
    .from(transactions)
    .where(and(inArray(transactions.type, CATEGORY_TYPES), gte(transactions.date, from)))
    .groupBy(transactions.categoryId);
}
