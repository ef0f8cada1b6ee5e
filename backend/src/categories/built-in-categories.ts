import type { CategoryType } from '../common/enums.js';

// Stored records refer to these serial numbers through the category id. Never change or reuse one.
const DEFINITIONS = [
  { key: 'eating_out', serial: 100, type: 'expense', parentKey: null },
  { key: 'restaurant', serial: 101, type: 'expense', parentKey: 'eating_out' },
  { key: 'coffee', serial: 102, type: 'expense', parentKey: 'eating_out' },
  { key: 'bar', serial: 103, type: 'expense', parentKey: 'eating_out' },
  { key: 'food_delivery', serial: 104, type: 'expense', parentKey: 'eating_out' },
  { key: 'groceries', serial: 200, type: 'expense', parentKey: null },
  { key: 'transport', serial: 300, type: 'expense', parentKey: null },
  { key: 'fuel', serial: 301, type: 'expense', parentKey: 'transport' },
  { key: 'public_transport', serial: 302, type: 'expense', parentKey: 'transport' },
  { key: 'taxi', serial: 303, type: 'expense', parentKey: 'transport' },
  { key: 'parking', serial: 304, type: 'expense', parentKey: 'transport' },
  { key: 'car_maintenance', serial: 400, type: 'expense', parentKey: null },
  { key: 'housing', serial: 500, type: 'expense', parentKey: null },
  { key: 'rent', serial: 501, type: 'expense', parentKey: 'housing' },
  { key: 'home_repair', serial: 502, type: 'expense', parentKey: 'housing' },
  { key: 'furniture', serial: 503, type: 'expense', parentKey: 'housing' },
  { key: 'bills', serial: 600, type: 'expense', parentKey: null },
  { key: 'utilities', serial: 601, type: 'expense', parentKey: 'bills' },
  { key: 'internet_phone', serial: 602, type: 'expense', parentKey: 'bills' },
  { key: 'insurance', serial: 603, type: 'expense', parentKey: 'bills' },
  { key: 'health', serial: 700, type: 'expense', parentKey: null },
  { key: 'pharmacy', serial: 701, type: 'expense', parentKey: 'health' },
  { key: 'doctor', serial: 702, type: 'expense', parentKey: 'health' },
  { key: 'fitness', serial: 800, type: 'expense', parentKey: null },
  { key: 'shopping', serial: 900, type: 'expense', parentKey: null },
  { key: 'clothing', serial: 901, type: 'expense', parentKey: 'shopping' },
  { key: 'electronics', serial: 902, type: 'expense', parentKey: 'shopping' },
  { key: 'entertainment', serial: 1000, type: 'expense', parentKey: null },
  { key: 'subscriptions', serial: 1100, type: 'expense', parentKey: null },
  { key: 'travel', serial: 1200, type: 'expense', parentKey: null },
  { key: 'flights', serial: 1201, type: 'expense', parentKey: 'travel' },
  { key: 'lodging', serial: 1202, type: 'expense', parentKey: 'travel' },
  { key: 'education', serial: 1300, type: 'expense', parentKey: null },
  { key: 'personal_care', serial: 1400, type: 'expense', parentKey: null },
  { key: 'gifts', serial: 1500, type: 'expense', parentKey: null },
  { key: 'children', serial: 1600, type: 'expense', parentKey: null },
  { key: 'pets', serial: 1700, type: 'expense', parentKey: null },
  { key: 'tax_payment', serial: 1800, type: 'expense', parentKey: null },
  { key: 'fees', serial: 1900, type: 'expense', parentKey: null },
  { key: 'other_expense', serial: 2000, type: 'expense', parentKey: null },
  { key: 'salary', serial: 5100, type: 'income', parentKey: null },
  { key: 'freelance', serial: 5200, type: 'income', parentKey: null },
  { key: 'gift_income', serial: 5300, type: 'income', parentKey: null },
  { key: 'refund', serial: 5400, type: 'income', parentKey: null },
  { key: 'investment', serial: 5500, type: 'income', parentKey: null },
  { key: 'other_income', serial: 5600, type: 'income', parentKey: null },
] as const;

export type BuiltInCategoryKey = (typeof DEFINITIONS)[number]['key'];

export interface BuiltInCategory {
  id: string;
  key: BuiltInCategoryKey;
  parentId: string | null;
  type: CategoryType;
}

export const BUILT_IN_CATEGORY_IDS = Object.fromEntries(
  DEFINITIONS.map(({ key, serial }) => [
    key,
    `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`,
  ]),
) as Record<BuiltInCategoryKey, string>;

export const BUILT_IN_CATEGORIES: readonly BuiltInCategory[] = DEFINITIONS.map(
  ({ key, type, parentKey }) => ({
    id: BUILT_IN_CATEGORY_IDS[key],
    key,
    parentId: parentKey && BUILT_IN_CATEGORY_IDS[parentKey],
    type,
  }),
);

export const BUILT_IN_CATEGORIES_BY_ID: ReadonlyMap<string, BuiltInCategory> = new Map(
  BUILT_IN_CATEGORIES.map((category) => [category.id, category]),
);

export function getOtherCategoryId(type: CategoryType): string {
  return BUILT_IN_CATEGORY_IDS[`other_${type}`];
}
