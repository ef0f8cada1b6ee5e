import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useCategories } from '@/hooks/use-categories';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { getMonthRange, shiftMonth } from '@/lib/dates/calendar';
import { getPeriodTotals, type PeriodFilter } from '@/lib/ledger/period-totals';
import { formatMoney } from '@/lib/money/format-money';

interface PreviousSpendingBannerProps {
  month: string;
  categoryId: string | null;
  currency: string;
}

/** Shows the spending of the month before `month`, as a guide to the amount. */
export function PreviousSpendingBanner({
  month,
  categoryId,
  currency,
}: PreviousSpendingBannerProps): ReactElement | null {
  const { t } = useTranslation('budget');
  const locale = useLocale();
  const catalog = useCategories();
  const filter: PeriodFilter = {
    ...getMonthRange(shiftMonth(month, -1)),
    type: 'expense',
    currency,
    categoryIds: categoryId === null ? undefined : catalog.listFamilyIds(categoryId),
  };
  const { data: totals } = useLocalQuery(['previousSpending', filter], (database) =>
    getPeriodTotals(database, filter),
  );

  if (!totals || totals.amountMinor === 0) {
    return null;
  }
  const amount = formatMoney({ amountMinor: totals.amountMinor, currency }, locale);
  return <Banner icon="history" title={t('form.previousSpending', { amount })} />;
}
