import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { Amount } from '@/components/ui/amount';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { useRouteParams } from '@/hooks/use-route-params';
import { formatDateRange } from '@/lib/dates/format-date';
import { describeWeekTrend } from '@/lib/insights/describe-week';
import type { WeeklySummary } from '@/lib/insights/insight-types';

import { DiscoveryCard } from './discovery-card';
import { FigureGrid } from './figure-grid';
import { LockedRow } from './locked-row';
import { CardSkeletons, isProRequired, QueryError, StaleNotice } from './query-states';
import { useInsightQuery } from './use-insight-query';
import { WeekChart } from './week-chart';
import { WeekDetailSections } from './week-details';

const SKELETON_HEIGHTS = [260, 170, 210];

export function WeeklySummaryScreen(): ReactElement {
  const { t } = useTranslation('insights');
  const { weekStart } = useRouteParams<'WeeklySummary'>();
  const { data, error, refetch } = useInsightQuery(`weeklySummary.${weekStart}`, (api) =>
    api.GET('/insights/weeks/{date}', { params: { path: { date: weekStart } } }),
  );
  const summary = isProRequired(error) ? null : data;

  return (
    <Screen>
      <Header title={t('week.title')} />
      <ScreenBody>
        {summary && error && <StaleNotice onRetry={refetch} />}
        {summary && <SummaryContent summary={summary} />}
        {!summary && error && <QueryError error={error} onRetry={refetch} />}
        {!summary && !error && <CardSkeletons heights={SKELETON_HEIGHTS} />}
      </ScreenBody>
    </Screen>
  );
}

function SummaryContent({ summary }: { summary: WeeklySummary }): ReactElement {
  const { t } = useTranslation('insights');
  const locale = useLocale();
  const today = useToday();
  const { period, figures, currency, discovery, details } = summary;

  return (
    <>
      <Card>
        <Text role="heading" weight="semibold">
          {formatDateRange(period, locale, today)}
        </Text>
        <Amount variant="numberLarge" amountMinor={figures.spentMinor} currency={currency} />
        <Text variant="small" tone="secondary">
          {describeWeekTrend(summary, locale)}
        </Text>
        <WeekChart large summary={summary} style={styles.chart} />
      </Card>
      <MissingRateBanner count={figures.unconvertedCount} />
      <DiscoveryCard showsBars discovery={discovery} />
      <FigureGrid summary={summary} />
      {details ? (
        <WeekDetailSections summary={summary} details={details} />
      ) : (
        <LockedRow title={t('details.locked.title')} subtitle={t('details.locked.message')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.lg },
});
