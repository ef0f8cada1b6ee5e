import { z } from 'zod';

import { ACCOUNT_KINDS, type AccountKind } from '@/lib/database/enums';
import { addFieldIssues } from '@/lib/forms/add-field-issues';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { formatAmountInput } from '@/lib/money/format-money';
import type { Money } from '@/lib/money/money';
import { parseSignedAmount } from '@/lib/money/parse-amount';

export const MAX_ACCOUNT_NAME_LENGTH = 60;

/** The sign is a separate choice, because a phone's decimal keypad has no minus key. */
export interface BalanceValues {
  balance: string;
  isDebt: boolean;
  currency: string;
}

export interface AccountFormValues extends BalanceValues {
  name: string;
  kind: AccountKind;
}

export interface AccountFields {
  name: string;
  kind: AccountKind;
  currency: string;
  balanceMinor: number;
}

export function convertToBalanceValues(
  { amountMinor, currency }: Money,
  locale: Locale,
): BalanceValues {
  return {
    balance: formatAmountInput({ amountMinor: Math.abs(amountMinor), currency }, locale),
    isDebt: amountMinor < 0,
    currency,
  };
}

const balanceShape = { balance: z.string(), isDebt: z.boolean(), currency: z.string() };

function parseBalance(
  { balance, isDebt, currency }: BalanceValues,
  locale: Locale,
  context: z.RefinementCtx,
): number {
  const { amountMinor, error } = parseSignedAmount(balance, currency, locale);
  if (error !== undefined) {
    addFieldIssues(context, { balance: error });
    return z.NEVER;
  }
  return isDebt && amountMinor > 0 ? -amountMinor : amountMinor;
}

export function createBalanceSchema(
  locale: Locale,
): z.ZodType<{ balanceMinor: number }, BalanceValues> {
  return z
    .object(balanceShape)
    .transform((values, context) => ({ balanceMinor: parseBalance(values, locale, context) }));
}

/** An empty balance is zero. */
export function createAccountSchema(locale: Locale): z.ZodType<AccountFields, AccountFormValues> {
  return z
    .object({
      ...balanceShape,
      name: z
        .string()
        .trim()
        .min(1, i18n.t('form.nameRequired', { ns: 'accounts' })),
      kind: z.enum(ACCOUNT_KINDS),
    })
    .transform(({ name, kind, ...values }, context) => ({
      name,
      kind,
      currency: values.currency,
      balanceMinor: values.balance.trim() === '' ? 0 : parseBalance(values, locale, context),
    }));
}
