import { loadCategoryCatalog } from '@/lib/categories/category-catalog';
import type { CategoryType } from '@/lib/database/enums';
import type { Database } from '@/lib/database/local-database';
import type { DateRange } from '@/lib/dates/calendar';
import {
  getPeriodTotals,
  type PeriodFilter,
  type PeriodTotals,
  type Total,
} from '@/lib/ledger/period-totals';

import { getComparedRanges, type StatsPeriod } from './stats-period';
import { getTimeSeries, type TimeSeries } from './time-series';

export interface StatsQuery {
  period: StatsPeriod;
  type: CategoryType;
  /** A category with its subcategories, or one subcategory. Null is all categories. */
  categoryId: string | null;
  currency: string;
  today: string;
}

export interface CategoryShare extends Total {
  categoryId: string;
  /** Of the period's total. */
  fraction: number;
  /** Whether some of the total is in subcategories. */
  hasBreakdown: boolean;
}

export interface Comparison {
  previousRange: DateRange;
  previousMinor: number;
  /** 0.25 is a quarter more than in `previousRange`. */
  change: number;
}

export interface Stats {
  query: StatsQuery;
  amountMinor: number;
  unconvertedCount: number;
  /** By top-level category, or by subcategory under a filter. The largest comes first. */
  shares: CategoryShare[];
  series: TimeSeries;
  /** Null when the previous period has nothing to compare with. */
  comparison: Comparison | null;
}

function listShares(totals: PeriodTotals, getShareId: (id: string) => string): CategoryShare[] {
  const sharesById = new Map<string, CategoryShare>();
  for (const [id, group] of totals.groups) {
    const categoryId = getShareId(id);
    const share = sharesById.get(categoryId);
    const amountMinor = (share?.amountMinor ?? 0) + group.amountMinor;
    sharesById.set(categoryId, {
      categoryId,
      amountMinor,
      transactionCount: (share?.transactionCount ?? 0) + group.transactionCount,
      fraction: totals.amountMinor > 0 ? amountMinor / totals.amountMinor : 0,
      hasBreakdown: share?.hasBreakdown === true || id !== categoryId,
    });
  }
  return [...sharesById.values()].sort((first, second) => second.amountMinor - first.amountMinor);
}

async function getComparison(
  database: Database,
  filter: PeriodFilter,
  { period, today }: StatsQuery,
): Promise<Comparison | null> {
  const ranges = getComparedRanges(period, today);
  const previous = await getPeriodTotals(database, { ...filter, ...ranges.previous });
  if (previous.amountMinor === 0) {
    return null;
  }
  const current = await getPeriodTotals(database, { ...filter, ...ranges.current });
  return {
    previousRange: ranges.previous,
    previousMinor: previous.amountMinor,
    change: current.amountMinor / previous.amountMinor - 1,
  };
}

export async function getStats(database: Database, query: StatsQuery): Promise<Stats> {
  const { period, type, categoryId, currency, today } = query;
  const catalog = await loadCategoryCatalog(database);
  const categoryIds = categoryId === null ? undefined : catalog.listFamilyIds(categoryId);
  const filter = { from: period.from, to: period.to, type, currency, categoryIds };
  const [totals, series, comparison] = await Promise.all([
    getPeriodTotals(database, filter, 'category'),
    getTimeSeries(database, filter, today),
    getComparison(database, filter, query),
  ]);

  return {
    query,
    amountMinor: totals.amountMinor,
    unconvertedCount: totals.unconvertedCount,
    shares: listShares(totals, (id) =>
      categoryId === null ? catalog.getTopLevelCategory(id).id : id,
    ),
    series,
    comparison,
  };
}
