import { z } from 'zod';
import { BUILT_IN_CATEGORIES_BY_ID } from '../src/categories/built-in-categories.js';
import { ACCOUNT_KINDS, CATEGORY_TYPES, LOCALES } from '../src/common/enums.js';
import { convertToMinorUnits } from '../src/common/money.js';
import type { ImportResponse } from '../src/imports/imports.dto.js';
import type { CaseOutcome } from './run-cases.js';

const expectedRowSchema = z.object({
  date: z.string(),
  type: z.enum(CATEGORY_TYPES),
  amount: z.string(),
  description: z.string(),
  categories: z.array(z.string()).default([]),
});

export const screenshotCaseSchema = z.object({
  file: z.string(),
  locale: z.enum(LOCALES),
  currency: z.string(),
  accountKind: z.enum(ACCOUNT_KINDS).default('bank'),
  today: z.string(),
  rows: z.array(expectedRowSchema),
});

export type ScreenshotCase = z.infer<typeof screenshotCaseSchema>;
type ExpectedRow = z.infer<typeof expectedRowSchema>;
type ActualRow = ImportResponse['rows'][number];

/** A subcategory also counts as its parent. */
function hasCategory({ categoryId }: ActualRow, keys: string[]): boolean {
  const parentId = BUILT_IN_CATEGORIES_BY_ID.get(categoryId)?.parentId ?? categoryId;
  return [categoryId, parentId].some((id) =>
    keys.includes(BUILT_IN_CATEGORIES_BY_ID.get(id)?.key ?? ''),
  );
}

function scoreExpectedRow(expected: ExpectedRow, actual: ActualRow | undefined): CaseOutcome {
  const description = `expected ${JSON.stringify(expected)}`;
  if (!actual) {
    return { measures: { passed: false }, description };
  }
  const { categories } = expected;
  const categoryMeasure: Record<string, boolean> =
    categories.length > 0 ? { category: hasCategory(actual, categories) } : {};
  return {
    measures: { passed: true, rightRowMarked: actual.needsReview, ...categoryMeasure },
    description,
  };
}

/**
 * Returns one outcome for each expected row, and the actual rows that match none. A row is right
 * when its date, type and amount are.
 */
export function scoreScreenshot(
  { rows, currency }: ScreenshotCase,
  actualRows: ActualRow[],
): { outcomes: CaseOutcome[]; wrongRows: ActualRow[] } {
  const unmatched = new Set(actualRows);
  const outcomes = rows.map((expected) => {
    const actual = [...unmatched].find(
      ({ date, type, amountMinor }) =>
        date === expected.date &&
        type === expected.type &&
        amountMinor === convertToMinorUnits(expected.amount, currency),
    );
    if (actual) {
      unmatched.delete(actual);
    }
    return scoreExpectedRow(expected, actual);
  });
  return { outcomes, wrongRows: [...unmatched] };
}
