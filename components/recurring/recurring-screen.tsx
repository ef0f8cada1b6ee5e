import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { AddButton } from '@/components/ui/add-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListGroup } from '@/components/ui/list-group';
import { ScreenBody } from '@/components/ui/screen-body';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { sizes, spacing } from '@/constants/theme';
import { useAccounts } from '@/hooks/use-accounts';
import { useCategories } from '@/hooks/use-categories';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useSettings } from '@/hooks/use-settings';
import type { RecurringPayment } from '@/lib/database/schema';
import { getRecurringOverview } from '@/lib/recurring/recurring-overview';

import { RecurringMenu } from './recurring-menu';
import { RecurringRow } from './recurring-row';
import { RecurringSummary } from './recurring-summary';
import { RECURRING_TILES } from './recurring-tiles';

export function RecurringScreen(): ReactElement {
  const { t } = useTranslation('recurring');
  const navigation = useNavigation();
  const today = useToday();
  const catalog = useCategories();
  const accounts = useAccounts();
  const { mainCurrency } = useSettings();
  const [menuPayment, setMenuPayment] = useState<RecurringPayment | null>(null);
  const query = useLocalQuery(['recurringOverview', mainCurrency, today], (database) =>
    getRecurringOverview(database, mainCurrency, today),
  );
  const hasPayments = Boolean(query.data?.sections.length);

  function addPayment(): void {
    navigation.navigate('RecurringForm');
  }

  function renderContent(): ReactElement {
    if (!query.data) {
      return query.isError ? <ErrorState onRetry={query.refetch} /> : <ListSkeleton />;
    }
    if (!hasPayments) {
      return (
        <EmptyState
          tiles={RECURRING_TILES}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), icon: 'add', onPress: addPayment }}
        />
      );
    }
    const { totals, sections } = query.data;
    return (
      <>
        <RecurringSummary totals={totals} />
        <MissingRateBanner count={totals.unconvertedCount} />
        {sections.map(({ name, payments }) => (
          <View key={name}>
            <SectionHeader title={t(`sections.${name}`)} />
            <ListGroup>
              {payments.map((payment) => (
                <RecurringRow
                  key={payment.id}
                  payment={payment}
                  catalog={catalog}
                  accounts={accounts}
                  onPress={() => setMenuPayment(payment)}
                />
              ))}
            </ListGroup>
          </View>
        ))}
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenBody gap={spacing.xxs} contentStyle={[styles.content, hasPayments && styles.list]}>
        {renderContent()}
      </ScreenBody>
      {hasPayments && <AddButton accessibilityLabel={t('add')} onPress={addPayment} />}
      <RecurringMenu payment={menuPayment} onClose={() => setMenuPayment(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingTop: spacing.md },
  list: { paddingBottom: sizes.addButtonClearance },
});
