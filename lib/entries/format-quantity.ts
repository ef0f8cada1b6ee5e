import type { EntryUnit } from '@/lib/database/enums';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { formatNumber } from '@/lib/money/format-money';

const MIN_MINUTES_SHOWN_AS_HOURS = 120;

export function formatQuantity(quantity: number, unit: EntryUnit, locale: Locale): string {
  if (unit === 'min' && quantity >= MIN_MINUTES_SHOWN_AS_HOURS) {
    return i18n.t('units.hours', { value: formatNumber(quantity / 60, locale) });
  }
  return i18n.t(`units.${unit}`, { value: formatNumber(quantity, locale, 2) });
}
