import type { OutboxChange } from '@/lib/database/schema';
import { formatDate } from '@/lib/dates/format-date';
import type { Locale } from '@/lib/i18n/languages';
import { formatMoney } from '@/lib/money/format-money';
import { isCurrencyCode } from '@/lib/money/money';

/** Returns what identifies a changed row to its user: its name, amount and date, where it has them. */
export function describeChange(
  { fields, restorableRow }: Pick<OutboxChange, 'fields' | 'restorableRow'>,
  locale: Locale,
): string {
  const { title, name, label, note, amountMinor, currency, date } = { ...restorableRow, ...fields };
  const hasAmount =
    typeof amountMinor === 'number' && typeof currency === 'string' && isCurrencyCode(currency);
  const hasDate = typeof date === 'string' && !Number.isNaN(Date.parse(date));

  return [
    title ?? name ?? label ?? note,
    hasAmount && formatMoney({ amountMinor, currency }, locale),
    hasDate && formatDate(date, locale, 'dayMonthYear'),
  ]
    .filter((part) => typeof part === 'string' && part !== '')
    .join(' · ');
}
