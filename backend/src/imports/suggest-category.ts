import { findMerchantCategory } from '../assistant/rule-based/find-merchant-category.js';
import {
  BUILT_IN_CATEGORIES_BY_ID,
  BUILT_IN_CATEGORY_IDS,
  getOtherCategoryId,
} from '../categories/built-in-categories.js';
import type { CategoryType, Locale } from '../common/enums.js';
import { normalizeMerchant } from '../common/text.js';
import type { ScreenshotRow } from './layout/assemble-rows.js';
import { findMaximum } from './statistics.js';

export interface LearnedRule {
  pattern: string;
  categoryId: string;
  categoryType: CategoryType;
}

export interface CategorySuggestion {
  categoryId: string;
  isCategoryLearned: boolean;
}

type DescribedRow = Pick<ScreenshotRow, 'type' | 'description' | 'details'>;

/** The longest pattern is the most specific: "uber eats" wins over "uber". */
function findRule(row: DescribedRow, rules: LearnedRule[]): LearnedRule | undefined {
  const merchant = ` ${normalizeMerchant(row.description)} `;
  const matches = rules.filter(({ pattern, categoryType }) => {
    const words = normalizeMerchant(pattern);
    return categoryType === row.type && words !== '' && merchant.includes(` ${words} `);
  });
  return findMaximum(matches, ({ pattern }) => pattern.length);
}

function findVocabularyCategoryId(row: DescribedRow, locale: Locale): string | undefined {
  return [row.description, row.details]
    .flatMap((text) => findMerchantCategory(text, locale) ?? [])
    .map((key) => BUILT_IN_CATEGORY_IDS[key])
    .find((id) => BUILT_IN_CATEGORIES_BY_ID.get(id)?.type === row.type);
}

/** Tries the user's rules, then the merchant vocabulary, then Other, always within the row's type. */
export function suggestCategory(
  row: DescribedRow,
  rules: LearnedRule[],
  locale: Locale,
): CategorySuggestion {
  const rule = findRule(row, rules);
  return {
    categoryId:
      rule?.categoryId ?? findVocabularyCategoryId(row, locale) ?? getOtherCategoryId(row.type),
    isCategoryLearned: rule !== undefined,
  };
}
