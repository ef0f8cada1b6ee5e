import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/ui/amount';
import { IconTile } from '@/components/ui/icon-tile';
import { useCategories } from '@/hooks/use-categories';
import { useLocale } from '@/hooks/use-locale';
import { getSpendingTrend } from '@/lib/insights/describe-week';
import type { MonthlyReport } from '@/lib/insights/insight-types';
import { formatMoney, formatPercent } from '@/lib/money/format-money';

import { CardHeadline, CardPill, CardRows } from './card-parts';

interface SpendingContentProps {
  report: MonthlyReport;
  hidesAmounts: boolean;
}

export function SpendingContent({ report, hidesAmounts }: SpendingContentProps): ReactElement {
  const { t } = useTranslation('insights');
  const locale = useLocale();
  const catalog = useCategories();
  const { currency } = report;
  const { spentMinor, topCategories } = report.cards.spending;
  const rows = topCategories.map(({ categoryId, amountMinor }) => {
    const { name, icon, hue } = catalog.getCategory(categoryId);
    return {
      id: categoryId,
      tile: <IconTile icon={icon} hue={hue} />,
      title: name,
      value: amountMinor,
      valueLabel: hidesAmounts
        ? formatPercent(amountMinor / spentMinor, locale)
        : formatMoney({ amountMinor, currency }, locale),
    };
  });

  return (
    <>
      {hidesAmounts ? (
        <CardHeadline caption={t('cards.spending.topCategory')}>{rows[0]?.title}</CardHeadline>
      ) : (
        <CardHeadline
          caption={t(report.isInProgress ? 'cards.spending.spentSoFar' : 'cards.spending.spent')}
        >
          <Amount
            variant="numberLarge"
            tone="onGradient"
            amountMinor={spentMinor}
            currency={currency}
          />
        </CardHeadline>
      )}
      <SpendingPill report={report} hidesAmounts={hidesAmounts} />
      <CardRows rows={rows} />
    </>
  );
}

/** Compares spending with the budget, or with the previous month when there is no budget. */
function SpendingPill({ report, hidesAmounts }: SpendingContentProps): ReactElement | null {
  const { t } = useTranslation('insights');
  const locale = useLocale();
  const { budget, spentMinor, previousSpentMinor } = report.cards.spending;
  const stage = report.isInProgress ? 'inProgress' : 'finished';

  if (budget) {
    const status = budget.remainingMinor < 0 ? 'exceeded' : stage;
    const amount = formatMoney({ ...budget, amountMinor: Math.abs(budget.remainingMinor) }, locale);
    return (
      <CardPill
        gradient="spending"
        icon={status === 'exceeded' ? 'north-east' : 'south-east'}
        label={t(`cards.spending.${hidesAmounts ? 'hiddenBudget' : 'budget'}.${status}`, {
          amount,
        })}
      />
    );
  }
  const trend = getSpendingTrend(spentMinor, previousSpentMinor);
  return (
    trend && (
      <CardPill
        gradient="spending"
        icon={`trending-${trend.direction}`}
        label={t(`cards.spending.trend.${stage}.${trend.direction}`, {
          percent: formatPercent(trend.ratio, locale),
        })}
      />
    )
  );
}
