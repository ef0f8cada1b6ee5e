import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatMoney } from '@/lib/money/format-money';
import type { Stats } from '@/lib/stats/stats';
import { formatPeriod } from '@/lib/stats/stats-period';

import { SeriesChart } from './series-chart';

export function SeriesCard({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation('stats');
  const locale = useLocale();
  const styles = useStyles();
  const { series, query } = stats;
  const formatAmount = (amountMinor: number): string =>
    formatMoney({ amountMinor, currency: query.currency }, locale);
  const title = t(`series.${series.unit}`);
  const bucketTexts = series.buckets
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(
      (bucket) =>
        `${formatPeriod(bucket, locale, query.today)} ${formatAmount(bucket.amountMinor)}`,
    );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold" style={styles.title}>
          {title}
        </Text>
        <View style={styles.dashes}>
          <View style={styles.dash} />
          <View style={styles.dash} />
          <View style={styles.dash} />
        </View>
        <Text variant="small" tone="secondary">
          {`${t('series.average')} `}
          <Text tabular variant="small" weight="semibold">
            {formatAmount(series.averageMinor)}
          </Text>
        </Text>
      </View>
      <SeriesChart
        series={series}
        currency={query.currency}
        label={[title, ...bucketTexts].join(', ')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1 },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 4, height: 1, backgroundColor: colors.textSecondary },
}));
