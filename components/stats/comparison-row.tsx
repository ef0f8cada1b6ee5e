import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { formatMoney, formatPercent } from '@/lib/money/format-money';
import type { Comparison, StatsQuery } from '@/lib/stats/stats';
import { formatPeriod } from '@/lib/stats/stats-period';

type Direction = 'more' | 'less' | 'same';

const DIRECTION_ICONS: Record<Direction, IconName> = {
  more: 'trending-up',
  less: 'trending-down',
  same: 'trending-flat',
};

/** A change that rounds to 0% has no direction. */
function getDirection(change: number): Direction {
  if (Math.abs(change) < 0.005) {
    return 'same';
  }
  return change > 0 ? 'more' : 'less';
}

interface ComparisonRowProps {
  comparison: Comparison;
  query: StatsQuery;
}

export function ComparisonRow({ comparison, query }: ComparisonRowProps): ReactElement {
  const { t } = useTranslation('stats');
  const locale = useLocale();
  const { change, previousMinor, previousRange } = comparison;
  const direction = getDirection(change);
  const isFavorable = direction === (query.type === 'income' ? 'more' : 'less');

  return (
    <View accessible style={styles.row}>
      <Badge
        icon={DIRECTION_ICONS[direction]}
        hue={isFavorable ? 'income' : 'slate'}
        label={t(`comparison.${direction}`, { percent: formatPercent(Math.abs(change), locale) })}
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
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  badge: { alignSelf: 'center' },
  text: { flex: 1 },
});
