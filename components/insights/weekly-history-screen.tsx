import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '@/components/ui/header';
import { ListCell } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { useBottomInset } from '@/components/ui/screen-body';
import { ListSkeleton } from '@/components/ui/skeleton';
import { VirtualList } from '@/components/ui/virtual-list';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useUserData } from '@/hooks/use-user-data';
import { getResponseBody } from '@/lib/api/api-client';

import { QueryError } from './query-states';
import { WeekRow } from './week-row';

export function WeeklyHistoryScreen(): ReactElement {
  const { t } = useTranslation('insights');
  const { api } = useUserData();
  const today = useToday();
  const bottomInset = useBottomInset();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['server', 'weeklyHistory'],
    queryFn: ({ pageParam }) =>
      getResponseBody(api.GET('/insights/weeks', { params: { query: { before: pageParam } } })),
    initialPageParam: today,
    getNextPageParam: ({ nextBefore }) => nextBefore,
  });
  const weeks = data?.pages.flatMap((page) => page.weeks) ?? [];

  return (
    <Screen>
      <Header title={t('history.title')} />
      <VirtualList
        data={weeks}
        keyExtractor={({ period }) => period.from}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === weeks.length - 1}>
            <WeekRow week={item} />
          </ListCell>
        )}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        ListFooterComponent={
          <>
            {error && !isFetching && <QueryError error={error} onRetry={refetch} />}
            {isFetching && <ListSkeleton rowCount={data ? 1 : 8} />}
          </>
        }
        ListFooterComponentStyle={data && styles.footer}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: bottomInset + spacing.lg,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.cardGap },
});
