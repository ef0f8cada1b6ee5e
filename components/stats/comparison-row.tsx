import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { formatMoney, formatPercent } from '@/lib/money/format-money';
import { getTrendDirection } from '@/lib/money/trend';
import type { Comparison, StatsQuery } from '@/lib/stats/stats';
import { formatPeriod } from '@/lib/stats/stats-period';

const COMPARISON_KEYS = { up: 'more', down: 'less', flat: 'same' } as const;

interface ComparisonRowProps {
  comparison: Comparison;
  query: StatsQuery;
}

export function ComparisonRow({ comparison, query }: ComparisonRowProps): ReactElement {
  const { t } = useTranslation('stats');
  const locale = useLocale();
  const { change, previousMinor, previousRange } = comparison;
  const direction = getTrendDirection(change);
  const isFavorable = direction === (query.type === 'income' ? 'up' : 'down');

  return (
    <View accessible style={styles.row}>
      <Badge
        icon={`trending-${direction}`}
        hue={isFavorable ? 'income' : 'slate'}
        label={t(`comparison.${COMPARISON_KEYS[direction]}`, {
          percent: formatPercent(Math.abs(change), locale),
        })}
        style={styles.badge}
      />
      <Text variant="label" tone="secondary" style={styles.text}>
        {t('comparison.previous', {
          period: formatPeriod(previousRange, locale, query.today),
          amount: formatMoney({ amountMinor: previousMinor, currency: query.currency }, locale),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  badge: { alignSelf: 'center' },
  text: { flexShrink: 1 },
});
