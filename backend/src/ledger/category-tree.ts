import { eq } from 'drizzle-orm';
import { BUILT_IN_CATEGORIES, type BuiltInCategory } from '../categories/built-in-categories.js';
import type { Locale } from '../common/enums.js';
import type { Database } from '../database/database.js';
import { categories } from '../database/schema/money.js';
import { getBuiltInCategoryName } from '../i18n/names.js';

type CustomCategory = Pick<typeof categories.$inferSelect, 'id' | 'parentId' | 'type' | 'name'>;

export type Category = BuiltInCategory | CustomCategory;

/** Returns the built-in categories and the user's own, by id. */
export async function loadCategories(
  database: Database,
  userId: string,
): Promise<Map<string, Category>> {
  const customCategories = await database
    .select()
    .from(categories)
    .where(eq(categories.userId, userId));
  return new Map(
    [...BUILT_IN_CATEGORIES, ...customCategories].map((category) => [category.id, category]),
  );
}

export function getCategoryName(category: Category, locale: Locale): string {
  return 'key' in category ? getBuiltInCategoryName(category.key, locale) : category.name;
}

export function getTopLevelCategory(
  categories: Map<string, Category>,
  id: string | null,
): Category | undefined {
  const category = id === null ? undefined : categories.get(id);
  return category?.parentId ? categories.get(category.parentId) : category;
}
