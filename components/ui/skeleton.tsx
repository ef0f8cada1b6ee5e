import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ListGroup } from './list-group';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

const PULSE_DURATION_MS = 850;

export function Skeleton({ width = '100%', height = 14, radius = 8 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.7);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the repetition when the system's reduce-motion setting is on.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.inactive },
        pulseStyle,
      ]}
    />
  );
}

/** Has the shape of a `ListGroup` of two-line rows. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy aria-label={t('loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.tile} height={sizes.tile} radius={radii.tile} />
            <View style={styles.lines}>
              <Skeleton width="60%" />
              <Skeleton width="35%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
