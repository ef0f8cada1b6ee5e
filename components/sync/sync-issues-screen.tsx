import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody, useBottomInset } from '@/components/ui/screen-body';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { spacing } from '@/constants/theme';
import { useUserData } from '@/hooks/use-user-data';
import { listRejectedChanges } from '@/lib/sync/outbox-status';

import { RejectedChangeCard } from './rejected-change-card';

export function SyncIssuesScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { database } = useUserData();
  const {
    data: changes,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['outbox', 'rejected'],
    queryFn: async () => listRejectedChanges(database.reader),
  });

  function renderContent(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={() => void refetch()} />;
    }
    if (!changes) {
      return <ListSkeleton rowCount={2} />;
    }
    if (changes.length === 0) {
      return (
        <EmptyState
          title={t('issues.emptyTitle')}
          message={t('issues.emptyMessage')}
          tiles={[{ icon: 'cloud-done', hue: 'income' }]}
          action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
        />
      );
    }
    return (
      <VirtualList
        data={changes}
        keyExtractor={(change) => String(change.id)}
        // The key keeps a recycled cell from confirming the discard of another change.
        renderItem={({ item }) => <RejectedChangeCard key={item.id} change={item} />}
        ListHeaderComponent={
          <Text tone="secondary" style={styles.intro}>
            {t('issues.intro')}
          </Text>
        }
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('issues.title')} />
      <ScreenBody scrollable={false}>{renderContent()}</ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.lg },
});
