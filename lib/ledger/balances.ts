import { asc, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/lib/database/local-database';
import { accounts, BALANCE_CHANGE, transactions, type Account } from '@/lib/database/schema';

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
  const sumAmounts = (amount: SQLWrapper, accountColumn: SQLiteColumn): SQL =>
    sql`${database
      .select({ total: sql`coalesce(sum(${amount}), 0)` })
      .from(transactions)
      .where(eq(accountColumn, accounts.id))}`;
  const ownChanges = sumAmounts(BALANCE_CHANGE, transactions.accountId);
  const incomingTransfers = sumAmounts(transactions.toAmountMinor, transactions.toAccountId);

  return database
    .select({
      ...getTableColumns(accounts),
      balanceMinor: sql<number>`${accounts.openingBalanceMinor} + ${ownChanges} + ${incomingTransfers}`,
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
