import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { BudgetStatus } from '@/lib/budget/budget-status';

import { LEVEL_COLORS } from './level-colors';

const BAR_HEIGHT = 16;
const MARKER_OVERHANG = 5;

interface BudgetBarProps {
  status: BudgetStatus;
  /** Where the marker for today stands. A month that has ended has none. */
  elapsedFraction?: number;
}

export function BudgetBar({ status, elapsedFraction }: BudgetBarProps): ReactElement {
  const { t } = useTranslation(['budget', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      {elapsedFraction !== undefined && (
        <View aria-hidden style={styles.flagRow}>
          <View style={{ flexGrow: elapsedFraction }} />
          <View style={styles.flag}>
            <Text variant="tab" weight="semibold" color={colors.onInverse}>
              {t('common:dates.today')}
            </Text>
          </View>
          <View style={{ flexGrow: 1 - elapsedFraction }} />
        </View>
      )}
      <View>
        <ProgressBar
          label={t('overall')}
          progress={status.progress}
          height={BAR_HEIGHT}
          color={colors[LEVEL_COLORS[status.level].bar]}
        />
        {elapsedFraction !== undefined && (
          <View style={styles.markerTrack}>
            <View style={[styles.marker, { left: `${elapsedFraction * 100}%` }]} />
          </View>
        )}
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
