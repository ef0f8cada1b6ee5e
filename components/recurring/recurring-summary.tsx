import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/amount';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { formatMoney } from '@/lib/money/format-money';
import type { RecurringTotals } from '@/lib/recurring/recurring-overview';

export function RecurringSummary({ totals }: { totals: RecurringTotals }): ReactElement {
  const { t } = useTranslation('recurring');
  const locale = useLocale();
  const { currency, monthlyIncomeMinor } = totals;
  const formatAmount = (amountMinor: number, showsPlus = false): string =>
    formatMoney({ amountMinor, currency }, locale, { showsPlus });

  return (
    <Card>
      <Text variant="small" tone="secondary">
        {t('summary.monthly')}
      </Text>
      <Amount amountMinor={totals.monthlyExpenseMinor} currency={currency} />
      <Text tabular variant="small" tone="secondary">
        {t('summary.yearly', { amount: formatAmount(totals.yearlyExpenseMinor) })}
      </Text>
      <View style={styles.divider}>
        <Divider />
      </View>
      <View style={styles.figures}>
        <View accessible style={styles.figure}>
          <Text variant="label" tone="secondary">
            {t('summary.due')}
          </Text>
          <Text tabular weight="semibold">
            {formatAmount(totals.dueExpenseMinor)}
          </Text>
        </View>
        <View accessible style={styles.figure}>
          <Text variant="label" tone="secondary">
            {t('summary.income')}
          </Text>
          <Text tabular weight="semibold" tone={monthlyIncomeMinor > 0 ? 'income' : 'default'}>
            {formatAmount(monthlyIncomeMinor, true)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, maxWidth: '100%', justifyContent: 'space-between', gap: 2 },
});
