import { z } from 'zod';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { RecurringInterval, TransactionType } from '@/lib/database/enums';
import type { Account, RecurringPayment } from '@/lib/database/schema';
import { getDayOfMonth } from '@/lib/dates/calendar';
import { addFieldIssues } from '@/lib/forms/add-field-issues';
import type { Locale } from '@/lib/i18n/languages';
import { formatAmountInput } from '@/lib/money/format-money';
import { parseAmount } from '@/lib/money/parse-amount';
import { getDestinationError, getTargetCurrency } from '@/lib/transactions/transaction-form';

import { findArchivedAccount, type RecurringFields } from './recurring-payments';

export const MAX_RECURRING_NAME_LENGTH = 120;

export interface RecurringFormValues {
  name: string;
  type: TransactionType;
  amount: string;
  /** Of `amount`. It is the account's, unless the chat saved the payment in another one. */
  currency: string;
  accountId: string;
  toAccountId: string | null;
  /** What a transfer between two currencies credits. */
  toAmount: string;
  categoryId: string | null;
  interval: RecurringInterval;
  nextDate: string;
}

interface RecurringFormContext {
  accounts: readonly Account[];
  locale: Locale;
  /** A paused payment may stay on an archived account. */
  isPaused: boolean;
}

/** `source` is a stored payment or a draft. `defaults` fills in what it lacks. */
export function convertToRecurringValues(
  source: Partial<RecurringPayment>,
  defaults: { account: Account; today: string },
  { accounts, locale }: RecurringFormContext,
): RecurringFormValues {
  const account = accounts.find(({ id }) => id === source.accountId) ?? defaults.account;
  const { type = 'expense', currency = account.currency, toAccountId = null } = source;
  const accountFields = { type, currency, accountId: account.id, toAccountId };
  const toCurrency = getTargetCurrency(accountFields, accounts);
  const formatInput = (amountMinor: number | null | undefined, inputCurrency: string): string =>
    amountMinor ? formatAmountInput({ amountMinor, currency: inputCurrency }, locale) : '';

  return {
    ...accountFields,
    name: source.name ?? '',
    amount: formatInput(source.amountMinor, currency),
    toAmount: toCurrency === currency ? '' : formatInput(source.toAmountMinor, toCurrency),
    categoryId: source.categoryId ?? null,
    interval: source.interval ?? 'monthly',
    nextDate: source.nextDate ?? defaults.today,
  };
}

/** Returns the currency of `toAmount`, or null when the form has no such field. */
export function getReceivedCurrency(
  values: Pick<RecurringFormValues, 'type' | 'currency' | 'accountId' | 'toAccountId'>,
  accounts: readonly Account[],
): string | null {
  const toCurrency = getTargetCurrency(values, accounts);
  return values.type === 'transfer' && toCurrency !== values.currency ? toCurrency : null;
}

function buildFields(
  {
    name,
    type,
    currency,
    accountId,
    toAccountId,
    categoryId,
    interval,
    nextDate,
  }: RecurringFormValues,
  amountMinor: number,
  toAmountMinor: number,
): RecurringFields {
  const schedule = { interval, nextDate, anchorDay: getDayOfMonth(nextDate) };
  const fields = { ...schedule, name: name.trim(), type, amountMinor, currency, accountId };
  return type === 'transfer'
    ? { ...fields, toAccountId, toAmountMinor, categoryId: null }
    : {
        ...fields,
        toAccountId: null,
        toAmountMinor: null,
        categoryId: categoryId ?? BUILT_IN_CATEGORY_IDS[`other_${type}`],
      };
}

export function createRecurringSchema({
  accounts,
  locale,
  isPaused,
}: RecurringFormContext): z.ZodType<RecurringFields, RecurringFormValues> {
  return z.custom<RecurringFormValues>().transform((values, refinementContext) => {
    const amount = parseAmount(values.amount, values.currency, locale);
    const toCurrency = getReceivedCurrency(values, accounts);
    const toAmount = toCurrency ? parseAmount(values.toAmount, toCurrency, locale) : null;
    const archivedAccount = isPaused ? undefined : findArchivedAccount(values, accounts);
    const getArchivedError = (accountId: string | null): string | null =>
      archivedAccount?.id === accountId ? 'recurring_account_archived' : null;
    addFieldIssues(refinementContext, {
      name: values.name.trim() === '' ? 'name_required' : null,
      amount: amount.error,
      accountId: getArchivedError(values.accountId),
      toAccountId: getDestinationError(values) ?? getArchivedError(values.toAccountId),
      toAmount: toAmount?.error,
    });
    return amount.amountMinor === undefined
      ? z.NEVER
      : buildFields(values, amount.amountMinor, toAmount?.amountMinor ?? amount.amountMinor);
  });
}
