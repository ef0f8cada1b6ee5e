import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBalances } from '@/components/accounts/use-balances';
import { Amount } from '@/components/ui/amount';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing, typography } from '@/constants/theme';
import { useSettings } from '@/hooks/use-settings';
import { describeExcludedAccounts } from '@/lib/accounts/converted-balances';

/** From this amount on, the larger type leaves no room for the button on a small phone. */
const LONG_AMOUNT_MINOR = 10 ** 7;

export function TotalBalanceCard(): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { mainCurrency } = useSettings();
  const { data: balances } = useBalances();
  const exclusionNote = balances && describeExcludedAccounts(balances);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.total}>
          <Text variant="small" tone="secondary">
            {t('totalBalance')}
          </Text>
          {balances ? (
            <Amount
              amountMinor={balances.totalMinor}
              currency={mainCurrency}
              variant={Math.abs(balances.totalMinor) < LONG_AMOUNT_MINOR ? 'number' : 'display'}
            />
          ) : (
            <Skeleton width={160} height={typography.number.lineHeight} />
          )}
        </View>
        <Button
          variant="tonal"
          size="small"
          label={t('title')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Accounts')}
        />
      </View>
      {exclusionNote ? (
        <Text variant="label" tone="secondary">
          {exclusionNote}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, marginTop: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  total: { maxWidth: '100%' },
});
