import { asc } from 'drizzle-orm';

import type { IconName } from '@/constants/icons';
import { HUES, type Hue } from '@/constants/theme';
import type { CategoryType } from '@/lib/database/enums';
import type { Database } from '@/lib/database/local-database';
import { categories, type CustomCategory } from '@/lib/database/schema';

import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_CATEGORY_IDS,
  OTHER_EXPENSE,
  type BuiltInCategoryKey,
} from './built-in-categories';
import { CUSTOM_CATEGORY_ICONS } from './custom-category-icons';

export interface Category {
  id: string;
  name: string;
  type: CategoryType;
  parentId: string | null;
  icon: IconName;
  hue: Hue;
  isBuiltIn: boolean;
}

export function listCustomCategories(database: Database): Promise<CustomCategory[]> {
  return database.select().from(categories).orderBy(asc(categories.name));
}

function convertCustomCategory({ icon, hue, ...category }: CustomCategory): Category {
  return {
    ...category,
    icon: CUSTOM_CATEGORY_ICONS.find((knownIcon) => knownIcon === icon) ?? 'label',
    hue: HUES.find((knownHue) => knownHue === hue) ?? 'slate',
    isBuiltIn: false,
  };
}

/** The built-in categories under their translated names, and the user's own. */
export class CategoryCatalog {
  readonly categories: readonly Category[];
  private readonly categoriesById: ReadonlyMap<string, Category>;
  private readonly otherCategory: Category;

  constructor(
    customCategories: readonly CustomCategory[],
    translateName: (key: BuiltInCategoryKey) => string,
  ) {
    const convertBuiltInCategory = ({
      key,
      type,
      parentKey,
      icon,
      hue,
    }: (typeof BUILT_IN_CATEGORIES)[number]): Category => ({
      id: BUILT_IN_CATEGORY_IDS[key],
      name: translateName(key),
      type,
      parentId: parentKey && BUILT_IN_CATEGORY_IDS[parentKey],
      icon,
      hue,
      isBuiltIn: true,
    });
    this.categories = [
      ...BUILT_IN_CATEGORIES.map(convertBuiltInCategory),
      ...customCategories.map(convertCustomCategory),
    ];
    this.categoriesById = new Map(this.categories.map((category) => [category.id, category]));
    this.otherCategory = convertBuiltInCategory(OTHER_EXPENSE);
  }

  /** An unknown id, such as one whose category has not been downloaded yet, reads as Other. */
  getCategory(id: string | null): Category {
    return this.categoriesById.get(id ?? '') ?? this.otherCategory;
  }

  getTopLevelCategory(id: string | null): Category {
    const category = this.getCategory(id);
    return category.parentId === null ? category : this.getCategory(category.parentId);
  }

  listTopLevelCategories(type: CategoryType): Category[] {
    return this.categories.filter(
      (category) => category.type === type && category.parentId === null,
    );
  }

  listSubcategories(parentId: string): Category[] {
    return this.categories.filter((category) => category.parentId === parentId);
  }

  /** Returns `id` with the ids of its subcategories, as `getPeriodTotals` takes them. */
  listFamilyIds(id: string): string[] {
    return [id, ...this.listSubcategories(id).map((category) => category.id)];
  }
}

/** Without `translateName`, a built-in category's name is its key. */
export async function loadCategoryCatalog(
  database: Database,
  translateName: (key: BuiltInCategoryKey) => string = (key) => key,
): Promise<CategoryCatalog> {
  return new CategoryCatalog(await listCustomCategories(database), translateName);
}
