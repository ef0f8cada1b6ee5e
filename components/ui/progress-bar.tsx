import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  color?: string;
  trackColor?: string;
  height?: number;
}

export function clampProgress(progress: number): number {
  return Number.isNaN(progress) ? 0 : Math.min(1, Math.max(0, progress));
}

export function getProgressAccessibilityProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}

export function ProgressBar({
  label,
  progress,
  color,
  trackColor,
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.bar, { height, backgroundColor: trackColor ?? colors.fill }]}
    >
      <View
        style={[
          styles.bar,
          {
            height,
            width: `${clampProgress(progress) * 100}%`,
            backgroundColor: color ?? colors.chart,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill, overflow: 'hidden' },
});
