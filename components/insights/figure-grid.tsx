import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import type { WeeklySummary } from '@/lib/insights/insight-types';
import {
  FIGURE_APPEARANCES,
  formatFigureValue,
  type JournalFigure,
} from '@/lib/insights/week-figures';

const FIGURES = Object.keys(FIGURE_APPEARANCES) as JournalFigure[];

/** Shows each journal figure that is not zero in both weeks. */
export function FigureGrid({ summary }: { summary: WeeklySummary }): ReactElement | null {
  const { t } = useTranslation('insights');
  const locale = useLocale();
  const { figures, previousFigures } = summary;
  const shownFigures = FIGURES.filter((figure) => figures[figure] + previousFigures[figure] > 0);

  if (shownFigures.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {shownFigures.map((figure) => (
        <Card key={figure} accessible style={styles.cell}>
          <View style={styles.header}>
            <IconTile {...FIGURE_APPEARANCES[figure]} size={sizes.smallTile} />
            <Text variant="small" weight="medium" style={styles.name}>
              {t(`figures.${figure}`)}
            </Text>
          </View>
          <Text variant="title">{formatFigureValue(figure, figures[figure], locale)}</Text>
          <Text variant="label" tone="secondary">
            {t(summary.isInProgress ? 'week.sameDaysBefore' : 'week.before', {
              value: formatFigureValue(figure, previousFigures[figure], locale),
            })}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  cell: { flexGrow: 1, flexBasis: '40%', padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  name: { flex: 1 },
});
