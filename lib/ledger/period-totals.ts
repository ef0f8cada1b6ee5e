import { and, between, count, eq, inArray, ne, notInArray, or, sql, type SQL } from 'drizzle-orm';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { CategoryType } from '@/lib/database/enums';
import type { Database } from '@/lib/database/local-database';
import { accounts, entries, transactions, type Account } from '@/lib/database/schema';
import type { DateRange } from '@/lib/dates/calendar';
import { includesPerson } from '@/lib/people/people-queries';

import { RateTable } from './rate-table';

export interface PeriodFilter extends DateRange {
  type: CategoryType;
  /** The currency of the totals. */
  currency: string;
  /** Exact ids: list a category's subcategories too. */
  categoryIds?: readonly string[];
  accountId?: string;
  /** Keeps the costs of entries with this person. */
  personId?: string;
  /** Keeps rent and posted recurring payments. */
  onlyFixedCosts?: boolean;
}

export interface Total {
  amountMinor: number;
  transactionCount: number;
}

export interface PeriodTotals extends Total {
  /** Keyed by category id, date or month, according to the grouping. */
  groups: Map<string, Total>;
  /** Transactions that are left out because their account's currency has no rate. */
  unconvertedCount: number;
}

const GROUP_KEYS = {
  none: sql<string>`''`,
  category: sql<string>`${transactions.categoryId}`,
  day: sql<string>`${transactions.date}`,
  month: sql<string>`substr(${transactions.date}, 1, 7)`,
};

export type Grouping = keyof typeof GROUP_KEYS;

interface GroupSum {
  key: string;
  /** Null when there is no rate. */
  amountMinor: number | null;
  transactionCount: number;
}

const SUM_COLUMNS = {
  amountMinor: sql<number>`sum(${transactions.accountAmountMinor})`,
  transactionCount: count(),
};

const IS_FIXED_COST = or(
  eq(transactions.source, 'recurring'),
  eq(transactions.categoryId, BUILT_IN_CATEGORY_IDS.rent),
);

function buildCondition({
  type,
  from,
  to,
  categoryIds,
  accountId,
  personId,
  onlyFixedCosts,
}: PeriodFilter): SQL | undefined {
  return and(
    eq(transactions.type, type),
    between(transactions.date, from, to),
    categoryIds && inArray(transactions.categoryId, categoryIds),
    accountId === undefined ? undefined : eq(transactions.accountId, accountId),
    onlyFixedCosts ? IS_FIXED_COST : undefined,
    personId === undefined
      ? undefined
      : sql`${transactions.entryId} in (select ${entries.id} from ${entries} where ${includesPerson(personId)})`,
  );
}

/** Rounds once for each currency, date and category, as the server does, so every grouping has one total. */
async function sumForeignAccounts(
  database: Database,
  filter: PeriodFilter,
  grouping: Grouping,
  foreignAccounts: readonly Pick<Account, 'id' | 'currency'>[],
): Promise<GroupSum[]> {
  if (foreignAccounts.length === 0) {
    return [];
  }
  const rows = await database
    .select({
      key: GROUP_KEYS[grouping],
      date: transactions.date,
      currency: accounts.currency,
      ...SUM_COLUMNS,
    })
    .from(transactions)
    .crossJoin(accounts)
    .where(
      and(
        buildCondition(filter),
        inArray(
          transactions.accountId,
          foreignAccounts.map(({ id }) => id),
        ),
        eq(accounts.id, transactions.accountId),
      ),
    )
    .groupBy(transactions.date, transactions.categoryId, accounts.currency);
  const currencies = [filter.currency, ...rows.map(({ currency }) => currency)];
  const rates = await RateTable.load(database, currencies, filter);
  return rows.map((row) => ({
    ...row,
    amountMinor: rates.convert(row, filter.currency, row.date),
  }));
}

/** Sums income or spending. A foreign account's amounts convert at the rate of their own date. */
export async function getPeriodTotals(
  database: Database,
  filter: PeriodFilter,
  grouping: Grouping = 'none',
): Promise<PeriodTotals> {
  const foreignAccounts = await database
    .select({ id: accounts.id, currency: accounts.currency })
    .from(accounts)
    .where(ne(accounts.currency, filter.currency));
  const domesticSums = await database
    .select({ key: GROUP_KEYS[grouping], ...SUM_COLUMNS })
    .from(transactions)
    .where(
      and(
        buildCondition(filter),
        notInArray(
          transactions.accountId,
          foreignAccounts.map(({ id }) => id),
        ),
      ),
    )
    .groupBy(GROUP_KEYS[grouping]);
  const foreignSums = await sumForeignAccounts(database, filter, grouping, foreignAccounts);

  const totals: PeriodTotals = {
    amountMinor: 0,
    transactionCount: 0,
    groups: new Map(),
    unconvertedCount: 0,
  };
  for (const { key, amountMinor, transactionCount } of [...domesticSums, ...foreignSums]) {
    if (amountMinor === null) {
      totals.unconvertedCount += transactionCount;
      continue;
    }
    const group = totals.groups.get(key) ?? { amountMinor: 0, transactionCount: 0 };
    totals.groups.set(key, group);
    for (const total of [totals, group]) {
      total.amountMinor += amountMinor;
      total.transactionCount += transactionCount;
    }
  }
  return totals;
}
