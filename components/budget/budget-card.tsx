import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/amount';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { spacing, type Accent } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import {
  getBudgetOutlook,
  getBudgetPace,
  type BudgetOutlook,
  type BudgetPace,
} from '@/lib/budget/budget-pace';
import type { BudgetStatus } from '@/lib/budget/budget-status';
import { getMonth, getMonthRange } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format-date';
import { formatMoney } from '@/lib/money/format-money';

import { BudgetBar } from './budget-bar';
import { BudgetFigure } from './budget-figure';

const OUTLOOK_BADGES: Record<BudgetOutlook, { icon: IconName; hue: Accent }> = {
  onTrack: { icon: 'check', hue: 'income' },
  met: { icon: 'check', hue: 'income' },
  fast: { icon: 'trending-up', hue: 'blue' },
  warning: { icon: 'warning', hue: 'yellow' },
  exceeded: { icon: 'error', hue: 'danger' },
};

interface BudgetCardProps {
  status: BudgetStatus;
  month: string;
}

export function BudgetCard({ status, month }: BudgetCardProps): ReactElement {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const { currency, limitMinor, spentMinor, remainingMinor } = status;
  const pace = month === getMonth(today) ? getBudgetPace(status, today) : null;
  const outlook = getBudgetOutlook(status, pace);
  const isExceeded = outlook === 'exceeded';

  function openTransactions(): void {
    navigation.navigate('TransactionList', {
      ...getMonthRange(month),
      type: 'expense',
      title: t('overall'),
    });
  }

  return (
    <Card>
      <View style={styles.line}>
        <Text variant="small" tone="secondary">
          {t(isExceeded ? 'card.over' : 'card.left', { month: formatDate(month, locale, 'month') })}
        </Text>
        <Badge label={t(`outlooks.${outlook}`)} {...OUTLOOK_BADGES[outlook]} />
      </View>
      <Amount
        variant="numberLarge"
        tone={isExceeded ? 'danger' : 'default'}
        amountMinor={Math.abs(remainingMinor)}
        currency={currency}
      />
      <BudgetBar status={status} expectedProgress={pace?.expectedProgress} />
      <View style={[styles.line, styles.figures]}>
        <BudgetFigure
          label={t('card.spent')}
          amount={formatMoney({ amountMinor: spentMinor, currency }, locale)}
          action={{
            label: t('actions.transactions'),
            icon: 'chevron-right',
            onPress: openTransactions,
          }}
        />
        <BudgetFigure
          align="right"
          label={t('card.limit')}
          amount={formatMoney({ amountMinor: limitMinor, currency }, locale)}
          action={
            pace && {
              label: t('actions.edit'),
              icon: 'edit',
              onPress: () => navigation.navigate('BudgetForm'),
            }
          }
        />
      </View>
      {pace && <AllowanceBanner pace={pace} currency={currency} />}
    </Card>
  );
}

function AllowanceBanner({ pace, currency }: { pace: BudgetPace; currency: string }): ReactElement {
  const { t } = useTranslation('budget');
  const locale = useLocale();
  const amount = formatMoney({ amountMinor: pace.dailyAllowanceMinor, currency }, locale);
  const hasAllowance = pace.dailyAllowanceMinor > 0;

  return (
    <Banner
      variant={hasAllowance ? 'info' : 'warning'}
      icon="today"
      title={hasAllowance ? t('allowance.daily', { amount }) : t('allowance.none')}
      message={t('allowance.days', { count: pace.remainingDayCount })}
      style={styles.allowance}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  figures: { marginTop: spacing.sm },
  allowance: { marginTop: spacing.sm },
});
