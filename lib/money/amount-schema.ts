import { z } from 'zod';

import type { Locale } from '@/lib/i18n/languages';
import { translateErrorCode } from '@/lib/i18n/translate-error';

import { parseAmount } from './parse-amount';

/** Reads an amount field's text into minor units, or fails with a translated message. */
export function createAmountSchema(currency: string, locale: Locale): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const { amountMinor, error } = parseAmount(text, currency, locale);
    if (error !== undefined) {
      context.addIssue(translateErrorCode(error));
      return z.NEVER;
    }
    return amountMinor;
  });
}
