import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { PeriodSwitcher } from '@/components/ui/period-switcher';
import { ScreenBody } from '@/components/ui/screen-body';
import { ListSkeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { getStats } from '@/lib/stats/stats';
import {
  formatPeriod,
  getPresetPeriod,
  shiftPeriod,
  type StatsPeriod,
} from '@/lib/stats/stats-period';

import { PeriodChips } from './period-chips';
import { StatsContent } from './stats-content';
import { StatsFilters, type StatsFilter } from './stats-filters';

/** The server accepts no earlier transaction. */
const EARLIEST_DATE = '1900-01-01';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation('stats');
  const locale = useLocale();
  const today = useToday();
  const { mainCurrency } = useSettings();
  const [selectedPeriod, setSelectedPeriod] = useState<StatsPeriod | null>(null);
  const [filter, setFilter] = useState<StatsFilter>({ type: 'expense', categoryId: null });
  const period = selectedPeriod ?? getPresetPeriod('month', today);
  const query = { ...filter, period, currency: mainCurrency, today };
  const { data, isError, refetch } = useLocalQuery(['stats', query], (database) =>
    getStats(database, query),
  );

  return (
    // The key scrolls back to the top, where the chosen category's chart and the way back are.
    <ScreenBody key={filter.categoryId} gap={spacing.sm} contentStyle={styles.content}>
      <PeriodChips period={period} onChange={setSelectedPeriod} />
      <StatsFilters filter={filter} onChange={setFilter} />
      {!data && (isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />)}
      {data && (
        <StatsContent
          stats={data}
          onCategoryChange={(categoryId) => setFilter({ ...filter, categoryId })}
          periodSwitcher={
            <PeriodSwitcher
              title={formatPeriod(data.query.period, locale, today)}
              previousLabel={t('previousPeriod')}
              nextLabel={t('nextPeriod')}
              hasPrevious={period.from > EARLIEST_DATE}
              hasNext={period.to < today}
              onShift={(offset) => setSelectedPeriod(shiftPeriod(period, offset))}
            />
          }
        />
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
});
