import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowAmounts } from '@/components/ui/row-amounts';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { TRANSFER_APPEARANCE } from '@/lib/accounts/account-kinds';
import type { CategoryCatalog } from '@/lib/categories/category-catalog';
import type { Account, RecurringPayment } from '@/lib/database/schema';
import { countDaysBetween } from '@/lib/dates/calendar';
import { formatShortDate } from '@/lib/dates/format-date';
import { formatMoney } from '@/lib/money/format-money';
import { findArchivedAccount } from '@/lib/recurring/recurring-payments';

interface RecurringRowProps {
  payment: RecurringPayment;
  catalog: CategoryCatalog;
  accounts: readonly Account[];
  onPress: () => void;
}

export function RecurringRow({
  payment,
  catalog,
  accounts,
  onPress,
}: RecurringRowProps): ReactElement {
  const { t } = useTranslation('recurring');
  const locale = useLocale();
  const today = useToday();
  const { name, type, amountMinor, currency, interval, nextDate, active } = payment;
  const { icon, hue } =
    type === 'transfer' ? TRANSFER_APPEARANCE : catalog.getCategory(payment.categoryId);
  const amount = formatMoney(
    { amountMinor: type === 'expense' ? -amountMinor : amountMinor, currency },
    locale,
    { showsPlus: type === 'income' },
  );
  const activeTone = type === 'income' ? 'income' : 'default';
  const frequency = t(`intervals.${interval}`);
  const subtitle = describeStatus();

  function describeStatus(): string {
    if (!active) {
      return t(findArchivedAccount(payment, accounts) ? 'row.archived' : 'row.paused');
    }
    const dayCount = countDaysBetween(today, nextDate);
    if (dayCount <= 0) {
      return t('row.due');
    }
    const date = formatShortDate(nextDate, locale, today);
    return dayCount === 1 ? t('row.tomorrow') : t('row.upcoming', { date, count: dayCount });
  }

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      label={[name, amount, frequency, subtitle].join(', ')}
      leading={active ? <IconTile icon={icon} hue={hue} /> : <IconTile icon="pause" hue="slate" />}
      amounts={
        <RowAmounts amount={amount} tone={active ? activeTone : 'secondary'} detail={frequency} />
      }
      onPress={onPress}
    />
  );
}
