import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Amount } from '@/components/ui/amount';
import { MaxTextScaleContext, Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { formatMoney, formatPercent, splitAtDecimals } from '@/lib/money/format-money';
import type { Money } from '@/lib/money/money';

import type { DisplayedShare } from './use-displayed-shares';

const RADIUS = 80;
const INNER_RADIUS = 64;
const MAX_SLICE_COUNT = 6;
/** A longer whole part overflows the ring in the large figure's size. */
const MAX_LARGE_FIGURE_LENGTH = 6;

type Slice = Pick<DisplayedShare, 'name' | 'color' | 'fraction'>;

interface CategoryDonutProps {
  /** Names the total: spent or received. */
  title: string;
  total: Money;
  shares: readonly DisplayedShare[];
}

export function CategoryDonut({ title, total, shares }: CategoryDonutProps): ReactElement {
  const { t } = useTranslation('stats');
  const locale = useLocale();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const slices = mergeSmallestSlices(shares, { name: t('others'), color: colors.inactive });
  const totalText = formatMoney(total, locale);
  const [wholePart] = splitAtDecimals(totalText, locale);
  const sliceTexts = slices.map(
    ({ name, fraction }) => `${name} ${formatPercent(fraction, locale)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[`${title} ${totalText}`, ...sliceTexts].join(', ')}
      style={[styles.container, !hasLargeText && styles.sideBySide]}
    >
      <View style={styles.chart}>
        <PieChart
          donut
          data={slices.map(({ fraction, color }) => ({ value: fraction, color }))}
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.card}
          strokeColor={colors.card}
          strokeWidth={2}
        />
        <View style={styles.center}>
          <MaxTextScaleContext value={1}>
            <Text variant="label" tone="secondary">
              {title}
            </Text>
            {wholePart.length <= MAX_LARGE_FIGURE_LENGTH ? (
              <Amount {...total} variant="title" />
            ) : (
              <Text variant="button" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
                {totalText}
              </Text>
            )}
          </MaxTextScaleContext>
        </View>
      </View>
      <View style={[styles.legend, hasLargeText ? styles.fullWidth : styles.fill]}>
        {slices.map(({ name, color, fraction }, index) => (
          <View key={index} style={styles.legendRow}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="label" numberOfLines={2} style={styles.fill}>
              {name}
            </Text>
            <Text tabular variant="label" tone="secondary">
              {formatPercent(fraction, locale)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function mergeSmallestSlices(
  slices: readonly Slice[],
  appearance: Omit<Slice, 'fraction'>,
): readonly Slice[] {
  if (slices.length <= MAX_SLICE_COUNT) {
    return slices;
  }
  const smallestSlices = slices.slice(MAX_SLICE_COUNT - 1);
  const fraction = smallestSlices.reduce((sum, slice) => sum + slice.fraction, 0);
  return [...slices.slice(0, MAX_SLICE_COUNT - 1), { ...appearance, fraction }];
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  sideBySide: { flexDirection: 'row' },
  chart: { pointerEvents: 'none' },
  center: {
    position: 'absolute',
    inset: RADIUS - INNER_RADIUS + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: { gap: spacing.sm },
  fullWidth: { alignSelf: 'stretch' },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  fill: { flex: 1 },
});
