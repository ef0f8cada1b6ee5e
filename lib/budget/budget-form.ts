import { z } from 'zod';

import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { createAmountSchema } from '@/lib/money/amount-schema';

import type { BudgetFields } from './budgets';

export interface BudgetFormValues {
  amount: string;
  categoryId: string | null;
}

interface BudgetFormContext {
  currency: string;
  locale: Locale;
  requiresCategory: boolean;
}

export function createBudgetSchema({
  currency,
  locale,
  requiresCategory,
}: BudgetFormContext): z.ZodType<BudgetFields, BudgetFormValues> {
  return z
    .object({
      amount: createAmountSchema(currency, locale),
      categoryId: z
        .string()
        .nullable()
        .refine(
          (categoryId) => !requiresCategory || categoryId !== null,
          i18n.t('form.categoryRequired', { ns: 'budget' }),
        ),
    })
    .transform(({ amount, categoryId }) => ({ categoryId, amountMinor: amount, currency }));
}
