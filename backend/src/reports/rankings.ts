import { listNamedRows } from '../answers/answers.repository.js';
import type { DateRange } from '../common/dates.js';
import { getGroupedEntryTotals } from '../ledger/entry-totals.js';
import { getGroupedTotals } from '../ledger/transaction-totals.js';
import type { ReportContext } from './report-context.js';
import type { CategoryTotal, RankedItem } from './reports.dto.js';

/** Returns the people or the places of `period`, the most frequent first. */
export async function listRankedItems(
  context: ReportContext,
  period: DateRange,
  rowType: 'person' | 'place',
): Promise<RankedItem[]> {
  const [totals, rows] = await Promise.all([
    getGroupedEntryTotals(context.database, context.userId, { period }, rowType),
    listNamedRows(context, rowType),
  ]);
  const namesById = new Map(rows.map(({ id, name }) => [id, name]));
  return totals.flatMap(({ key, recordCount }) => {
    const name = namesById.get(key);
    return name === undefined ? [] : [{ id: key, name, entryCount: recordCount }];
  });
}

/** Returns the spending of `period` by top-level category, the largest first. */
export async function listCategoryTotals(
  { database, userId, mainCurrency }: ReportContext,
  period: DateRange,
): Promise<CategoryTotal[]> {
  const filter = { type: 'expense', period } as const;
  const totals = await getGroupedTotals(database, userId, filter, mainCurrency, 'category');
  return totals
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(({ key, amountMinor }) => ({ categoryId: key, amountMinor }));
}

export async function listCategoryChanges(
  context: ReportContext,
  period: DateRange,
  previousPeriod: DateRange,
): Promise<(CategoryTotal & { previousAmountMinor: number })[]> {
  const [totals, previousTotals] = await Promise.all([
    listCategoryTotals(context, period),
    listCategoryTotals(context, previousPeriod),
  ]);
  return totals.map((total) => ({
    ...total,
    previousAmountMinor:
      previousTotals.find(({ categoryId }) => categoryId === total.categoryId)?.amountMinor ?? 0,
  }));
}
