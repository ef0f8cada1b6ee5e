import {
  BUILT_IN_CATEGORIES,
  type BuiltInCategoryKey,
} from '../../../categories/built-in-categories.js';
import type { Span } from '../readers/span.js';

const TOP_LEVEL_KEYS = new Map<string, BuiltInCategoryKey>(
  BUILT_IN_CATEGORIES.map(({ key, parentId }) => [
    key,
    BUILT_IN_CATEGORIES.find(({ id }) => id === parentId)?.key ?? key,
  ]),
);
const INCOME_KEYS = new Set<string | undefined>(
  BUILT_IN_CATEGORIES.filter(({ type }) => type === 'income').map(({ key }) => key),
);

/** Returns the id of one of the user's own categories unchanged. */
export function getTopLevelKey(category: string): string {
  return TOP_LEVEL_KEYS.get(category) ?? category;
}

export function isIncomeKey(category: string | undefined): boolean {
  return INCOME_KEYS.has(category);
}

export function isInCategory({ category }: Span, ...topLevelKeys: BuiltInCategoryKey[]): boolean {
  return category !== undefined && topLevelKeys.some((key) => key === getTopLevelKey(category));
}
