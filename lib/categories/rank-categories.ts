import type { CategoryType } from '@/lib/database/enums';
import type { CategoryUsage } from '@/lib/transactions/transaction-queries';

import { BUILT_IN_CATEGORY_IDS } from './built-in-categories';
import type { Category, CategoryCatalog } from './category-catalog';

/** The order among equally used categories, which is all that a new user has. */
const COMMON_CATEGORY_IDS = (
  [
    'groceries',
    'eating_out',
    'transport',
    'shopping',
    'bills',
    'entertainment',
    'health',
    'car_maintenance',
    'tax_payment',
  ] as const
).map((key) => BUILT_IN_CATEGORY_IDS[key]);

function getCommonIndex({ id }: Category): number {
  const index = COMMON_CATEGORY_IDS.indexOf(id);
  return index < 0 ? COMMON_CATEGORY_IDS.length : index;
}

/** Returns the top-level categories, most used first. A subcategory counts toward its parent. */
export function rankCategories(
  catalog: CategoryCatalog,
  type: CategoryType,
  usage: readonly CategoryUsage[],
): Category[] {
  const countsById = new Map<string, number>();
  for (const { categoryId, transactionCount } of usage) {
    const { id } = catalog.getTopLevelCategory(categoryId);
    countsById.set(id, (countsById.get(id) ?? 0) + transactionCount);
  }
  const getCount = ({ id }: Category): number => countsById.get(id) ?? 0;

  return catalog
    .listTopLevelCategories(type)
    .sort(
      (first, second) =>
        getCount(second) - getCount(first) || getCommonIndex(first) - getCommonIndex(second),
    );
}
