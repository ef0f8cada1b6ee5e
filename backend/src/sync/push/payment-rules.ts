import { getOtherCategoryId } from '../../categories/built-in-categories.js';
import { convertAmount, MAX_AMOUNT_MINOR, type Money } from '../../common/money.js';
import { getDayOfMonth, matchesAnchorDay } from '../../recurring/schedule.js';
import { hasChanged, rejectUnless, type RowDraft } from './row-draft.js';

type PaymentDraft = RowDraft<'transactions'> | RowDraft<'recurringPayments'>;

interface AmountSources {
  /** The amount to express in `currency`. */
  source: Money;
  currency: string;
  statedMinor: number | null | undefined;
  /** The stored value, if nothing that it depends on has changed. */
  storedMinor: number | null;
  rate?: string | null;
}

/** One currency leaves no choice. Across currencies, the server never invents a rate. */
function resolveAmount({
  source,
  currency,
  statedMinor,
  storedMinor,
  rate,
}: AmountSources): number {
  if (source.currency === currency) {
    rejectUnless((statedMinor ?? source.amountMinor) === source.amountMinor, 'invalid_field');
    return source.amountMinor;
  }
  const knownMinor = statedMinor ?? storedMinor;
  if (knownMinor !== null) {
    return knownMinor;
  }
  rejectUnless(rate, 'missing_field');
  const convertedMinor = convertAmount(
    source.amountMinor,
    { currency: source.currency, rate: '1' },
    { currency, rate },
  );
  rejectUnless(convertedMinor > 0, 'invalid_field');
  rejectUnless(convertedMinor <= MAX_AMOUNT_MINOR, 'amount_too_large');
  return convertedMinor;
}

/** Applies the rules that transactions and recurring payments share. */
function completePayment({ row, fields, workingSet }: PaymentDraft): {
  stated: Money;
  accountCurrency: string;
  toCurrency: string | null;
} {
  rejectUnless(row.type && row.amountMinor && row.accountId, 'missing_field');
  const accountCurrency = workingSet.getRow('accounts', row.accountId).currency;
  row.currency ??= accountCurrency;
  const stated = { amountMinor: row.amountMinor, currency: row.currency };

  if (row.type === 'transfer') {
    rejectUnless(row.toAccountId, 'missing_field');
    rejectUnless(row.toAccountId !== row.accountId, 'same_account_transfer');
    rejectUnless(!fields.categoryId, 'category_type_mismatch');
    row.categoryId = null;
    const toCurrency = workingSet.getRow('accounts', row.toAccountId).currency;
    return { stated, accountCurrency, toCurrency };
  }

  rejectUnless(!fields.toAccountId && !fields.toAmountMinor, 'invalid_field');
  row.toAccountId = null;
  row.toAmountMinor = null;
  row.categoryId ??= getOtherCategoryId(row.type);
  rejectUnless(workingSet.getCategory(row.categoryId).type === row.type, 'category_type_mismatch');
  return { stated, accountCurrency, toCurrency: null };
}

export function completeTransaction(draft: RowDraft<'transactions'>): void {
  const { row, fields } = draft;
  const { stated, accountCurrency, toCurrency } = completePayment(draft);
  const hasAmountChanged = hasChanged(draft, 'amountMinor', 'currency', 'accountId', 'rate');
  row.accountAmountMinor = resolveAmount({
    source: stated,
    currency: accountCurrency,
    statedMinor: fields.accountAmountMinor,
    storedMinor: hasAmountChanged ? null : row.accountAmountMinor,
    // The rate of a transfer is the one between its two accounts.
    rate: toCurrency === null ? row.rate : null,
  });
  if (toCurrency !== null) {
    row.toAmountMinor = resolveAmount({
      source: { amountMinor: row.accountAmountMinor, currency: accountCurrency },
      currency: toCurrency,
      statedMinor: fields.toAmountMinor,
      storedMinor: hasAmountChanged || hasChanged(draft, 'toAccountId') ? null : row.toAmountMinor,
      rate: row.rate,
    });
  }
}

export function completeRecurringPayment(draft: RowDraft<'recurringPayments'>): void {
  const { row, fields } = draft;
  const { stated, toCurrency } = completePayment(draft);
  if (toCurrency !== null) {
    const hasAmountChanged = hasChanged(draft, 'amountMinor', 'currency', 'toAccountId');
    row.toAmountMinor = resolveAmount({
      source: stated,
      currency: toCurrency,
      statedMinor: fields.toAmountMinor,
      storedMinor: hasAmountChanged ? null : row.toAmountMinor,
    });
  }

  rejectUnless(row.nextDate, 'missing_field');
  const isAnchorStale =
    row.anchorDay === null ||
    (fields.anchorDay === undefined &&
      hasChanged(draft, 'nextDate', 'interval') &&
      !matchesAnchorDay(row.nextDate, row.anchorDay));
  if (isAnchorStale) {
    row.anchorDay = getDayOfMonth(row.nextDate);
  }
}
