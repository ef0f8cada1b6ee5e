import cases from '@/backend/test/rule-cases/period-total.json';
import { CategoryCatalog, listCustomCategories } from '@/lib/categories/category-catalog';
import { loadRuleCase } from '@/test/rule-cases';

import { getPeriodTotals, type PeriodFilter } from './period-totals';

describe.each(['none', 'category', 'day', 'month'] as const)('grouped by %s', (grouping) => {
  it.each(cases)('$name', async ({ given, currency, filter, expected }) => {
    const database = await loadRuleCase(given);
    const catalog = new CategoryCatalog(await listCustomCategories(database), String);
    const categoryIds = filter.categoryId && catalog.listFamilyIds(filter.categoryId);

    const totals = await getPeriodTotals(
      database,
      { ...filter, ...filter.period, currency, categoryIds } as PeriodFilter,
      grouping,
    );

    expect({
      amountMinor: totals.amountMinor,
      recordCount: totals.transactionCount,
      unconvertedCount: totals.unconvertedCount,
    }).toEqual(expected);
  });
});
