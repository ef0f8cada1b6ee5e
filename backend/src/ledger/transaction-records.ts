import { and, asc, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { accounts, transactions } from '../database/schema/money.js';
import { matchTransactions, type TransactionFilter } from './filters.js';
import { loadRateTable } from './rates.js';

/** `amountMinor` is what the account moved by, in `currency`. */
export interface TransactionRecord {
  id: string;
  date: string;
  note: string | null;
  categoryId: string | null;
  amountMinor: number;
  currency: string;
}

const RECORD_COLUMNS = {
  id: transactions.id,
  date: transactions.date,
  note: transactions.note,
  categoryId: transactions.categoryId,
  amountMinor: transactions.accountAmountMinor,
  currency: accounts.currency,
};

const IS_OWN_ACCOUNT = and(
  eq(accounts.userId, transactions.userId),
  eq(accounts.id, transactions.accountId),
);

function selectRecords(
  database: Database,
  condition: SQL | undefined,
  order: SQL[],
  limit: number,
): Promise<TransactionRecord[]> {
  return database
    .select(RECORD_COLUMNS)
    .from(transactions)
    .innerJoin(accounts, IS_OWN_ACCOUNT)
    .where(condition)
    .orderBy(...order)
    .limit(limit);
}

export function listTransactions(
  database: Database,
  userId: string,
  filter: TransactionFilter,
  { limit, order = 'newest' }: { limit: number; order?: 'newest' | 'oldest' },
): Promise<TransactionRecord[]> {
  const direction = order === 'newest' ? desc : asc;
  const sortKeys = [direction(transactions.date), direction(transactions.createdAt)];
  return selectRecords(database, matchTransactions(userId, filter), sortKeys, limit);
}

/** Returns the record with its amount converted to `currency`. A record with no rate is skipped. */
export async function findExtremeTransaction(
  database: Database,
  userId: string,
  filter: TransactionFilter,
  currency: string,
  extreme: 'largest' | 'smallest',
): Promise<TransactionRecord | null> {
  const condition = matchTransactions(userId, filter);
  const byAmount = (extreme === 'largest' ? desc : asc)(transactions.accountAmountMinor);
  const domesticRecords = await selectRecords(
    database,
    and(condition, eq(accounts.currency, currency)),
    [byAmount, desc(transactions.date)],
    1,
  );
  // The rate varies by date, so each date of each foreign currency has its own candidate.
  const foreignRecords = await database
    .selectDistinctOn([transactions.date, accounts.currency], RECORD_COLUMNS)
    .from(transactions)
    .innerJoin(accounts, IS_OWN_ACCOUNT)
    .where(and(condition, ne(accounts.currency, currency)))
    .orderBy(transactions.date, accounts.currency, byAmount);

  const rates = await loadRateTable(
    database,
    userId,
    [currency, ...foreignRecords.map((record) => record.currency)],
    foreignRecords.map((record) => record.date),
  );
  const candidates = [...domesticRecords, ...foreignRecords]
    .flatMap((record) => {
      const amountMinor = rates.convertMoney(record, currency, record.date);
      return amountMinor === null ? [] : [{ ...record, amountMinor, currency }];
    })
    .toSorted((a, b) => b.amountMinor - a.amountMinor);
  return candidates.at(extreme === 'largest' ? 0 : -1) ?? null;
}
