import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { AddButton } from '@/components/ui/add-button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { MonthSwitcher } from '@/components/ui/month-switcher';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { getMonth, getMonthRange } from '@/lib/dates/calendar';
import { findLatestTransactionDate } from '@/lib/transactions/transaction-queries';

import { CashFlowFigures } from './cash-flow-figures';
import { MONEY_TILES } from './money-tiles';
import { TotalBalanceCard } from './total-balance-card';
import { TransactionList } from './transaction-list';
import { useCashFlow } from './use-cash-flow';

export function TransactionsScreen(): ReactElement {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const month = selectedMonth ?? getMonth(today);
  const filter = getMonthRange(month);
  const cashFlow = useCashFlow(filter);
  const { data: latestDate } = useLocalQuery(['latestTransactionDate'], findLatestTransactionDate);
  const emptyStateName = latestDate === null ? 'first' : 'month';

  return (
    <View style={styles.screen}>
      <TransactionList
        filter={filter}
        cashFlow={cashFlow}
        header={
          <>
            <TotalBalanceCard />
            {latestDate !== null && (
              <Card padded={false} style={styles.monthCard}>
                <MonthSwitcher
                  month={month}
                  maximumMonth={getMonth(latestDate && latestDate > today ? latestDate : today)}
                  onChange={setSelectedMonth}
                />
                <CashFlowFigures cashFlow={cashFlow} />
              </Card>
            )}
            <MissingRateBanner count={cashFlow?.unconvertedCount ?? 0} />
          </>
        }
        emptyState={
          <EmptyState
            tiles={MONEY_TILES}
            title={t(`empty.${emptyStateName}.title`)}
            message={t(`empty.${emptyStateName}.message`)}
          />
        }
      />
      <AddButton
        accessibilityLabel={t('add')}
        onPress={() => navigation.navigate('TransactionSheet')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  monthCard: { paddingTop: 2, paddingBottom: spacing.md, paddingHorizontal: 2 },
});
