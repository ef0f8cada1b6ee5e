import { and, eq, sql, sum } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { accounts, transactions } from '../database/schema/money.js';
import { LATEST_RATE_DATE, loadRateTable } from './rates.js';

export interface AccountBalance {
  id: string;
  name: string;
  currency: string;
  archived: boolean;
  balanceMinor: number;
  /** In the main currency at the latest rate, or null with no rate. */
  convertedMinor: number | null;
}

export interface Balances {
  accounts: AccountBalance[];
  /** The sum of `convertedMinor` over the accounts that are not archived. */
  totalMinor: number;
  /** The accounts that are not archived and were left out of `totalMinor`. */
  unconvertedCount: number;
}

export async function getBalances(
  database: Database,
  userId: string,
  mainCurrency: string,
): Promise<Balances> {
  const accountRows = await database
    .select()
    .from(accounts)
    .where(eq(accounts.userId, userId))
    .orderBy(accounts.name);
  const movements = await selectMovements(database, userId);
  const rates = await loadRateTable(
    database,
    userId,
    [mainCurrency, ...accountRows.map(({ currency }) => currency)],
    [LATEST_RATE_DATE],
  );

  const balances = accountRows.map(({ id, name, currency, archived, openingBalanceMinor }) => {
    const balanceMinor = movements
      .filter(({ accountId }) => accountId === id)
      .reduce((balance, { amountMinor }) => balance + amountMinor, openingBalanceMinor);
    const convertedMinor = rates.convertMoney(
      { amountMinor: balanceMinor, currency },
      mainCurrency,
      LATEST_RATE_DATE,
    );
    return { id, name, currency, archived, balanceMinor, convertedMinor };
  });
  const activeBalances = balances.filter(({ archived }) => !archived);
  return {
    accounts: balances,
    totalMinor: activeBalances.reduce(
      (total, { convertedMinor }) => total + (convertedMinor ?? 0),
      0,
    ),
    unconvertedCount: activeBalances.filter(({ convertedMinor }) => convertedMinor === null).length,
  };
}

async function selectMovements(
  database: Database,
  userId: string,
): Promise<{ accountId: string | null; amountMinor: number }[]> {
  const sign = sql`case when ${eq(transactions.type, 'income')} then 1 else -1 end`;
  const ownMovements = await database
    .select({
      accountId: transactions.accountId,
      amountMinor: sum(sql`${sign} * ${transactions.accountAmountMinor}`).mapWith(Number),
    })
    .from(transactions)
    .where(eq(transactions.userId, userId))
    .groupBy(transactions.accountId);
  const incomingTransfers = await database
    .select({
      accountId: transactions.toAccountId,
      amountMinor: sum(transactions.toAmountMinor).mapWith(Number),
    })
    .from(transactions)
    .where(and(eq(transactions.userId, userId), eq(transactions.type, 'transfer')))
    .groupBy(transactions.toAccountId);
  return [...ownMovements, ...incomingTransfers];
}
