import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import type { IllustrationTile } from '@/components/ui/notebook-illustration';
import { useCategories } from '@/hooks/use-categories';
import type { Stats } from '@/lib/stats/stats';

import { CategoryDonut } from './category-donut';
import { ComparisonRow } from './comparison-row';
import { SeriesCard } from './series-card';
import { ShareList } from './share-list';
import { useDisplayedShares, type DisplayedShare } from './use-displayed-shares';

const STATS_TILES: readonly IllustrationTile[] = [
  { icon: 'donut-large', hue: 'purple' },
  { icon: 'bar-chart', hue: 'blue' },
  { icon: 'trending-up', hue: 'teal' },
];

interface StatsContentProps {
  stats: Stats;
  periodSwitcher: ReactNode;
  onCategoryChange: (categoryId: string | null) => void;
}

export function StatsContent({
  stats,
  periodSwitcher,
  onCategoryChange,
}: StatsContentProps): ReactElement {
  const { t } = useTranslation(['stats', 'transactions']);
  const navigation = useNavigation();
  const catalog = useCategories();
  const shares = useDisplayedShares(stats);
  const { query, amountMinor, comparison } = stats;
  const { period, type, categoryId, currency } = query;
  const category = categoryId === null ? undefined : catalog.getCategory(categoryId);
  const listParams = { from: period.from, to: period.to, type };
  const hasAmount = amountMinor > 0;

  function openShare(share: DisplayedShare): void {
    if (share.hasBreakdown) {
      onCategoryChange(share.categoryId);
      return;
    }
    navigation.navigate('TransactionList', {
      ...listParams,
      title: share.category.name,
      categoryId: share.categoryId,
      excludesSubcategories: true,
    });
  }

  function openTransactions(): void {
    navigation.navigate('TransactionList', {
      ...listParams,
      title: category?.name ?? t(`types.${type}`),
      categoryId: category?.id,
    });
  }

  return (
    <>
      {category && (
        <Button
          variant="text"
          size="small"
          icon="arrow-back"
          label={
            category.parentId
              ? catalog.getCategory(category.parentId).name
              : t('filter.allCategories')
          }
          style={styles.upButton}
          onPress={() => onCategoryChange(category.parentId)}
        />
      )}
      <Card padded={false}>
        {periodSwitcher}
        {hasAmount && (
          <CategoryDonut
            title={t(`totals.${type}`)}
            total={{ amountMinor, currency }}
            shares={shares}
          />
        )}
        {hasAmount && comparison && <ComparisonRow comparison={comparison} query={query} />}
      </Card>
      <MissingRateBanner count={stats.unconvertedCount} />
      {hasAmount ? (
        <>
          <ShareList shares={shares} query={query} onPress={openShare} />
          <SeriesCard stats={stats} />
          <Button
            variant="tonal"
            size="medium"
            icon="receipt-long"
            label={t('seeTransactions')}
            onPress={openTransactions}
          />
        </>
      ) : (
        <EmptyState
          tiles={STATS_TILES}
          title={t(`empty.${type}`)}
          message={t(category ? 'empty.filterMessage' : 'empty.message')}
          action={{
            label: t('transactions:add'),
            icon: 'add',
            onPress: () => navigation.navigate('TransactionSheet', { type }),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  upButton: { alignSelf: 'flex-start' },
});
