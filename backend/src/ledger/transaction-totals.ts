import { and, count, eq, sql, sum, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { entries } from '../database/schema/journal.js';
import { accounts, transactions } from '../database/schema/money.js';
import { loadCategories } from './category-tree.js';
import { matchTransactions, type TransactionFilter } from './filters.js';
import { LATEST_RATE_DATE, loadRateTable } from './rates.js';

export interface PeriodTotal {
  amountMinor: number;
  /** The transactions that `amountMinor` sums. */
  recordCount: number;
  /** The transactions that were left out because their currency has no rate. */
  unconvertedCount: number;
}

export interface GroupTotal extends PeriodTotal {
  /** A `YYYY-MM-DD` date, a `YYYY-MM` month, an id or an activity key. */
  key: string;
}

const GROUP_KEYS = {
  day: sql`${transactions.date}`,
  month: sql`date_trunc('month', ${transactions.date}::timestamp)::date`,
  category: sql`${transactions.categoryId}`,
  subcategory: sql`${transactions.categoryId}`,
  account: sql`${transactions.accountId}`,
  person: sql`unnest(${entries.personIds})`,
  place: sql`${entries.placeId}`,
  activity: sql`${entries.activityKey}`,
};

/** `category` adds subcategories to their parent. A cost shared by several people counts for each. */
export type TransactionGrouping = keyof typeof GROUP_KEYS;

export async function getPeriodTotal(
  database: Database,
  userId: string,
  filter: TransactionFilter,
  currency: string,
): Promise<PeriodTotal> {
  return sumTotals(await selectSubtotals(database, userId, filter, currency, sql`null::text`));
}

/** Returns the groups with the largest amount first. A transaction with no key is in no group. */
export async function getGroupedTotals(
  database: Database,
  userId: string,
  filter: TransactionFilter,
  currency: string,
  grouping: TransactionGrouping,
): Promise<GroupTotal[]> {
  const subtotals = await selectSubtotals(database, userId, filter, currency, GROUP_KEYS[grouping]);
  const categories = grouping === 'category' ? await loadCategories(database, userId) : null;
  const groups = new Map<string, GroupTotal>();
  for (const subtotal of subtotals) {
    if (subtotal.key !== null) {
      const key =
        grouping === 'month'
          ? subtotal.key.slice(0, 7)
          : (categories?.get(subtotal.key)?.parentId ?? subtotal.key);
      const group = groups.get(key);
      groups.set(key, { ...sumTotals(group ? [group, subtotal] : [subtotal]), key });
    }
  }
  return [...groups.values()].toSorted(
    (a, b) => b.amountMinor - a.amountMinor || a.key.localeCompare(b.key),
  );
}

function sumTotals(totals: PeriodTotal[]): PeriodTotal {
  const result = { amountMinor: 0, recordCount: 0, unconvertedCount: 0 };
  for (const total of totals) {
    result.amountMinor += total.amountMinor;
    result.recordCount += total.recordCount;
    result.unconvertedCount += total.unconvertedCount;
  }
  return result;
}

/** Foreign amounts are summed by currency, date and category, and each such sum is rounded once. */
async function selectSubtotals(
  database: Database,
  userId: string,
  filter: TransactionFilter,
  currency: string,
  groupKey: SQL,
): Promise<(PeriodTotal & { key: string | null })[]> {
  const isForeign = sql`${accounts.currency} <> ${currency}`;
  const rows = await database
    .select({
      key: sql<string | null>`${groupKey}`,
      currency: accounts.currency,
      rateDate: sql<string | null>`case when ${isForeign} then ${transactions.date} end`,
      roundingCategoryId: sql`case when ${isForeign} then ${transactions.categoryId} end`,
      amountMinor: sum(transactions.accountAmountMinor).mapWith(Number),
      recordCount: count(),
    })
    .from(transactions)
    .innerJoin(accounts, and(eq(accounts.userId, userId), eq(accounts.id, transactions.accountId)))
    // PostgreSQL drops this join when `groupKey` reads no entry column.
    .leftJoin(entries, eq(entries.id, transactions.entryId))
    .where(matchTransactions(userId, filter))
    .groupBy(sql`1, 2, 3, 4`);

  const rates = await loadRateTable(
    database,
    userId,
    [currency, ...rows.map((row) => row.currency)],
    rows.flatMap((row) => row.rateDate ?? []),
  );
  return rows.map((row) => {
    const amountMinor = rates.convertMoney(row, currency, row.rateDate ?? LATEST_RATE_DATE);
    return amountMinor === null
      ? { key: row.key, amountMinor: 0, recordCount: 0, unconvertedCount: row.recordCount }
      : { key: row.key, amountMinor, recordCount: row.recordCount, unconvertedCount: 0 };
  });
}
