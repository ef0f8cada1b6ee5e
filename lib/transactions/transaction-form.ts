import { z } from 'zod';

import { applyRate, formatRateInput, getImpliedRate } from '@/lib/accounts/exchange-rates';
import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { TransactionType } from '@/lib/database/enums';
import type { Account, Transaction } from '@/lib/database/schema';
import { addFieldIssues } from '@/lib/forms/add-field-issues';
import type { Locale } from '@/lib/i18n/languages';
import { formatAmountInput } from '@/lib/money/format-money';
import { parseAmount } from '@/lib/money/parse-amount';

import { resolveConversion, type Conversion, type ConversionInput } from './conversion';

export const MAX_NOTE_LENGTH = 4000;

export interface TransactionFormValues {
  type: TransactionType;
  amount: string;
  /** Of `amount`. A transfer is always stated in the currency of its source account. */
  currency: string;
  accountId: string;
  toAccountId: string | null;
  categoryId: string | null;
  date: string;
  note: string;
  /** Null follows the stored rate of `date`. */
  conversion: ConversionInput | null;
}

/** What the form edits. The other fields of a transaction record where it came from. */
export type TransactionFields = Omit<
  Transaction,
  'id' | 'source' | 'recurringId' | 'entryId' | 'sourceMessageId' | 'createdAt' | 'searchText'
>;

export interface TransactionFormContext {
  accounts: readonly Account[];
  locale: Locale;
  /** From the stated currency to the one that `getTargetCurrency` returns. */
  storedRate: string | null;
}

type AccountFields = Pick<TransactionFormValues, 'type' | 'currency' | 'accountId' | 'toAccountId'>;

/** Returns the currency that the stated amount converts to: the account's, or a transfer's destination's. */
export function getTargetCurrency(fields: AccountFields, accounts: readonly Account[]): string {
  const accountId = fields.type === 'transfer' ? fields.toAccountId : fields.accountId;
  return accounts.find(({ id }) => id === accountId)?.currency ?? fields.currency;
}

/** Returns null when only one currency is involved. */
export function getConversion(
  values: TransactionFormValues,
  { accounts, locale, storedRate }: TransactionFormContext,
): Conversion | null {
  const { amount, currency } = values;
  const toCurrency = getTargetCurrency(values, accounts);
  if (toCurrency === currency) {
    return null;
  }
  const { amountMinor } = parseAmount(amount, currency, locale);
  const input = values.conversion ?? { field: 'rate', text: formatRateInput(storedRate, locale) };
  return resolveConversion({ amountMinor, currency }, toCurrency, input, locale);
}

/** Restates a stored transaction as the form would save it, with the same effect on its accounts. */
export function getEditableFields(
  transaction: Transaction,
  accounts: readonly Account[],
): TransactionFields {
  const { type, amountMinor, currency, accountId, accountAmountMinor, rate } = transaction;
  const accountCurrency = accounts.find(({ id }) => id === accountId)?.currency ?? currency;
  const stated =
    type === 'transfer'
      ? { amountMinor: accountAmountMinor, currency: accountCurrency }
      : { amountMinor, currency };
  const target = {
    amountMinor: transaction.toAmountMinor ?? accountAmountMinor,
    currency: getTargetCurrency(transaction, accounts),
  };
  if (stated.currency === target.currency) {
    return { ...transaction, ...stated, rate: null };
  }
  const isRateExact =
    rate !== null && applyRate(stated, rate, target.currency) === target.amountMinor;
  return { ...transaction, ...stated, rate: isRateExact ? rate : getImpliedRate(stated, target) };
}

export function convertToFormValues(
  fields: TransactionFields,
  locale: Locale,
): TransactionFormValues {
  const { type, currency, accountId, toAccountId, categoryId, date, note, rate } = fields;
  return {
    type,
    amount: formatAmountInput(fields, locale),
    currency,
    accountId,
    toAccountId,
    categoryId,
    date,
    note: note ?? '',
    conversion: rate === null ? null : { field: 'rate', text: formatRateInput(rate, locale) },
  };
}

/** Applies `edits`, and resets the values that depended on what they change. */
export function applyFormEdits(
  values: TransactionFormValues,
  edits: Partial<TransactionFormValues>,
  accounts: readonly Account[],
): TransactionFormValues {
  const getCurrency = (accountId: string): string =>
    accounts.find(({ id }) => id === accountId)?.currency ?? values.currency;
  const next = { ...values, ...edits };

  if (next.type !== values.type) {
    next.categoryId = null;
  }
  const followsAccount = !edits.currency && values.currency === getCurrency(values.accountId);
  if (next.type === 'transfer' || followsAccount) {
    next.currency = getCurrency(next.accountId);
  }
  const isSameCurrencyPair =
    next.currency === values.currency &&
    getTargetCurrency(next, accounts) === getTargetCurrency(values, accounts);
  return isSameCurrencyPair ? next : { ...next, conversion: null };
}

/** Returns a key of the `errors` translations, or null. */
export function getDestinationError(values: Omit<AccountFields, 'currency'>): string | null {
  if (values.type !== 'transfer') {
    return null;
  }
  if (values.toAccountId === null) {
    return 'destination_required';
  }
  return values.toAccountId === values.accountId ? 'same_account_transfer' : null;
}

function buildFields(
  { type, currency, accountId, toAccountId, categoryId, date, note }: TransactionFormValues,
  amountMinor: number,
  conversion: Conversion | null,
): TransactionFields {
  const convertedMinor = conversion?.convertedMinor ?? amountMinor;
  const rate = conversion?.rate ?? null;
  const fields = { type, amountMinor, currency, accountId, rate, date, note: note.trim() || null };
  return type === 'transfer'
    ? {
        ...fields,
        accountAmountMinor: amountMinor,
        toAccountId,
        toAmountMinor: convertedMinor,
        categoryId: null,
      }
    : {
        ...fields,
        accountAmountMinor: convertedMinor,
        toAccountId: null,
        toAmountMinor: null,
        categoryId: categoryId ?? BUILT_IN_CATEGORY_IDS[`other_${type}`],
      };
}

export function createTransactionSchema(
  context: TransactionFormContext,
): z.ZodType<TransactionFields, TransactionFormValues> {
  return z.custom<TransactionFormValues>().transform((values, refinementContext) => {
    const { amountMinor, error } = parseAmount(values.amount, values.currency, context.locale);
    const conversion = getConversion(values, context);
    addFieldIssues(refinementContext, {
      amount: error,
      toAccountId: getDestinationError(values),
      conversion: conversion?.error,
    });
    return amountMinor === undefined ? z.NEVER : buildFields(values, amountMinor, conversion);
  });
}
