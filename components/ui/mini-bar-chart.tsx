import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type Accent } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

interface MiniBar {
  value: number;
  /** Shown below the bar. */
  label: string;
  /** Shown above the bar. */
  valueLabel?: string;
  muted?: boolean;
}

interface MiniBarChartProps {
  /** States the chart's figures for a screen reader. */
  label: string;
  bars: readonly MiniBar[];
  hue?: Accent;
  /** The height of the tallest bar. */
  height?: number;
  style?: StyleProp<ViewStyle>;
}

const MIN_BAR_HEIGHT = 3;

export function MiniBarChart({
  label,
  bars,
  hue,
  height = 56,
  style,
}: MiniBarChartProps): ReactElement {
  const { colors, hues } = useTheme();
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value));
  const backgroundColor = hue ? hues[hue].chart : colors.chart;

  function getBarHeight(value: number): number {
    return value > 0 ? Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height) : MIN_BAR_HEIGHT;
  }

  return (
    <View accessible role="img" aria-label={label} style={[styles.chart, style]}>
      {bars.map((bar, index) => (
        <View key={index} style={styles.column}>
          {bar.valueLabel ? (
            <Text variant="tab" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {bar.valueLabel}
            </Text>
          ) : null}
          <View
            style={[
              styles.bar,
              bar.muted && styles.muted,
              { height: getBarHeight(bar.value), backgroundColor },
            ]}
          />
          <Text variant="tab" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {bar.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  bar: { width: '100%', maxWidth: 34, borderRadius: 5 },
  muted: { opacity: 0.38 },
});
