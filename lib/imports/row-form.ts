import { z } from 'zod';

import { CATEGORY_TYPES, type CategoryType } from '@/lib/database/enums';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { createAmountSchema } from '@/lib/money/amount-schema';

import type { RowEdits } from './import-review';

export interface RowFormValues {
  type: CategoryType;
  amount: string;
  description: string;
  /** Empty after a change of type. */
  categoryId: string;
  date: string;
}

export function createRowSchema(
  currency: string,
  locale: Locale,
): z.ZodType<RowEdits, RowFormValues> {
  return z
    .object({
      type: z.enum(CATEGORY_TYPES),
      amount: createAmountSchema(currency, locale),
      description: z.string().trim(),
      categoryId: z.string().min(1, i18n.t('imports:row.categoryRequired')),
      date: z.string(),
    })
    .transform(({ amount, ...fields }) => ({ ...fields, amountMinor: amount }));
}
