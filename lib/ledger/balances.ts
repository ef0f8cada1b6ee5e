import { and, asc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Database } from '@/lib/database/local-database';
import { accounts, transactions, type Account } from '@/lib/database/schema';
import { LATEST_RATE_DATE, RateTable } from './rate-table';

export interface AccountBalance extends Account {
  balanceMinor: number;
  /** In the main currency at the latest rate. Null when there is no rate. */
  convertedMinor: number | null;
}

export interface Balances {
  /** Archived accounts too. */
  accounts: AccountBalance[];
  /** Over the accounts that are not archived and have a rate. */
  totalMinor: number;
}

/** In the main currency. Accounts with no rate are left out. */
export function sumConvertedBalances(balances: readonly AccountBalance[]): number {
  return balances.reduce((total, { convertedMinor }) => total + (convertedMinor ?? 0), 0);
}

/** Each balance is in its account's own currency. */
export function listAccountBalances(
  database: Database,
): Promise<Omit<AccountBalance, 'convertedMinor'>[]> {
  // Each sum reads one range of a covering index.
  const sumColumn = (column: SQLiteColumn, condition: SQL | undefined): SQL =>
    sql`${database
      .select({ total: sql`coalesce(sum(${column}), 0)` })
      .from(transactions)
      .where(condition)}`;
  const sumType = (type: 'income' | 'expense' | 'transfer'): SQL =>
    sumColumn(
      transactions.accountAmountMinor,
      and(eq(transactions.accountId, accounts.id), eq(transactions.type, type)),
    );
  const incomingTransfers = sumColumn(
    transactions.toAmountMinor,
    eq(transactions.toAccountId, accounts.id),
  );

  return database
    .select({
      ...getTableColumns(accounts),
      balanceMinor: sql<number>`${accounts.openingBalanceMinor} + ${sumType('income')} - ${sumType('expense')} - ${sumType('transfer')} + ${incomingTransfers}`,
    })
    .from(accounts)
    .orderBy(asc(accounts.name));
}

export async function getBalances(database: Database, mainCurrency: string): Promise<Balances> {
  const rows = await listAccountBalances(database);
  const rates = await RateTable.load(database, [
    mainCurrency,
    ...rows.map(({ currency }) => currency),
  ]);
  const balances = rows.map((row) => ({
    ...row,
    convertedMinor: rates.convert(
      { amountMinor: row.balanceMinor, currency: row.currency },
      mainCurrency,
      LATEST_RATE_DATE,
    ),
  }));
  return {
    accounts: balances,
    totalMinor: sumConvertedBalances(balances.filter(({ archived }) => !archived)),
  };
}
