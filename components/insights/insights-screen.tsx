import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { SyncBanner } from '@/components/sync/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import type { IllustrationTile } from '@/components/ui/notebook-illustration';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { TabHeader } from '@/components/ui/tab-header';
import { useSyncStatus } from '@/hooks/use-sync-status';
import type { Insights } from '@/lib/insights/insight-types';

import { EarlierWeeks } from './earlier-weeks';
import { CardSkeletons, QueryError, StaleNotice } from './query-states';
import { ReportBanner } from './report-banner';
import { TipCard } from './tip-card';
import { useInsightQuery } from './use-insight-query';
import { WeekCard } from './week-card';
import { WeekRow } from './week-row';

const SKELETON_HEIGHTS = [68, 280, 120];

const EMPTY_TILES: readonly IllustrationTile[] = [
  { icon: 'auto-awesome', hue: 'purple' },
  { icon: 'insights', hue: 'blue' },
  { icon: 'directions-run', hue: 'teal' },
];

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOffline } = useSyncStatus();
  const { data, error, refetch } = useInsightQuery('insights', (api) => api.GET('/insights'));

  return (
    <Screen>
      <TabHeader title={t('tabs.insights')} />
      <SyncBanner />
      <ScreenBody>
        {data && error && !isOffline && <StaleNotice onRetry={refetch} />}
        {data && <InsightsContent insights={data} />}
        {!data && error && <QueryError error={error} onRetry={refetch} />}
        {!data && !error && <CardSkeletons heights={SKELETON_HEIGHTS} />}
      </ScreenBody>
    </Screen>
  );
}

function InsightsContent({ insights }: { insights: Insights }): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const { tip, today, summary, currentWeek, earlierWeeks, reportMonth } = insights;

  return (
    <>
      <TipCard tip={tip} date={today} />
      {summary ? (
        <>
          <WeekCard summary={summary} />
          <MissingRateBanner count={summary.figures.unconvertedCount} />
          {currentWeek && (
            <ListGroup>
              <WeekRow week={currentWeek} />
            </ListGroup>
          )}
          <ReportBanner month={reportMonth} hasAllCards={earlierWeeks !== null} />
          <EarlierWeeks weeks={earlierWeeks} />
        </>
      ) : (
        <EmptyState
          title={t('empty.title')}
          message={t('empty.message')}
          tiles={EMPTY_TILES}
          action={{
            label: t('empty.action'),
            icon: 'chat-bubble',
            onPress: () => navigation.navigate('Tabs', { screen: 'Chat' }),
          }}
        />
      )}
    </>
  );
}
