import type { CategoryType } from '@/lib/database/enums';
import { normalizeText } from '@/lib/text/normalize-text';

import type { Category, CategoryCatalog } from './category-catalog';

export interface CategoryFamily {
  parent: Category;
  subcategories: Category[];
}

/** A parent whose name matches `query` keeps all its subcategories. An empty `query` matches all. */
export function searchCategories(
  catalog: CategoryCatalog,
  type: CategoryType,
  query: string,
): CategoryFamily[] {
  const normalizedQuery = normalizeText(query);
  const isMatch = ({ name }: Category): boolean => normalizeText(name).includes(normalizedQuery);

  return catalog
    .listTopLevelCategories(type)
    .map((parent) => ({
      parent,
      subcategories: catalog
        .listSubcategories(parent.id)
        .filter((subcategory) => isMatch(parent) || isMatch(subcategory)),
    }))
    .filter(({ parent, subcategories }) => isMatch(parent) || subcategories.length > 0);
}
