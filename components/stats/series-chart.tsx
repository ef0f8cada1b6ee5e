import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/text';
import { typography } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { convertToMajorUnits } from '@/lib/money/money';
import { formatAxisValue, getAxisMaximum, listAxisLabels } from '@/lib/stats/chart-axis';
import type { TimeSeries } from '@/lib/stats/time-series';

const PLOT_HEIGHT = 110;
const CHART_HEIGHT = PLOT_HEIGHT + 34;
const Y_AXIS_WIDTH = 38;
const LABEL_WIDTH = 56;
const MAX_BAR_WIDTH = 24;
const BAR_WIDTH_FRACTION = 0.68;

interface SeriesChartProps {
  series: TimeSeries;
  currency: string;
  /** The chart's content as text, for a screen reader. */
  label: string;
}

export function SeriesChart({ series, currency, label }: SeriesChartProps): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { buckets, averageMinor } = series;
  const getValue = (amountMinor: number): number =>
    Number(convertToMajorUnits({ amountMinor, currency }));
  const maxValue = getAxisMaximum(
    getValue(Math.max(...buckets.map((bucket) => bucket.amountMinor))),
  );
  const plotWidth = width - Y_AXIS_WIDTH;
  const slotWidth = plotWidth / buckets.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_FRACTION);
  const axisLabels = listAxisLabels(series, locale);
  const bars = buckets.map(({ amountMinor }, index) => ({
    value: getValue(amountMinor),
    frontColor: amountMinor >= averageMinor ? colors.chart : colors.chartMuted,
    // The library's own label is cut to the width of one bar.
    labelComponent: () => (
      <Text
        variant="tab"
        tone="secondary"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={{ width: LABEL_WIDTH, marginLeft: (slotWidth - LABEL_WIDTH) / 2 }}
      >
        {axisLabels[index]}
      </Text>
    ),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {plotWidth > 0 && (
        <BarChart
          disablePress
          disableScroll
          data={bars}
          width={plotWidth}
          height={PLOT_HEIGHT}
          barWidth={barWidth}
          barBorderRadius={Math.min(4, barWidth / 3)}
          spacing={slotWidth - barWidth}
          initialSpacing={(slotWidth - barWidth) / 2}
          endSpacing={0}
          maxValue={maxValue}
          noOfSections={2}
          rulesType="solid"
          rulesColor={colors.border}
          xAxisColor={colors.border}
          yAxisThickness={0}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisLabelTexts={[0, maxValue / 2, maxValue].map((value) =>
            formatAxisValue(value, locale),
          )}
          yAxisTextStyle={{ ...typography.tab, color: colors.textSecondary }}
          showReferenceLine1
          referenceLinesOverChartContent
          referenceLine1Position={getValue(averageMinor)}
          referenceLine1Config={{
            type: 'dashed',
            zIndex: 1,
            color: colors.textSecondary,
            width: plotWidth,
            dashWidth: 4,
            dashGap: 3,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
});
