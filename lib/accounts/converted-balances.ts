import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import type { AccountBalance, Balances } from '@/lib/ledger/balances';
import { formatMoney } from '@/lib/money/format-money';

/** Returns the active accounts that the total leaves out because they have no rate. */
export function listExcludedAccounts({ accounts }: Balances): AccountBalance[] {
  return accounts.filter(({ archived, convertedMinor }) => !archived && convertedMinor === null);
}

export function describeExcludedAccounts(balances: Balances): string | null {
  const names = listExcludedAccounts(balances).map(({ name }) => name);
  return names.length === 0
    ? null
    : i18n.t('excluded', { ns: 'accounts', count: names.length, names: names.join(', ') });
}

/** Reads "≈ €100.00". Returns null for an account in the main currency or with no rate. */
export function formatConvertedBalance(
  { currency, convertedMinor }: AccountBalance,
  mainCurrency: string,
  locale: Locale,
): string | null {
  return currency === mainCurrency || convertedMinor === null
    ? null
    : `≈ ${formatMoney({ amountMinor: convertedMinor, currency: mainCurrency }, locale)}`;
}
