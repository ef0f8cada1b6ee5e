import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { getDisplayedProgress } from '@/lib/budget/budget-pace';
import type { BudgetStatus } from '@/lib/budget/budget-status';
import { formatPercent } from '@/lib/money/format-money';

import { LEVEL_COLORS } from './level-colors';

const BAR_HEIGHT = 20;
/** Below this, the fill is too short to hold the percentage. */
const MIN_LABELED_PROGRESS = 0.16;
const MARKER_OVERHANG = 5;

interface BudgetBarProps {
  status: BudgetStatus;
  /** Where the marker for today stands. A month that has ended has none. */
  expectedProgress?: number;
}

function PercentLabel({ status }: { status: BudgetStatus }): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const styles = useStyles();
  const { bar, onBar } = LEVEL_COLORS[status.level];
  const isOnFill = status.progress >= MIN_LABELED_PROGRESS;

  return (
    <View style={[styles.percentTrack, !isOnFill && styles.trackEnd]}>
      <Text
        tabular
        variant="label"
        weight="semibold"
        maxFontSizeMultiplier={1.2}
        color={isOnFill ? colors[onBar] : colors.textSecondary}
        style={{ backgroundColor: isOnFill ? colors[bar] : colors.fill }}
      >
        {formatPercent(getDisplayedProgress(status), locale)}
      </Text>
    </View>
  );
}

export function BudgetBar({ status, expectedProgress }: BudgetBarProps): ReactElement {
  const { t } = useTranslation(['budget', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      {expectedProgress !== undefined && (
        <View aria-hidden style={styles.flagRow}>
          <View style={{ flexGrow: expectedProgress }} />
          <View style={styles.flag}>
            <Text variant="tab" weight="semibold" color={colors.onInverse}>
              {t('common:dates.today')}
            </Text>
          </View>
          <View style={{ flexGrow: 1 - expectedProgress }} />
        </View>
      )}
      <View>
        <ProgressBar
          label={t('overall')}
          progress={status.progress}
          height={BAR_HEIGHT}
          color={colors[LEVEL_COLORS[status.level].bar]}
        />
        {expectedProgress !== undefined && (
          <View style={styles.markerTrack}>
            <View style={[styles.marker, { left: `${expectedProgress * 100}%` }]} />
          </View>
        )}
        <PercentLabel status={status} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: MARKER_OVERHANG, marginTop: spacing.xs },
  // The flag overhangs the bar, so that the marker meets it clear of its rounded corners.
  flagRow: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  flag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.xs,
    backgroundColor: colors.inverse,
  },
  percentTrack: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  trackEnd: { justifyContent: 'flex-end' },
  markerTrack: {
    position: 'absolute',
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    left: 0,
    right: 2,
  },
  marker: {
    width: 2,
    height: '100%',
    borderBottomLeftRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
}));
